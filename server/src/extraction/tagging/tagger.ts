import type {AmbiguousWord, Constraint} from './constraints';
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
  defaultLemma: string;
  tag: UniversalTag;
  lemma: string;
}

/** Sets each word's `tag` and `lemma` to those of its likeliest analysis. */
export function tagWords(words: TaggedWord[]): void {
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    word?.constraint?.(word, index, words);
  }
  const columns: Analysis[][] = [];
  for (const {allowedAnalyses, separator} of words) {
    columns.push(allowedAnalyses);
    if (separator !== '') {
      columns.push(SEPARATOR_ANALYSES[getSeparatorTag(separator)]);
    }
  }
  columns.push(SEPARATOR_ANALYSES.BOUNDARY);
  const reversedPath = findBestPath(columns);
  for (const word of words) {
    const {tag, baseFormIndex} = reversedPath.pop() ?? BOUNDARY;
    word.tag = tag;
    word.lemma =
      baseFormIndex < 0
        ? word.defaultLemma
        : (word.baseForms[baseFormIndex] ?? '');
    if (word.separator !== '') {
      reversedPath.pop();
    }
  }
}
