import Sqlite from 'better-sqlite3';

import {createDatabase} from '../../database/database';
import {insertExpressions} from '../builder/expressions';
import {LEXICON_SCHEMA} from '../builder/lexiconTables';
import {createLexiconReader} from '../openLexicon';

const BASE_ROWS = `
  INSERT INTO entries (lemma, kind, senses_zh, senses_en, exam_tags)
    VALUES ('end up', 'expression', '', '', 'cet4');
  INSERT INTO synsets VALUES (1, 'v', 'end up', 'to stand upright', '', '');
  INSERT INTO senses VALUES ('end up', 0, 1, 0, '竖着'), ('end up', 1, 1, 0, '直立');`;

let lexicon;

beforeEach(() => {
  const database = createDatabase(
    new Sqlite(':memory:').exec(LEXICON_SCHEMA + BASE_ROWS),
  );
  const senses = [{zh: '最终', en: 'to finally be somewhere'}];
  insertExpressions(database, [
    {lemma: 'end up', kind: 'phrasalVerb', patterns: [], senses},
  ]);
  lexicon = createLexiconReader(database);
  return database.close;
});

it("replaces the dictionaries' senses with those of an expression", () => {
  expect(lexicon.findWordSenses('end up')).toMatchObject([
    {meaningZh: '最终', synset: {definition: 'to finally be somewhere'}},
  ]);
});

it("keeps the dictionaries' attributes of an expression", () => {
  expect(lexicon.findEntry('end up')).toMatchObject({
    kind: 'phrasalVerb',
    examTags: ['cet4'],
  });
});
