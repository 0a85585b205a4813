import {createHash} from 'node:crypto';

import {listTimedSentences} from '@core/corpus';
import {createFakeSpeechWav} from '@dev/testing/fakeSpeechPlatform';
import {serveContent} from '@dev/testing/webSite';

import {gradeLemma, saveLemma} from './support/actions';
import {
  listTexts,
  SCRIPT,
  startLocalFixture,
  TEXTS,
  transcribeHalfway,
  transcribeSource,
  waitUntilIdle,
} from './support/localTranscriptionFixture';
import {importEpisode, startSite} from './support/mediaFixture';

const ADVERTISEMENT_MS = 4096;
const AUDIO = createFakeSpeechWav(SCRIPT);
const CHANGED_AUDIO = createFakeSpeechWav([ADVERTISEMENT_MS, ...SCRIPT]);

async function startWithEpisode() {
  const {phone} = await startLocalFixture();
  let content = AUDIO;
  const site = await startSite({
    '/episode.wav': (...exchange) => serveContent(content)(...exchange),
  });
  const id = await importEpisode(phone, `${site.url}/episode.wav`);
  return {
    phone,
    id,
    listSentences: () => listTimedSentences(phone.account.database, id),
    async downloadChangedAudio() {
      content = CHANGED_AUDIO;
      await phone.account.sourceFiles.removeFile(id);
      await phone.account.sourceFiles.downloadFile(id);
    },
  };
}

test('downloads an episode first, and keeps the hash of the transcribed bytes', async () => {
  const {phone, id} = await startWithEpisode();

  expect(await transcribeSource(phone, id)).toMatchObject({
    cacheState: 'cached',
    sentenceCount: TEXTS.length,
    file: {sha256: createHash('sha256').update(AUDIO).digest('hex')},
  });
});

test('Cancel stops the download of the episode', async () => {
  const {phone} = await startLocalFixture();
  let onRequest;
  const request = new Promise(resolve => (onRequest = resolve));
  const site = await startSite({'/episode.wav': () => onRequest()});
  const id = await importEpisode(phone, `${site.url}/episode.wav`);
  await phone.account.localTranscriber.transcribe(id);
  await request;
  await phone.account.localTranscriber.cancel(id);

  expect(await phone.getSource(id)).toMatchObject({
    status: 'ready',
    cacheState: 'none',
  });
});

test('starts over if the file changes between a cancellation and the next request', async () => {
  const {phone, id, listSentences, downloadChangedAudio} =
    await startWithEpisode();
  const resume = await transcribeHalfway(phone, id);
  await phone.account.localTranscriber.cancel(id);
  resume();
  await downloadChangedAudio();
  await transcribeSource(phone, id);

  expect(await listTexts(phone, id)).toEqual(TEXTS);
  expect((await listSentences())[0].startMs).toBeCloseTo(ADVERTISEMENT_MS, -2);
});

describe('after a download with another hash', () => {
  async function startWithStaleEpisode() {
    const episode = await startWithEpisode();
    const {phone, id} = episode;
    await transcribeSource(phone, id);
    await saveLemma(phone.account, 'soon', TEXTS[0]);
    await gradeLemma(phone.account, 'soon');
    const readCard = async () => {
      const row = await phone.account.database.selectOne('SELECT * FROM cards');
      return {...row, context: JSON.parse(row.context)};
    };
    const card = await readCard();
    await episode.downloadChangedAudio();
    return {...episode, card, readCard};
  }

  test('the timings are stale, and the Card is unchanged', async () => {
    const {phone, id, card, readCard} = await startWithStaleEpisode();

    expect((await phone.getSource(id)).areTimingsStale).toBe(true);
    expect(await readCard()).toEqual(card);
  });

  test('transcribing again times the Sentences for the new file', async () => {
    const {phone, id, listSentences} = await startWithStaleEpisode();

    expect((await transcribeSource(phone, id)).areTimingsStale).toBe(false);
    expect((await listSentences())[0].startMs).toBeCloseTo(
      ADVERTISEMENT_MS,
      -2,
    );
  });

  test('transcribing again moves the Card to its new Sentence, with its schedule', async () => {
    const {phone, id, card, readCard, listSentences} =
      await startWithStaleEpisode();
    await transcribeSource(phone, id);
    const [{id: sentenceId}] = await listSentences();

    expect(sentenceId).not.toBe(card.context.sentenceId);
    expect(await readCard()).toEqual({
      ...card,
      context: {...card.context, sentenceId},
    });
  });

  test('a cancelled transcription leaves the old transcript whole', async () => {
    const {phone, id, listSentences} = await startWithStaleEpisode();
    const sentences = await listSentences();
    const resume = await transcribeHalfway(phone, id);
    await phone.account.localTranscriber.cancel(id);
    resume();
    await phone.restart();

    expect(await listSentences()).toEqual(sentences);
  });

  test('the new transcript survives a restart', async () => {
    const {phone, id} = await startWithStaleEpisode();
    const resume = await transcribeHalfway(phone, id);
    await Promise.all([phone.restart(), resume()]);
    await waitUntilIdle(phone);

    expect(await listTexts(phone, id)).toEqual(TEXTS);
    expect((await phone.getSource(id)).areTimingsStale).toBe(false);
  });
});
