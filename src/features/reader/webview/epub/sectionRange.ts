import type {Span} from '@phrasetrail/corpus';
import {searchBinary} from '@phrasetrail/text';

import type {BookSection, PageSection} from '../../bridge';
import {hasContent, type SpineDocument} from './spineDocument';

export function getFragmentLeafIndex(
  {anchors}: SpineDocument,
  fragment = '',
): number {
  return anchors.get(fragment)?.leafIndex ?? 0;
}

function countLeavesBefore({leaves}: SpineDocument, textOffset = 0): number {
  return searchBinary(
    leaves.length,
    index => (leaves[index]?.textOffset ?? 0) >= textOffset,
  );
}

/** A document's first Section also has the images above its chapter's start. */
function getFirstLeafIndex(
  spineDocument: SpineDocument,
  sections: BookSection[],
  sectionIndex: number,
): number {
  const section = sections[sectionIndex];
  return sections[sectionIndex - 1]?.spineIndex === section?.spineIndex
    ? countLeavesBefore(spineDocument, section?.textOffset)
    : 0;
}

/** Returns the half-open range of a Section's leaves, without blank ones at its ends. */
export function getLeafRange(
  spineDocument: SpineDocument,
  sections: BookSection[],
  {sectionIndex, sentences}: PageSection,
): Span {
  const {leaves} = spineDocument;
  const [section, nextSection] = sections.slice(sectionIndex, sectionIndex + 2);
  let start = getFirstLeafIndex(spineDocument, sections, sectionIndex);
  let end =
    nextSection?.spineIndex === section?.spineIndex
      ? getFirstLeafIndex(spineDocument, sections, sectionIndex + 1)
      : leaves.length;

  // A chapter can start inside a Sentence, which stays whole in its own Section.
  for (const range of sentences.flatMap(({locator}) => locator?.ranges ?? [])) {
    start = Math.min(start, countLeavesBefore(spineDocument, range[0] + 1) - 1);
    end = Math.max(end, countLeavesBefore(spineDocument, range[1]));
  }

  const contentFlags = leaves.slice(start, end).map(hasContent);
  return [
    start + Math.max(contentFlags.indexOf(true), 0),
    start + contentFlags.lastIndexOf(true) + 1,
  ];
}

/** Returns the index of the Section that shows the content at `fragment`, or -1. */
export function findFragmentSectionIndex(
  spineDocument: SpineDocument,
  sections: BookSection[],
  {spineIndex, fragment}: {spineIndex: number; fragment: string},
): number {
  const anchorIndex = getFragmentLeafIndex(spineDocument, fragment);
  const contentIndex =
    anchorIndex +
    Math.max(spineDocument.leaves.slice(anchorIndex).findIndex(hasContent), 0);
  return sections
    .map(
      (section, sectionIndex) =>
        section.spineIndex === spineIndex &&
        getFirstLeafIndex(spineDocument, sections, sectionIndex) <=
          contentIndex,
    )
    .lastIndexOf(true);
}
