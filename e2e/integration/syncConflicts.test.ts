import {
  createFolder,
  deleteFolder,
  getSource,
  markSourceOpened,
  moveSource,
  renameSource,
  savePosition,
  setPhraseFavorite,
  undoGrade,
} from '@core/corpus';

import {
  AGAIN,
  deleteLemma,
  EASY,
  editLemma,
  findPhrase,
  GOOD,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {runInFlight, syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

function moveTo(device, sourceId, sentenceIndex, now) {
  return savePosition(
    device.database,
    sourceId,
    {sentenceIndex, charOffset: 0, progress: 0.5},
    now,
  );
}

async function startWithSource(serverOptions?) {
  const fixture = await startSyncFixture(serverOptions);
  const sourceId = await importText(fixture.phone, 'The harbor was calm.');
  await syncInOrder(fixture.phone, fixture.tablet);
  return {...fixture, sourceId};
}

async function startWithPhrase(lemma) {
  const fixture = await startSyncFixture();
  const phraseId = await saveLemma(fixture.phone, lemma);
  await syncInOrder(fixture.phone, fixture.tablet);
  return {...fixture, phraseId};
}

describe('reading position', () => {
  test('opening a book without turning a page keeps the position of another device', async () => {
    const {phone, tablet, sourceId, expectConvergence} =
      await startWithSource();
    await moveTo(tablet, sourceId, 200, 1000);
    await tablet.sync();
    await moveTo(phone, sourceId, 900, 2000);
    await phone.sync();

    await markSourceOpened(tablet.database, sourceId, 3000);
    await moveTo(tablet, sourceId, 200, 3000);

    const records = await expectConvergence();
    expect(records.source[0].position.sentenceIndex).toBe(900);
  });

  test('the latest movement wins even if it reaches the server first', async () => {
    const {phone, tablet, sourceId, expectConvergence} =
      await startWithSource();
    await moveTo(tablet, sourceId, 900, 1000);
    await moveTo(phone, sourceId, 10, 2000);

    const records = await expectConvergence();

    expect(records.source[0].position.sentenceIndex).toBe(10);
  });

  test('a clock that is ahead does not block later movements', async () => {
    const {phone, tablet, sourceId, expectConvergence} =
      await startWithSource();
    await moveTo(phone, sourceId, 10, Date.parse('2200-01-01'));
    await phone.sync();

    await moveTo(tablet, sourceId, 20, Date.now());

    const records = await expectConvergence();
    expect(records.source[0].position.sentenceIndex).toBe(20);
  });
});

describe('edits', () => {
  test('edits to different fields are both kept', async () => {
    const {phone, tablet, expectConvergence} = await startWithPhrase('give in');
    await editLemma(phone, 'give in', {definitionZh: '让步'});
    await editLemma(tablet, 'give in', {definitionEn: 'to yield'});

    const records = await expectConvergence();

    expect(records.phrase).toMatchObject([
      {definitionZh: '让步', definitionEn: 'to yield'},
    ]);
  });

  test('the last edit of a field to reach the server wins', async () => {
    const {phone, tablet, sourceId, expectConvergence} =
      await startWithSource();
    await renameSource(tablet.database, sourceId, 'From the tablet');
    await renameSource(phone.database, sourceId, 'From the phone');

    await syncInOrder(phone, tablet);

    const records = await expectConvergence();
    expect(records.source[0].title).toBe('From the tablet');
  });

  test('an edit made during a request is reapplied over the pulled row', async () => {
    const {phone, tablet, sourceId} = await startWithSource();
    await markSourceOpened(phone.database, sourceId, 5000);
    await phone.sync();
    tablet.interceptOnce(
      runInFlight(() => renameSource(tablet.database, sourceId, 'Unsent')),
    );

    await tablet.sync();

    expect(await getSource(tablet.database, sourceId)).toMatchObject({
      title: 'Unsent',
      lastOpenedAt: 5000,
    });
  });
});

describe('deletes', () => {
  test('a delete wins over a later edit', async () => {
    const {phone, tablet, phraseId, expectConvergence} =
      await startWithPhrase('on the fence');
    await deleteLemma(phone, 'on the fence');
    await phone.sync();

    await setPhraseFavorite(tablet.database, phraseId, true);

    expect(await expectConvergence()).toMatchObject({phrase: [], card: []});
  });

  test('a deleted lemma can be saved again as a new Phrase', async () => {
    const {phone, phraseId, expectConvergence} =
      await startWithPhrase('on the fence');
    await deleteLemma(phone, 'on the fence');

    const newId = await saveLemma(phone, 'on the fence');

    expect(newId).not.toBe(phraseId);
    expect(await expectConvergence()).toMatchObject({
      phrase: [{id: newId}],
      card: [{phraseId: newId}],
    });
  });

  test('a Phrase deleted during a request does not return with the response', async () => {
    const {phone, tablet} = await startWithPhrase('give in');
    await editLemma(phone, 'give in', {definitionZh: '让步'});
    await gradeLemma(phone, 'give in');
    await phone.sync();
    tablet.interceptOnce(runInFlight(() => deleteLemma(tablet, 'give in')));

    await tablet.sync();

    expect(await findPhrase(tablet, 'give in')).toBeNull();
  });

  test.each(['phone', 'tablet'])(
    'a Source moved to a deleted Folder stays in the Library when the %s syncs first',
    async firstDevice => {
      const fixture = await startWithSource();
      const {phone, tablet, sourceId} = fixture;
      const folderId = await createFolder(phone.database, '美剧', 0);
      await syncInOrder(phone, tablet);
      await deleteFolder(phone.database, folderId);
      await moveSource(tablet.database, sourceId, folderId);

      await fixture[firstDevice].sync();

      expect(await fixture.expectConvergence()).toMatchObject({
        folder: [],
        source: [{folderId: null}],
      });
    },
  );
});

describe('reviews', () => {
  test.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])(
    'offline grades give one schedule when the %s syncs before the %s',
    async (first, second) => {
      const fixture = await startWithPhrase('give in');
      const {phone, tablet} = fixture;
      await gradeLemma(phone, 'give in', EASY, Date.parse('2026-03-06T09:00Z'));
      await syncInOrder(phone, tablet);
      await gradeLemma(
        phone,
        'give in',
        AGAIN,
        Date.parse('2026-03-10T09:00Z'),
      );
      await gradeLemma(
        tablet,
        'give in',
        GOOD,
        Date.parse('2026-03-10T09:30Z'),
      );

      await syncInOrder(fixture[first], fixture[second], fixture[first]);

      for (const device of [phone, tablet]) {
        const {card} = await findPhrase(device, 'give in');
        expect(card.schedule).toMatchObject({
          reps: 3,
          lapses: 1,
          ease: 2.3,
          intervalDays: 2.3,
        });
      }
    },
  );

  test('undoing a grade restores the schedule on other devices', async () => {
    const {phone, tablet} = await startWithPhrase('give in');
    const logId = await gradeLemma(phone, 'give in');
    await syncInOrder(phone, tablet);

    await undoGrade(phone.database, logId);
    await syncInOrder(phone, tablet);

    expect((await findPhrase(tablet, 'give in')).card.schedule.state).toBe(
      'new',
    );
  });
});
