import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {View} from 'react-native';

import {getSource, getSourceFilePath} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

const TEXT_POSITION = {
  sentenceIndex: 2,
  charOffset: 4,
  progress: 0.5,
  movedAt: 1,
};
const PAGE_POSITION = {...TEXT_POSITION, page: 2};

const PdfView = props => <View testID="pdf-view" {...props} />;

async function openReader({isLinked = false, ...fields} = {}) {
  const app = await createTestApp({PdfView});
  const {source, sentences} = await seedSource(app.database, {
    type: 'pdf',
    file: {name: 'Voyage.pdf', size: 3, sha256: '0'.repeat(64)},
    sentences: [1, 2, 2, 4].map(page => ({text: 'The fog lifted.', page})),
    ...fields,
  });
  await app.platform.files.writeText(getSourceFilePath(source), 'PDF');
  await renderApp(app).navigate('Reader', {
    sourceId: source.id,
    sentenceId: isLinked ? sentences[3].id : undefined,
  });
  // A transaction runs after the writes that have started.
  const readPosition = async () =>
    (await app.database.write(transaction => getSource(transaction, source.id)))
      .position;
  return {readPosition};
}

async function callPdfView(handlerName, value) {
  const view = await screen.findByTestId('pdf-view');
  await act(async () => view.props[handlerName](value));
}

async function turnToPage(page) {
  await callPdfView('onLoad', {pageCount: 5, outline: []});
  await callPdfView('onPageChange', page);
}

async function switchView(name) {
  fireEvent.press(await screen.findByRole('radio', {name}));
  await screen.findByRole('radio', {name, checked: true});
}

const findInitialPage = async () =>
  (await screen.findByTestId('pdf-view')).props.initialPage;

test('the pages open at the page of the text', async () => {
  await openReader({position: TEXT_POSITION});
  await switchView('Pages');
  expect(await findInitialPage()).toBe(2);
});

test('a look at the page keeps the exact position in the text', async () => {
  const {readPosition} = await openReader({position: PAGE_POSITION});
  await screen.findByTestId('pdf-view');
  await switchView('Text');
  expect(await readPosition()).toEqual({
    ...TEXT_POSITION,
    movedAt: expect.any(Number),
  });
});

test('a turned page is stored with its first Sentence', async () => {
  const {readPosition} = await openReader({position: PAGE_POSITION});
  await turnToPage(4);
  await waitFor(async () =>
    expect(await readPosition()).toMatchObject({
      page: 4,
      sentenceIndex: 3,
      charOffset: 0,
      progress: 0.75,
    }),
  );
});

test('a switch to the text directly after a page turn keeps its progress', async () => {
  const {readPosition} = await openReader({position: PAGE_POSITION});
  await callPdfView('onLoad', {pageCount: 5, outline: []});
  const textRadio = await screen.findByRole('radio', {name: 'Text'});

  fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 4);
  fireEvent.press(textRadio);

  await screen.findByRole('radio', {name: 'Text', checked: true});
  expect(await readPosition()).toMatchObject({progress: 0.75});
});

test('a scan reopens at its page', async () => {
  await openReader({sentences: [], position: PAGE_POSITION});
  expect(await findInitialPage()).toBe(2);
});

test('pages that are turned after a link leave the position alone', async () => {
  const {readPosition} = await openReader({
    isLinked: true,
    position: TEXT_POSITION,
  });
  await switchView('Pages');
  await turnToPage(5);
  expect(await readPosition()).toEqual(TEXT_POSITION);
});

test('a guest is told to sign in for the text', async () => {
  await openReader({sentences: [], status: 'queued'});
  expect(await screen.findByText(/Sign in to get the text/)).toBeOnTheScreen();
});

test('Retry queues a failed extraction again', async () => {
  await openReader({
    sentences: [],
    status: 'failed',
    errorCode: 'parsingFailed',
  });
  fireEvent.press(await screen.findByText('Retry'));
  expect(await screen.findByText(/Sign in to get the text/)).toBeOnTheScreen();
});
