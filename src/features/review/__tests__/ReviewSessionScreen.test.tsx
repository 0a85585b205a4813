import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {
  addToReviewNow,
  deleteSource,
  findPhraseByLemma,
  savePhrase,
  saveSnippet,
} from '@core/corpus';
import {insertSyncedRecords} from '@core/db';
import {getDaysUntilDue, getLocalTime} from '@core/scheduler';
import {countRows, seedSource} from '@dev/testing/corpus';
import {buildOccurrence} from '@dev/testing/records';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {
  answerCard,
  findHeading,
  pressCardButton,
  saveFromSentence,
  seedReviewCards,
} from '@dev/testing/review';

const RUN = {text: '😀 Grant ran past the ranch.', form: 'ran', lemma: 'run'};

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openSession() {
  await renderApp(app).navigate('ReviewSession');
  await screen.findByTestId('card-front');
}

const showAnswer = () => pressCardButton('show-answer-button');
const getSchedule = async lemma =>
  (await findPhraseByLemma(app.database, lemma)).card.schedule;

describe('a cloze Card', () => {
  test('hides the answer from the screen and from screen readers', async () => {
    await saveFromSentence(app.database, {
      ...RUN,
      title: 'Run',
      meaningZh: 'run的过去式',
    });
    await openSession();
    expect(
      screen.getByLabelText('😀 Grant (blank) past the ranch.'),
    ).toBeVisible();
    expect(
      within(screen.getByTestId('card-front')).queryByText(/\b(ran|run)\b/i, {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('highlights the form in the sentence once revealed', async () => {
    await saveFromSentence(app.database, RUN);
    await openSession();
    await showAnswer();
    expect(
      screen.getByTestId('sentence-highlight', {includeHiddenElements: true}),
    ).toHaveTextContent('ran');
  });
});

describe('the front is a recall prompt', () => {
  test('in recall mode', async () => {
    await app.services.settings.update({reviewMode: 'recall'});
    await saveFromSentence(app.database, RUN);
    await openSession();
    expect(await findHeading('run')).toBeVisible();
  });

  test('for a Card with no sentence', async () => {
    await savePhrase(app.database, {lemma: 'tide'}, 1);
    await openSession();
    expect(await findHeading('tide')).toBeVisible();
  });

  test('for a snippet', async () => {
    const sentenceId = (await seedSource(app.database)).sentences[0].id;
    const [start, end] = [0, 10].map(charOffset => ({sentenceId, charOffset}));
    await saveSnippet(app.database, {start, end}, 1);
    await openSession();
    expect(screen.getByText('The harbor')).toBeVisible();
  });
});

describe('the back', () => {
  test('shows the sentence on each side', async () => {
    await saveFromSentence(app.database, RUN);
    await openSession();
    await showAnswer();
    expect(screen.getByLabelText('It was late.')).toBeVisible();
    expect(screen.getByLabelText('Nobody spoke.')).toBeVisible();
  });

  test('shows the first Occurrence if the Card was saved without a sentence', async () => {
    const phraseId = await savePhrase(app.database, {lemma: 'moor'}, 1);
    const {sentences} = await seedSource(app.database, {
      sentences: ['We moor here.'],
    });
    await app.database.write(transaction =>
      insertSyncedRecords(transaction, 'occurrence', [
        buildOccurrence(phraseId, sentences[0], [[3, 7]]),
      ]),
    );
    await openSession();
    await showAnswer();
    expect(screen.getByLabelText('We moor here.')).toBeVisible();
  });

  test('expands a long previous sentence on request', async () => {
    const previousText = `It was ${'very '.repeat(40)}late.`;
    await saveFromSentence(app.database, {...RUN, previousText});
    await openSession();
    await showAnswer();
    expect(screen.queryByLabelText(previousText)).toBeNull();
    fireEvent.press(screen.getByText('Show earlier text'));
    expect(screen.getByLabelText(previousText)).toBeVisible();
  });

  describe('in a low window', () => {
    const window = Dimensions.get('window');
    beforeEach(() => Dimensions.set({window: {...window, height: 667}}));
    afterAll(() => Dimensions.set({window}));

    test('shows the previous sentence only on request', async () => {
      await saveFromSentence(app.database, RUN);
      await openSession();
      await showAnswer();
      expect(screen.queryByLabelText('It was late.')).toBeNull();
      fireEvent.press(screen.getByText('Show earlier text'));
      expect(screen.getByLabelText('It was late.')).toBeVisible();
    });
  });

  test('says that the Source was deleted', async () => {
    const source = await saveFromSentence(app.database, RUN);
    await deleteSource(app.database, app.platform.files, source.id);
    await openSession();
    await showAnswer();
    expect(await screen.findByText(/“Field Notes” was deleted/)).toBeVisible();
  });

  test('says that the Sentences are still downloading', async () => {
    await saveFromSentence(app.database, RUN);
    await app.database.write(transaction =>
      transaction.modify('sentences', 'DELETE FROM sentences'),
    );
    await openSession();
    await showAnswer();
    expect(await screen.findByText(/still downloading/)).toBeVisible();
  });
});

describe('with two due Cards', () => {
  beforeEach(async () => {
    await seedReviewCards(app.database, ['tide', 'reef']);
    await openSession();
  });

  test('each grade shows its next interval', async () => {
    await showAnswer();
    expect(screen.getByTestId('double-tap-guard')).toHaveTextContent(
      'Again10 minHard5 daysGood10 daysEasy13 days',
    );
  });

  test('Good makes a 4-day Card due in 10 days', async () => {
    await answerCard('good');
    await findHeading('reef');
    const time = getLocalTime(Date.now());
    expect(getDaysUntilDue(await getSchedule('tide'), time)).toBe(10);
  });

  test('a grade triggers a haptic effect', async () => {
    await answerCard('again');
    await findHeading('reef');
    expect(app.platform.haptics.effects).toEqual(['warning']);
  });

  test('a double tap on a grade during a slow write grades one Card', async () => {
    let finishWrite;
    const write = new Promise(resolve => (finishWrite = resolve));
    void app.database.write(() => write);
    await answerCard('good');
    fireEvent.press(screen.getByTestId('grade-good'));
    finishWrite();

    await findHeading('reef');
    expect(screen.getByTestId('card-front')).toBeVisible();
    expect(await countRows(app.database, 'review_logs WHERE grade = 3')).toBe(
      1,
    );
    expect((await getSchedule('tide')).intervalDays).toBe(10);
  });

  test('a double tap on Show answer does not grade', async () => {
    await showAnswer();
    fireEvent.press(screen.getByTestId('grade-good'));
    await pressCardButton('grade-hard');
    await findHeading('reef');
    expect((await getSchedule('tide')).intervalDays).toBe(4.8);
  });

  test('undo restores the Card and its schedule', async () => {
    await answerCard('good');
    await findHeading('reef');
    fireEvent.press(screen.getByTestId('undo-button'));
    await findHeading('tide');
    expect((await getSchedule('tide')).intervalDays).toBe(4);
  });

  test('a Card that is added meanwhile follows the visible one', async () => {
    await act(() => addToReviewNow(app.database, {lemma: 'dune'}, Date.now()));
    await answerCard('good');
    await findHeading('dune');
    expect((await getSchedule('tide')).intervalDays).toBe(10);
  });

  test('pronunciation stops when the Card changes', async () => {
    const {store} = app.services.pronouncer;
    app.platform.speech.speak = () => new Promise(() => {});
    fireEvent.press(screen.getByTestId('pronounce-button'));
    expect(store.getState().speakingText).toBe('tide');
    await answerCard('good');
    await waitFor(() => expect(store.getState().speakingText).toBeNull());
  });

  test('the last grade finishes the session', async () => {
    await answerCard('good');
    await answerCard('hard');
    expect(await screen.findByTestId('session-finished')).toHaveTextContent(
      /2 reviews in.*Next review in 5 days/,
    );
  });
});
