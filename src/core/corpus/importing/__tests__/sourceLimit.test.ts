import {
  countSources,
  createImporter,
  deleteSource,
  setCacheState,
} from '@core/corpus';
import {createSourceFormats} from '@core/formats';
import {openTestDatabase} from '@dev/testing/database';
import {buildEpub} from '@dev/testing/epub';
import {createTestPlatform} from '@dev/testing/platform';

const TEXT = 'The tide rose.';
let database;
let platform;
let importer;
let requestUpgrade;

beforeEach(async () => {
  database = await openTestDatabase();
  platform = createTestPlatform();
  requestUpgrade = jest.fn(async () => false);
  importer = createImporter({
    database,
    files: platform.files,
    formats: createSourceFormats(platform),
    sourceLimit: {getMaxCount: () => 1, requestUpgrade},
    getTime: () => 7,
  });
});

async function importInput(input, title?) {
  const sourceId = await importer.importSource({input, title});
  await importer.waitUntilIdle();
  return sourceId;
}

function pickFile(name, content) {
  platform.filePicker.setFile({name, content});
  return platform.filePicker.pickFile('text');
}

test('an import at the limit proceeds after an upgrade', async () => {
  await importInput(TEXT);
  requestUpgrade.mockResolvedValue(true);

  await importInput(TEXT, 'Ferries');

  expect(requestUpgrade.mock.calls).toEqual([['Ferries']]);
  expect(await countSources(database)).toBe(2);
});

test('a file is not copied while the upgrade is declined', async () => {
  await importInput(TEXT);
  const file = {name: 'Ferries.mp4', size: 9, copyTo: jest.fn()};

  await expect(importInput(file)).rejects.toMatchObject({code: 'sourceLimit'});

  expect(file.copyTo).not.toHaveBeenCalled();
});

test('parallel imports do not share the last slot', async () => {
  await Promise.allSettled([importInput(TEXT), importInput(TEXT)]);

  expect(await countSources(database)).toBe(1);
});

test('deleting a Source frees its slot', async () => {
  await deleteSource(database, platform.files, await importInput(TEXT));

  await importInput(TEXT);

  expect(requestUpgrade).not.toHaveBeenCalled();
});

test('the missing file of a Source is restored at the limit', async () => {
  const book = buildEpub({chapters: [{title: 'One', body: `<p>${TEXT}</p>`}]});
  const sourceId = await importInput(await pickFile('Tides.epub', book));
  await setCacheState(database, sourceId, 'none');

  expect(await importInput(await pickFile('Tides.epub', book))).toBe(sourceId);
});

test('the cleanup at launch keeps the files of a waiting import', async () => {
  await importInput(TEXT);
  let markers;
  requestUpgrade.mockImplementation(async () => {
    await importer.resumeImports();
    markers = await platform.files.listDirectory('imports');
    return true;
  });

  const sourceId = await importInput(TEXT);

  expect(markers).toEqual([sourceId]);
});
