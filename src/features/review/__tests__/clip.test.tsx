import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {savePhrase, setCacheState} from '@core/corpus';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {pressCardButton} from '@dev/testing/review';

configure({asyncUtilTimeout: 20_000});

const TEXT = 'The ferry left at dawn.';

/** Shows the back of a card from an audiobook and presses its play button. */
async function playClip({startMs = 5000, cacheState = 'cached'} = {}) {
  const app = await createTestApp();
  const {sentences} = await seedSource(app.database, {
    type: 'audiobook',
    sentences: [{text: TEXT, audioPath: 'one.mp3', startMs, endMs: 7000}],
  });
  await setCacheState(app.database, sentences[0].sourceId, cacheState);
  const context = buildContext(sentences[0], 'ferry');
  await savePhrase(app.database, {lemma: 'ferry', context}, Date.now());
  const {navigate} = renderApp(app);
  await navigate('ReviewSession');
  await pressCardButton('show-answer-button');
  fireEvent.press(await screen.findByTestId('clip-button'));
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
