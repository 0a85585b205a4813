import {DEFAULT_FREE_LIMITS} from '@phrasetrail/corpus';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {offerTranscription} from '@features/transcription';
import {ApiError} from '@core/api';
import {countSources} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {createEpisodeApp} from '@dev/testing/player';
import {renderApp} from '@dev/testing/renderApp';

jest.mock('@core/export', () => ({
  ...jest.requireActual('@core/export'),
  exportPhrases: async () => ({
    name: 'Words.pdf',
    bytes: new Uint8Array(),
    entryCount: 1,
    pageCount: 1,
    missingCharacters: [],
  }),
}));

const TEXT = 'We set off before dawn.';
const MEMBER = {isMember: true, memberUntil: Date.UTC(2100, 0, 1)};
let app;

function setUser(fields = {}) {
  const user = {
    id: 'mei',
    email: 'mei@example.com',
    isMember: false,
    memberUntil: null,
    freeLimits: {...DEFAULT_FREE_LIMITS, sourceCount: 1},
    remainingTranscriptionMs: 0,
    ...fields,
  };
  app.services.session.store.setState({status: 'signedIn', user});
}

const activateMembership = () => act(async () => setUser(MEMBER));
const findReason = () => screen.findByTestId('paywall-reason');
const waitForSourceCount = count =>
  waitFor(async () => expect(await countSources(app.database)).toBe(count));

async function pressButton(name) {
  const button = await screen.findByText(name);
  // The handler's promise is not returned, because it can wait for the Paywall.
  await act(async () => {
    fireEvent.press(button);
  });
}

async function openPaywall() {
  await renderApp(app).navigate('Settings');
  await pressButton('Upgrade');
}

beforeEach(async () => {
  app = await createEpisodeApp({sentenceCount: 0, status: 'ready'});
  setUser();
});

test('the button has the price of the selected plan', async () => {
  await openPaywall();

  fireEvent.press(await screen.findByTestId('plan-month'));

  expect(screen.getByText('Subscribe · ¥22/month')).toBeVisible();
});

test('a phone without Google Play is told that it cannot buy', async () => {
  const {storeClient} = app.platform;
  storeClient.name = 'google';
  jest.spyOn(storeClient, 'connect').mockRejectedValue(new Error('No service'));

  await openPaywall();

  expect(await screen.findByText(/without Google services/)).toBeVisible();
});

test('Restore says when there is no active subscription', async () => {
  await openPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeVisible();
});

test('a subscription on hold is not sold again', async () => {
  setUser({subscription: {store: 'apple', status: 'onHold'}});

  await renderApp(app).navigate('Paywall', {reason: {kind: 'network'}});
  await screen.findByTestId('plan-year');

  expect(screen.getByText('Update your payment method')).toBeVisible();
  expect(screen.queryByTestId('purchase-button')).toBeNull();
});

test('closing the Paywall keeps the typed text', async () => {
  await renderApp(app).navigate('PasteText', {folderId: null});
  fireEvent.changeText(screen.getByTestId('text-input'), TEXT);
  fireEvent.press(screen.getByTestId('submit-text-button'));
  await findReason();

  fireEvent.press(screen.getByLabelText('Close'));

  await screen.findByText(/free sources are used up/);
  expect(screen.getByTestId('text-input')).toHaveDisplayValue(TEXT);
});

test('closing the Paywall keeps the picked files for a later purchase', async () => {
  app.platform.filePicker.setFiles([
    {name: 'dawn.txt', content: TEXT},
    {name: 'dusk.txt', content: 'We came back at dusk.'},
  ]);
  await renderApp(app).navigate('Import', {folderId: null});
  await pressButton(/^Text file/);
  await findReason();
  fireEvent.press(screen.getByLabelText('Close'));

  await pressButton('Upgrade');
  await findReason();
  await activateMembership();

  await waitForSourceCount(3);
});

describe('a Source that sync refuses', () => {
  async function refuseSource() {
    renderApp(app);
    await screen.findByTestId('source-row');
    await act(() =>
      app.database.write(transaction =>
        transaction.modify('sources', 'UPDATE sources SET is_refused = 1'),
      ),
    );
  }

  test('opens the Paywall', async () => {
    await refuseSource();

    expect(await findReason()).toHaveTextContent(/only on this phone/);
  });

  test('opens the Paywall once the phone learns of a refund', async () => {
    setUser(MEMBER);
    await refuseSource();
    await screen.findByTestId('source-status-refused');

    await act(async () => setUser());

    expect(await findReason()).toHaveTextContent(/only on this phone/);
  });

  test('opens no Paywall if storage is the cause', async () => {
    app.account.syncEngine.store.setState({isStorageFull: true});

    await refuseSource();

    await screen.findByText('Storage full, on this phone only');
    expect(app.services.membershipGate.store.getState().requests).toEqual([]);
  });
});

test('cloud transcription over the allowance starts after the purchase', async () => {
  const transcribe = jest.spyOn(app.account.cloudTranscriber, 'transcribe');
  renderApp(app);
  await act(() => offerTranscription(app.database, 0));
  fireEvent.press(await screen.findByTestId('model-option-cloud'));
  fireEvent.press(screen.getByTestId('start-transcription-button'));
  expect(await findReason()).toHaveTextContent(/cloud minutes/);

  await activateMembership();

  await waitFor(() => expect(transcribe.mock.calls).toEqual([[app.source.id]]));
});

test('a PDF export starts after the purchase', async () => {
  await seedSource(app.database, {
    sentences: [TEXT],
    phrases: [{lemma: 'dawn', state: 'saved'}],
  });
  await renderApp(app).navigate('Export', {});
  fireEvent.press(await screen.findByText('Vocabulary book'));
  fireEvent.press(screen.getByTestId('export-button'));
  await findReason();

  await activateMembership();

  expect(await screen.findByText('Your file is ready')).toBeVisible();
});

test('a 402 for the Links of a refunded member opens the Paywall', async () => {
  setUser(MEMBER);
  jest
    .spyOn(app.services.api, 'request')
    .mockRejectedValue(new ApiError(402, 'membership_required', 'Refunded'));
  jest
    .spyOn(app.account.syncEngine, 'syncNow')
    .mockImplementation(async () => setUser());

  await renderApp(app).navigate('Tabs', {
    screen: 'Network',
    params: {lemma: 'dawn'},
  });

  expect(await findReason()).toHaveTextContent(/Network is for members/);
});
