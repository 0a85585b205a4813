import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {ImportError, parseFile} from '@core/formats';

async function inspectFile(filePath: string | undefined) {
  if (!filePath) {
    throw new Error('Usage: npm run -s inspect -- FILE');
  }
  // npm runs scripts in the project root, and INIT_CWD is the caller's directory.
  const bytes = await readFile(
    path.resolve(process.env.INIT_CWD ?? '', filePath),
  );
  const {title, sentences} = await parseFile(path.basename(filePath), bytes);
  return {
    title,
    sentences: sentences.map(({text, translation, startMs, endMs, page}) => ({
      text,
      translation,
      startMs,
      endMs,
      page,
    })),
  };
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

function printError(error: Error): void {
  const prefix = error instanceof ImportError ? `${error.code}: ` : '';
  printJson({error: prefix + error.message});
  process.exitCode = 1;
}

inspectFile(process.argv[2]).then(printJson, printError);
