import {join} from 'node:path';
import {pathToFileURL} from 'node:url';

import {SERVER_DIRECTORY} from '../paths';

const TYPESCRIPT_EXEC_ARGV = [
  '--import=tsx',
  `--import=${pathToFileURL(join(SERVER_DIRECTORY, 'scripts/registerTsxHooks.js'))}`,
];

export function getEntryPointPath(name: string): string {
  const isSource = import.meta.url.endsWith('.ts');
  return join(
    SERVER_DIRECTORY,
    isSource ? `src/${name}.ts` : `dist/${name}.js`,
  );
}

export function getExecArgv(entryPointPath: string): string[] {
  return entryPointPath.endsWith('.ts') ? TYPESCRIPT_EXEC_ARGV : [];
}
