import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const SCRIPT_PATH = join(__dirname, '../../../ios/configure-info-plist.sh');
const SETTINGS = {
  API_BASE_URL: 'https://api.example.com:8443/v1',
  OPERATOR_NAME: '示例公司',
  OPERATOR_EMAIL: 'help@example.com',
};

let projectRoot;

beforeEach(() => {
  projectRoot = mkdtempSync(join(tmpdir(), 'phrasetrail-xcode-'));
  mkdirSync(join(projectRoot, 'ios'));
  // Prints its arguments in place of Apple's tool.
  writeFileSync(join(projectRoot, 'plutil'), '#!/bin/sh\necho "$@"', {
    mode: 0o755,
  });
});

afterEach(() => rmSync(projectRoot, {recursive: true}));

function runBuildPhase(configuration: string, settings?) {
  if (settings) {
    const lines = Object.entries(settings).map(entry => entry.join('='));
    writeFileSync(join(projectRoot, '.env'), lines.join('\n'));
  }
  return spawnSync(SCRIPT_PATH, {
    encoding: 'utf8',
    env: {
      PATH: `${projectRoot}:${process.env.PATH}`,
      CONFIGURATION: configuration,
      ENVFILE: '.env',
      INFOPLIST_PATH: 'Info.plist',
      SRCROOT: join(projectRoot, 'ios'),
      TARGET_BUILD_DIR: projectRoot,
    },
  });
}

test('a debug build needs no settings file', () => {
  expect(runBuildPhase('Debug')).toMatchObject({status: 0, stdout: ''});
});

test('registers the reversed Google client id as a URL scheme', () => {
  const {stdout} = runBuildPhase('Debug', {
    GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  });
  expect(stdout).toContain('["com.googleusercontent.apps.12-ab"]');
});

test('a release build forbids plain HTTP to the API host', () => {
  expect(runBuildPhase('Release', SETTINGS).stdout).toContain(
    '"api.example.com": {"NSExceptionAllowsInsecureHTTPLoads": false}',
  );
});

test.each([
  ['API_BASE_URL', 'http://api.example.com'],
  ['OPERATOR_NAME', ''],
  ['OPERATOR_EMAIL', '""'],
])('a release build fails for %s=%s', (name, value) => {
  expect(runBuildPhase('Release', {...SETTINGS, [name]: value})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(name),
  });
});
