import {generateKeyPairSync} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createAppStoreSigner} from '../../../dev/testing/appStoreSigner';
import {parseConfig} from '../../config';

const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-billing-'));
afterAll(() => rmSync(directory, {recursive: true}));

function createFile(fileName, content) {
  const filePath = join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

const appStore = createAppStoreSigner().config;
const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
const key = privateKey.export({type: 'pkcs8', format: 'pem'});
const keyJson = JSON.stringify({
  client_email: 'play@phrasetrail.test',
  private_key: key,
});

const BASE_VARIABLES = {
  AUTH_SECRET: 'a'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'sign-in@phrasetrail.test',
};
const STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: appStore.bundleId,
  APP_STORE_APP_ID: String(appStore.appAppleId),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFile(
    'root.cer',
    appStore.rootCertificate,
  ),
  GOOGLE_PLAY_PACKAGE_NAME: 'test.phrasetrail',
  GOOGLE_PLAY_KEY_FILE: createFile('key.json', keyJson),
  GOOGLE_PLAY_PUSH_AUDIENCE: 'https://phrasetrail.test/push',
  GOOGLE_PLAY_PUSH_EMAIL: 'push@phrasetrail.test',
};

const parseChanges = changes =>
  parseConfig({...BASE_VARIABLES, ...STORE_VARIABLES, ...changes});

test('no store is required', () => {
  expect(parseConfig(BASE_VARIABLES)).toMatchObject({
    appStore: null,
    googlePlay: null,
  });
});

test('the settings of both stores are read, with their files', () => {
  expect(parseChanges({})).toMatchObject({
    appStore: {...appStore, enableOnlineChecks: true},
    googlePlay: {
      packageName: 'test.phrasetrail',
      serviceAccount: {email: 'play@phrasetrail.test', key},
      pushAudience: 'https://phrasetrail.test/push',
      pushEmail: 'push@phrasetrail.test',
    },
  });
});

test.each(Object.keys(STORE_VARIABLES))(
  'a store without %s is refused by name',
  name => {
    expect(() => parseChanges({[name]: ''})).toThrow(name);
  },
);

describe.each(['APP_STORE_ROOT_CERTIFICATE_FILE', 'GOOGLE_PLAY_KEY_FILE'])(
  '%s',
  name => {
    test.each([
      ['a missing file', join(directory, 'missing')],
      [
        'a file of another format',
        createFile('truncated.json', keyJson.slice(0, -2)),
      ],
    ])('is refused by name if it is %s', (_description, filePath) => {
      expect(() => parseChanges({[name]: filePath})).toThrow(name);
    });
  },
);
