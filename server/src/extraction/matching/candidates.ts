import type {ExpressionIndex} from '../../lexicon/types';
import {preventInlining} from '../../preventInlining';
import type {Word} from './sentenceAnalyzer';

/** A pattern that is worth trying from `startIndex`. */
interface Candidate {
  patternId: number;
  startIndex: number;
  /** Grows with the position of the first word's form, then with that of the anchor's. */
  order: number;
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return left.order - right.order || left.patternId - right.patternId;
}

/** Returns a function that lists a sentence's candidates by first word, then by anchor. */
export function createCandidateFinder(index: ExpressionIndex) {
  const rowStarts = Int32Array.from(index.rowStarts);
  const partnerIds = Int32Array.from(index.partnerIds);
  const secondAnchorIds = Int32Array.from(index.secondAnchorIds);

  // The indexed forms of the current sentence. All sentences reuse these arrays.
  const formIds: number[] = [];
  const wordIndexes: number[] = [];
  const isInSentence = new Uint8Array(rowStarts.length);
  let formCount = 0;

  function getDistance(position: number, otherPosition: number): number {
    return Math.abs(
      (wordIndexes[position] ?? 0) - (wordIndexes[otherPosition] ?? 0),
    );
  }

  function hasSecondAnchor(row: number, first: number): boolean {
    const maxDistance = index.maxSecondAnchorDistances[row] ?? 0;
    for (
      let later = first + 1;
      later < formCount && getDistance(first, later) <= maxDistance;
      later++
    ) {
      if (formIds[later] === secondAnchorIds[row]) {
        return true;
      }
    }
    return false;
  }

  function collectCandidates(
    row: number,
    position: number,
    candidates: Candidate[],
  ): void {
    const maxOffset = index.maxPartnerOffsets[row] ?? 0;
    const step = maxOffset > 0 ? 1 : -1;
    for (
      let partner = position + step;
      partner >= 0 && partner < formCount;
      partner += step
    ) {
      const distance = getDistance(position, partner);
      if (distance > maxOffset * step) {
        break;
      }
      const first = Math.min(position, partner);
      if (
        formIds[partner] === partnerIds[row] &&
        distance > 0 &&
        hasSecondAnchor(row, first)
      ) {
        candidates.push({
          patternId: index.patternIds[row] ?? 0,
          startIndex: wordIndexes[first] ?? 0,
          order: first * formCount + Math.max(position, partner),
        });
      }
    }
  }

  const readForms = preventInlining((words: Word[]): void => {
    formCount = 0;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const wordFormIds = (words[wordIndex] as Word).formIds;
      for (let formIndex = 0; formIndex < wordFormIds.length; formIndex++) {
        const formId = wordFormIds[formIndex] ?? 0;
        formIds[formCount] = formId;
        wordIndexes[formCount] = wordIndex;
        isInSentence[formId] = 1;
        formCount++;
      }
    }
  });

  return preventInlining((words: Word[]): Candidate[] => {
    readForms(words);
    const candidates: Candidate[] = [];
    for (let position = 0; position < formCount; position++) {
      const formId = formIds[position] ?? 0;
      const rowEnd = rowStarts[formId + 1] ?? 0;
      for (let row = rowStarts[formId] ?? 0; row < rowEnd; row++) {
        if (
          isInSentence[secondAnchorIds[row] ?? 0] &&
          isInSentence[partnerIds[row] ?? 0]
        ) {
          collectCandidates(row, position, candidates);
        }
      }
    }

    for (let position = 0; position < formCount; position++) {
      isInSentence[formIds[position] ?? 0] = 0;
    }
    return candidates.sort(compareCandidates);
  });
}
