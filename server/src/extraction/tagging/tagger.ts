import {readTable} from '../wordLists';
import {type Analysis, createAnalysis, getSeparatorTag, TAGS} from './tags';

/** Row by row, how much likelier each tag is after another than on average, as a logarithm. */
const TRANSITION_SCORES = Float64Array.from(
  readTable('tagTransitions.tsv')
    .slice(1)
    .flatMap(row => row.slice(1).map(Number)),
);

const SENTENCE_START = createAnalysis('BOUNDARY', '', 1);
const SEPARATOR_ANALYSES = {
  BOUNDARY: [SENTENCE_START],
  COMMA: [createAnalysis('COMMA', '', 1)],
  CD: [createAnalysis('CD', '', 1)],
};

interface Observation {
  form: {analyses: Analysis[]};
  /** The punctuation and digits after the word. */
  separator: string;
}

interface Path {
  analysis: Analysis;
  score: number;
  previous: Path | null;
}

function extendPaths(paths: Path[], analyses: Analysis[]): Path[] {
  return analyses.map(analysis => {
    let previous = null;
    let bestScore = -Infinity;
    for (const path of paths) {
      const cellIndex =
        path.analysis.tagIndex * TAGS.length + analysis.tagIndex;
      const score = path.score + (TRANSITION_SCORES[cellIndex] ?? 0);
      if (score > bestScore) {
        bestScore = score;
        previous = path;
      }
    }
    return {analysis, score: bestScore + analysis.score, previous};
  });
}

/** Returns the likeliest analysis of each word: the Viterbi path of a bigram model. */
export function selectAnalyses(observations: Observation[]): Analysis[] {
  let paths: Path[] = [{analysis: SENTENCE_START, score: 0, previous: null}];
  for (const {form, separator} of observations) {
    paths = extendPaths(paths, form.analyses);
    if (separator !== '') {
      paths = extendPaths(
        paths,
        SEPARATOR_ANALYSES[getSeparatorTag(separator)],
      );
    }
  }
  const analyses: Analysis[] = [];
  let [path = null] = extendPaths(paths, SEPARATOR_ANALYSES.BOUNDARY);
  for (; path; path = path.previous) {
    if (path.analysis.lemma !== '') {
      analyses.push(path.analysis);
    }
  }
  return analyses.reverse();
}
