import {hasHyphenatedEnd, joinLines} from '@phrasetrail/text';

import {type Line, LINES_PER_BATCH} from './lines';
import {createWordPredicate} from './vocabulary';
import {detectWrapping, isWrappedBreak} from './wrapping';

/** A paragraph of prose, a heading, a line of verse or a list item. */
export interface Paragraph {
  text: string;
  precedingBlankCount: number;
}

/** The first group keeps snake_case names and addresses from matching. */
const UNDERSCORE_EMPHASIS = /(^|[^\w/])_([^_\s](?:[^_]*[^_\s])?)_(?!\w)/g;
const ASTERISK_EMPHASIS = /\*\*([^*\s](?:[^*]*[^*\s])?)\*\*(?!\w)/g;

function removeEmphasis(text: string): string {
  return text.includes('_') || text.includes('**')
    ? text.replace(UNDERSCORE_EMPHASIS, '$1$2').replace(ASTERISK_EMPHASIS, '$1')
    : text;
}

async function groupLines(lines: Line[], yieldIfDue: () => Promise<void>) {
  const wrapping = detectWrapping(lines);
  const groups: {texts: string[]; precedingBlankCount: number}[] = [];
  let hasSplitWords = false;
  for (const [index, line] of lines.entries()) {
    const previousLine = lines[index - 1];
    if (previousLine && isWrappedBreak(previousLine, line, wrapping)) {
      groups[groups.length - 1]?.texts.push(line.text);
      hasSplitWords ||= hasHyphenatedEnd(previousLine.text);
    } else {
      const {text, precedingBlankCount} = line;
      groups.push({texts: [text], precedingBlankCount});
    }
    if (index % LINES_PER_BATCH === 0) {
      await yieldIfDue();
    }
  }
  return {groups, hasSplitWords};
}

/** Joins hard-wrapped lines. Every other line is a paragraph of its own. */
export async function readParagraphs(
  lines: Line[],
  yieldIfDue: () => Promise<void>,
): Promise<Paragraph[]> {
  const {groups, hasSplitWords} = await groupLines(lines, yieldIfDue);
  const isWord = await createWordPredicate(
    hasSplitWords ? lines : [],
    yieldIfDue,
  );
  const paragraphs: Paragraph[] = [];
  for (const {texts, precedingBlankCount} of groups) {
    const text = removeEmphasis(joinLines(texts, isWord));
    paragraphs.push({text, precedingBlankCount});
    await yieldIfDue();
  }
  return paragraphs;
}
