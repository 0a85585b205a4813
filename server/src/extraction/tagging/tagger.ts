import {readTable} from '../wordLists';
import {type AmbiguousWord, constrainAnalyses} from './constraints';
import {type Analysis, createAnalysis, getSeparatorTag, TAGS} from './tags';

/** Row by row, how much likelier each tag is after another than on average, as a logarithm. */
const TRANSITION_SCORES = Float64Array.from(
  readTable('tagTransitions.tsv')
    .slice(1)
    .flatMap(row => row.slice(1).map(Number)),
);

const TAG_COUNT = TAGS.length;
const SENTENCE_START = createAnalysis('BOUNDARY', '', 1);
const SEPARATOR_ANALYSES = {
  BOUNDARY: [SENTENCE_START],
  COMMA: [createAnalysis('COMMA', '', 1)],
  CD: [createAnalysis('CD', '', 1)],
};

type TaggedWord = AmbiguousWord & Pick<Analysis, 'tag' | 'lemma'>;

interface Path {
  /** Null for a separator. */
  word: TaggedWord | null;
  analysis: Analysis;
  score: number;
  previous: Path | null;
  /** The path to the word's preceding analysis. A linked list saves an array for each word. */
  sibling: Path | null;
}

function extendPaths(
  paths: Path | null,
  word: TaggedWord | null,
  analyses: Analysis[],
): Path | null {
  return analyses.reduce<Path | null>((sibling, analysis) => {
    let previous = null;
    let bestScore = -Infinity;
    for (let path = paths; path; path = path.sibling) {
      const cellIndex = path.analysis.tagIndex * TAG_COUNT + analysis.tagIndex;
      const score = path.score + (TRANSITION_SCORES[cellIndex] ?? 0);
      if (score >= bestScore) {
        bestScore = score;
        previous = path;
      }
    }
    const score = bestScore + analysis.score;
    return {word, analysis, score, previous, sibling};
  }, null);
}

/** Sets each word's `tag` and `lemma` to its likeliest analysis: the Viterbi path of a bigram model. */
export function tagWords(words: TaggedWord[]): void {
  let paths: Path | null = {
    word: null,
    analysis: SENTENCE_START,
    score: 0,
    previous: null,
    sibling: null,
  };
  words.forEach((word, index) => {
    paths = extendPaths(paths, word, constrainAnalyses(word, index, words));
    if (word.separator !== '') {
      const analyses = SEPARATOR_ANALYSES[getSeparatorTag(word.separator)];
      paths = extendPaths(paths, null, analyses);
    }
  });
  const bestPath = extendPaths(paths, null, SEPARATOR_ANALYSES.BOUNDARY);
  for (let path = bestPath; path; path = path.previous) {
    if (path.word) {
      path.word.tag = path.analysis.tag;
      path.word.lemma = path.analysis.lemma;
    }
  }
}
