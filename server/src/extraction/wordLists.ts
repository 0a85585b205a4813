import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {SERVER_DIRECTORY} from '../paths';

/** Reads items separated by commas or line breaks. `#` starts a comment. */
function readList(fileName: string): ReadonlySet<string> {
  const text = readFileSync(join(SERVER_DIRECTORY, 'data', fileName), 'utf8');
  const items = text.replace(/#.*/g, '').split(/[,\n]/);
  return new Set(items.map(item => item.trim()).filter(Boolean));
}

export const FUNCTION_WORDS = readList('functionWords.txt');
export const EXCLUDED_LEMMAS = readList('excludedLemmas.txt');
export const BASIC_EXPRESSIONS = readList('basicExpressions.txt');
