import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {EditPhraseScreen, WordDetailScreen} from '@features/phrases';
import {findPhraseByLemma, savePhrase, setCardSuspended} from '@core/corpus';
import {countRows, seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {
  answerCard,
  findHeading,
  pressCardButton,
  saveFromSentence,
  seedReviewCards,
} from '@dev/testing/review';

import {ReviewSessionScreen} from '..';

// The guard delays each press by 350 ms. ReviewSessionScreen.test.tsx covers it.
jest.mock('../components/DoubleTapGuard', () => {
  const {View} = require('react-native');
  return {
    DoubleTapGuard: props => (
      <View testID="double-tap-guard" pointerEvents="auto" {...props} />
    ),
  };
});

const Stack = createNativeStackNavigator();

const TURN_DOWN = {
  text: 'She turned the offer down.',
  form: 'turned ... down',
  lemma: 'turn down',
};
const HARBOR = {text: 'The harbor was calm.', lemma: 'harbor', title: 'Port'};

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openSession() {
  renderApp(
    app,
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
      <Stack.Screen name="WordDetail" component={WordDetailScreen} />
      <Stack.Screen name="EditPhrase" component={EditPhraseScreen} />
    </Stack.Navigator>,
  );
  await screen.findByTestId('card-front');
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(button));
}

async function selectMenuItem(name) {
  await pressButton('Card options');
  await pressButton(name);
}

function submitAnswer(text) {
  fireEvent.changeText(screen.getByTestId('answer-input'), text);
  fireEvent(screen.getByTestId('answer-input'), 'submitEditing');
}

describe('a cloze Card', () => {
  beforeEach(async () => {
    await saveFromSentence(app.database, TURN_DOWN);
    await saveFromSentence(app.database, HARBOR);
    await openSession();
  });

  test('shows the difference of a typed answer', () => {
    submitAnswer('turned off');
    expect(screen.getByTestId('typed-difference')).toHaveTextContent('off');
    expect(screen.getByTestId('expected-difference')).toHaveTextContent('down');
  });

  test('shows no verdict for a blank answer', () => {
    submitAnswer('  ');
    expect(screen.getByTestId('card-back')).toBeVisible();
    expect(screen.queryByTestId('answer-result')).toBeNull();
  });

  test("turns off the keyboard's suggestions", () => {
    expect(screen.getByTestId('answer-input').props).toMatchObject({
      autoCorrect: false,
      spellCheck: false,
      autoComplete: 'off',
    });
  });

  test('moves its button into the field while the keyboard is open', () => {
    const event = {endCoordinates: {screenY: 400, height: 300}};
    act(() => DeviceEventEmitter.emit('keyboardWillShow', event));
    expect(screen.queryByTestId('show-answer-button')).toBeNull();
    expect(screen.getByTestId('submit-answer-button')).toBeVisible();
  });

  test('opens the keyboard if the previous answer was typed', async () => {
    submitAnswer('turned down');
    await pressCardButton('grade-good');
    expect((await screen.findByTestId('answer-input')).props).toMatchObject({
      autoFocus: true,
      value: '',
    });
  });

  test('switches to its recall front', async () => {
    await pressButton('Switch to recalling the meaning');
    expect(await findHeading('turn down')).toBeVisible();
  });
});

test('the back offers the Occurrences that were read, and no others', async () => {
  await saveFromSentence(app.database, HARBOR);
  await seedSource(app.database, {
    sentences: [
      'We left the harbor.',
      'Days passed.',
      'Weeks passed.',
      'The harbor burned.',
    ],
    phrases: [{lemma: 'harbor'}],
    position: {sentenceIndex: 1, charOffset: 0, progress: 0.25, movedAt: 1},
  });
  await openSession();
  await pressCardButton('show-answer-button');
  await pressButton('Also seen in 1 sentence');
  expect(screen.getByLabelText('We left the harbor.')).toBeVisible();
});

describe('the menu of a Card', () => {
  beforeEach(async () => {
    await seedReviewCards(app.database, ['tide', 'reef']);
    await openSession();
  });

  async function editLemma(lemma) {
    await selectMenuItem('Edit');
    fireEvent.changeText(await screen.findByTestId('lemma-input'), lemma);
    fireEvent.press(screen.getByTestId('save-phrase-button'));
    await findHeading(lemma);
  }

  test.each([
    [/^Suspend/, 'Undo suspending the card'],
    [/^Mark as known/, 'Undo marking as known'],
  ])('%s is undone from the next Card', async (itemName, undoLabel) => {
    await selectMenuItem(itemName);
    await findHeading('reef');
    await pressButton(undoLabel);
    await findHeading('tide');
    expect(screen.getByTestId('session-position')).toHaveTextContent('1 / 2');
  });

  test('an edit appears on the side that was open', async () => {
    await pressCardButton('show-answer-button');
    await editLemma('high tide');
    expect(screen.getByTestId('card-back')).toBeVisible();
  });

  test('a Card that an edit has merged can be graded', async () => {
    await editLemma('reef');
    await answerCard('good');
    await screen.findByTestId('session-finished');
    expect(await countRows(app.database, 'review_logs WHERE grade = 3')).toBe(
      1,
    );
  });

  test('the next Card replaces one that is deleted in Word detail', async () => {
    await selectMenuItem('View details');
    fireEvent.press(await screen.findByTestId('delete-phrase-button'));
    expect(await findHeading('reef')).toBeVisible();
  });
});

describe('the only Card, when it is suspended,', () => {
  let phraseId;

  beforeEach(async () => {
    phraseId = await savePhrase(app.database, {lemma: 'tide'}, 1);
    await setCardSuspended(app.database, phraseId, true);
  });

  test('is resumed from the Review tab', async () => {
    await renderApp(app).navigate('Tabs', {screen: 'Review'});
    await pressButton(/^Suspended cards/);
    await pressButton('Resume');
    await pressButton('Back');
    expect(await screen.findByText('1 card to go')).toBeVisible();
  });

  test('is resumed from Word detail', async () => {
    await renderApp(app).navigate('WordDetail', {phraseId});
    await pressButton('Resume');
    await waitFor(async () => {
      const {card} = await findPhraseByLemma(app.database, 'tide');
      expect(card.isSuspended).toBe(false);
    });
  });
});

test('the summary lists a missed Phrase with the share of first tries', async () => {
  await seedReviewCards(app.database, ['tide', 'reef']);
  await openSession();
  for (const gradeName of ['again', 'good', 'good']) {
    await answerCard(gradeName);
  }
  expect(await screen.findByTestId('session-finished')).toHaveTextContent(
    /50%.*Worth another looktide$/,
  );
});

test("a Source's review ends with an offer of the other Cards", async () => {
  await seedReviewCards(app.database, ['tide']);
  const source = await saveFromSentence(app.database, HARBOR);
  await renderApp(app).navigate('SourceDetail', {sourceId: source.id});
  await pressButton(/^Review this source/);
  await answerCard('good');
  await pressCardButton('continue-review-button');
  expect(await findHeading('tide')).toBeVisible();
});
