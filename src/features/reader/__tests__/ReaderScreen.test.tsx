import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {Linking, View} from 'react-native';

import {
  deletePhrase,
  deleteSource,
  findPhraseByLemma,
  getSource,
} from '@core/corpus';
import {listActivities} from '@dev/testing/activity';
import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

const STORED_POSITION = {
  sentenceIndex: 1,
  charOffset: 4,
  progress: 0.25,
  movedAt: 1,
};
const LAST_SENTENCE_START = {sentenceIndex: 3, charOffset: 0};

/** Opens the Reader with a WebView that records its commands. */
async function openReader({isLinked = false, ...sourceFields} = {}) {
  const commands = [];
  function WebView({ref, ...props}) {
    useImperativeHandle(ref, () => ({
      postMessage: data => commands.push(JSON.parse(data)),
    }));
    return <View testID="web-view" {...props} />;
  }
  const app = await createTestApp({WebView});
  const {source, sentences, phrases} = await seedSource(app.database, {
    sentences: [
      'It was dawn.',
      'The fog lifted.',
      'Gulls cried.',
      'We set off.',
    ],
    phrases: [{lemma: 'set off'}],
    sections: [
      {title: 'Dawn', firstSentenceIndex: 0},
      {title: null, firstSentenceIndex: 2},
    ],
    position: STORED_POSITION,
    ...sourceFields,
  });
  await renderApp(app).navigate('Reader', {
    sourceId: source.id,
    ...(isLinked && {sentenceId: sentences[3].id, phraseId: phrases[0].id}),
  });
  return {
    ...app,
    source,
    sentences,
    phrase: phrases[0],
    getLastCommand: type => commands.findLast(command => command.type === type),
    // A transaction runs after the writes that have started.
    readSource: () =>
      app.database.write(transaction => getSource(transaction, source.id)),
  };
}

async function postEvent(event) {
  const webView = await screen.findByTestId('web-view');
  await act(async () => webView.props.onMessage(JSON.stringify(event)));
}

function postLocation({isMove, position = LAST_SENTENCE_START}) {
  const location = {
    sectionIndex: 1,
    pageIndex: 1,
    pageCount: 3,
    pageOffset: 0,
    position,
    start: position,
    end: position,
  };
  return postEvent({type: 'locationChanged', location, isMove});
}

test('opening marks the Source opened and leaves its position alone', async () => {
  const {readSource} = await openReader();
  await postLocation({isMove: false});
  expect(await readSource()).toMatchObject({
    lastOpenedAt: expect.any(Number),
    position: STORED_POSITION,
  });
});

test('a page turn stores the position and the progress', async () => {
  const {readSource} = await openReader();
  await postLocation({isMove: true});
  expect(await readSource()).toMatchObject({
    position: LAST_SENTENCE_START,
    progress: 0.75,
  });
});

test('an invalid event is ignored', async () => {
  const {readSource} = await openReader();
  await postLocation({
    isMove: true,
    position: {sentenceIndex: -1, charOffset: 0},
  });
  expect((await readSource()).position).toEqual(STORED_POSITION);
});

test('an untitled Section shows the title of its chapter', async () => {
  await openReader();
  await postLocation({isMove: false});
  expect(screen.getByTestId('reader-footer')).toHaveTextContent(/^Dawn/);
});

test('a link opens the page with its Phrase', async () => {
  const {getLastCommand} = await openReader({isLinked: true});
  await postEvent({type: 'ready'});
  expect(getLastCommand('showPosition')).toMatchObject({
    sectionIndex: 1,
    position: {sentenceIndex: 3, charOffset: 3},
  });
});

test('page turns after a link leave the position alone', async () => {
  const {readSource} = await openReader({isLinked: true});
  await postLocation({isMove: true});
  expect((await readSource()).position).toEqual(STORED_POSITION);
});

test('"Read from here" stores the position of a link', async () => {
  const {readSource} = await openReader({isLinked: true});
  await postLocation({isMove: false});
  await act(async () => fireEvent.press(screen.getByText('Read from here')));
  expect((await readSource()).position).toMatchObject(LAST_SENTENCE_START);
});

test('deleting a Phrase removes its mark from the page', async () => {
  const {database, phrase, getLastCommand} = await openReader();
  const getMarks = () => getLastCommand('setSection').sentences[1].marks;
  await postEvent({type: 'sectionsRequested', sectionIndexes: [1]});
  await waitFor(() => expect(getMarks()).toHaveLength(1));
  await act(() => deletePhrase(database, phrase.id));
  await waitFor(() => expect(getMarks()).toEqual([]));
});

