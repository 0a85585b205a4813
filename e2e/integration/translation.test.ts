import {
  editSentence,
  listSentences,
  savePhrase,
  saveSnippet,
} from '@core/corpus';
import {createSession} from '@core/session';
import {
  createTranscriptTranslator,
  translateSelection,
} from '@core/translation';
import {buildContext} from '@dev/testing/corpus';

import {createFakeTranslator} from '../../server/dev/fakes/translator';
import {importText} from './support/actions';
import {startSyncFixture} from './support/syncFixture';

async function startFixture(modelConfig = {}) {
  const translator = createFakeTranslator();
  const clock = {offsetMs: 0};
  const fixture = await startSyncFixture({
    translator,
    // The fake replaces the model. The setting only enables translation.
    config: {languageModel: modelConfig},
    languageModel: {close() {}},
    getTime: () => Date.now() + clock.offsetMs,
  });
  const {phone} = fixture;
  const {database} = phone;
  const texts = Array.from(
    {length: 60},
    (_, index) => `Ferry ${index} has left.`,
  );
  const sourceId = await importText(phone, texts.join(' '));
  const readSentences = (device = phone) =>
    listSentences(device.database, sourceId, [0, 60]);
  const sentences = await readSentences();
  const {api, session} = createSession(phone.platform);
  await session.restore();
  const position = {index: 0};
  const statuses = [];
  const loop = createTranscriptTranslator({
    database,
    api,
    syncEngine: phone.syncEngine,
    sourceId,
    getSentenceIndex: () => position.index,
    onStatusChange: status => statuses.push(status),
  });
  return {
    ...fixture,
    api,
    database,
    translator,
    clock,
    sentences,
    position,
    statuses,
    readSentences,
    translateFrom(index) {
      position.index = index;
      return loop.runNow();
    },
    saveFirstTwoSentences: () =>
      saveSnippet(
        database,
        {
          start: {sentenceId: sentences[0].id, charOffset: 0},
          end: {sentenceId: sentences[1].id, charOffset: texts[1].length},
        },
        Date.now(),
      ),
    async readCardTranslation() {
      const {card} = await fixture.expectConvergence();
      return card[0].context.translation;
    },
  };
}

describe('a transcript', () => {
  it('is translated from the position, in batches with context', async () => {
    const {translateFrom, translator, sentences} = await startFixture();
    await translateFrom(20);
    expect(translator.requests[0]).toMatchObject({
      texts: sentences.slice(20, 28).map(({text}) => text),
      precedingText: expect.stringMatching(/Ferry 19 has left.$/),
      followingText: expect.stringMatching(/^Ferry 28/),
    });
  });

  it('follows a seek with the next batch', async () => {
    const {translateFrom, translator, position} = await startFixture();
    translator.onRequest = async () => (position.index = 50);
    await translateFrom(0);
    expect(translator.requests[1].texts[0]).toBe('Ferry 50 has left.');
  });

  it('syncs its translations to another device', async () => {
    const {translateFrom, tablet, readSentences} = await startFixture();
    await translateFrom(0);
    await tablet.sync();
    expect((await readSentences(tablet))[9].translation).toBe(
      '译：Ferry 9 has left.',
    );
  });

  it.each([
    ["keeps the learner's translation", {translation: '船走了。'}, '船走了。'],
    [
      'drops the translation of the old text',
      {text: 'It sank.'},
      '译：It sank.',
    ],
  ])('%s after an edit during the request', async (_name, fields, expected) => {
    const {translateFrom, translator, phone, sentences, readSentences} =
      await startFixture();
    translator.onRequest = async () => {
      await editSentence(phone.database, sentences[1].id, fields);
      await phone.sync();
    };
    await translateFrom(0);
    expect((await readSentences())[1].translation).toBe(expected);
  });

  it('reports an unavailable model', async () => {
    const {translateFrom, translator, statuses} = await startFixture();
    translator.isAvailable = false;
    await translateFrom(0);
    expect(statuses).toEqual(['translating', 'unavailable']);
  });

  it('reports a server without a model', async () => {
    const {translateFrom, translator, statuses} = await startFixture(null);
    translator.isAvailable = false;
    await translateFrom(0);
    expect(statuses).toEqual(['translating', 'disabled']);
  });

  it('sends one request to a server without a model', async () => {
    const {translateFrom, translator} = await startFixture(null);
    translator.isAvailable = false;
    await translateFrom(0);
    await translateFrom(30);
    expect(translator.requests).toHaveLength(1);
  });
});

