import type {ExpressionIndex} from '../../lexicon/types';
import type {Word} from './sentenceAnalyzer';

/** Keeps the time linear in the length of a sentence. */
const MAX_SECOND_ANCHOR_DISTANCE = 30;

/** A pattern that is worth trying from `startIndex`. */
interface Candidate {
  patternId: number;
  startIndex: number;
}

interface IndexedWord {
  id: number;
  /** The first row for each anchor of the patterns that start with this word. */
  rowsByAnchorId: Map<number, number> | null;
  maxDistanceAsFirstWord: number;
  maxDistanceAsAnchor: number;
}

/** A linked list of the indexed forms of a sentence's words. */
interface FormNode {
  word: IndexedWord;
  wordIndex: number;
  next: FormNode | null;
}

function groupRowsByWord(index: ExpressionIndex): Map<string, IndexedWord> {
  const wordsByText = new Map<string, IndexedWord>();
  index.words.forEach((text, id) =>
    wordsByText.set(text, {
      id,
      rowsByAnchorId: null,
      maxDistanceAsFirstWord: 0,
      maxDistanceAsAnchor: 0,
    }),
  );
  const words = [...wordsByText.values()];
  index.maxDistances.forEach((distance, row) => {
    const first = words[index.firstWordIds[row] ?? 0];
    const anchor = words[index.anchorIds[row] ?? 0];
    if (first && anchor) {
      first.rowsByAnchorId ??= new Map();
      if (!first.rowsByAnchorId.has(anchor.id)) {
        first.rowsByAnchorId.set(anchor.id, row);
      }
      first.maxDistanceAsFirstWord = Math.max(
        first.maxDistanceAsFirstWord,
        distance,
      );
      anchor.maxDistanceAsAnchor = Math.max(
        anchor.maxDistanceAsAnchor,
        distance,
      );
    }
  });
  return wordsByText;
}

function precedesWord(first: FormNode, id: number | undefined): boolean {
  let node = first.next;
  while (
    node &&
    node.word.id !== id &&
    node.wordIndex - first.wordIndex < MAX_SECOND_ANCHOR_DISTANCE
  ) {
    node = node.next;
  }
  return node?.word.id === id;
}

/** Returns a function that lists a sentence's candidates by first word, then by anchor. */
export function createCandidateFinder(index: ExpressionIndex) {
  const {firstWordIds, anchorIds, maxDistances, secondAnchorIds, patternIds} =
    index;
  const wordsByText = groupRowsByWord(index);

  function linkForms(words: Word[]): FormNode | null {
    return words.reduceRight<FormNode | null>(
      (laterForms, {forms}, wordIndex) =>
        forms.reduceRight((next, form) => {
          const word = wordsByText.get(form);
          return word ? {word, wordIndex, next} : next;
        }, laterForms),
      null,
    );
  }

  function collectCandidates(
    first: FormNode,
    anchor: FormNode,
    candidates: Candidate[],
  ): void {
    let row = first.word.rowsByAnchorId?.get(anchor.word.id);
    if (row === undefined) {
      return;
    }
    for (
      ;
      firstWordIds[row] === first.word.id && anchorIds[row] === anchor.word.id;
      row++
    ) {
      if (
        anchor.wordIndex - first.wordIndex <= (maxDistances[row] ?? 0) &&
        precedesWord(first, secondAnchorIds[row])
      ) {
        candidates.push({
          patternId: patternIds[row] ?? 0,
          startIndex: first.wordIndex,
        });
      }
    }
  }

  return function findCandidates(words: Word[]): Candidate[] {
    const candidates: Candidate[] = [];
    for (let first = linkForms(words); first; first = first.next) {
      for (let anchor = first.next; anchor; anchor = anchor.next) {
        const distance = anchor.wordIndex - first.wordIndex;
        if (distance > first.word.maxDistanceAsFirstWord) {
          break;
        }
        if (distance > 0 && distance <= anchor.word.maxDistanceAsAnchor) {
          collectCandidates(first, anchor, candidates);
        }
      }
    }
    return candidates;
  };
}
