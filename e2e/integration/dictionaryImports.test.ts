import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {LARGE_FILE_BYTES} from '@core/sourceFiles';

import {buildStarDict} from '../../server/dev/testing/buildStarDict';
import {
  createMdxFile,
  setUpPhones,
  waitUntil,
} from './support/dictionaryFixture';

const HARBOR = createMdxFile('Harbor');
const STARDICT_FILES = Object.entries(buildStarDict([['harbor', '海港']])).map(
  ([name, content]) => ({name, content}),
);

const createPhone = setUpPhones();

function listFileNames({platform}) {
  return readdirSync(join(platform.documentDirectory, 'dictionaries'), {
    recursive: true,
    withFileTypes: true,
  }).flatMap(entry => (entry.isFile() ? entry.name : []));
}

async function listAccountNames({account, services}) {
  await account.requestQueue.flush();
  const {dictionaries} = await services.api.request('get', '/dictionaries');
  return dictionaries.map(({name}) => name);
}

/** Resolves once an import's upload or download has begun. It ends only by an abort. */
async function startStalledImport(phone, direction) {
  const {files} = phone.platform;
  let isStalled = false;
  vi.spyOn(files, direction).mockImplementationOnce(async ({path, signal}) => {
    await files.writeText(path, 'the first bytes');
    isStalled = true;
    await new Promise((_, reject) => signal.addEventListener('abort', reject));
  });
  await phone.startImport(HARBOR);
  await waitUntil(() => isStalled);
}

it('imports each dictionary of one selection', async () => {
  const phone = await createPhone();
  await phone.importFiles(HARBOR, ...STARDICT_FILES, {
    name: 'terms.csv',
    content: 'word,definition\nharbor,港湾\n',
  });
  expect(await phone.listArticleTexts('harbor')).toEqual([
    '港口',
    '海港',
    '港湾',
  ]);
});

it('reports the phases of an import in order', async () => {
  const phone = await createPhone();
  const phases = new Set();
  phone.dictionaries.taskStore.subscribe(({tasks}) =>
    tasks.forEach(({phase}) => phases.add(phase)),
  );
  await phone.importFiles(HARBOR);
  expect([...phases].join(' ')).toMatch(
    /^waiting reading uploading (converting )?downloading$/,
  );
});

it('names the stylesheet that an MDX came without', async () => {
  const phone = await createPhone();
  const harbor = '<link rel="stylesheet" href="look.css">港口';
  await phone.importFiles(createMdxFile('Styled', {harbor}));
  expect(phone.listDictionaries()[0].missingFileNames).toEqual(['look.css']);
});

it('reports the rows of a table that it skipped', async () => {
  const phone = await createPhone();
  await phone.importFiles({
    name: 'terms.csv',
    content: 'word,definition\nharbor,港湾\nquay,\n',
  });
  expect(phone.listDictionaries()[0].skippedRowCount).toBe(1);
});

it('keeps nothing of a damaged file', async () => {
  const phone = await createPhone();
  await phone.importFiles({...HARBOR, content: HARBOR.content.subarray(0, -9)});
  expect(phone.listTasks()).toMatchObject([{failure: {code: 'damaged'}}]);
  expect(listFileNames(phone)).toEqual([]);
});

it('refuses a second import of the same files', async () => {
  const phone = await createPhone();
  await phone.importFiles(HARBOR);
  await phone.importFiles(HARBOR);
  expect(phone.listTasks()).toMatchObject([{failure: {code: 'duplicate'}}]);
  expect(await listAccountNames(phone)).toEqual(['Harbor']);
});

it('downloads the files of an import that the account already has', async () => {
  const phone = await createPhone();
  await phone.importFiles(HARBOR);
  const tablet = await createPhone(phone.email);
  await tablet.importFiles(HARBOR);
  expect(tablet.listDictionaries()).toEqual(phone.listDictionaries());
});

describe.each(['upload', 'download'])('during the %s', direction => {
  it('a cancellation leaves nothing', async () => {
    const phone = await createPhone();
    await startStalledImport(phone, direction);
    await phone.dictionaries.cancelTask(phone.listTasks()[0].id);
    expect(phone.listTasks()).toEqual([]);
    expect(listFileNames(phone)).toEqual([]);
    expect(await listAccountNames(phone)).toEqual([]);
  });

  it('a lost connection pauses the import until it returns', async () => {
    const phone = await createPhone();
    const {files, connectivity} = phone.platform;
    vi.spyOn(files, direction).mockRejectedValueOnce(new Error('offline'));
    connectivity.setConnected(false);
    await phone.importFiles(HARBOR);
    expect(phone.listTasks()).toMatchObject([{failure: {code: 'network'}}]);
    connectivity.setConnected(true);
    await phone.waitForTasks();
    expect(await phone.listArticleTexts('harbor')).toEqual(['港口']);
  });
});

it('keeps nothing of an upload that a kill interrupted', async () => {
  const phone = await createPhone();
  await startStalledImport(phone, 'upload');
  await phone.killAndRestart();
  await phone.waitForTasks();
  expect(phone.listTasks()).toMatchObject([{failure: {code: 'interrupted'}}]);
  expect(listFileNames(phone)).toEqual([]);
});

it('finishes a download that a kill interrupted', async () => {
  const phone = await createPhone();
  await startStalledImport(phone, 'download');
  await phone.killAndRestart();
  await phone.waitForTasks();
  expect(await phone.listArticleTexts('harbor')).toEqual(['港口']);
  expect(listFileNames(phone)).toHaveLength(1);
});

it('installs no download with a wrong checksum', async () => {
  const phone = await createPhone();
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  const {files} = phone.platform;
  vi.spyOn(files, 'download').mockImplementationOnce(async ({path}) => {
    await files.writeText(path, '<html>Sign in to this network</html>');
    return {statusCode: 200};
  });
  await phone.importFiles(HARBOR);
  expect(phone.listTasks()).toMatchObject([{failure: {code: 'unexpected'}}]);
  expect(listFileNames(phone)).toEqual([]);
});

it('reports a full disk', async () => {
  const phone = await createPhone();
  vi.spyOn(phone.platform.files, 'getFreeBytes').mockResolvedValue(0);
  await phone.importFiles(HARBOR);
  expect(phone.listTasks()).toMatchObject([{failure: {code: 'diskFull'}}]);
});

it.each([
  ['on Wi-Fi', phone => phone.platform.connectivity.setMetered(false)],
  [
    'once allowed',
    phone => phone.dictionaries.allowMobileData(phone.listTasks()[0].id),
  ],
])(
  'holds a large import back on mobile data and continues %s',
  async (_, resume) => {
    const phone = await createPhone();
    phone.platform.connectivity.setMetered(true);
    await phone.importFiles(HARBOR, {
      name: 'notes.bin',
      content: Buffer.alloc(LARGE_FILE_BYTES),
    });
    expect(phone.listTasks()).toMatchObject([
      {failure: {code: 'waitingForWifi'}},
    ]);
    resume(phone);
    await phone.waitForTasks();
    expect(await phone.listArticleTexts('harbor')).toEqual(['港口']);
  },
);
