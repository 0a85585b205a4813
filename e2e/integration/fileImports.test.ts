import {cpSync, rmSync} from 'node:fs';

import {MAX_FILE_BYTES} from '@phrasetrail/corpus';

import {
  countSources,
  deleteSource,
  getPhrase,
  listSectionSentences,
  purgeDeletedSources,
  savePhrase,
} from '@core/corpus';
import {createTestPlatform} from '@dev/testing/platform';

import {
  createBookFile,
  createPdfFile,
  startFileFixture,
} from './support/fileFixture';

const BOOK = createBookFile();

async function startWithMissingBook() {
  const {phone} = await startFileFixture();
  const sourceId = await phone.importFile();
  await phone.files.delete('sources');
  return {phone, sourceId};
}

test('a book stays cached when the document directory moves', async () => {
  const {phone} = await startFileFixture();
  const sourceId = await phone.importFile();
  const {documentDirectory, files, databases} = createTestPlatform();
  await phone.restart(() => {
    cpSync(phone.platform.documentDirectory, documentDirectory, {
      recursive: true,
    });
    rmSync(phone.platform.documentDirectory, {recursive: true});
    Object.assign(phone.platform, {files, databases});
  });
  await phone.ensureFile(sourceId);
  expect((await phone.getSource(sourceId)).cacheState).toBe('cached');
});

test.each(['sources', 'sentences', 'changes'])(
  'table %s has no absolute path',
  async table => {
    const {phone} = await startFileFixture();
    await phone.importFile();
    const rows = await phone.account.database.selectAll(
      `SELECT * FROM ${table}`,
    );
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toContain(
      phone.platform.documentDirectory,
    );
  },
);

test('a book stays cached after access to the picked file is revoked', async () => {
  const {phone} = await startFileFixture();
  const input = await phone.pickFile(BOOK);
  const sourceId = await phone.account.importer.importSource({input});
  input.copyTo = () => Promise.reject(new Error('Permission denied'));
  await phone.restart();
  await phone.ensureFile(sourceId);
  expect((await phone.getSource(sourceId)).cacheState).toBe('cached');
  expect(await phone.readFile(sourceId)).toEqual(BOOK.content);
});

test('a PDF outlives the deletion of another with the same special name', async () => {
  const {phone} = await startFileFixture();
  const name = '六级 阅读 100% #2.pdf';
  const secondFile = await createPdfFile(name, 'The tide rose.');
  const firstId = await phone.importFile(await createPdfFile(name));
  const secondId = await phone.importFile(secondFile);
  await deleteSource(phone.account.database, phone.files, firstId);
  await purgeDeletedSources(phone.account.database, phone.files);
  expect((await phone.getSource(secondId)).title).toBe('六级 阅读 100% #2');
  expect(await phone.readFile(secondId)).toEqual(secondFile.content);
});

test.each(['Tides.pdf', 'Tides.txt', 'Tides'])(
  'an EPUB named %s imports as an EPUB',
  async name => {
    const {phone} = await startFileFixture();
    expect(
      await phone.getSource(await phone.importFile({...BOOK, name})),
    ).toMatchObject({
      type: 'epub',
      file: {name: 'Tides.epub'},
    });
  },
);

test.each([
  ['empty', {...BOOK, content: ''}],
  ['damaged', {...BOOK, content: BOOK.content.slice(0, 500)}],
  ['fileTooLarge', {...BOOK, size: MAX_FILE_BYTES + 1}],
  ['unsupportedFormat', {name: 'Tides.mobi', content: 'BOOKMOBI'}],
])('a file refused as %s leaves no Source and no file', async (code, file) => {
  const {phone} = await startFileFixture();
  await expect(phone.importFile(file)).rejects.toMatchObject({code});
  expect(await countSources(phone.account.database)).toBe(0);
  expect(await phone.files.listDirectory('sources')).toEqual([]);
});

test('a full disk refuses an import with its cause', async () => {
  const {phone} = await startFileFixture();
  phone.files.getFreeBytes = async () => 1000;
  await expect(phone.importFile()).rejects.toMatchObject({code: 'diskFull'});
});

test.each([BOOK, {name: 'Tides.txt', content: 'The tide rose.'}])(
  'a second import of $name names the existing Source',
  async file => {
    const {phone} = await startFileFixture();
    const id = await phone.importFile(file);
    await expect(
      phone.importFile({...file, name: `Copy of ${file.name}`}),
    ).rejects.toMatchObject({
      code: 'duplicate',
      source: {id},
    });
    expect(await phone.files.listDirectory('sources')).toEqual([id]);
  },
);

test('a re-import keeps the Source with its Phrases and Cards', async () => {
  const {phone, sourceId} = await startWithMissingBook();
  const {database, importer} = phone.account;
  const [{id: sentenceId, text}] = await listSectionSentences(
    database,
    sourceId,
    0,
  );
  const phraseId = await savePhrase(
    database,
    {
      lemma: 'give up',
      text: 'gave up',
      kind: 'phrasalVerb',
      context: {sentenceId, text, spans: [[7, 14]]},
    },
    1,
  );
  await importer.reimportFile(sourceId, await phone.pickFile(BOOK));
  expect(await phone.readFile(sourceId)).toEqual(BOOK.content);
  expect(await getPhrase(database, phraseId)).toMatchObject({
    occurrenceCount: 1,
    card: {context: {sourceId, sentenceId}},
  });
});

test('a re-import of a different file is refused', async () => {
  const {phone, sourceId} = await startWithMissingBook();
  const file = await phone.pickFile(createBookFile('Waves'));
  await expect(
    phone.account.importer.reimportFile(sourceId, file),
  ).rejects.toMatchObject({code: 'differentFile'});
});

test('an ordinary import of a missing file restores its Source', async () => {
  const {phone, sourceId} = await startWithMissingBook();
  await phone.ensureFile(sourceId);
  expect(await phone.importFile()).toBe(sourceId);
  expect(await phone.readFile(sourceId)).toEqual(BOOK.content);
});

test('a cancelled re-import leaves the file missing', async () => {
  const {phone, sourceId} = await startWithMissingBook();
  await phone.ensureFile(sourceId);
  const file = await phone.pickFile(BOOK);
  await expect(
    phone.account.importer.reimportFile(sourceId, file, AbortSignal.abort()),
  ).rejects.toThrow('aborted');
  expect(await phone.getFileStatus(sourceId)).toBe('missing');
});

test('the import of a book reports increasing progress', async () => {
  const {phone} = await startFileFixture();
  const fractions = [];
  await phone.account.importer.importSource({
    input: await phone.pickFile(BOOK),
    onReadProgress: fraction => fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(1);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
});
