import {joinCues} from '@phrasetrail/text';

import {
  createFakeSpeechRuntime,
  synthesizeFakeSpeech,
} from '@dev/testing/fakeSpeech';

import {createRecognizer, loadSpeechModel, SAMPLE_RATE} from '..';

const TIME_TOLERANCE_MS = 70;
const REPORT_SENTENCES = Array.from(
  {length: 12},
  (_, index) => `Ferry ${index + 1} left the harbor before dawn.`,
);
const REPORT = REPORT_SENTENCES.flatMap((text, index) => [
  text,
  (index % 4) * 900,
]);

async function recognizeScript(
  script,
  {chunkLength = SAMPLE_RATE, checkpoint, ...fakeOptions} = {},
) {
  const model = await loadSpeechModel(
    createFakeSpeechRuntime(script, fakeOptions),
  );
  const recognizer = createRecognizer({model, joinCues, checkpoint});
  const samples = synthesizeFakeSpeech(script);
  const start = ((checkpoint?.positionMs ?? 0) * SAMPLE_RATE) / 1000;
  const updates = [];
  for (let offset = start; offset < samples.length; offset += chunkLength) {
    updates.push(
      await recognizer.push(samples.subarray(offset, offset + chunkLength)),
    );
  }
  const sentences = [
    ...updates.flatMap(update => update.sentences),
    ...(await recognizer.finish()),
  ];
  return {updates, sentences, texts: sentences.map(({text}) => text)};
}

function expectTimes({startMs, endMs}, [expectedStartMs, expectedEndMs]) {
  expect(Math.abs(startMs - expectedStartMs)).toBeLessThan(TIME_TOLERANCE_MS);
  expect(Math.abs(endMs - expectedEndMs)).toBeLessThan(TIME_TOLERANCE_MS);
}

describe('sentences', () => {
  it('returns each word once across segment boundaries', async () => {
    expect((await recognizeScript(REPORT)).texts).toEqual(REPORT_SENTENCES);
  });

  it('keeps a sentence whole when a slow speaker pauses after each word', async () => {
    const text =
      'The rebels took control of the north in April and held it until the rains came.';
    const script = text.split(' ').flatMap(word => [word, 1500]);

    expect((await recognizeScript(script)).texts).toEqual([text]);
  });

  it('does not end a sentence at an abbreviation', async () => {
    const {texts} = await recognizeScript([
      'We met Dr. Chen there.',
      'She waved.',
    ]);

    expect(texts).toEqual(['We met Dr. Chen there.', 'She waved.']);
  });

  it('divides unpunctuated speech into short sentences without losing a word', async () => {
    const words = Array.from({length: 200}, (_, index) => `word${index}`);
    const {texts} = await recognizeScript(words);

    expect(texts.join(' ').toLowerCase()).toBe(`${words.join(' ')}.`);
    expect(
      Math.max(...texts.map(text => text.split(' ').length)),
    ).toBeLessThanOrEqual(50);
  });

  it('capitalizes the first word and the pronoun I', async () => {
    const {texts} = await recognizeScript(["so i think i'm late."]);

    expect(texts).toEqual(["So I think I'm late."]);
  });

  it('joins the letters of an initialism', async () => {
    const {texts} = await recognizeScript(['The N H K had a plan B I liked.']);

    expect(texts).toEqual(['The NHK had a plan B I liked.']);
  });

  it('returns the same sentences for any chunk length', async () => {
    const small = await recognizeScript(REPORT, {chunkLength: 333});
    const large = await recognizeScript(REPORT, {
      chunkLength: 100 * SAMPLE_RATE,
    });

    expect(small.sentences).toEqual(large.sentences);
  });
});

describe('times', () => {
  it('excludes the pauses around a sentence', async () => {
    const {sentences} = await recognizeScript([
      1000,
      'We set off.',
      2000,
      'It rained.',
      1000,
    ]);

    expectTimes(sentences[0], [1000, 2200]);
    expectTimes(sentences[1], [4200, 5000]);
  });

  it('divides sentences without a pause at the word boundary', async () => {
    const {sentences} = await recognizeScript([
      'I do it.',
      'Extraordinary circumstances notwithstanding.',
    ]);

    expectTimes(sentences[0], [0, 1200]);
    expectTimes(sentences[1], [1200, 2400]);
  });
});

