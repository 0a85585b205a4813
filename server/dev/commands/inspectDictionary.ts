import {mkdtempSync, readdirSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';

import {convertDictionary} from '../../src/dictionaries/convertDictionary';

/** The extensions of each format that has several files. */
const FILE_SETS = [
  /\.(mdx|(\d+\.)?mdd)$/i,
  /\.(ifo|(idx|dict|syn)(\.[dg]z)?)$/i,
];
const SINGLE_FILE = /\.(csv|tsv|tab|txt|zip)$/i;

export function isDictionaryPath(filePath: string): boolean {
  return [...FILE_SETS, SINGLE_FILE].some(pattern => pattern.test(filePath));
}

/** Lists `filePath` and the other files of the same dictionary in its directory. */
function listFiles(filePath: string) {
  const [directory, fileName] = [dirname(filePath), basename(filePath)];
  const extension = FILE_SETS.find(pattern => pattern.test(fileName));
  const siblingNames = readdirSync(directory).filter(
    name =>
      extension?.test(name) &&
      name.replace(extension, '') === fileName.replace(extension, ''),
  );
  return [...new Set([fileName, ...siblingNames])].map(name => {
    const path = join(directory, name);
    return {name, path, size: statSync(path).size};
  });
}

export async function inspectDictionary(filePath: string) {
  const files = listFiles(filePath);
  const outputDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-inspect-'));
  try {
    const {name, entryCount} = await convertDictionary(
      {files, outputDirectory, availableBytes: Infinity},
      {signal: new AbortController().signal, reportProgress() {}},
    );
    return {name, entryCount};
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
