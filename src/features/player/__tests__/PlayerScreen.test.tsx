import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {AppState, StyleSheet} from 'react-native';

import {showSnackbar} from '@ui/overlays';
import * as themeProvider from '@ui/theme/ThemeProvider';
import {attachSubtitles, savePhrase} from '@core/corpus';
import {listActivities} from '@dev/testing/activity';
import {buildContext} from '@dev/testing/corpus';
import {
  createEpisodeApp,
  createStaleEpisodeApp,
  renderPlayer,
} from '@dev/testing/player';
import {renderApp} from '@dev/testing/renderApp';

const POSITION = {
  sentenceIndex: 1,
  charOffset: 0,
  timeMs: 4500,
  progress: 0.1,
  movedAt: 1,
};

async function openPlayer(fields?) {
  return renderPlayer(await createEpisodeApp(fields));
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByLabelText(name)));
}

describe('the position', () => {
  test('is where playback starts', async () => {
    const {Video} = await openPlayer({position: POSITION});
    expect(Video.props).toMatchObject({
      source: {startPositionMs: 4500},
      isPaused: false,
    });
  });

  test('is stored on a pause', async () => {
    const {playUntil, readSource} = await openPlayer();
    playUntil(4500);
    await pressButton('Pause');
    expect((await readSource()).position).toMatchObject({
      timeMs: 4500,
      sentenceIndex: 1,
    });
  });

  test('is left alone when a card opens the Player', async () => {
    const app = await createEpisodeApp({position: POSITION});
    const {playUntil, readSource} = await renderPlayer(
      app,
      app.sentences[3].id,
    );
    playUntil(11_000);
    await pressButton('Pause');
    expect((await readSource()).position).toEqual(POSITION);
  });
});

describe('leaving', () => {
  test('keeps an episode playing in the mini player', async () => {
    const {Video} = await openPlayer();
    await pressButton('Back');
    expect(await screen.findByTestId('mini-player')).toBeVisible();
    expect(Video.props.isPaused).toBe(false);
  });

  test('stops an episode that a card opened', async () => {
    const app = await createEpisodeApp();
    const {Video} = await renderPlayer(app, app.sentences[3].id);
    await pressButton('Back');
    expect(Video.props).toBeNull();
  });

  test('stops a video', async () => {
    const {Video} = await openPlayer({type: 'video'});
    await pressButton('Back');
    expect(Video.props).toBeNull();
  });
});

test('a video waits at its position under another screen', async () => {
  const {Video, navigate, playUntil} = await openPlayer({type: 'video'});
  playUntil(2000);
  await navigate('Settings');
  await pressButton('Back');
  expect(Video.props).toMatchObject({
    source: {startPositionMs: 2000},
    isPaused: true,
  });
});

test('full screen locks landscape without reloading the video', async () => {
  const app = await createEpisodeApp({type: 'video'});
  const {Video} = await renderPlayer(app);
  const {source} = Video.props;
  await pressButton('Full screen');
  expect(
    screen.UNSAFE_getByType(app.platform.OrientationLock).props.orientation,
  ).toBe('landscape');
  expect(Video.props.source).toBe(source);
});

test('locking the phone hands A-B repeat to the native player', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const {Video, playUntil} = await openPlayer();
  playUntil(1000);
  await pressButton('Set A');
  playUntil(2000);
  await pressButton('Set B');
  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) =>
      listener('background'),
    ),
  );
  expect(Video.props).toMatchObject({
    repeats: true,
    source: {range: {startMs: 1000, endMs: 2000}},
  });
});

test('the rows at A and B have captions', async () => {
  const {playUntil} = await openPlayer();
  playUntil(1500);
  await pressButton('Set A');
  playUntil(7500);
  await pressButton('Set B');
  const getCaption = time =>
    within(screen.getByLabelText(`Play from ${time}`)).queryByText(/^[AB]$/)
      ?.props.children;
  expect(['0:01', '0:04', '0:07'].map(getCaption)).toEqual([
    'A',
    undefined,
    'B',
  ]);
});

test('an open menu gains the Sentence actions when the transcript arrives', async () => {
  const app = await createEpisodeApp({sentenceCount: 0});
  await renderPlayer(app);
  fireEvent.press(screen.getByTestId('player-menu-button'));
  await act(() =>
    attachSubtitles(
      app.database,
      app.source.id,
      '1\n00:00:01,000 --> 00:00:02,000\nAll aboard.',
    ),
  );
  expect(await screen.findByText('Edit this sentence')).toBeOnTheScreen();
});

