// Runs every step of a release build that needs neither Xcode nor the Android SDK.
import {spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

import {LICENSES} from '../src/features/about/licenses.generated';
import {findForbiddenSources} from './bundleSources';
import {listPackageDirectories} from './licenses/bundledPackages';
import {readPackageComponent} from './licenses/notices';

const PLATFORMS = ['ios', 'android'] as const;
type PlatformName = (typeof PLATFORMS)[number];

const PROJECT_ROOT = resolve(__dirname, '..');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BINARIES[process.platform] ?? 'linux64-bin/hermesc',
);

function runCommand(command: string, commandArguments: string[]): string {
  const {status, stdout, stderr, error} = spawnSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${commandArguments.join(' ')} exited with status ${status}\n${error?.message ?? stdout + stderr}`,
    );
  }
  return stdout;
}

function checkAutolinking(): void {
  const {dependencies} = JSON.parse(
    runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  ) as {
    dependencies: Record<
      string,
      {platforms: Record<PlatformName, object | null>}
    >;
  };

  const libraries = Object.entries(dependencies);
  for (const [name, {platforms}] of libraries) {
    const unlinkedPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (unlinkedPlatform) {
      throw new Error(`${name} is not autolinked on ${unlinkedPlatform}`);
    }
  }
  console.log(`autolinking: ${libraries.length} libraries`);
}

function checkCodegen(outputDirectory: string): void {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  console.log('codegen: passed');
}

function checkLicenses(sources: string[]): void {
  const missingNames = listPackageDirectories(sources)
    .map(
      directory => readPackageComponent(resolve(PROJECT_ROOT, directory)).name,
    )
    .filter(name => !LICENSES.some(license => license.name === name));
  if (missingNames.length > 0) {
    throw new Error(
      `The Licenses screen lacks ${missingNames.join(', ')}. Run build:licenses, or extend APP_ENTRY_POINTS in scripts/licenses.`,
    );
  }
}

function checkBundle(platform: PlatformName, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = join(outputDirectory, `${platform}.hbc`);

  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle also leave minification to hermesc.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = findForbiddenSources(sources, PROJECT_ROOT);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development or server modules:\n${forbiddenSources.join('\n')}`,
    );
  }
  checkLicenses(sources);

  runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    '-max-diagnostic-width=80',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-bundles-'));
try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  PLATFORMS.forEach(platform => checkBundle(platform, temporaryDirectory));
} finally {
  rmSync(temporaryDirectory, {recursive: true, force: true});
}
