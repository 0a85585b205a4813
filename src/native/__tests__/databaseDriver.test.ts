import {open} from '@op-engineering/op-sqlite';

import {databaseDriver} from '../databaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));

const database = {execute: jest.fn(), close: jest.fn(), delete: jest.fn()};

beforeEach(() => {
  jest.resetAllMocks();
  open.mockReturnValue(database);
});

test('resolves with the rows of a statement', async () => {
  database.execute.mockImplementation(async (_sql, [value]) => ({
    rows: [{value}],
    rowsAffected: 0,
  }));
  const connection = await databaseDriver.open('account.db');

  expect(await connection.execute('SELECT ? AS value', [7])).toEqual([
    {value: 7},
  ]);
});

test('rejects when op-sqlite throws synchronously', async () => {
  open.mockImplementation(() => {
    throw new Error('could not open database');
  });

  await expect(databaseDriver.open('account.db')).rejects.toThrow(
    'could not open database',
  );
});

test('opens a stored file read-only from its absolute directory', async () => {
  await databaseDriver.openReadOnly('lexicon/core.db');

  expect(open).toHaveBeenCalledWith({
    name: 'core.db',
    location: '/documents/lexicon',
    readOnly: true,
  });
});

test('deletes a database by name', async () => {
  await databaseDriver.delete('account.db');

  expect(open).toHaveBeenCalledWith({name: 'account.db'});
  expect(database.delete).toHaveBeenCalledWith();
});
