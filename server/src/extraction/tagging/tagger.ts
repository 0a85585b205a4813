import {preventInlining} from '../../preventInlining';
import type {AmbiguousWord, Constraint} from './ambiguousWord';
import {
  type Analysis,
  createAnalysis,
  getSeparatorTag,
  type UniversalTag,
} from './tags';
import {BOUNDARY, findBestPath} from './viterbi';

const SEPARATOR_ANALYSES = {
  BOUNDARY: [BOUNDARY],
  COMMA: [createAnalysis('COMMA', 1)],
  CD: [createAnalysis('CD', 1)],
};

interface TaggedWord extends AmbiguousWord {
  constraint: Constraint | undefined;
  baseForms: string[];
  tag: UniversalTag;
  /** Initially the default lemma. */
  lemma: string;
}

function listColumns(words: TaggedWord[]): Analysis[][] {
  const columns: Analysis[][] = [];
  for (let index = 0; index < words.length; index++) {
    const {allowedAnalyses, separator} = words[index] as TaggedWord;
    columns.push(allowedAnalyses);
    if (separator !== '') {
      columns.push(SEPARATOR_ANALYSES[getSeparatorTag(separator)]);
    }
  }
  columns.push(SEPARATOR_ANALYSES.BOUNDARY);
  return columns;
}

/** Sets each word's `tag` and `lemma` to those of its likeliest analysis. */
export const tagWords = preventInlining((words: TaggedWord[]): void => {
  for (let index = 0; index < words.length; index++) {
    const word = words[index] as TaggedWord;
    word.constraint?.(word, index, words);
  }
  const path = findBestPath(listColumns(words));
  let column = 0;
  for (let index = 0; index < words.length; index++) {
    const word = words[index] as TaggedWord;
    const {tag, baseFormIndex} = path[column] as Analysis;
    word.tag = tag;
    if (baseFormIndex >= 0) {
      word.lemma = word.baseForms[baseFormIndex] ?? '';
    }
    column += word.separator === '' ? 1 : 2;
  }
});
