import {preventInlining} from '../../preventInlining';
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
const nodeTagIndexes = [BOUNDARY.tagIndex];
const nodeScores = [0];
const previousNodes = [0];

/**
 * Returns the likeliest analysis of each column in a bigram model. The last
 * column must have only one analysis.
 */
export const findBestPath = preventInlining(
  (columns: Analysis[][]): Analysis[] => {
    let previousStart = 0;
    let nodeCount = 1;
    for (let column = 0; column < columns.length; column++) {
      const analyses = columns[column] as Analysis[];
      const previousEnd = nodeCount;
      for (let index = 0; index < analyses.length; index++) {
        const analysis = analyses[index] as Analysis;
        let bestNode = previousStart;
        let bestScore = -Infinity;
        for (let node = previousStart; node < previousEnd; node++) {
          const rowStart = (nodeTagIndexes[node] ?? 0) * TAG_COUNT;
          const score =
            (nodeScores[node] ?? 0) +
            (TRANSITION_SCORES[rowStart + analysis.tagIndex] ?? 0);
          if (score > bestScore) {
            bestScore = score;
            bestNode = node;
          }
        }
        nodeTagIndexes[nodeCount] = analysis.tagIndex;
        nodeScores[nodeCount] = bestScore + analysis.score;
        previousNodes[nodeCount] = bestNode;
        nodeCount++;
      }
      previousStart = previousEnd;
    }
    const path = new Array<Analysis>(columns.length);
    let node = nodeCount - 1;
    for (let column = columns.length - 1; column >= 0; column--) {
      const analyses = columns[column] as Analysis[];
      nodeCount -= analyses.length;
      path[column] = analyses[node - nodeCount] ?? BOUNDARY;
      node = previousNodes[node] ?? 0;
    }
    return path;
  },
);