test('the page returns to its position after its process ends', async () => {
  const {getLastCommand} = await openReader({isLinked: true});
  await postLocation({isMove: true});
  const webView = screen.getByTestId('web-view');
  fireEvent(webView, 'processTerminated');
  expect(screen.getByTestId('web-view') === webView).toBe(false);
  await postEvent({type: 'ready'});
  expect(getLastCommand('showPosition').position).toEqual(LAST_SENTENCE_START);
});

test('a book is opened again after its process ends', async () => {
  const {getLastCommand, source} = await openReader({type: 'epub'});
  fireEvent(await screen.findByTestId('web-view'), 'processTerminated');
  await postEvent({type: 'ready'});
  expect(getLastCommand('openBook').directoryUri).toContain(
    `${source.id}/book`,
  );
});

test('an external link opens only after a confirmation', async () => {
  const url = 'https://museum.test/';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openReader({type: 'epub'});
  await postEvent({type: 'popupRequested', popup: {kind: 'externalLink', url}});
  expect(openUrl).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Open'));
  expect(openUrl).toHaveBeenCalledWith(url);
});

test.each([
  {kind: 'externalLink', url: 'tel:5550100'},
  {kind: 'image', path: '../cover.png', description: ''},
])('an $kind popup outside the allowed URLs is ignored', async popup => {
  await openReader({type: 'epub'});
  await postEvent({type: 'popupRequested', popup});
  // An open overlay would hide the page from queries.
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('the way back from two jumps leads to the page before the first', async () => {
  const {getLastCommand} = await openReader();
  await postLocation({isMove: false});
  for (const sentenceIndex of [2, 1]) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });
    await postLocation({
      isMove: true,
      position: {sentenceIndex, charOffset: 0},
    });
  }
  fireEvent.press(screen.getByLabelText('Back to where you were'));
  expect(getLastCommand('showPosition').position).toEqual(LAST_SENTENCE_START);
});

test('a screen reader looks up a word from the list of Sentences', async () => {
  await openReader();
  const sentences = [{sentenceId: 'id', text: 'Gulls cried.'}];
  await postEvent({
    type: 'popupRequested',
    popup: {kind: 'sentences', sentences},
  });
  fireEvent(
    await screen.findByLabelText('Gulls cried.'),
    'accessibilityAction',
    {nativeEvent: {actionName: 'activate'}},
  );
  fireEvent.press(await screen.findByRole('button', {name: 'cried'}));
  expect(await screen.findByTestId('lookup-save-button')).toBeOnTheScreen();
});

test('a screen reader saves a Sentence as a snippet', async () => {
  const {database, sentences} = await openReader();
  const {id: sentenceId, text} = sentences[2];
  await postEvent({
    type: 'popupRequested',
    popup: {kind: 'sentences', sentences: [{sentenceId, text}]},
  });
  fireEvent(await screen.findByLabelText(text), 'accessibilityAction', {
    nativeEvent: {actionName: 'longpress'},
  });
  await screen.findByText('Snippet saved');
  expect(await findPhraseByLemma(database, text)).toMatchObject({
    kind: 'snippet',
  });
});

test('Retry loads a failed page again', async () => {
  await openReader();
  await postEvent({type: 'failed'});
  expect(screen.queryByTestId('web-view')).toBeNull();
  fireEvent.press(screen.getByText('Retry'));
  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

test('a Source that is deleted while it is open says so', async () => {
  const {database, platform, source} = await openReader();
  await postLocation({isMove: false});
  await act(() => deleteSource(database, platform.files, source.id));
  expect(await screen.findByText('This source was deleted')).toBeOnTheScreen();
});

test.each([
  ['queued', 'Getting the text ready'],
  ['failed', 'The import didn’t finish'],
])('a %s import explains why there is no text', async (status, title) => {
  await openReader({status, sentenceCount: 0});
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the reading time is stored when the app leaves the foreground', async () => {
  const {database, services} = await openReader();
  await screen.findByTestId('web-view');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1e12);
  await postLocation({isMove: false});
  clock.mockReturnValue(1e12 + 5000);
  act(() => services.playback.setInBackground(true));
  clock.mockRestore();
  expect(await act(() => listActivities(database))).toMatchObject([
    {readingMs: 5000},
  ]);
});
