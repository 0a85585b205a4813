import {type Block, detectLanguage} from '@phrasetrail/text';

import {
  isChapterHeading,
  isHeadline,
  isNumeralHeading,
  isTitleCase,
} from './headingPatterns';
import {isListItem, LINES_PER_BATCH} from './lines';
import type {Paragraph} from './paragraphs';
import {demoteContentsEntries} from './tableOfContents';

const MARKDOWN_HEADING = /^(#{1,6}) (.+)/;
const BYLINE = /^by [A-Z][^,;!?]{2,40}$/i;
/** Books leave this many blank lines above the title of a chapter or a story. */
const MIN_CHAPTER_BLANK_COUNT = 3;
/** Longer than a line of verse or an item of a list. */
const MIN_PROSE_LENGTH = 80;

function isProse(paragraph: Paragraph | undefined): boolean {
  return paragraph !== undefined && paragraph.text.length >= MIN_PROSE_LENGTH;
}

/** Classifies a headline by its position, since verse and lists have such lines too. */
function classifyHeadline(
  {text, precedingBlankCount}: Paragraph,
  previous: Paragraph | undefined,
  next: Paragraph,
): Block['kind'] {
  if (next.precedingBlankCount === 0 && !isProse(next)) {
    return 'paragraph';
  }
  if (!previous) {
    return 'subheading';
  }
  if (detectLanguage(text) !== 'english') {
    return 'paragraph';
  }
  if (isChapterHeading(previous.text) || isNumeralHeading(previous.text)) {
    return 'subheading';
  }
  if (precedingBlankCount >= MIN_CHAPTER_BLANK_COUNT && isTitleCase(text)) {
    return 'heading';
  }
  const isSeparated = precedingBlankCount > 0 || isProse(previous);
  return isSeparated && isProse(next) ? 'subheading' : 'paragraph';
}

function classifyParagraph(
  paragraph: Paragraph,
  previous: Paragraph | undefined,
  next: Paragraph | undefined,
): Block['kind'] {
  const {text, precedingBlankCount} = paragraph;
  if (!next) {
    return 'paragraph';
  }
  const isSeparated = !previous || precedingBlankCount > 0;
  if (
    isChapterHeading(text) ||
    (isSeparated && next.precedingBlankCount > 0 && isNumeralHeading(text))
  ) {
    return 'heading';
  }
  if (!isHeadline(text) || isListItem(text) || BYLINE.test(text)) {
    return 'paragraph';
  }
  return !previous && BYLINE.test(next.text)
    ? 'subheading'
    : classifyHeadline(paragraph, previous, next);
}

/** Marks the chapter headings and subheadings among `paragraphs`. */
export async function createBlocks(
  paragraphs: Paragraph[],
  yieldIfDue: () => Promise<void>,
): Promise<Block[]> {
  const blocks: Block[] = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    const [, marker, headingText] = MARKDOWN_HEADING.exec(paragraph.text) ?? [];
    if (headingText) {
      const kind = marker === '#' ? 'heading' : 'subheading';
      blocks.push({kind, text: headingText});
    } else {
      const kind = classifyParagraph(
        paragraph,
        paragraphs[index - 1],
        paragraphs[index + 1],
      );
      blocks.push({kind, text: paragraph.text});
    }
    if (index % LINES_PER_BATCH === 0) {
      await yieldIfDue();
    }
  }
  return demoteContentsEntries(blocks);
}
