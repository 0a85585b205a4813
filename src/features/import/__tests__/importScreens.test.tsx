import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {countSources, createFolder, listSources} from '@core/corpus';
import {MAX_TEXT_BYTES} from '@core/formats';
import {pressButton} from '@dev/testing/pressButton';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

const TEXT = 'We set off before dawn.';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openScreen(name: string) {
  const {navigate} = renderApp(app);
  await screen.findByText('Import your first source');
  await navigate(name, {folderId: null});
}

async function listImportedSources() {
  await screen.findByTestId('source-status-waitingForSignIn');
  return listSources(app.database, {sortMode: 'added'});
}

describe('pasted text', () => {
  beforeEach(() => openScreen('PasteText'));

  const getTextInput = () => screen.getByTestId('text-input');
  const enterText = (text: string) =>
    act(async () => fireEvent.changeText(getTextInput(), text));

  test('comes from the clipboard with its word count', async () => {
    app.platform.clipboard.setText(TEXT);
    await pressButton('Paste');
    expect(await screen.findByText('5 words')).toBeVisible();
    expect(getTextInput()).toHaveDisplayValue(TEXT);
  });

  test('is imported once after a double tap', async () => {
    await enterText(TEXT);
    const button = screen.getByTestId('submit-text-button');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await listImportedSources()).toHaveLength(1);
  });

  test('is imported in full when the field shows only a preview', async () => {
    await enterText(`${TEXT} `.repeat(2000));
    expect(getTextInput().props.value.length).toBeLessThanOrEqual(2000);
    await pressButton('Import');
    expect(await listImportedSources()).toMatchObject([{wordCount: 10_000}]);
  });

  test('stays in the field after a failed write', async () => {
    jest
      .spyOn(app.platform.files, 'writeText')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await enterText(TEXT);
    await pressButton('Import');
    await screen.findByText(/Check your phone’s storage/);
    expect(getTextInput()).toHaveDisplayValue(TEXT);
  });

  test('is imported after a refusal is corrected', async () => {
    await enterText('这里只有中文。');
    await pressButton('Import');
    await screen.findByText(/No English was found/);
    await enterText(TEXT);
    await pressButton('Import');
    expect(await listImportedSources()).toHaveLength(1);
  });

  test('is restored by Undo after Clear', async () => {
    await enterText(TEXT);
    await pressButton('Clear');
    await screen.findByText('0 words');
    await pressButton('Undo');
    expect(getTextInput()).toHaveDisplayValue(TEXT);
  });

  test('is not discarded without a confirmation', async () => {
    await enterText(TEXT);
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getTextInput()).toHaveDisplayValue(TEXT);
  });
});

describe('a file', () => {
  function pickFile(fields = {}) {
    app.platform.filePicker.setFile({
      name: 'dawn.txt',
      content: TEXT,
      ...fields,
    });
    return pressButton(/^Text file/);
  }

  test('is imported into the selected Folder', async () => {
    const folderId = await createFolder(app.database, 'Trips', 1);
    renderApp(app);
    await pressButton('Trips');
    await screen.findByText('This folder is empty');
    await pressButton('Import');
    await pickFile();
    expect(await listImportedSources()).toMatchObject([
      {title: 'dawn', folderId},
    ]);
  });

  test.each([
    ['is empty', {content: ''}, /no text in it/],
    ['is binary', {content: '\x01\x02'.repeat(50)}, /isn’t readable text/],
    ['is garbled', {content: 'It\uFFFDs late. '.repeat(9)}, /UTF-8/],
    ['has another format', {name: 'dawn.docx'}, /format isn’t supported/],
    ['is too large', {size: MAX_TEXT_BYTES + 1}, /larger than 10 MB/],
  ])('that %s is refused with the cause', async (_name, fields, message) => {
    await openScreen('Import');
    await pickFile(fields);
    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('that is refused does not stop the other picked files', async () => {
    app.platform.filePicker.setFiles([
      {name: 'atlas.pdf', content: '%PDF-', size: 3e9},
      {name: 'dawn.txt', content: TEXT},
    ]);
    await openScreen('Import');
    await pressButton(/^PDF/);
    await screen.findByText('1 other file was imported.');
    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 2 GB/);
  });

  test('creates no Source if reading it is cancelled', async () => {
    const {files} = app.platform;
    let finishRead;
    jest
      .spyOn(files, 'readBytes')
      .mockReturnValue(new Promise(resolve => (finishRead = resolve)));
    await openScreen('Import');
    await pickFile();
    await waitFor(() => expect(files.readBytes).toHaveBeenCalled());
    await pressButton('Cancel');
    finishRead(Buffer.from(TEXT));

    await waitFor(async () =>
      expect(await files.listDirectory('imports')).toEqual([]),
    );
    expect(await files.listDirectory('sources')).toEqual([]);
    expect(await countSources(app.database)).toBe(0);
  });
});
