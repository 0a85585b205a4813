import {type Block, joinLines} from '@phrasetrail/text';

import type {Lexicon} from '../../lexicon/types';
import {splitIntoColumns} from './columns';
import {createPassages, type Passage} from './flow';
import {splitIntoParagraphs} from './paragraphs';
import {removeRunningRows} from './runningRows';
import {
  findDominantFont,
  groupIntoRows,
  splitAtBoundaries,
  type TextBox,
} from './textBox';
import {createWordPredicate} from './vocabulary';

function createBlock(
  {kind, firstLine, lines}: Passage,
  joinTexts: (texts: string[]) => string,
): Block {
  const parts = splitAtBoundaries(lines, (a, b) => a.page !== b.page).map(
    pageLines => ({
      page: pageLines[0].page,
      text: joinTexts(pageLines.map(line => line.text)),
    }),
  );
  const texts = parts.map(part => part.text);
  let offset = 0;
  const pageBreaks = parts.slice(1).map(({page, text}, index) => {
    offset += joinTexts(texts.slice(index, index + 2)).length - text.length;
    return {offset, page};
  });
  return {kind, text: joinTexts(texts), page: firstLine.page, pageBreaks};
}

/** Turns the text fragments of each page into blocks in reading order. */
export function createBlocks(pages: TextBox[][], lexicon: Lexicon): Block[] {
  const bodyFontSize = findDominantFont(pages.flat()).fontSize;
  const bodies = removeRunningRows(pages.map(groupIntoRows), bodyFontSize);
  const columns = bodies.flatMap((rows, pageIndex) =>
    splitIntoColumns(rows).map(column =>
      column.map(row => ({...row, page: pageIndex + 1})),
    ),
  );
  const paragraphs = splitIntoParagraphs(columns, bodyFontSize);
  const passages = createPassages(paragraphs, bodyFontSize);
  const isWord = createWordPredicate(
    passages.flatMap(passage => passage.lines.map(line => line.text)),
    lexicon,
  );
  return passages.map(passage =>
    createBlock(passage, texts => joinLines(texts, isWord)),
  );
}
