import {act, screen} from '@testing-library/react-native';

import {RootNavigator} from '@app/navigation/RootNavigator';
import {countSources} from '@core/corpus';
import {createEpisodeApp} from '@dev/testing/player';
import {pressButton} from '@dev/testing/pressButton';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {buildSrt} from '@dev/testing/subtitles';

const TEXT = 'We set off before dawn.';
const NOTES = {name: 'Notes.txt', content: TEXT};
const WORDS = {name: 'Sailing.csv', content: 'word\nquay\nkeel'};

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function shareFiles(...files) {
  app.platform.filePicker.setFiles(files);
  const pickedFiles = await app.platform.filePicker.pickFiles();
  await act(async () => app.platform.shareInbox.addFiles(pickedFiles));
}

function shareText(text: string, title = '') {
  return act(async () => app.platform.shareInbox.addText({text, title}));
}

test('text that launched the app opens in Paste text with its title', async () => {
  await shareText(TEXT, 'Diary');
  renderApp(app);
  expect(await screen.findByTestId('text-input')).toHaveDisplayValue(TEXT);
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('Diary');
});

test('a share before sign-in waits, and says so', async () => {
  await shareText(TEXT);
  renderApp({...app, account: null}, <RootNavigator hasAccount={false} />);
  expect(await screen.findByText(/import what you shared/)).toBeVisible();
  expect(app.platform.shareInbox.store.getState().texts).toHaveLength(1);
});

test('a link opens in Video link without the text around it', async () => {
  renderApp(app);
  await shareText('【Night Ferry】 https://example.com/ferry.mp4');
  await pressButton(/Import a video or audio/);
  expect(await screen.findByTestId('link-input')).toHaveDisplayValue(
    'https://example.com/ferry.mp4',
  );
});

test('several files become Sources', async () => {
  renderApp(app);
  await shareFiles(NOTES, {name: 'Log.txt', content: 'The wind picked up.'});
  await pressButton(/Add to Library/);
  await screen.findAllByTestId('source-status-waitingForSignIn');
  expect(await countSources(app.database)).toBe(2);
});

test('an unsupported file is refused by name', async () => {
  renderApp(app);
  await shareFiles({name: 'Report.docx', content: 'PK\x03\x04'});
  await pressButton('Add to Library');
  expect(
    await screen.findByText('Couldn’t import “Report.docx”'),
  ).toBeVisible();
});

test('a word list opens in its preview', async () => {
  renderApp(app);
  await shareFiles(WORDS);
  await pressButton(/Import as a word list/);
  expect(await screen.findByTestId('import-word-list-button')).toBeVisible();
});

test('the rest of a mixed share is offered after the first import', async () => {
  renderApp(app);
  await shareFiles(NOTES, WORDS);
  await pressButton(/Add to Library/);
  await screen.findByText('Review its words, or mark them as known');
  expect(screen.getByTestId('shared-items')).toHaveTextContent(/^Sailing\.csv/);
});

test('a dictionary waits while a guest signs in', async () => {
  renderApp(app);
  await shareFiles(WORDS);
  await pressButton(/Import as a dictionary/);
  expect(await screen.findByTestId('sign-in-screen')).toBeVisible();
  expect(app.platform.shareInbox.store.getState().postponedFiles).toHaveLength(
    1,
  );
});

test('closing the sheet discards the files', async () => {
  renderApp(app);
  await shareFiles(NOTES);
  await pressButton('Close');
  expect(app.platform.shareInbox.store.getState()).toMatchObject({
    files: [],
    postponedFiles: [],
  });
});

test('subtitles attach to the chosen episode', async () => {
  app = await createEpisodeApp({sentenceCount: 0, title: 'Night Ferry'});
  renderApp(app);
  await shareFiles({name: 'Ferry.srt', content: buildSrt([TEXT])});
  await pressButton(/Add to a video or audio/);
  await pressButton(/Night Ferry/);
  expect(await screen.findByTestId('subtitles-done-button')).toBeVisible();
});

test('a shared file keeps the navigation state serializable', async () => {
  const logWarning = jest.spyOn(console, 'warn');
  renderApp(app);
  await shareFiles(WORDS);
  await pressButton(/word list/i);
  await screen.findByText('quay');
  expect(logWarning).not.toHaveBeenCalledWith(
    expect.stringContaining('Non-serializable'),
  );
});
