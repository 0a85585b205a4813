import {
  deleteLemma,
  editLemma,
  findPhrase,
  getLemmas,
  gradeLemma,
  importText,
  saveLemma,
} from './support/actions';
import {runInFlight, syncInOrder} from './support/device';
import {startSyncFixture} from './support/syncFixture';

describe('one lemma created twice', () => {
  async function startWithDuplicates() {
    const fixture = await startSyncFixture();
    await saveLemma(fixture.phone, 'give in');
    await saveLemma(fixture.tablet, 'give in');
    return fixture;
  }

  test('gives one Phrase and one Card with all ReviewLogs', async () => {
    const {phone, tablet, expectConvergence} = await startWithDuplicates();
    await gradeLemma(phone, 'give in');
    await gradeLemma(tablet, 'give in');

    const {phrase, card, reviewLog} = await expectConvergence();

    expect([phrase.length, card.length, reviewLog.length]).toEqual([1, 1, 2]);
  });

  test.each(['phone', 'tablet'])(
    'keeps the definition that the %s edited',
    async deviceName => {
      const fixture = await startWithDuplicates();
      await editLemma(fixture[deviceName], 'give in', {definitionZh: '让步'});

      const records = await fixture.expectConvergence();

      expect(records.phrase).toMatchObject([{definitionZh: '让步'}]);
    },
  );

  test('drops a delete that names the merged id', async () => {
    const {tablet, expectConvergence} = await startWithDuplicates();
    await deleteLemma(tablet, 'give in');

    expect(getLemmas(await expectConvergence())).toEqual(['give in']);
  });

  test('keeps a save that merges into a suggestion', async () => {
    const {phone, suggestPhrase, expectConvergence} = await startSyncFixture();
    await importText(phone, 'Never give in.');
    await phone.sync();
    suggestPhrase('give in');

    await saveLemma(phone, 'give in', 'Never give in.');

    const {phrase, card, occurrence} = await expectConvergence();
    expect(phrase).toMatchObject([{state: 'saved', origin: 'manual'}]);
    expect([card.length, occurrence.length]).toEqual([1, 1]);
  });
});

describe('a lemma edited to one that exists', () => {
  const mergeLemmas = device =>
    editLemma(device, 'gave up', {lemma: ' Give Up '});

  async function startWithTwoPhrases() {
    const fixture = await startSyncFixture();
    const {phone, tablet} = fixture;
    await importText(phone, 'She gave up. Never give up.');
    await saveLemma(phone, 'gave up', 'She gave up.');
    await saveLemma(phone, 'give up', 'Never give up.');
    await gradeLemma(phone, 'gave up');
    await gradeLemma(phone, 'give up');
    await syncInOrder(phone, tablet);
    return fixture;
  }

  async function expectCounts(device, lemma, occurrenceCount, reps) {
    expect(await findPhrase(device, lemma)).toMatchObject({
      occurrenceCount,
      card: {schedule: {reps}},
    });
  }

  test('merges Occurrences and ReviewLogs on every device', async () => {
    const {phone, tablet, expectConvergence} = await startWithTwoPhrases();

    await mergeLemmas(phone);

    expect(getLemmas(await expectConvergence())).toEqual(['give up']);
    await expectCounts(tablet, 'give up', 2, 2);
  });

  test('redirects a grade given while the merge is being pulled', async () => {
    const {phone, tablet} = await startWithTwoPhrases();
    await mergeLemmas(phone);
    await phone.sync();
    tablet.interceptOnce(runInFlight(() => gradeLemma(tablet, 'give up')));

    await tablet.sync();

    await expectCounts(tablet, 'give up', 2, 3);
  });

  test('attaches later extractions of the old lemma to the edited Phrase', async () => {
    const {phone, suggestPhrase, expectConvergence} =
      await startWithTwoPhrases();
    await mergeLemmas(phone);
    await importText(phone, 'He gave up too.');
    await phone.sync();

    suggestPhrase('gave up');

    expect(getLemmas(await expectConvergence())).toEqual(['give up']);
    await expectCounts(phone, 'give up', 3, 2);
  });

  test('only renames if another device has deleted the other Phrase', async () => {
    const {phone, tablet, expectConvergence} = await startWithTwoPhrases();
    await deleteLemma(phone, 'give up');

    await mergeLemmas(tablet);

    expect(getLemmas(await expectConvergence())).toEqual(['give up']);
    await expectCounts(tablet, 'give up', 1, 1);
  });

  test('keeps both if another device has renamed the other Phrase', async () => {
    const {phone, tablet, expectConvergence} = await startWithTwoPhrases();
    await editLemma(phone, 'give up', {lemma: 'never give up'});

    await mergeLemmas(tablet);

    await expectConvergence();
    await expectCounts(tablet, 'give up', 1, 1);
    await expectCounts(tablet, 'never give up', 1, 1);
  });

  test('keeps the other Phrase if another device has deleted the edited one', async () => {
    const {phone, tablet, expectConvergence} = await startWithTwoPhrases();
    await deleteLemma(phone, 'gave up');

    await mergeLemmas(tablet);

    expect(getLemmas(await expectConvergence())).toEqual(['give up']);
    await expectCounts(tablet, 'give up', 1, 1);
  });
});
