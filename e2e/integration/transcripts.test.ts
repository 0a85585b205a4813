import {
  attachSubtitles,
  editSentence,
  replaceWords,
  undoReplacement,
} from '@core/corpus';
import {insertSyncedRecords} from '@core/db';
import {buildSource} from '@dev/testing/records';
import {buildSrt} from '@dev/testing/subtitles';

import {getLemmas, gradeLemma, importText, saveLemma} from './support/actions';
import {syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

const TEXT = 'Al also said Al would back out.';

async function startWithTranscript(cues) {
  const {server, phone, tablet, expectConvergence} = await startSyncFixture({
    startJobs: true,
  });
  const source = buildSource({type: 'video', sentenceCount: 0});
  await phone.database.write(transaction =>
    insertSyncedRecords(transaction, 'source', [source]),
  );

  const attachCues = ({database}, newCues) =>
    attachSubtitles(database, source.id, buildSrt(newCues));
  const replaceText = ({database}, searchText, replacementText) =>
    replaceWords(database, source.id, {
      searchText,
      replacementText,
      isCaseSensitive: true,
    });
  async function syncAndExtract() {
    await syncInOrder(phone, tablet);
    await server.dependencies.jobQueue.waitUntilIdle();
    return expectConvergence();
  }

  await attachCues(phone, cues);
  const initialRecords = await syncAndExtract();
  return {
    phone,
    tablet,
    initialRecords,
    attachCues,
    replaceText,
    syncAndExtract,
  };
}

/** Returns the text under each Occurrence of `lemma`. */
function listMarkedTexts(records, lemma) {
  const phraseId = records.phrase.find(phrase => phrase.lemma === lemma)?.id;
  return records.occurrence
    .filter(occurrence => occurrence.phraseId === phraseId)
    .map(({sentenceId, spans}) => {
      const {text} = records.sentence.find(({id}) => id === sentenceId);
      return spans.map(span => text.slice(...span)).join(' ');
    });
}

test('a subtitle file alone is imported as a text with timed Sentences', async () => {
  const {phone, expectConvergence} = await startSyncFixture();
  const content = buildSrt(['Wait.', 'What year?', '1999']);
  await importText(phone, {
    name: 'Pilot.srt',
    size: content.length,
    copyTo: path => phone.platform.files.writeText(path, content),
  });

  const records = await expectConvergence();
  expect(records.source).toMatchObject([{type: 'text', title: 'Pilot'}]);
  expect(records.sentence).toMatchObject([
    {sentenceIndex: 0, startMs: 0},
    {sentenceIndex: 1, startMs: 2000},
    {sentenceIndex: 2, text: '1999'},
  ]);
});

describe('attaching', () => {
  test.each([
    [
      'split across cues',
      'run out of',
      ['I never thought we would run', 'out of\ncoffee.'],
    ],
    [
      'repeated by rolling captions',
      'set off',
      ['we set off', 'we set off\nbefore dawn', 'before dawn\nand got lost'],
    ],
  ])('an expression %s has one Occurrence', async (_name, lemma, cues) => {
    const {initialRecords} = await startWithTranscript(cues);
    expect(listMarkedTexts(initialRecords, lemma)).toEqual([lemma]);
  });

  test('new subtitles keep the Card and its reviews, and renew the suggestions', async () => {
    const {phone, attachCues, syncAndExtract} = await startWithTranscript([
      TEXT,
      'She turned the offer down.',
    ]);
    await saveLemma(phone, 'back out', TEXT);
    await gradeLemma(phone, 'back out');
    await attachCues(phone, [
      'We set off at dawn.',
      'Al said Al would back out.',
    ]);

    const records = await syncAndExtract();
    expect(records.card[0].context.sentenceId).toBe(records.sentence[1].id);
    expect(records.reviewLog).toHaveLength(1);
    expect(getLemmas(records)).toContain('set off');
    expect(getLemmas(records)).not.toContain('turn down');
  });

  test('of two transcripts attached offline, the last to arrive wins', async () => {
    const {phone, tablet, attachCues, syncAndExtract} =
      await startWithTranscript([TEXT]);
    await attachCues(tablet, ['Come in.']);
    await attachCues(phone, ['Wait.', 'Stop.']);

    const records = await syncAndExtract();
    expect(records.sentence).toMatchObject([{text: 'Come in.'}]);
    expect(records.source).toMatchObject([{sentenceCount: 1, status: 'ready'}]);
  });
});

describe('editing', () => {
  test('an edit removes stale suggestions and extracts new ones', async () => {
    const {phone, initialRecords, syncAndExtract} = await startWithTranscript([
      'She turned the offer down.',
    ]);
    await editSentence(phone.database, initialRecords.sentence[0].id, {
      text: 'She figured the answer out.',
    });
    expect(getLemmas(await syncAndExtract())).toEqual(['figure out']);
  });

  test('undo after a sync brings the suggestion back', async () => {
    const {phone, replaceText, syncAndExtract} = await startWithTranscript([
      'She turned the offer down.',
    ]);
    const result = await replaceText(phone, 'turned', 'read');
    await syncAndExtract();
    await undoReplacement(phone.database, result);
    expect(listMarkedTexts(await syncAndExtract(), 'turn down')).toEqual([
      'turned down',
    ]);
  });

  test.each(['before', 'after'])(
    'saves from another device that arrive %s the edit follow it',
    async order => {
      const {phone, tablet, replaceText, syncAndExtract} =
        await startWithTranscript([
          TEXT,
          'Al may back out.',
          'Al saw a house.',
          'Al sold the house.',
        ]);
      await saveLemma(tablet, 'house', 'Al saw a house.');
      await saveLemma(tablet, 'house', 'Al sold the house.');
      if (order === 'before') {
        await tablet.sync();
      }
      await replaceText(phone, 'Al', 'Alice');

      const records = await syncAndExtract();
      expect(listMarkedTexts(records, 'house')).toEqual(['house', 'house']);
      expect(records.card[0].context).toMatchObject({
        text: 'Alice saw a house.',
        spans: [[12, 17]],
      });
    },
  );

  test('two offline edits of one sentence converge on the last', async () => {
    const {phone, tablet, replaceText, syncAndExtract} =
      await startWithTranscript([TEXT]);
    await saveLemma(phone, 'back out', TEXT);
    await syncAndExtract();
    await replaceText(phone, 'back out', 'stay');
    await replaceText(tablet, 'Al', 'Alice');

    const records = await syncAndExtract();
    expect(listMarkedTexts(records, 'back out')).toEqual(['back out']);
    expect(records.card[0].context).toMatchObject({
      text: records.sentence[0].text,
      spans: [[28, 36]],
    });
  });
});
