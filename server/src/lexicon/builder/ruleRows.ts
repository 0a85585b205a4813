import type {Database} from '../../database/database';
import {
  type Element,
  parsePattern,
  type Pattern,
} from '../../extraction/matching/pattern';
import {insertExtractionTable} from '../extractionTables';
import {PATTERN_COLUMNS} from '../openLexicon';
import {packList} from '../packedTable';
import type {RuleRow} from '../ruleTable';
import type {ExpressionRule, PatternRecord} from '../types';
import {insertExpressionIndex} from './expressionIndex';
import {createValuePool} from './valuePool';

function listExpressionRules(database: Database): ExpressionRule[] {
  const rulesByKey = new Map<string, ExpressionRule>();
  for (const record of database.selectAll<PatternRecord>(
    `SELECT ${PATTERN_COLUMNS} FROM patterns ORDER BY lemma, rowid`,
  )) {
    const key = [record.lemma, record.source, record.priority].join('\t');
    const rule = rulesByKey.get(key) ?? {
      pattern: parsePattern(record.source),
      records: [],
    };
    rule.records.push(record);
    rulesByKey.set(key, rule);
  }
  return [...rulesByKey.values()];
}

/** Stores the parsed patterns and their index. A pattern's ID is the index of its row. */
export function insertRuleRows(database: Database): void {
  const rules = listExpressionRules(database);
  const elements = createValuePool<Element>();
  const emptyPatterns = createValuePool<Pattern>();
  const rows = rules.map(({pattern, records}): RuleRow => [
    records,
    emptyPatterns.addValue({...pattern, elements: []}),
    pattern.elements.map(elements.addValue),
  ]);
  insertExtractionTable(database, 'rules', packList(rows));
  insertExtractionTable(database, 'elements', packList(elements.values));
  insertExtractionTable(
    database,
    'emptyPatterns',
    packList(emptyPatterns.values),
  );
  insertExpressionIndex(
    database,
    rules.map(({pattern}) => pattern),
  );
}
