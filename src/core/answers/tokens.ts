import type {Span} from '@phrasetrail/corpus';
import {diffArrays} from 'diff';

/** A number with separators, or letters and digits with inner apostrophes. */
const WORD = /\d+(?:[.,]\d+)+|[\p{L}\p{M}\p{N}]+(?:['‘’][\p{L}\p{M}]+)*/gu;
/** A letter or a digit with its accents, an apostrophe, or the separator of two words. */
const CHARACTER = /[\p{L}\p{N}]\p{M}*|['‘’]|[\s-]+/gu;

export interface Token {
  /** The text without case, accents or width. */
  key: string;
  span: Span;
}

function listTokens(text: string, pattern: RegExp): Token[] {
  return [...text.matchAll(pattern)].map(({0: token, index}) => ({
    key: token
      .normalize('NFKD')
      .replace(/[\p{M},\s-]/gu, '')
      .replace(/[‘’]/g, "'")
      .toLowerCase(),
    span: [index, index + token.length],
  }));
}

export function listWords(text: string): Token[] {
  return listTokens(text, WORD);
}

export function listCharacters(text: string): Token[] {
  return listTokens(text, CHARACTER);
}

export function diffTokens(expectedTokens: Token[], answerTokens: Token[]) {
  const changes = diffArrays(expectedTokens, answerTokens, {
    comparator: (left, right) => left.key === right.key,
  });
  const listSpans = (kind: 'added' | 'removed') =>
    changes.flatMap(change =>
      change[kind] ? change.value.map(token => token.span) : [],
    );
  return {missedSpans: listSpans('removed'), extraSpans: listSpans('added')};
}
