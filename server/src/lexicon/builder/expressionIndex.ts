import type {Database} from '../../database/database';
import {
  MAX_GAP_LENGTH,
  MAX_MODIFIER_COUNT,
} from '../../extraction/matching/matchPattern';
import {
  getRequiredElements,
  type Pattern,
  selectAnchors,
} from '../../extraction/matching/pattern';
import {insertExtractionTable} from '../extractionTables';
import {createLexiconReader} from '../openLexicon';
import {packTable} from '../packedTable';
import type {ExpressionIndex, LexiconReader} from '../types';

const MAX_ANCHOR_DISTANCE = 10;

interface IndexRow {
  patternId: number;
  firstWord: string;
  anchor: string;
  maxAnchorDistance: number;
  secondAnchor: string;
  maxSecondAnchorDistance: number;
}

/** Returns how many words after the start of a match the element with `keys` can be. */
function getMaxDistance(
  {elements, allowsModifiers}: Pattern,
  keys: string[],
): number {
  const maxWordCount = allowsModifiers ? MAX_MODIFIER_COUNT + 1 : 1;
  const elementIndex = elements.findLastIndex(
    element => element.type === 'word' && element.keys === keys,
  );
  return elements
    .slice(1, elementIndex + 1)
    .reduce(
      (sum, {type}) => sum + (type === 'word' ? maxWordCount : MAX_GAP_LENGTH),
      0,
    );
}

function listIndexRows(pattern: Pattern, patternId: number): IndexRow[] {
  if (pattern.isFree) {
    return [];
  }
  const [first, ...others] = getRequiredElements(pattern);
  const anchors = selectAnchors(others);
  // A possessive element also matches nouns, which its keys do not list.
  const otherAnchors = selectAnchors(
    others.filter(({keys, isPossessive}) => keys !== anchors && !isPossessive),
  );
  const secondAnchors = otherAnchors.length > 0 ? otherAnchors : anchors;
  const maxAnchorDistance = Math.min(
    getMaxDistance(pattern, anchors),
    MAX_ANCHOR_DISTANCE,
  );
  const maxSecondAnchorDistance = getMaxDistance(pattern, secondAnchors);
  return (first?.keys ?? []).flatMap(firstWord =>
    anchors.flatMap(anchor =>
      secondAnchors.map(secondAnchor => ({
        patternId,
        firstWord,
        anchor,
        maxAnchorDistance,
        secondAnchor,
        maxSecondAnchorDistance,
      })),
    ),
  );
}

function getFrequencyRank(lexicon: LexiconReader, word: string): number {
  const ranks = [word, ...lexicon.findBaseForms(word)].map(
    lemma => lexicon.findEntry(lemma)?.frequencyRank ?? Number.MAX_SAFE_INTEGER,
  );
  return Math.min(...ranks);
}

function listRowStarts(sortedIds: number[], idCount: number): number[] {
  const starts: number[] = [];
  for (const [row, id] of [...sortedIds, idCount].entries()) {
    while (starts.length <= id) {
      starts.push(row);
    }
  }
  return starts;
}

function buildExpressionIndex(
  words: string[],
  rows: IndexRow[],
): ExpressionIndex {
  const wordIds = new Map(words.map((word, id) => [word, id]));
  const getId = (word: string) => wordIds.get(word) ?? 0;
  const getRarerId = (row: IndexRow) =>
    Math.max(getId(row.firstWord), getId(row.anchor));
  rows.sort((left, right) => getRarerId(left) - getRarerId(right));
  return {
    rowStarts: listRowStarts(rows.map(getRarerId), words.length),
    partnerIds: rows.map(row =>
      Math.min(getId(row.firstWord), getId(row.anchor)),
    ),
    maxPartnerOffsets: rows.map(row =>
      getRarerId(row) === getId(row.firstWord)
        ? row.maxAnchorDistance
        : -row.maxAnchorDistance,
    ),
    secondAnchorIds: rows.map(row => getId(row.secondAnchor)),
    maxSecondAnchorDistances: rows.map(row => row.maxSecondAnchorDistance),
    patternIds: rows.map(row => row.patternId),
  };
}

/** A pattern's ID is its index in `patterns`. */
export function insertExpressionIndex(
  database: Database,
  patterns: Pattern[],
): void {
  const lexicon = createLexiconReader(database);
  const rows = patterns.flatMap(listIndexRows);
  const words = [
    ...new Set(
      rows.flatMap(row => [row.firstWord, row.anchor, row.secondAnchor]),
    ),
  ].sort(
    (left, right) =>
      getFrequencyRank(lexicon, left) - getFrequencyRank(lexicon, right),
  );
  const index = buildExpressionIndex(words, rows);
  insertExtractionTable(
    database,
    'indexedWords',
    packTable(words.map((word, id) => [word, [id]])),
  );
  insertExtractionTable(database, 'expressionIndex', JSON.stringify(index));
}
