import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {getSource} from '@core/corpus';
import {listActivities} from '@dev/testing/activity';
import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

import {AudiobookBar} from '../AudiobookBar';

const Stack = createNativeStackNavigator();
const BOUNDARIES_MS = [1500, 4500, 9250, 30_000, 40_000];
const FIRST_POSITION = {sentenceIndex: 0, charOffset: 0};

function setAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

beforeEach(() => {
  AppState.addEventListener.mockClear();
  AppState.currentState = 'active';
});

/** Plays a book of four Sentences, of which the visible page has three. */
async function startListening() {
  const app = await createTestApp();
  const {source} = await seedSource(app.database, {
    type: 'audiobook',
    sentences: ['One.', 'Two.', 'Three.', 'Four.'].map((text, index) => ({
      text,
      audioPath: 'one.mp3',
      startMs: BOUNDARIES_MS[index],
      endMs: BOUNDARIES_MS[index + 1],
    })),
  });
  const props = {
    source,
    location: {
      position: FIRST_POSITION,
      start: FIRST_POSITION,
      end: {sentenceIndex: 3, charOffset: 0},
    },
    isReading: true,
    isPageInUse: false,
    onSpokenSentenceChange: jest.fn(),
    onMove: jest.fn(),
  };
  renderApp(
    app,
    <Stack.Navigator>
      <Stack.Screen name="Reader">
        {() => <AudiobookBar {...props} />}
      </Stack.Screen>
    </Stack.Navigator>,
  );
  fireEvent.press(await screen.findByRole('button', {name: 'Play'}));
  return {...app, ...props, Video: app.platform.Video};
}

test('a seek to 10 s highlights only the third sentence', async () => {
  const {services, onSpokenSentenceChange} = await startListening();
  onSpokenSentenceChange.mockClear();

  act(() => services.playback.seek(10_000));

  expect(onSpokenSentenceChange.mock.calls).toEqual([[2]]);
});

test('the page turns only once the phone is unlocked', async () => {
  const {services, onMove} = await startListening();
  setAppState('background');
  act(() => services.playback.seek(30_000));
  expect(onMove).not.toHaveBeenCalled();

  setAppState('active');

  expect(onMove.mock.calls).toEqual([[{sentenceIndex: 3, charOffset: 0}]]);
});

test('a pause on the lock screen stores the spoken sentence', async () => {
  const {services, database, source, Video} = await startListening();
  setAppState('background');
  act(() => services.playback.seek(30_000));

  act(() => Video.props.onPausedChange(true));

  await waitFor(async () => {
    const {position} = await getSource(database, source.id);
    expect(position?.sentenceIndex).toBe(3);
  });
});

test('audio that cannot be played is explained', async () => {
  const {Video} = await startListening();

  act(() => Video.props.onError());

  expect(screen.getByText(/can’t be played/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Play'})).toBeEnabled();
});

test('the spoken sentence is recorded as heard', async () => {
  const {database, Video} = await startListening();

  act(() => {
    Video.props.onLoad(40_000);
    Video.props.onProgress(1900);
    Video.props.onPausedChange(true);
  });

  expect(await act(() => listActivities(database))).toMatchObject([
    {listeningMs: 400, seenRanges: [[0, 1]]},
  ]);
});
