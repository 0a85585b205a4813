import Sqlite from 'better-sqlite3';

import {createDatabase} from '../../database/database';
import {insertExtractionTable, readExtractionTable} from '../extractionTables';

it('keeps the non-ASCII characters of JSON', () => {
  const database = createDatabase(
    new Sqlite(':memory:').exec('CREATE TABLE extraction_tables (name, text)'),
  );
  const words = ['café', '“词”', '🙂'];

  insertExtractionTable(database, 'rules', JSON.stringify(words));

  expect(JSON.parse(readExtractionTable(database, 'rules'))).toEqual(words);
});
