import type {Database} from '../database/database';
import type {Element, Pattern} from '../extraction/matching/pattern';
import {preventInlining} from '../preventInlining';
import {readExtractionTable} from './extractionTables';
import {openPackedList} from './packedTable';
import type {ExpressionRule, PatternRecord, RuleTable} from './types';

/** An `ExpressionRule`. An empty pattern has every field but no elements. */
export type RuleRow = [
  records: PatternRecord[],
  emptyPatternIndex: number,
  elementIndexes: number[],
];

export function loadRuleTable(database: Database): RuleTable {
  const getElement = openPackedList<Element>(
    readExtractionTable(database, 'elements'),
  );
  const getEmptyPattern = openPackedList<Pattern>(
    readExtractionTable(database, 'emptyPatterns'),
  );

  const decodeRule = preventInlining((row: RuleRow): ExpressionRule => {
    // A spread and `map` return other hidden classes once they are optimized, which makes V8 recompile the matcher.
    const pattern = Object.assign({}, getEmptyPattern(row[1]), {
      elements: Array.from(row[2], getElement),
    });
    return {pattern, records: row[0]};
  });

  return {
    readRule: openPackedList(
      readExtractionTable(database, 'rules'),
      decodeRule,
    ),
    index: JSON.parse(readExtractionTable(database, 'expressionIndex')),
  };
}
