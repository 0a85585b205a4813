import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

let app;
let shareFile;

beforeEach(async () => {
  shareFile = jest.fn(async () => {});
  app = await createTestApp({shareFile});
});

async function openExport(params = {}) {
  await seedSource(app.database, {
    sentences: ['The harbor was calm.'],
    phrases: [{lemma: 'harbor'}, {lemma: 'calm', state: 'saved'}],
  });
  await renderApp(app).navigate('Export', params);
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function readSharedWords() {
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return Buffer.from(shareFile.mock.lastCall[0].bytes)
    .toString()
    .match(/(?<=^")\w+/gm);
}

test('an empty corpus has nothing to export', async () => {
  await renderApp(app).navigate('Export', {});

  expect(await screen.findByText('Nothing to export yet')).toBeTruthy();
});

test('the saved Phrases are exported by default', async () => {
  await openExport();

  await pressText('Export 1 phrase');

  expect(await readSharedWords()).toEqual(['calm']);
});

test('the filter of the Phrases tab is exported if there is one', async () => {
  await openExport({filter: {searchText: 'harb'}});

  await pressText('Export 1 phrase');

  expect(await readSharedWords()).toEqual(['harbor']);
});

test('a PDF cannot be exported without a membership', async () => {
  await openExport();

  await pressText('Vocabulary book');
  await pressText('Upgrade to export');

  expect(await screen.findByTestId('paywall-screen')).toBeTruthy();
  expect(shareFile).not.toHaveBeenCalled();
});

test('a file can be shared again after sharing fails', async () => {
  shareFile.mockRejectedValueOnce(new Error('The disk is full'));
  await openExport();
  await pressText('Export 1 phrase');
  await screen.findByText(/Couldn’t share/);

  await pressText('Share or save');

  await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(2));
});
