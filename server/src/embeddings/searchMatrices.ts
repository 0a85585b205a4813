import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import {createTimeSlicer} from '../yieldToRequests';
import {createScoreBound, MIN_LINK_COSINE, scoreEmbeddings} from './score';
import type {Embedding, EmbeddingMatrix, ScoredLemma} from './types';
import {listCloseRows} from './vectors';

/** A matrix is scanned without yielding. */
export const MAX_MATRIX_ROW_COUNT = 256;

interface Candidate {
  center: Embedding;
  matrix: EmbeddingMatrix;
  rowIndex: number;
  maxScore: number;
}

/** Orders the closest first. */
export function compareLinks(left: ScoredLemma, right: ScoredLemma): number {
  return right.score - left.score || (left.lemma < right.lemma ? -1 : 1);
}

/** A lemma with several senses keeps its best score. */
function addLink(links: ScoredLemma[], link: ScoredLemma): ScoredLemma[] {
  const previous = links.find(({lemma}) => lemma === link.lemma);
  return previous && previous.score >= link.score
    ? links
    : [...links.filter(other => other !== previous), link].sort(compareLinks);
}

/** Returns the best `maxCount` lemmas in `matrices` that score at least `MIN_LINK_SCORE` against one of `centers`. */
export async function searchMatrices(
  centers: Embedding[],
  matrices: EmbeddingMatrix[],
  maxCount = Infinity,
): Promise<ScoredLemma[]> {
  const yieldIfDue = createTimeSlicer();
  const candidates: Candidate[] = [];
  for (const center of centers) {
    const getMaxScore = createScoreBound(center);
    for (const matrix of matrices) {
      const rows = listCloseRows(
        center.vector,
        matrix.vectors,
        MIN_LINK_COSINE,
      );
      for (const {rowIndex, cosine} of rows) {
        const maxScore = getMaxScore(matrix, rowIndex, cosine);
        if (maxScore >= MIN_LINK_SCORE) {
          candidates.push({center, matrix, rowIndex, maxScore});
        }
      }
      await yieldIfDue();
    }
  }
  candidates.sort((left, right) => right.maxScore - left.maxScore);

  let links: ScoredLemma[] = [];
  for (const {center, matrix, rowIndex, maxScore} of candidates) {
    const minScore = links[maxCount - 1]?.score ?? MIN_LINK_SCORE;
    if (maxScore < minScore) {
      break;
    }
    const row = matrix.readRow(rowIndex);
    const score = row ? scoreEmbeddings(center, row.embedding) : 0;
    if (row && score >= minScore) {
      links = addLink(links, {lemma: row.lemma, score}).slice(0, maxCount);
    }
    await yieldIfDue();
  }
  return links;
}
