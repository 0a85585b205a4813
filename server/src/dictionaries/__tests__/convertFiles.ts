import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createLemmaKey} from '@phrasetrail/corpus';
import Sqlite from 'better-sqlite3';

import {buildMdx} from '../../../dev/testing/buildMdict';
import {convertDictionary} from '../convertDictionary';

export const PNG = Buffer.from('89504e470d0a1a0a', 'hex');
export const MP3 = Buffer.from('ID3\x04\0\0\0\0\0\0');

/** Converts files, given as contents by name, and opens the result. */
export async function convertFiles(contents, controls = {}) {
  const outputDirectory = mkdtempSync(
    join(tmpdir(), 'phrasetrail-dictionary-'),
  );
  onTestFinished(() => rmSync(outputDirectory, {recursive: true}));
  const files = Object.entries<any>(contents).map(([name, content], index) => {
    const path = join(outputDirectory, `input-${index}`);
    writeFileSync(path, content);
    return {name, path, size: Buffer.byteLength(content)};
  });
  const result = await convertDictionary(
    {files, outputDirectory, availableBytes: Infinity},
    {signal: new AbortController().signal, reportProgress() {}, ...controls},
  );
  const database = new Sqlite(result.path, {readonly: true});
  onTestFinished(() => {
    database.close();
  });
  const selectAll = (sql, ...parameters): any[] =>
    database.prepare(sql).all(parameters);
  return {
    ...result,
    stylesheet: selectAll('SELECT * FROM metadata')[0].stylesheet,
    resources: selectAll('SELECT * FROM resources'),
    senses: Object.fromEntries(
      selectAll('SELECT * FROM entries').map(row => [row.headword, row.sense]),
    ),
    findEntries: word =>
      selectAll(
        'SELECT * FROM keys JOIN entries ON id = entry_id WHERE key = ? ORDER BY is_alias, id',
        createLemmaKey(word),
      ),
  };
}

/** Converts an MDX whose only entry, "tide", is `html`. */
export async function convertEntry(html, otherFiles = {}, options = {}) {
  const dictionary = await convertFiles({
    'harbor.mdx': buildMdx([['tide', html]], options),
    ...otherFiles,
  });
  return {...dictionary, ...dictionary.findEntries('tide')[0]};
}

/** Returns null if the files convert. */
export function getErrorCode(contents) {
  return convertFiles(contents).then(
    () => null,
    error => error.code ?? error,
  );
}
