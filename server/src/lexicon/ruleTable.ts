import type {Database} from '../database/database';
import type {Element, Pattern} from '../extraction/matching/pattern';
import {readExtractionTable} from './extractionTables';
import type {PatternRecord, RuleTable} from './types';

/** An `ExpressionRule`. An empty pattern has every field but no elements. */
export type RuleRow = [
  records: PatternRecord[],
  emptyPatternIndex: number,
  elementIndexes: number[],
];

export function loadRuleTable(database: Database): RuleTable {
  const lines = readExtractionTable(database, 'rules').split('\n');
  const elements: Element[] = JSON.parse(
    readExtractionTable(database, 'elements'),
  );
  const emptyPatterns: Pattern[] = JSON.parse(
    readExtractionTable(database, 'emptyPatterns'),
  );

  return {
    index: JSON.parse(readExtractionTable(database, 'expressionIndex')),
    readRule(patternId) {
      const line = lines[patternId];
      if (!line) {
        throw new Error(
          `The lexicon has no pattern with patternId ${patternId}`,
        );
      }
      const row: RuleRow = JSON.parse(line);
      // A spread and `map` return other hidden classes once they are optimized, which makes V8 recompile the matcher.
      const pattern = Object.assign({}, emptyPatterns[row[1]], {
        elements: Array.from(row[2], index => elements[index]),
      });
      return {pattern, records: row[0]};
    },
  };
}