describe("an edit of a Sentence's English", () => {
  const TEXT = 'Ferry 0 has not left.';

  it('replaces the generated translation', async () => {
    const {translateFrom, phone, sentences, readSentences} =
      await startFixture();
    await translateFrom(0);
    await editSentence(phone.database, sentences[0].id, {text: TEXT});
    await phone.sync();
    await translateFrom(0);
    expect((await readSentences())[0].translation).toBe(`译：${TEXT}`);
  });

  it('replaces the generated translation of its Card', async () => {
    const {
      translateFrom,
      phone,
      sentences,
      readSentences,
      readCardTranslation,
    } = await startFixture();
    await translateFrom(0);
    const context = buildContext((await readSentences())[0], 'Ferry');
    await savePhrase(phone.database, {lemma: 'ferry', context}, Date.now());
    await phone.sync();
    await editSentence(phone.database, sentences[0].id, {text: TEXT});
    expect(await readCardTranslation()).toBe(`译：${TEXT}`);
  });

  it('keeps a translation that the learner corrected', async () => {
    const {translateFrom, phone, sentences, readSentences} =
      await startFixture();
    await translateFrom(0);
    for (const fields of [{translation: '船走了。'}, {text: TEXT}]) {
      await editSentence(phone.database, sentences[0].id, fields);
      await phone.sync();
    }
    expect((await readSentences())[0].translation).toBe('船走了。');
  });
});

describe("a snippet's Card", () => {
  const EXPECTED_TRANSLATION = '译：Ferry 0 has left. Ferry 1 has left.';

  it('gets its translation', async () => {
    const {saveFirstTwoSentences, readCardTranslation} = await startFixture();
    await saveFirstTwoSentences();
    expect(await readCardTranslation()).toBe(EXPECTED_TRANSLATION);
  });

  it('gets its translation after an outage', async () => {
    const {saveFirstTwoSentences, readCardTranslation, translator, clock} =
      await startFixture();
    translator.isAvailable = false;
    await saveFirstTwoSentences();
    expect(await readCardTranslation()).toBeNull();
    translator.isAvailable = true;
    clock.offsetMs = 11 * 60_000;
    expect(await readCardTranslation()).toBe(EXPECTED_TRANSLATION);
  });

  it('is translated again after its text changes', async () => {
    const {saveFirstTwoSentences, readCardTranslation, database, sentences} =
      await startFixture();
    await saveFirstTwoSentences();
    await readCardTranslation();
    await editSentence(database, sentences[1].id, {
      text: 'Ferry 1 has not left.',
    });
    expect(await readCardTranslation()).toContain('has not left');
  });
});

describe('a selection', () => {
  const selectSpan = ({id, text}, span) => ({
    text: text.slice(...span),
    parts: [{sentenceId: id, text, span}],
  });

  it('is translated with the rest of its Sentence as context', async () => {
    const {database, api, phone, sentences, translator} = await startFixture();
    await phone.sync();
    await translateSelection(database, api, selectSpan(sentences[0], [8, 16]));
    expect(translator.requests).toMatchObject([
      {texts: ['has left'], precedingText: 'Ferry 0 ', followingText: '.'},
    ]);
  });

  it.each([
    ['disabled', 'no model is configured', null],
    ['unavailable', 'the model is down', {}],
  ])('is %s if %s', async (expected, _name, modelConfig) => {
    const {database, api, sentences, translator} =
      await startFixture(modelConfig);
    translator.isAvailable = false;
    expect(
      await translateSelection(
        database,
        api,
        selectSpan(sentences[0], [8, 16]),
      ),
    ).toEqual({status: expected, translation: null});
  });

  it('uses the stored translation of a whole Sentence', async () => {
    const {database, api, sentences} = await startFixture();
    await editSentence(database, sentences[0].id, {translation: '船走了。'});
    expect(
      await translateSelection(
        database,
        api,
        selectSpan(sentences[0], [0, 17]),
      ),
    ).toEqual({status: 'stored', translation: '船走了。'});
  });
});
