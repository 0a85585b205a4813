import {
  countSources,
  createFolder,
  createImporter,
  getSource,
  listSectionSentences,
} from '@core/corpus';
import {MAX_TEXT_BYTES} from '@core/formats';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';

const TEXT = 'The tide rose. We set off.\n\nNobody gave up.';
let database;
let files;
let filePicker;
let importer;

beforeEach(async () => {
  database = await openTestDatabase();
  ({files, filePicker} = createTestPlatform());
  importer = createImporter({database, files, formats: [], getTime: () => 7});
});

function pickFile(file) {
  filePicker.setFile(file);
  return filePicker.pickFile('text');
}

async function importAndWait(request) {
  const sourceId = await importer.importSource(request);
  await importer.waitUntilIdle();
  return getSource(database, sourceId);
}

test('pasted text is readable while it is queued for extraction', async () => {
  const source = await importAndWait({input: TEXT});
  expect(source).toMatchObject({
    status: 'queued',
    isReadable: true,
    wordCount: 9,
  });
  expect(await listSectionSentences(database, source.id, 0)).toMatchObject([
    {sentenceIndex: 0, text: 'The tide rose.'},
    {sentenceIndex: 1, text: 'We set off.'},
    {sentenceIndex: 2, text: 'Nobody gave up.'},
  ]);
});

test('the chosen title and Folder apply', async () => {
  const folderId = await createFolder(database, 'Sea', 1);
  expect(
    await importAndWait({input: TEXT, title: ' Log ', folderId}),
  ).toMatchObject({title: 'Log', folderId});
});

test('a file name with special characters becomes the title', async () => {
  const input = await pickFile({name: '六级 阅读 100% #2.txt', content: TEXT});
  expect(await importAndWait({input, title: ' '})).toMatchObject({
    title: '六级 阅读 100% #2',
    sentenceCount: 3,
  });
});

test('the input is deleted once its Sentences are stored', async () => {
  const source = await importAndWait({input: TEXT});
  expect(await files.listDirectory(`sources/${source.id}`)).toEqual([]);
});

test('progress rises to 1 and is then cleared', async () => {
  const values = [];
  importer.progressStore.subscribe(state =>
    values.push(...Object.values(state)),
  );
  await importAndWait({input: 'The tide rose. '.repeat(1000)});
  expect(values).toEqual([0, 0.4, 0.8, 1, undefined]);
});

test('blank pasted text is refused', async () => {
  await expect(importer.importSource({input: ' \n'})).rejects.toMatchObject({
    code: 'empty',
  });
});

test.each([
  ['empty', {name: 'a.txt', content: ''}],
  ['unsupportedFormat', {name: 'a.docx', content: TEXT}],
  [
    'tooLarge',
    {name: 'a.txt', content: 'a'.repeat(MAX_TEXT_BYTES + 1), size: null},
  ],
])('a file refused as %s leaves no Source and no file', async (code, file) => {
  const input = await pickFile(file);
  await expect(importer.importSource({input})).rejects.toMatchObject({code});
  expect(await countSources(database)).toBe(0);
  expect(await files.listDirectory('sources')).toEqual([]);
  expect(await files.listDirectory('imports')).toEqual([]);
});

test('a file whose reported size is too large is not copied', async () => {
  const input = {name: 'a.txt', size: 3e9, copyTo: jest.fn()};
  await expect(importer.importSource({input})).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(input.copyTo).not.toHaveBeenCalled();
});
