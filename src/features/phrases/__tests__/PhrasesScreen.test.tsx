import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {
  createFolder,
  deleteSource,
  savePhrase,
  saveSnippet,
} from '@core/corpus';
import {countRows, seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

let app;
let database;

beforeEach(async () => {
  app = await createTestApp();
  ({database} = app);
});

async function openTab(params?) {
  await renderApp(app).navigate('Tabs', {screen: 'Phrases', params});
}

const getTab = () => within(screen.getByTestId('phrases-screen'));
const pressControl = async label =>
  fireEvent.press(await getTab().findByLabelText(label));
const selectOption = async name =>
  fireEvent.press(await screen.findByRole('radio', {name}));
const typeSearch = text =>
  fireEvent.changeText(screen.getByTestId('phrase-search-input'), text);

/** The list recycles its cells, so their order on screen is not their order in the tree. */
function getCellTop(element) {
  return (
    StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent)
  );
}

function expectRows(expectedTexts) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByTestId('phrase-text')
        .sort((a, b) => getCellTop(a) - getCellTop(b))
        .map(row => row.props.children),
    ).toEqual(expectedTexts),
  );
}

async function deleteRow(label, eventCount = 1) {
  const row = await screen.findByLabelText(label);
  for (let index = 0; index < eventCount; index++) {
    fireEvent(row, 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    });
  }
}

test('an empty corpus prompts for an import', async () => {
  await openTab();

  await pressControl('Import material');

  expect(await screen.findByTestId('import-screen')).toBeOnTheScreen();
});

test('a guest is told that extraction needs a sign-in', async () => {
  await seedSource(database, {status: 'queued'});

  await openTab();

  expect(
    await getTab().findByText('Sign in to find expressions'),
  ).toBeOnTheScreen();
});

test('the source picker finds one of 200 Sources by name', async () => {
  await seedSource(database, {title: 'Lesson 0', phrases: [{lemma: 'calm'}]});
  for (let index = 1; index < 200; index++) {
    const phrases = [{lemma: 'harbor'}];
    await seedSource(database, {title: `Lesson ${index}`, phrases});
  }
  await openTab();
  await pressControl('Source');

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'SON 0');
  await selectOption(/Lesson 0/);

  await expectRows(['calm']);
});

describe('with two Sources', () => {
  let voyage;

  beforeEach(async () => {
    voyage = await seedSource(database, {
      title: 'Voyage',
      folderId: await createFolder(database, 'Sea', 0),
      sentences: ['We set off.', 'They set off too.', 'It was grim.'],
      phrases: [{lemma: 'set off', definitionZh: '出发'}, {lemma: 'grim'}],
    });
    await seedSource(database, {
      sentences: ['A hike.', 'One more hike.', 'I set off.'],
      phrases: [{lemma: 'hike'}, {lemma: 'set off'}],
    });
  });

  test('the most frequent Phrase comes first', async () => {
    await openTab();

    await expectRows(['set off', 'hike', 'grim']);
  });

  test('the list can be sorted alphabetically', async () => {
    await openTab();
    await pressControl('Sort by');

    await selectOption('A to Z');

    await expectRows(['grim', 'hike', 'set off']);
  });

  test('a Chinese search matches definitions and counts the matches', async () => {
    await openTab();

    typeSearch('出发');

    await expectRows(['set off']);
    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  test.each([
    ['Saved', ['grim']],
    ['Not saved', ['set off', 'hike']],
  ])('the filter "%s" selects by state', async (label, expectedTexts) => {
    await savePhrase(database, {lemma: 'grim'}, 1);
    await openTab();

    await pressControl(label);

    await expectRows(expectedTexts);
  });

  test('the heart of a row adds it to the favorites', async () => {
    await openTab();
    fireEvent.press((await screen.findAllByLabelText('Add to favorites'))[1]);

    await pressControl('Favorites');

    await expectRows(['hike']);
  });

  test('a snippet is listed with its original text', async () => {
    const sentenceId = voyage.sentences[2].id;
    const start = {sentenceId, charOffset: 0};
    await saveSnippet(database, {start, end: {sentenceId, charOffset: 12}}, 1);
    await openTab();

    await pressControl('Snippets');

    await expectRows(['It was grim.']);
  });

  test('a Folder filters by its Sources', async () => {
    await openTab();
    await pressControl('Source');

    await selectOption(/Sea/);

    await expectRows(['set off', 'grim']);
  });

  test('the Source that the route presets can be cleared', async () => {
    await openTab({sourceId: voyage.source.id});
    await expectRows(['set off', 'grim']);

    await pressControl('Show all sources');

    await expectRows(['set off', 'hike', 'grim']);
  });

  test('a deleted Source stops filtering', async () => {
    await openTab({sourceId: voyage.source.id});
    await expectRows(['set off', 'grim']);

    await act(() =>
      deleteSource(database, app.platform.files, voyage.source.id),
    );

    await expectRows(['hike', 'set off']);
  });

  test('a screen reader can delete a row', async () => {
    await openTab();

    await deleteRow(/^grim/);

    await expectRows(['set off', 'hike']);
  });

  test('a deletion is final once the next one replaces its Undo', async () => {
    await openTab();
    await deleteRow(/^grim/);

    await deleteRow(/^hike/);

    await screen.findByText('Deleted “hike”');
    await waitFor(async () =>
      expect(await countRows(database, 'phrases')).toBe(2),
    );
  });

  test('a deletion that is triggered twice can still be undone', async () => {
    await openTab();
    await deleteRow(/^grim/, 2);
    await expectRows(['set off', 'hike']);

    fireEvent.press(screen.getByText('Undo'));

    await expectRows(['set off', 'hike', 'grim']);
  });
});
