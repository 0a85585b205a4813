import type {Database} from '../../database/database';
import {
  MAX_GAP_LENGTH,
  MAX_MODIFIER_COUNT,
} from '../../extraction/matching/matchPattern';
import {
  getRequiredElements,
  parsePattern,
  type Pattern,
  selectAnchors,
} from '../../extraction/matching/pattern';
import type {ExpressionIndex} from '../types';

const MAX_ANCHOR_DISTANCE = 10;

interface PatternRow {
  patternId: number;
  source: string;
}

interface IndexRow {
  patternId: number;
  firstWord: string;
  anchor: string;
  maxDistance: number;
  secondAnchor: string;
}

/** Returns how many words after the start of a match the element at `elementIndex` can be. */
function getMaxDistance(pattern: Pattern, elementIndex: number): number {
  const maxWordCount = pattern.allowsModifiers ? MAX_MODIFIER_COUNT + 1 : 1;
  const distance = pattern.elements
    .slice(1, elementIndex + 1)
    .reduce(
      (sum, {type}) => sum + (type === 'word' ? maxWordCount : MAX_GAP_LENGTH),
      0,
    );
  return Math.min(distance, MAX_ANCHOR_DISTANCE);
}

function listIndexRows({patternId, source}: PatternRow): IndexRow[] {
  const pattern = parsePattern(source);
  if (pattern.isFree) {
    return [];
  }
  const [first, ...others] = getRequiredElements(pattern);
  const anchors = selectAnchors(others);
  const maxDistance = getMaxDistance(
    pattern,
    pattern.elements.findLastIndex(
      element => element.type === 'word' && element.keys === anchors,
    ),
  );
  // A possessive element also matches nouns, which its keys do not list.
  const secondAnchors = selectAnchors(
    others.filter(({keys, isPossessive}) => keys !== anchors && !isPossessive),
  );
  return (first?.keys ?? []).flatMap(firstWord =>
    anchors.flatMap(anchor =>
      (secondAnchors.length > 0 ? secondAnchors : [anchor]).map(
        secondAnchor => ({
          patternId,
          firstWord,
          anchor,
          maxDistance,
          secondAnchor,
        }),
      ),
    ),
  );
}

function buildExpressionIndex(patterns: PatternRow[]): ExpressionIndex {
  const rows = patterns.flatMap(listIndexRows);
  const words = [
    ...new Set(
      rows.flatMap(row => [row.firstWord, row.anchor, row.secondAnchor]),
    ),
  ];
  const wordIds = new Map(words.map((word, id) => [word, id]));
  const getId = (word: string) => wordIds.get(word) ?? 0;
  rows.sort(
    (left, right) =>
      getId(left.firstWord) - getId(right.firstWord) ||
      getId(left.anchor) - getId(right.anchor),
  );
  return {
    words,
    firstWordIds: rows.map(row => getId(row.firstWord)),
    anchorIds: rows.map(row => getId(row.anchor)),
    maxDistances: rows.map(row => row.maxDistance),
    secondAnchorIds: rows.map(row => getId(row.secondAnchor)),
    patternIds: rows.map(row => row.patternId),
  };
}

/** Stores the index as one value, which loads faster than its rows would. */
export function insertExpressionIndex(database: Database): void {
  const patterns = database.selectAll<PatternRow>(
    'SELECT rowid AS patternId, source FROM patterns ORDER BY lemma, rowid',
  );
  database.modify('INSERT INTO expression_index VALUES (?)', [
    JSON.stringify(buildExpressionIndex(patterns)),
  ]);
}
