import {
  type Block,
  normalizeText,
  splitSentences,
  truncateText,
} from '@phrasetrail/text';

import {removeExtension} from '../fileName';
import {isChapterHeading, isNumeralHeading} from './headingPatterns';

const MAX_EXCERPT_LENGTH = 48;
const LETTER = /[A-Za-z]/;

function findTitleLine([firstBlock]: Block[]): string | null {
  return firstBlock &&
    firstBlock.kind !== 'paragraph' &&
    !isChapterHeading(firstBlock.text) &&
    !isNumeralHeading(firstBlock.text)
    ? firstBlock.text
    : null;
}

function getFirstWords(blocks: Block[]): string {
  const block = blocks.find(({text}) => LETTER.test(text)) ?? blocks[0];
  const opening = block?.text.slice(0, 2 * MAX_EXCERPT_LENGTH) ?? '';
  const lastWholeSentence = splitSentences(opening)
    .filter(({end}) => end <= MAX_EXCERPT_LENGTH)
    .pop();
  return lastWholeSentence
    ? opening.slice(0, lastWholeSentence.end).replace(/([a-z]{2})[.,;:]$/, '$1')
    : truncateText(opening, MAX_EXCERPT_LENGTH);
}

/** Returns a heading on the first line, else the file's name, else the first words. */
export function chooseTitle(blocks: Block[], fileName = ''): string {
  return (
    findTitleLine(blocks) ||
    normalizeText(removeExtension(fileName)) ||
    getFirstWords(blocks)
  );
}
