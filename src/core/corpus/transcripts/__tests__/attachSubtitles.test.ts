import {
  attachSubtitles,
  getPhrase,
  getSentence,
  getSource,
  savePhrase,
} from '@core/corpus';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';
import {buildSrt} from '@dev/testing/subtitles';

import {listTranscript} from '../transcript';

const TEXT = 'we set off before dawn';

let database;
let source;
let phraseId;

beforeEach(async () => {
  database = await openTestDatabase();
  const seeded = await seedSource(database, {
    type: 'video',
    subtitleOffsetMs: 700,
    position: {sentenceIndex: 0, charOffset: 3, progress: 0.5, movedAt: 1},
    sentences: [{text: TEXT, startMs: 60_000, endMs: 62_000}],
  });
  source = seeded.source;
  const context = {
    ...buildContext(seeded.sentences[0], 'set off'),
    meaningZh: '出发',
  };
  phraseId = await savePhrase(database, {lemma: 'set off', context}, 1000);
});

const attachCues = cues => attachSubtitles(database, source.id, buildSrt(cues));
const getCard = async () => (await getPhrase(database, phraseId)).card;
const getCardSentence = async () =>
  getSentence(database, (await getCard()).context.sentenceId);

test('a Card finds its reworded sentence at another time', async () => {
  await attachCues(['They set off the alarm.', 'So we set off before dawn.']);

  expect((await getCard()).context).toMatchObject({
    text: 'So we set off before dawn.',
    spans: [[6, 13]],
  });
  expect(await getCardSentence()).toMatchObject({
    startMs: 2000,
    occurrences: [{phraseId, meaningZh: '出发'}],
  });
});

test('among equal sentences, a Card takes the nearest in time', async () => {
  await attachCues([
    [0, 2000, TEXT],
    [61_000, 63_000, TEXT],
  ]);
  expect((await getCardSentence()).startMs).toBe(61_000);
});

test('a Card without a matching sentence is unchanged', async () => {
  const card = await getCard();
  await attachCues(['They set off the alarm by accident.']);
  expect(await getCard()).toEqual(card);
});

test('a Card finds its sentence again after a wrong file', async () => {
  await attachCues(['This is another episode.']);
  await attachCues([TEXT]);
  expect((await getCardSentence()).text).toBe(TEXT);
});

test('the position moves to the sentence at the same time', async () => {
  await attachCues([
    'Hello.',
    [59_000, 63_000, 'We left.'],
    [70_000, 71_000, 'Bye.'],
  ]);
  expect((await getSource(database, source.id)).position.sentenceIndex).toBe(1);
});

test('the offset of the old subtitles is reset', async () => {
  await attachCues([TEXT]);
  expect((await getSource(database, source.id)).subtitleOffsetMs).toBe(0);
});

test('a Chinese-only file becomes the translations', async () => {
  expect(await attachCues([[60_100, 62_200, '我们天没亮就出发了']])).toBe(
    'translation',
  );
  expect(await getCardSentence()).toMatchObject({
    text: TEXT,
    translation: '我们天没亮就出发了',
  });
});

test.each([
  ['chineseOnly', '时间对不上'],
  ['empty', '[music]'],
])('a file refused as %s leaves the transcript alone', async (code, cue) => {
  await expect(attachCues([cue])).rejects.toMatchObject({code});
  expect(await listTranscript(database, source.id)).toMatchObject([
    {text: TEXT, translation: null},
  ]);
});
