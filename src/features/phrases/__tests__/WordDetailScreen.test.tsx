import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  commitPhraseDeletion,
  deletePhrase,
  deleteSource,
  editPhrase,
  getPhrase,
  gradeCard,
  savePhrase,
} from '@core/corpus';
import {getLocalTime, GRADES} from '@core/scheduler';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

let app;
let database;
let source;
let sentences;
let phrase;
let otherPhrase;

beforeEach(async () => {
  app = await createTestApp();
  ({database} = app);
  ({
    source,
    sentences,
    phrases: [phrase, otherPhrase],
  } = await seedSource(database, {
    title: 'Voyage',
    sections: [
      {title: 'Dawn', firstSentenceIndex: 0},
      {title: 'Dusk', firstSentenceIndex: 1},
    ],
    sentences: ['We set off.', 'They set off too.', 'He set out alone.'],
    phrases: [{lemma: 'set off', definitionZh: '出发'}, {lemma: 'set out'}],
  }));
});

const openDetail = (phraseId = phrase.id) =>
  renderApp(app).navigate('WordDetail', {phraseId});
const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

test.each([
  ['Save', 'Saved · new'],
  ['Add to review now', 'In today’s review'],
])('"%s" gives the Phrase a Card', async (label, expectedState) => {
  await openDetail();

  await pressControl(label);

  await expectText(expectedState);
});

test('a new Card can be moved to the front of the queue', async () => {
  await savePhrase(database, phrase, 1);
  await openDetail();

  await pressControl('Add to review now');

  await expectText('In today’s review');
});

test('a reviewed Phrase shows when it is due', async () => {
  await savePhrase(database, phrase, 1);
  const {card} = await getPhrase(database, phrase.id);
  const answer = {card, grade: GRADES.easy, durationMs: 1};
  await gradeCard(database, answer, getLocalTime(Date.now()));

  await openDetail();

  await expectText('Review in 4 days');
});

test('the sentence that a Phrase was saved from is first and marked', async () => {
  const context = buildContext(sentences[1], 'set off');
  await savePhrase(database, {lemma: 'set off', context}, 1);

  await openDetail();

  const links = await screen.findAllByTestId('occurrence-link');
  expect(links[0]).toHaveTextContent(/Voyage · Dusk.*First met/);
  expect(links[1]).toHaveTextContent('Voyage · Dawn');
});

test('the saved sentence outlives its Source, without a link', async () => {
  await savePhrase(database, phrase, 1);
  await deleteSource(database, app.platform.files, source.id);

  await openDetail();

  await expectText('Voyage · Source deleted, sentence kept');
  expect(screen.getByLabelText(/We set off/)).toBeOnTheScreen();
  expect(screen.queryByTestId('occurrence-link')).toBeNull();
});

test('a Phrase without Occurrences says how to get some', async () => {
  await openDetail(await savePhrase(database, {lemma: 'moor'}, 1));

  await expectText(/No sentences yet/);
});

test('Undo works after the deletion has closed the screen', async () => {
  const {navigate} = renderApp(app);
  await navigate('Tabs', {screen: 'Phrases'});
  await navigate('WordDetail', {phraseId: phrase.id});
  await pressControl('Delete');
  await expectText('1 total');

  fireEvent.press(screen.getByText('Undo'));

  await expectText('2 total');
});

test('a Phrase that is deleted elsewhere is reported', async () => {
  await openDetail();
  await expectText('出发');

  await act(() => deletePhrase(database, phrase.id));

  await expectText('This expression was deleted');
});

test('a Phrase that is merged elsewhere is replaced by the result', async () => {
  await openDetail();
  await expectText('Appears 2 times');

  await act(() => editPhrase(database, otherPhrase.id, {lemma: 'set off'}, 1));

  await expectText('Appears 3 times');
});

describe('the editor', () => {
  async function typeText(label, text) {
    const input = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(input, text));
  }

  beforeEach(async () => {
    await openDetail();
    await pressControl('Edit');
  });

  test.each([
    ['blank', ' \u200b ', 'This can’t be empty.'],
    ['too long', 'a'.repeat(101), 'Use at most 100 characters.'],
  ])('refuses a lemma that is %s', async (_name, lemma, expectedError) => {
    await typeText(/Word or phrase/, lemma);

    await pressControl('Save changes');

    await expectText(expectedError);
  });

  test('announces a merge before it happens', async () => {
    await typeText(/Word or phrase/, 'Set Out');
    await expectText(/“set out” is already in your phrases/);

    await pressControl('Save and merge');

    await expectText('Appears 3 times');
  });

  test('asks before it discards typed text', async () => {
    await typeText('Chinese definition', '启程');

    await pressControl('Close');

    await expectText('Discard what you typed?');
  });

  test('keeps a concurrent edit of another field', async () => {
    await typeText('Chinese definition', '启程');
    await act(() => editPhrase(database, phrase.id, {definitionEn: 'go'}, 1));

    await pressControl('Save changes');

    await expectText('启程');
    expect((await getPhrase(database, phrase.id)).definitionEn).toBe('go');
  });

  test('saves typed text although the Phrase was deleted meanwhile', async () => {
    await typeText('Chinese definition', '启程');
    await act(() => deletePhrase(database, phrase.id));
    await act(() => commitPhraseDeletion(database, phrase.id));
    await expectText(/Saving adds it back/);

    await pressControl('Save changes');

    await expectText('启程');
  });
});