test('a long press on a word saves its Sentence as a snippet', async () => {
  await openPlayer({sentenceCount: 1});
  const [word] = screen.getAllByText(/Ferry/, {includeHiddenElements: true});
  await act(async () => fireEvent(word, 'longPress'));
  expect(await screen.findByText('Snippet saved')).toBeOnTheScreen();
});

test('a snackbar appears above the controls', async () => {
  await openPlayer();
  fireEvent(screen.getByTestId('player-controls'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });
  act(() => showSnackbar({message: 'Saved'}));
  const {style} = screen.getByTestId('snackbar').props;
  expect(StyleSheet.flatten(style).bottom).toBeGreaterThan(300);
});

test('the subtitle offset delays the current Sentence', async () => {
  const {playUntil} = await openPlayer({subtitleOffsetMs: 2000});
  playUntil(5000);
  expect(
    within(screen.getByTestId('current-sentence')).getByLabelText(
      'Ferry 0 has left.',
    ),
  ).toBeVisible();
});

test('progress advances without a transcript', async () => {
  const {playUntil} = await openPlayer({sentenceCount: 0});
  playUntil(7000);
  expect(screen.getByTestId('player-time')).toHaveTextContent('0:07');
  expect(screen.getByText('Add subtitles')).toBeVisible();
});

test('Retry continues where playback failed', async () => {
  const {Video, playUntil} = await openPlayer();
  playUntil(2000);
  await act(async () => Video.props.onError());
  fireEvent.press(screen.getByText('Retry'));
  expect(Video.props).toMatchObject({
    source: {startPositionMs: 2000},
    isPaused: false,
  });
});

test('the transcript of a stream stays readable offline', async () => {
  const app = await createEpisodeApp();
  app.platform.connectivity.setConnected(false);
  await renderPlayer(app);
  expect(screen.getByText(/You’re offline/)).toBeVisible();
  expect(screen.getByLabelText('Ferry 0 has left.')).toBeVisible();
});

test('a stream is not loaded offline', async () => {
  const app = await createEpisodeApp();
  app.platform.connectivity.setConnected(false);
  const {Video} = await renderPlayer(app);
  expect(Video.props).toBeNull();
});

test('stale timings are reported until the learner confirms them', async () => {
  await renderPlayer(await createStaleEpisodeApp());
  fireEvent.press(screen.getByText('They’re fine'));
  await waitFor(() =>
    expect(screen.queryAllByText(/recording changed|out of sync/)).toHaveLength(
      0,
    ),
  );
});

test('Word detail shows the time of an Occurrence and opens the Player there', async () => {
  const app = await createEpisodeApp({subtitleOffsetMs: 2000});
  const context = buildContext(app.sentences[3], 'Ferry');
  const phraseId = await savePhrase(
    app.database,
    {lemma: 'ferry', context},
    Date.now(),
  );
  await renderApp(app).navigate('WordDetail', {phraseId});
  fireEvent.press(await screen.findByText(/· 0:12$/));
  await screen.findByTestId('player-screen');
  expect(app.platform.Video.props.source.startPositionMs).toBe(11_800);
});

describe('with a three-hour transcript, a progress event', () => {
  /** Lists the Player's components that render. Each calls `useTheme`, and is named by that call's stack. */
  async function listRenderedComponents(positionMs: number) {
    const {playUntil, readSource} = await openPlayer({sentenceCount: 3600});
    playUntil(positionMs - 100);
    await readSource();
    const {useTheme: readTheme} = themeProvider;
    const names = [];
    const spy = jest.spyOn(themeProvider, 'useTheme').mockImplementation(() => {
      names.push(
        new Error().stack.match(/player\/components\/(\w+)\.tsx/)?.[1],
      );
      return readTheme();
    });
    playUntil(positionMs);
    spy.mockRestore();
    return names.filter(Boolean).sort();
  }

  test('inside a Sentence renders only the seek bar', async () => {
    expect(await listRenderedComponents(2000)).toEqual(['SeekBar']);
  });

  test('at a new Sentence also renders the two rows that changed', async () => {
    expect(await listRenderedComponents(4000)).toEqual([
      'SeekBar',
      'SentenceText',
      'SentenceText',
      'TranscriptRow',
      'TranscriptRow',
    ]);
  });
});

test('playback is recorded as listening', async () => {
  const app = await createEpisodeApp();
  (await renderPlayer(app)).playUntil(4500);
  await pressButton('Pause');
  expect(await act(() => listActivities(app.database))).toMatchObject([
    {sourceId: app.source.id, listeningMs: 4500},
  ]);
});
