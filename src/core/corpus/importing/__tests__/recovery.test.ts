import {
  createImporter,
  deleteSource,
  getNextCard,
  getPhrase,
  getSource,
  gradeCard,
  purgeDeletedSources,
  resumeInterruptedWork,
  savePhrase,
} from '@core/corpus';
import {GRADES} from '@core/scheduler';
import {countRows, parseLocalTime, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {createTestPlatform} from '@dev/testing/platform';

const buildText = sentenceCount => 'The tide rose.\n\n'.repeat(sentenceCount);
let database;
let files;
let filePicker;
let importer;

beforeEach(async () => {
  database = await openTestDatabase();
  ({files, filePicker} = createTestPlatform());
  importer = createImporter({database, files, formats: [], getTime: () => 7});
});

const failInsertAt = sentenceIndex =>
  database.selectAll(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON sentences WHEN new.sentence_index = ${sentenceIndex}
    BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`,
  );

async function importWithFailure(input) {
  await failInsertAt(880);
  const sourceId = await importer.importSource({input});
  await importer.waitUntilIdle();
  await database.selectAll('DROP TRIGGER fail_insert');
  return sourceId;
}

/** Call it before `importSource`, which can resolve after the last batch. */
const waitForFirstBatch = () =>
  new Promise(resolve =>
    importer.progressStore.subscribe(progress => {
      if (Object.values(progress).some(fraction => fraction > 0)) {
        resolve();
      }
    }),
  );

async function restartApp() {
  await importer.close();
  importer = createImporter({database, files, formats: [], getTime: () => 8});
  await resumeInterruptedWork(database, files, importer);
  await importer.waitUntilIdle();
}

async function expectComplete(sourceId, sentenceCount) {
  expect(await getSource(database, sourceId)).toMatchObject({
    status: 'queued',
    errorCode: null,
    sentenceCount,
  });
  expect(await countRows(database, 'sentences')).toBe(sentenceCount);
}

test('a failed import has status failed and no Sentences', async () => {
  const sourceId = await importWithFailure(buildText(1000));
  expect(await getSource(database, sourceId)).toMatchObject({
    status: 'failed',
    errorCode: 'importFailed',
  });
  expect(await countRows(database, 'sentences')).toBe(0);
});

test('Retry completes a failed import from the kept file', async () => {
  filePicker.setFile({name: 'Tides.TXT', content: buildText(1000)});
  const sourceId = await importWithFailure(await filePicker.pickFile('text'));
  await importer.retrySource(sourceId);
  await importer.waitUntilIdle();
  await expectComplete(sourceId, 1000);
});

test('a double tap on Retry stores each Sentence once', async () => {
  const sourceId = await importWithFailure(buildText(1000));
  await Promise.all([sourceId, sourceId].map(importer.retrySource));
  await importer.waitUntilIdle();
  await expectComplete(sourceId, 1000);
});

test('the next start completes a failed import', async () => {
  const sourceId = await importWithFailure(buildText(1000));
  await restartApp();
  await expectComplete(sourceId, 1000);
});

test('the next start completes an interrupted import', async () => {
  const [, sourceId] = await Promise.all([
    waitForFirstBatch().then(importer.close),
    importer.importSource({input: buildText(3600)}),
  ]);
  expect((await getSource(database, sourceId)).isReadable).toBe(false);
  await restartApp();
  await expectComplete(sourceId, 3600);
});

test('the next start deletes an input that never became a Source', async () => {
  await files.writeText('imports/abandoned', 'text');
  await restartApp();
  expect(await files.listDirectory('imports')).toEqual([]);
});

test('the next start deletes the input of an import that stopped before its insert', async () => {
  await new Promise(resolve => {
    const stalledDatabase = {
      ...database,
      write: () => new Promise(() => resolve()),
    };
    const stalledImporter = createImporter({
      database: stalledDatabase,
      files,
      formats: [],
      getTime: () => 7,
    });
    stalledImporter.importSource({input: buildText(1)});
  });
  await restartApp();
  expect(await files.listDirectory('sources')).toEqual([]);
});

test('the next start keeps the input of an import that stopped after its insert', async () => {
  const sourceId = await importWithFailure(buildText(1000));
  await files.writeText(`imports/${sourceId}/input`, '');
  await restartApp();
  await expectComplete(sourceId, 1000);
});

test("the next start leaves another device's running import unchanged", async () => {
  await seedSource(database, {status: 'queued', sentenceCount: 0});
  await restartApp();
  expect(await countRows(database, 'changes')).toBe(0);
});

test("Retry of another device's failed import reports the missing input", async () => {
  const {source} = await seedSource(database, {
    status: 'failed',
    sentences: [],
  });
  await expect(importer.retrySource(source.id)).rejects.toMatchObject({
    code: 'inputMissing',
  });
});

test('Retry of a failed extraction queues the Source with its Sentences', async () => {
  const {source} = await seedSource(database, {
    status: 'failed',
    errorCode: 'extractionFailed',
  });
  await importer.retrySource(source.id);
  await expectComplete(source.id, 1);
});

test('deleting the Source cancels its import', async () => {
  const [, sourceId] = await Promise.all([
    waitForFirstBatch(),
    importer.importSource({input: buildText(8000)}),
  ]);
  await deleteSource(database, files, sourceId);
  const changeCount = await countRows(database, 'changes');
  await importer.waitUntilIdle();
  await purgeDeletedSources(database, files);
  expect(await countRows(database, 'changes')).toBe(changeCount);
  expect(await countRows(database, 'sentences')).toBe(0);
  expect(await files.listDirectory('sources')).toEqual([]);
});

test('a grade given during an import survives the failure of that import', async () => {
  async function gradeNextCard(grade, isoTime) {
    const time = parseLocalTime(isoTime);
    const card = await getNextCard(database, time, 20);
    await gradeCard(database, {card, grade, durationMs: 1}, time);
  }
  const phraseId = await savePhrase(database, {lemma: 'keel'}, 1);
  await gradeNextCard(GRADES.easy, '2027-03-04T12:00+08:00');
  await failInsertAt(19_999);

  const sourceId = await importer.importSource({input: buildText(20_000)});
  await gradeNextCard(GRADES.good, '2027-03-08T12:00+08:00');
  expect(importer.progressStore.getState()[sourceId]).toBeLessThan(0.5);
  await importer.waitUntilIdle();

  const {card} = await getPhrase(database, phraseId);
  expect(card.schedule).toMatchObject({reps: 2, intervalDays: 10});
  expect((await getSource(database, sourceId)).status).toBe('failed');
  expect(await countRows(database, 'sentences')).toBe(0);
});
