import {MAX_ARTICLE_BYTES} from '@phrasetrail/corpus';
import pino from 'pino';
import {v7 as createId} from 'uuid';

import {buildPdf, layOutLines} from '../../../dev/testing/buildPdf';
import {createPdfAccount} from '../../../dev/testing/pdfAccount';
import {startTestServer} from '../../../dev/testing/startTestServer';

const TEXTS = ['The harbor was calm.', 'They called off the voyage.'];
const pages = [[], [], layOutLines(TEXTS)];
const logLines = [];
let server;
let account;

beforeAll(async () => {
  const logger = pino({level: 'trace'}, {write: line => logLines.push(line)});
  server = await startTestServer({logger});
});
beforeEach(async () => {
  account = await createPdfAccount(server);
});
afterAll(() => server.close());

async function pullRecords(entity) {
  await server.dependencies.jobQueue.waitUntilIdle();
  const {changes} = await account.syncChanges();
  return changes
    .filter(change => change.entity === entity)
    .flatMap(change => change.records ?? []);
}

async function pullSource() {
  return (await pullRecords('source'))[0];
}

async function importPdf(bytes) {
  await account.uploadFile(await account.createSource(bytes), bytes);
  return pullSource();
}

function updateSource(id, fields) {
  return account.syncChanges({
    operation: 'update',
    entity: 'source',
    id,
    fields,
  });
}

describe('an uploaded PDF', () => {
  test('becomes ready with its counts and its author', async () => {
    const source = await importPdf(await buildPdf({pages, author: 'Mara'}));
    expect(source).toMatchObject({
      status: 'ready',
      author: 'Mara',
      pageCount: 3,
      sentenceCount: 2,
      wordCount: 9,
    });
  });

  test('syncs its Sentences with their pages', async () => {
    await importPdf(await buildPdf({pages}));
    expect(await pullRecords('sentence')).toMatchObject(
      TEXTS.map(text => ({text, page: 3})),
    );
  });

  test('has its Phrases extracted', async () => {
    await importPdf(await buildPdf({pages}));
    const phrases = await pullRecords('phrase');
    expect(phrases.map(({lemma}) => lemma)).toContain('call off');
  });

  test('is ready without Sentences if it is a scan', async () => {
    const source = await importPdf(await buildPdf({pages: [[]]}));
    expect(source).toMatchObject({status: 'ready', sentenceCount: 0});
  });

  test('fails with a code if it is damaged', async () => {
    const source = await importPdf(Buffer.from('%PDF-1.7\ntruncated'));
    expect(source).toMatchObject({status: 'failed', errorCode: 'damaged'});
  });

  test('keeps the Sentences of an interrupted attempt on Retry', async () => {
    const {id} = await importPdf(await buildPdf({pages}));
    const sentences = await pullRecords('sentence');
    await updateSource(id, {status: 'queued', sentenceCount: 0});
    expect(await pullSource()).toMatchObject({
      status: 'ready',
      sentenceCount: 2,
    });
    expect(await pullRecords('sentence')).toEqual(sentences);
  });

  test('leaves no Sentences if it is deleted during the job', async () => {
    const bytes = await buildPdf({pages});
    const id = await account.createSource(bytes);
    await account.uploadFile(id, bytes);
    await account.syncChanges({
      operation: 'delete',
      entity: 'source',
      ids: [id],
    });
    expect(await pullRecords('sentence')).toEqual([]);
  });
});

describe('POST /sources/{id}/password', () => {
  const PASSWORD = 'lighthouse-77';
  let source;
  const submitPassword = (password, id = source.id) =>
    account.postJson(`/sources/${id}/password`, {password});

  beforeEach(async () => {
    source = await importPdf(await buildPdf({pages, password: PASSWORD}));
  });

  test('is requested by the error code of an encrypted PDF', () => {
    expect(source).toMatchObject({
      status: 'failed',
      errorCode: 'passwordRequired',
    });
  });

  test('reports an incorrect password', async () => {
    await submitPassword('incorrect');
    expect((await pullSource()).errorCode).toBe('passwordIncorrect');
  });

  test('parses the PDF with the correct password', async () => {
    await submitPassword(PASSWORD);
    expect(await pullSource()).toMatchObject({
      status: 'ready',
      errorCode: null,
      sentenceCount: 2,
    });
  });

  test('neither syncs nor logs the password', async () => {
    await submitPassword(PASSWORD);
    await pullSource();
    expect(
      JSON.stringify([logLines, await account.syncChanges()]),
    ).not.toContain(PASSWORD);
  });

  test('discards the password after the job', async () => {
    await submitPassword(PASSWORD);
    await pullSource();
    await updateSource(source.id, {status: 'queued', sentenceCount: 0});
    expect((await pullSource()).errorCode).toBe('passwordRequired');
  });

  test('answers 409 once the password is accepted', async () => {
    await submitPassword(PASSWORD);
    expect((await submitPassword(PASSWORD)).status).toBe(409);
  });

  test("answers 404 for an unknown Source and for another user's", async () => {
    account = await createPdfAccount(server);
    expect((await submitPassword(PASSWORD)).status).toBe(404);
    expect((await submitPassword(PASSWORD, createId())).status).toBe(404);
  });
});

describe('POST /articles/parse', () => {
  const postPage = html =>
    account.postJson('/articles/parse', {
      htmlBase64: Buffer.from(html).toString('base64'),
      contentType: 'text/html',
    });

  test('returns the title and the Sentences', async () => {
    const response = await postPage(
      `<title>Café</title>${`<p>${TEXTS.join(' ')}</p>`.repeat(5)}`,
    );
    const {title, sentences} = await response.json();
    expect([title, sentences.length]).toEqual(['Café', 10]);
  });

  test('answers 422 for a page without an article', async () => {
    const response = await postPage('<p>Please sign in.</p>');
    expect([response.status, (await response.json()).code]).toEqual([
      422,
      'no_article',
    ]);
  });

  test('answers 413 for a page over the size limit', async () => {
    expect(
      (await postPage('x'.repeat(MAX_ARTICLE_BYTES + 10_000))).status,
    ).toBe(413);
  });
});
