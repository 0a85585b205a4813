import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {type Service, type ServiceOptions, startService} from './services';

const PROJECT_DIRECTORY = join(__dirname, '../..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function assertServerPackagesInstalled() {
  const {dependencies, devDependencies} = JSON.parse(
    readFileSync(join(SERVER_DIRECTORY, 'package.json'), 'utf8'),
  );
  const areInstalled = Object.keys({...dependencies, ...devDependencies}).every(
    name => existsSync(join(SERVER_DIRECTORY, 'node_modules', name)),
  );
  if (!areInstalled) {
    throw new Error(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
}

export function startServer(
  options: Pick<ServiceOptions, 'environment' | 'standardOutput'>,
): Service {
  assertServerPackagesInstalled();
  return startService({
    name: 'The server',
    nodeArguments: ['--import', 'tsx', 'dev/main.ts'],
    workingDirectory: SERVER_DIRECTORY,
    ...options,
  });
}

export function startMetro(port: number): Service {
  return startService({
    name: 'Metro',
    nodeArguments: [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--port=${port}`,
    ],
    workingDirectory: PROJECT_DIRECTORY,
    standardOutput: 'inherit',
  });
}

export function startReaderBuild(): Service {
  return startService({
    name: "The Reader's build",
    nodeArguments: ['--import', 'tsx', 'scripts/buildReader.ts', '--watch'],
    workingDirectory: PROJECT_DIRECTORY,
    standardOutput: 'inherit',
  });
}

/** The service exits when the demo account is complete. */
export function startDemoSeed(serverUrl: string, inboxUrl: string): Service {
  return startService({
    name: 'The demo seed',
    nodeArguments: [
      '--import',
      'tsx',
      'dev/commands/seedDemo.ts',
      serverUrl,
      inboxUrl,
    ],
    workingDirectory: PROJECT_DIRECTORY,
    standardOutput: 'inherit',
  });
}

/** Runs a Vite command on the preview, which proxies /api to `serverUrl`. */
export function startVite(viteArguments: string[], serverUrl: string): Service {
  return startService({
    name: 'Vite',
    nodeArguments: [
      'node_modules/vite/bin/vite.js',
      ...viteArguments,
      '--config=dev/preview/vite.config.mts',
      '--logLevel=warn',
    ],
    workingDirectory: PROJECT_DIRECTORY,
    environment: {SERVER_URL: serverUrl},
    standardOutput: 'inherit',
  });
}
