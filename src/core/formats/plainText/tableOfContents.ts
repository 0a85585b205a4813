import type {Block} from '@phrasetrail/text';

import {parseChapterLabel} from './headingPatterns';

const BACK_MATTER = /^(?:epilogue|afterword|appendix)/i;

/** Returns how many of the consecutive `headings` are entries of a table of contents. */
function countEntries(headings: Block[]): number {
  const labels = headings.flatMap(({text}, index) => {
    const label = parseChapterLabel(text);
    return label ? {...label, index} : [];
  });
  const first = labels[0];
  const last = labels[labels.length - 1];
  const divisions = new Set(labels.map(({division}) => division));
  // "Part 1" directly above "Chapter 1" is no list.
  if (!first || !last || divisions.size === labels.length) {
    return 0;
  }
  // The text itself begins where the numbering restarts.
  const restart = labels
    .slice(1)
    .find(
      ({division, number}) =>
        division === first.division && number === first.number,
    );
  if (restart) {
    return restart.index;
  }
  // Two entries are more likely an empty chapter and the one after it.
  if (labels.length <= 2) {
    return 0;
  }
  let entryCount = last.index + 1;
  while (BACK_MATTER.test(headings[entryCount]?.text ?? '')) {
    entryCount++;
  }
  return entryCount;
}

/** Turns the entries of each table of contents into paragraphs. */
export function demoteContentsEntries(blocks: Block[]): Block[] {
  const entries = new Set<Block>();
  let runStart = 0;
  blocks.forEach((block, index) => {
    if (block.kind !== 'paragraph') {
      return;
    }
    if (index - runStart > 1) {
      const headings = blocks.slice(runStart, index);
      const firstEntryIndex = headings.findIndex(({text}) =>
        parseChapterLabel(text),
      );
      headings
        .slice(firstEntryIndex, countEntries(headings))
        .forEach(entry => entries.add(entry));
    }
    runStart = index + 1;
  });
  return blocks.map(block =>
    entries.has(block) ? {kind: 'paragraph', text: block.text} : block,
  );
}
