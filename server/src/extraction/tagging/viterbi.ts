import {readTable} from '../wordLists';
import {type Analysis, createAnalysis, TAGS} from './tags';

/** Row by row, how much likelier each tag is after another than on average, as a logarithm. */
const TRANSITION_SCORES = Float64Array.from(
  readTable('tagTransitions.tsv')
    .slice(1)
    .flatMap(row => row.slice(1).map(Number)),
);

const TAG_COUNT = TAGS.length;

export const BOUNDARY = createAnalysis('BOUNDARY', 1);

// The lattice has one node for each analysis, after node 0 for the start. All
// calls reuse these arrays, so that a node allocates nothing.
const nodeAnalyses = [BOUNDARY];
const nodeScores = [0];
const previousNodes = [0];

/**
 * Returns the likeliest analysis of each column in a bigram model, in reverse
 * order. The last column must have only one analysis.
 */
export function findBestPath(columns: Analysis[][]): Analysis[] {
  let previousStart = 0;
  let nodeCount = 1;
  for (const analyses of columns) {
    const previousEnd = nodeCount;
    for (const analysis of analyses) {
      let bestNode = previousStart;
      let bestScore = -Infinity;
      for (let node = previousStart; node < previousEnd; node++) {
        const rowStart = (nodeAnalyses[node]?.tagIndex ?? 0) * TAG_COUNT;
        const score =
          (nodeScores[node] ?? 0) +
          (TRANSITION_SCORES[rowStart + analysis.tagIndex] ?? 0);
        if (score > bestScore) {
          bestScore = score;
          bestNode = node;
        }
      }
      nodeAnalyses[nodeCount] = analysis;
      nodeScores[nodeCount] = bestScore + analysis.score;
      previousNodes[nodeCount] = bestNode;
      nodeCount++;
    }
    previousStart = previousEnd;
  }
  const path: Analysis[] = [];
  for (let node = nodeCount - 1; node > 0; node = previousNodes[node] ?? 0) {
    path.push(nodeAnalyses[node] ?? BOUNDARY);
  }
  return path;
}