describe('invented text', () => {
  it('returns only the speech that follows 60 s of silence', async () => {
    const {sentences, texts} = await recognizeScript([
      60_000,
      'Good morning.',
      4200,
    ]);

    expect(texts).toEqual(['Good morning.']);
    expectTimes(sentences[0], [60_000, 60_800]);
  });

  it('returns no sentences for empty audio', async () => {
    expect((await recognizeScript([])).sentences).toEqual([]);
  });

  it('retries a segment in halves when the decoder loops', async () => {
    const script = ['The first half is here.', 300, 'The second half is here.'];
    const {texts} = await recognizeScript(script, {
      shouldLoop: words => words.length > 5,
    });

    expect(texts).toEqual([script[0], script[2]]);
  });

  it('skips audio on which the decoder always loops', async () => {
    const {texts} = await recognizeScript(
      ['Hello there.', 3000, 'la la la', 3000, 'Goodbye.'],
      {
        shouldLoop: words => words.includes('la'),
      },
    );

    expect(texts).toEqual(['Hello there.', 'Goodbye.']);
  });

  it('skips audio whose tokens are all uncertain', async () => {
    const {texts} = await recognizeScript(['la la la', 3000, 'Welcome back.'], {
      getLogProbability: token => (token === ' la' ? -2 : 0),
    });

    expect(texts).toEqual(['Welcome back.']);
  });
});

describe('streaming', () => {
  it('returns the first sentence within 14 s of audio', async () => {
    const {updates} = await recognizeScript(REPORT);
    const [first] = updates.slice(0, 14).flatMap(update => update.sentences);

    expect(first.text).toBe(REPORT_SENTENCES[0]);
  });

  it('continues from every checkpoint without a lost or repeated word', async () => {
    const {updates} = await recognizeScript(REPORT, {
      chunkLength: 3 * SAMPLE_RATE,
    });
    const storedTexts = [];

    for (const {sentences, checkpoint} of updates) {
      storedTexts.push(...sentences.map(({text}) => text));
      const {texts} = await recognizeScript(REPORT, {
        checkpoint: JSON.parse(JSON.stringify(checkpoint)),
      });
      expect([...storedTexts, ...texts]).toEqual(REPORT_SENTENCES);
    }
  });

  it('keeps media times after a checkpoint', async () => {
    const script = ['Hello.', 9600, 'Good morning.'];
    const {checkpoint} = (await recognizeScript(script)).updates[7];
    const {sentences} = await recognizeScript(script, {checkpoint});

    expectTimes(sentences[0], [10_000, 10_800]);
  });

  it('advances the checkpoint through silence', async () => {
    const {updates} = await recognizeScript(['Hello.', 29_600]);

    expect(updates.at(-1).checkpoint.positionMs).toBeGreaterThan(29_000);
  });

  it('holds a bounded amount of audio and words during endless speech', async () => {
    const {updates} = await recognizeScript(
      Array.from({length: 300}, (_, index) => `word${index}`),
    );

    updates.forEach(({checkpoint}, second) => {
      expect(second * 1000 - checkpoint.positionMs).toBeLessThan(13_000);
      expect(checkpoint.pendingWords.length).toBeLessThanOrEqual(60);
    });
  });
});

describe('model', () => {
  it('passes a cache for each layer of a larger model', async () => {
    const {texts} = await recognizeScript(['Good morning.'], {layerCount: 8});

    expect(texts).toEqual(['Good morning.']);
  });

  it('releases the open sessions when another fails to load', async () => {
    const release = jest.fn();
    const createSession = jest
      .fn()
      .mockResolvedValueOnce({release})
      .mockRejectedValue(new Error('Out of memory'));

    await expect(
      loadSpeechModel({...createFakeSpeechRuntime([]), createSession}),
    ).rejects.toThrow('Out of memory');
    expect(release).toHaveBeenCalledTimes(1);
  });
});
