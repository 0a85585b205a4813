import {
  appendFileSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {
  createSeededAccount,
  signInClient,
} from '../../../dev/testing/seededAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';
import {listUnrevokedTokens} from '../../accountDeletion/repository';
import {DATABASE_FILE_NAME, lockDataDirectory} from '../../dataDirectory';
import {createInitialCursor} from '../../sync/epoch';
import {createBackup} from '../createBackup';
import {assertRestoreComplete, restoreBackup} from '../restoreBackup';
import {copyStoredFiles} from '../storedFiles';

const FILE_CONTENT = Buffer.from('original audio');

let rootDirectory;
let dataDirectory;
let backupDirectory;
let server;
let account;
let sourceUrl;
let filePath;

const startServer = () =>
  startTestServer({startJobs: false, config: {dataDirectory}});

async function restoreAndRestart(whileStopped?) {
  await server.close();
  whileStopped?.();
  await restoreBackup(backupDirectory, dataDirectory);
  server = await startServer();
}

beforeEach(async () => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-backup-'));
  dataDirectory = join(rootDirectory, 'data');
  backupDirectory = join(rootDirectory, 'backup');
  server = await startServer();
  account = await createSeededAccount(server, 'Tides', FILE_CONTENT);
  sourceUrl = `/sources/${account.records.source.id}`;
  filePath = `files/${account.userId}/${account.records.source.id}/file`;
});

afterEach(async () => {
  await server.close();
  rmSync(rootDirectory, {recursive: true});
});

describe('with a backup of the running server', () => {
  beforeEach(async () => {
    await createBackup(dataDirectory, backupDirectory);
  });

  test('a second backup does not overwrite it', async () => {
    await expect(createBackup(dataDirectory, backupDirectory)).rejects.toThrow(
      'already exists',
    );
    expect(existsSync(join(backupDirectory, filePath))).toBe(true);
  });

  test.each([
    ['a lost directory', () => rmSync(dataDirectory, {recursive: true})],
    [
      'a corrupt database',
      () => writeFileSync(join(dataDirectory, DATABASE_FILE_NAME), 'corrupt'),
    ],
  ])('a restore replaces %s', async (_name, damageData) => {
    await restoreAndRestart(damageData);
    const {client} = await signInClient(server, account.email);
    expect((await client.get(`${sourceUrl}/file`)).body).toEqual(FILE_CONTENT);
  });

  test('a restore changes the epoch', async () => {
    const getEpoch = () =>
      createInitialCursor(server.dependencies.database).epoch;
    const previousEpoch = getEpoch();
    await restoreAndRestart();
    expect(getEpoch()).not.toBe(previousEpoch);
  });

  test('a restore revives no session', async () => {
    await restoreAndRestart();
    const headers = {Authorization: `Bearer ${account.accessToken}`};
    expect((await fetch(`${server.url}/me`, {headers})).status).toBe(401);
  });

  test('an account that was deleted since stays deleted', async () => {
    await account.client.delete('/me').expect(200);
    await restoreAndRestart();
    await server.dependencies.accountCleaner.runCleanup();
    expect(
      server.dependencies.database.selectAll('SELECT id FROM users'),
    ).toEqual([]);
    expect(existsSync(join(dataDirectory, filePath))).toBe(false);
  });

  test('an account that was deleted and created again keeps its new id', async () => {
    await account.client.delete('/me').expect(200);
    const {userId} = await signInClient(server, account.email);
    await restoreAndRestart();
    expect(userId).not.toBe(account.userId);
    expect(await signInClient(server, account.email)).toMatchObject({userId});
  });

  test('an Apple token that awaits its revocation stays queued', async () => {
    server.dependencies.database.modify(
      "INSERT INTO apple_revocations VALUES ('token')",
    );
    await restoreAndRestart();
    expect(listUnrevokedTokens(server.dependencies.database)).toEqual([
      'token',
    ]);
  });

  test('a restore refuses a locked directory', async () => {
    onTestFinished(lockDataDirectory(dataDirectory));
    await expect(restoreBackup(backupDirectory, dataDirectory)).rejects.toThrow(
      'is running',
    );
  });

  function dropManifestEntry(path) {
    const manifest = JSON.parse(readFileSync(path, 'utf8'));
    manifest.files.pop();
    writeFileSync(path, JSON.stringify(manifest));
  }

  test.each([
    [
      'a truncated database',
      () => DATABASE_FILE_NAME,
      path => truncateSync(path, 4096),
    ],
    ['an altered file', () => filePath, path => appendFileSync(path, '.')],
    ['a missing file', () => filePath, rmSync],
    ['no manifest', () => 'manifest.json', rmSync],
    ['an incomplete manifest', () => 'manifest.json', dropManifestEntry],
  ])(
    'a restore refuses %s and changes nothing',
    async (_name, getPath, damageFile) => {
      damageFile(join(backupDirectory, getPath()));
      const listPaths = () =>
        readdirSync(dataDirectory, {recursive: true}).filter(
          path => path !== 'lock',
        );
      const expectedPaths = listPaths();
      await expect(
        restoreBackup(backupDirectory, dataDirectory),
      ).rejects.toThrow(new RegExp(`Backup is damaged: .*${getPath()}`));
      expect(listPaths()).toEqual(expectedPaths);
    },
  );
});

test('an interrupted restore blocks the server until it is repeated', async () => {
  await createBackup(dataDirectory, backupDirectory);
  writeFileSync(join(dataDirectory, 'restore-in-progress'), '');
  expect(() => assertRestoreComplete(dataDirectory)).toThrow('interrupted');
  await restoreAndRestart();
  expect(() => assertRestoreComplete(dataDirectory)).not.toThrow();
});

describe('between the two passes over the files', () => {
  async function copyTwice(changeData) {
    const {database} = server.dependencies;
    const entries = await copyStoredFiles(
      database,
      dataDirectory,
      backupDirectory,
    );
    await changeData();
    return copyStoredFiles(database, dataDirectory, backupDirectory, entries);
  }
  const replaceFile = () =>
    writeFileSync(join(dataDirectory, filePath), 'converted');
  const readCopy = () => readFileSync(join(backupDirectory, filePath));

  test('a Source that is deleted before the snapshot leaves no file', async () => {
    const entries = await copyTwice(() => account.client.delete(sourceUrl));
    expect(entries.map(({path}) => path)).not.toContain(filePath);
    expect(readCopy).toThrow('ENOENT');
  });

  test('a file that is converted before the snapshot is copied again', async () => {
    await copyTwice(() => {
      replaceFile();
      server.dependencies.database.modify(
        "UPDATE sources SET file = json_set(file, '$.size', 9)",
      );
    });
    expect(String(readCopy())).toBe('converted');
  });

  test.each([
    ['converted', replaceFile],
    ['deleted', () => rmSync(join(dataDirectory, filePath))],
  ])(
    'a file that is %s after the snapshot keeps its first copy',
    async (_name, changeFile) => {
      const entries = await copyTwice(changeFile);
      expect(entries.map(({path}) => path)).toContain(filePath);
      expect(readCopy()).toEqual(FILE_CONTENT);
    },
  );
});
