import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {SERVER_DIRECTORY} from '../paths';

/** `#` starts a comment. */
function readDataFile(fileName: string): string {
  const text = readFileSync(join(SERVER_DIRECTORY, 'data', fileName), 'utf8');
  return text.replace(/#.*/g, '');
}

export function readTable(fileName: string): string[][] {
  const lines = readDataFile(fileName).split(/\r?\n/).filter(Boolean);
  return lines.map(line => line.split('\t'));
}

/** Reads items separated by commas or line breaks. */
export function readList(fileName: string): ReadonlySet<string> {
  const items = readDataFile(fileName).split(/[,\n]/);
  return new Set(items.map(item => item.trim()).filter(Boolean));
}

export const FUNCTION_WORDS = readList('functionWords.txt');
export const EXCLUDED_LEMMAS = readList('excludedLemmas.txt');
export const BASIC_EXPRESSIONS = readList('basicExpressions.txt');
