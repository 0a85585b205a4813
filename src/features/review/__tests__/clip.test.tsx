import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {savePhrase, setCacheState} from '@core/corpus';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {
  createEpisodeApp,
  createStaleEpisodeApp,
  renderPlayer,
} from '@dev/testing/player';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {pressCardButton} from '@dev/testing/review';

const TEXT = 'The ferry left at dawn.';

async function playClip({startMs = 5000, cacheState = 'cached'} = {}) {
  const app = await createTestApp();
  const {sentences} = await seedSource(app.database, {
    type: 'audiobook',
    file: {name: 'ferry.epub', size: 1, sha256: 'a'.repeat(64)},
    sentences: [{text: TEXT, audioPath: 'one.mp3', startMs, endMs: 7000}],
  });
  await setCacheState(app.database, sentences[0].sourceId, cacheState);
  return pressClipButton(app, buildContext(sentences[0], 'ferry'));
}

/** The Sentence is timed 4000-6000 ms. */
function playEpisodeClip(app) {
  return pressClipButton(app, buildContext(app.sentences[1], 'Ferry'));
}

/** Saves a card, shows its back and presses its play button. */
async function pressClipButton(app, context) {
  await savePhrase(app.database, {lemma: 'ferry', context}, Date.now());
  const {navigate} = renderApp(app);
  await navigate('ReviewSession');
  await pressCardButton('show-answer-button');
  const button = await screen.findByTestId('clip-button');
  await act(async () => fireEvent.press(button));
  return {...app.platform, navigate};
}

test('a clip covers speech that exceeds the timing by 150 ms', async () => {
  const {Video} = await playClip();

  expect(Video.props.source.range).toEqual({startMs: 4800, endMs: 7200});
  expect(Video.props.isPaused).toBe(false);
});

test('a clip never starts at a negative position', async () => {
  const {Video} = await playClip({startMs: 50});

  expect(Video.props.source.startPositionMs).toBe(0);
});

test('a clip stops at its end and can be played again', async () => {
  const {Video} = await playClip();

  act(() => Video.props.onEnd());
  expect(Video.props).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Listen · 2 s'}));
  expect(Video.props.isPaused).toBe(false);
});

test('a clip stops when its card is graded', async () => {
  const {Video} = await playClip();

  await pressCardButton('grade-easy');

  await waitFor(() => expect(Video.props).toBeNull());
});

test('a clip stops when another screen opens', async () => {
  const {Video, navigate} = await playClip();

  await navigate('Settings');

  expect(Video.props).toBeNull();
});

test('text-to-speech reads the sentence of a book that is not on the phone', async () => {
  const {Video, speech} = await playClip({cacheState: 'none'});

  await waitFor(() => expect(speech.utterances).toMatchObject([{text: TEXT}]));
  expect(Video.props).toBeNull();
});

test('text-to-speech reads the sentence of a clip that fails', async () => {
  const {Video, speech} = await playClip();

  act(() => Video.props.onError());

  await waitFor(() => expect(speech.utterances).toMatchObject([{text: TEXT}]));
  expect(screen.getByText('Recording unavailable')).toBeVisible();
});

test('the clip of an episode follows the subtitle offset', async () => {
  const {Video} = await playEpisodeClip(
    await createEpisodeApp({subtitleOffsetMs: 1500}),
  );

  expect(Video.props.source.range).toEqual({startMs: 5300, endMs: 7700});
});

test('the clip of a video shows its picture on the card', async () => {
  const {Video} = await playEpisodeClip(
    await createEpisodeApp({type: 'video'}),
  );

  const picture = screen.getByTestId('clip-picture', {
    includeHiddenElements: true,
  });
  expect(picture.findAllByType(Video)).toHaveLength(1);
});

test('a card opens the Player at its Sentence', async () => {
  const {Video} = await playEpisodeClip(await createEpisodeApp());

  await pressCardButton('source-link');
  await screen.findByTestId('player-screen');

  expect(Video.props.source).toMatchObject({
    startPositionMs: 3800,
    range: {endMs: null},
  });
});

test('text-to-speech reads a sentence whose timings are stale', async () => {
  const {Video, speech} = await playEpisodeClip(await createStaleEpisodeApp());

  await waitFor(() => expect(speech.utterances).toHaveLength(1));
  expect(Video.props).toBeNull();
});

test('a session pauses the episode in the mini player', async () => {
  const {Video, navigate} = await renderPlayer(await createEpisodeApp());
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await screen.findByTestId('mini-player');
  expect(Video.props.isPaused).toBe(false);

  await navigate('ReviewSession');

  expect(Video.props.isPaused).toBe(true);
});
