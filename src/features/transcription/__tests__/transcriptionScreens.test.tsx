import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {updateSyncedRecord} from '@core/db';
import {listCloudRequests} from '@core/transcription';
import {setRequestField} from '@core/transcription/cloudRequests';
import {
  createEpisodeApp,
  createStaleEpisodeApp,
  renderPlayer,
} from '@dev/testing/player';
import {renderApp} from '@dev/testing/renderApp';

import {offerTranscription} from '..';

/** The account has no server, so a request stays as it was stored. */
async function createSignedInApp(fields = {}) {
  const app = await createEpisodeApp({
    sentenceCount: 0,
    status: 'ready',
    ...fields,
  });
  const user = {email: 'mei@example.com', remainingTranscriptionMs: 1_100_000};
  app.services.session.store.setState({status: 'signedIn', user});
  jest.spyOn(app.account.localTranscriber, 'transcribe').mockResolvedValue();
  return app;
}

async function renderOffer(app) {
  renderApp(app);
  await screen.findByTestId('source-row');
  await act(() => offerTranscription(app.database, 0));
}

async function renderCloudFailure(errorCode) {
  const app = await createSignedInApp();
  await app.account.cloudTranscriber.transcribe(app.source.id);
  await app.database.write(transaction =>
    updateSyncedRecord(transaction, 'source', app.source.id, {
      status: 'failed',
      errorCode,
    }),
  );
  renderApp(app);
  return app;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

test('the picker says what each model costs', async () => {
  await renderOffer(await createSignedInApp({durationSec: 290}));
  expect(screen.getByTestId('model-picker')).toHaveTextContent(
    /Free and unlimited.*MB download.*18 free min left.*Uses about 5 min/,
  );
});

test.each([
  [600, 'cloud'],
  [1200, 'local'],
])(
  'with cloud as the default, %i s of audio preselects %s',
  async (durationSec, model) => {
    const app = await createSignedInApp({durationSec});
    await app.services.settings.update({transcriptionModel: 'cloud'});
    await renderOffer(app);
    expect(screen.getByTestId(`model-option-${model}`)).toBeChecked();
  },
);

test.each([
  ['subtitles', {sentenceCount: 1}],
  ['an HLS stream', {mediaLink: {url: 'https://a.example', isHls: true}}],
])('an import with %s opens no picker', async (_name, fields) => {
  await renderOffer(await createSignedInApp(fields));
  expect(screen.queryByTestId('model-picker')).toBeNull();
});

test('a guest who chooses the cloud is taken to sign-in', async () => {
  await renderOffer(
    await createEpisodeApp({sentenceCount: 0, status: 'ready'}),
  );
  fireEvent.press(screen.getByTestId('model-option-cloud'));
  await pressButton('Sign in first');
  expect(await screen.findByTestId('sign-in-screen')).toBeOnTheScreen();
});

test("the Player's Transcribe button starts the chosen model", async () => {
  const app = await createSignedInApp();
  await renderPlayer(app);
  await pressButton('Transcribe');
  fireEvent.press(screen.getByTestId('model-option-cloud'));
  await pressButton('Start transcribing');
  expect(
    await screen.findByText(/once the file is uploaded/),
  ).toBeOnTheScreen();
});

test('stale timings offer a new transcription', async () => {
  await renderPlayer(await createStaleEpisodeApp());
  await pressButton('Transcribe again');
  expect(screen.getByText(/replaces the current subtitles/)).toBeOnTheScreen();
});

test("a Library row shows a job's progress until it is cancelled", async () => {
  const app = await createSignedInApp();
  await app.account.cloudTranscriber.transcribe(app.source.id);
  await setRequestField(app.database, app.source.id, 'jobId', 'job');
  await setRequestField(app.database, app.source.id, 'progress', 0.58);
  renderApp(app);
  await screen.findByRole('progressbar', {value: {now: 58}});
  await pressButton('Cancel transcription');
  expect(await screen.findByTestId('source-status-ready')).toBeOnTheScreen();
});

test('Retry repeats the model that failed', async () => {
  const {database, source} = await renderCloudFailure('transcriptionFailed');
  await screen.findByRole('button', {name: 'Use this phone'});
  await pressButton('Retry');
  await screen.findByTestId('transcription-progress');
  expect(await act(() => listCloudRequests(database))).toMatchObject([
    {sourceId: source.id},
  ]);
});

test('a 402 names the remaining minutes and offers the local model', async () => {
  const {account, source} = await renderCloudFailure('transcriptionLimit');
  await screen.findByText('Only 18 cloud min left');
  await pressButton('Use this phone');
  await waitFor(() =>
    expect(account.localTranscriber.transcribe).toHaveBeenCalledWith(source.id),
  );
});

test('the model in Settings is sent to the account', async () => {
  const app = await createSignedInApp();
  await renderApp(app).navigate('Settings');
  fireEvent.press(await screen.findByTestId('transcription-model-row'));
  fireEvent.press(screen.getByTestId('model-option-cloud'));
  await waitFor(() =>
    expect(app.account.requestQueue.listPending('updateUser')).toEqual([
      {transcriptionModel: 'cloud'},
    ]),
  );
});

describe('the screen wake lock', () => {
  async function renderLocalTranscription() {
    const app = await createSignedInApp();
    renderApp(app);
    await screen.findByTestId('source-row');
    const setPhase = phase =>
      act(async () =>
        app.account.localTranscriber.store.setState({
          [app.source.id]: phase && {phase, progress: 0},
        }),
      );
    await setPhase('transcribing');
    return {lock: app.platform.screenWakeLock, setPhase};
  }

  test('is held during a local transcription', async () => {
    const {lock} = await renderLocalTranscription();
    expect(lock.isHeld).toBe(true);
  });

  test.each([
    ['ends', undefined],
    ['waits for a connection', 'needsConnection'],
  ])('is released when the transcription %s', async (_name, phase) => {
    const {lock, setPhase} = await renderLocalTranscription();
    await setPhase(phase);
    expect(lock.isHeld).toBe(false);
  });
});
