import {createLemmaKey, type Span} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {type ClozeAnswer, isFormOf} from '@core/answers';
import {splitIntoSegments, type TextSegment} from '@core/corpus';

interface Word {
  key: string;
  span: Span;
}

const BLANK = '____';
/** The longest gap inside a repetition, as in "turn the second offer down". */
const MAX_GAP_WORD_COUNT = 3;
/** Words with this many initial letters in common count as one family: "resilient", "resilience". */
const STEM_LENGTH = 5;
/** In a hint, these do not reveal an answer of several words. */
const FUNCTION_WORD = /^(?:an?|the|and|or|of|to|in|on|at|for|with|be|it|one)$/;

/** Lists the parts of a hyphenated word separately, and drops a possessive ending. */
function listWords(text: string): Word[] {
  return tokenize(text.replace(/[-\u2010\u2011]/g, ' ')).map(token => ({
    key: createLemmaKey(token.text).replace(/'s$/, ''),
    span: [token.start, token.end],
  }));
}

/** Returns the words of the lemma and the words of its form in the sentence. */
function listPatterns({lemma, text, spans}: ClozeAnswer): string[][] {
  const surfaceForm = spans.map(span => text.slice(...span)).join(' ');
  return [lemma, surfaceForm].map(form => listWords(form).map(({key}) => key));
}

function isSameFamily(first: string, second: string): boolean {
  return (
    first.slice(0, STEM_LENGTH) === second.slice(0, STEM_LENGTH) ||
    isFormOf(first, second) ||
    isFormOf(second, first)
  );
}

/** Returns the words that match `pattern` from the first of `words`, or none. */
function matchPattern(words: Word[], pattern: string[]): Word[] {
  const matches: Word[] = [];
  let candidates = words.slice(0, 1);
  for (const lemma of pattern) {
    const match = candidates.find(({key}) => isFormOf(key, lemma));
    if (!match) {
      return [];
    }
    matches.push(match);
    const nextIndex = words.indexOf(match) + 1;
    candidates = words.slice(nextIndex, nextIndex + MAX_GAP_WORD_COUNT + 1);
  }
  return matches;
}

/** Marks the answer and each repetition of it in the sentence, in any inflection. */
export function createCloze(answer: ClozeAnswer): TextSegment[] {
  const otherWords = listWords(answer.text).filter(({span}) =>
    answer.spans.every(([start, end]) => span[1] <= start || end <= span[0]),
  );
  const repeatedWords = listPatterns(answer).flatMap(pattern =>
    otherWords.flatMap((_, index) =>
      matchPattern(otherWords.slice(index), pattern),
    ),
  );
  const repeatedSpans = new Set(repeatedWords.map(({span}) => span));
  const spans = [...answer.spans, ...repeatedSpans].sort((a, b) => a[0] - b[0]);
  return splitIntoSegments(answer.text, spans);
}

export function listBlanks(answer: ClozeAnswer): string[] {
  return createCloze(answer)
    .filter(({isMarked}) => isMarked)
    .map(({text}) => text);
}

export function formatCloze(segments: TextSegment[], blank = BLANK): string {
  return segments.map(({text, isMarked}) => (isMarked ? blank : text)).join('');
}

/** Blanks each word of `text`, such as a hint or a title, that would reveal the answer. */
export function maskAnswer(text: string, answer: ClozeAnswer): string {
  const answerWords = listPatterns(answer).flatMap(pattern =>
    pattern.filter(key => pattern.length === 1 || !FUNCTION_WORD.test(key)),
  );
  const spans = listWords(text)
    .filter(({key}) => answerWords.some(word => isSameFamily(key, word)))
    .map(({span}) => span);
  return formatCloze(splitIntoSegments(text, spans));
}

/** Regroups `segments` into runs without a line break, so that a blank keeps its punctuation. */
export function groupIntoRuns(segments: TextSegment[]): TextSegment[][] {
  const runs: TextSegment[][] = [[]];
  for (const segment of segments) {
    if (segment.isMarked) {
      runs.at(-1)?.push(segment);
      continue;
    }
    for (const match of segment.text.matchAll(/[^\s—-]*([\s—-]+)|.+/g)) {
      const charStart = segment.charStart + match.index;
      runs.at(-1)?.push({text: match[0], charStart, isMarked: false});
      if (match[1]) {
        runs.push([]);
      }
    }
  }
  return runs.filter(run => run.length > 0);
}
