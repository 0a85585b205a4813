import {FlashList} from '@shopify/flash-list';
import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {createFolder, LIBRARY_PAGE_SIZE, listFolders} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function pressControl(name: string, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
}

async function saveName(name: string) {
  fireEvent.changeText(await screen.findByTestId('name-input'), name);
  await pressControl('Save');
}

/** Reads the list's data, because recycled rows are not in display order in the tree. */
function expectTitles(expectedTitles: string[]) {
  return waitFor(() => {
    const {data} = screen.UNSAFE_getByType(FlashList).props;
    expect(data.map(source => source.title)).toEqual(expectedTitles);
  });
}

test('the end of the first page loads more Sources', async () => {
  const titles = Array.from(
    {length: LIBRARY_PAGE_SIZE + 1},
    (_, index) => `Lesson ${index}`,
  );
  for (const [index, title] of titles.entries()) {
    await seedSource(app.database, {title, createdAt: 100 - index});
  }
  renderApp(app);
  await screen.findByText('Lesson 0');
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await expectTitles(titles);
});

describe('a Source', () => {
  async function renderSource(fields = {}) {
    await seedSource(app.database, {title: 'Harbor', ...fields});
    renderApp(app);
    await expectTitles(['Harbor']);
  }

  test('shows its length, progress and phrase count', async () => {
    await renderSource({
      phrases: [{lemma: 'harbor'}],
      position: {sentenceIndex: 0, charOffset: 0, progress: 0.34, movedAt: 1},
    });
    expect(screen.getByText('Text · 4 words · 34% read')).toBeVisible();
    expect(screen.getByText('1 expression')).toBeVisible();
  });

  test('lists only its own Phrases from its detail', async () => {
    await seedSource(app.database, {
      sentences: ['A gale and a squall.'],
      phrases: [{lemma: 'gale'}, {lemma: 'squall'}],
    });
    await seedSource(app.database, {phrases: [{lemma: 'harbor'}]});
    renderApp(app);
    await pressControl('1 expression');
    fireEvent.press(await screen.findByText('View all in Phrases'));
    expect(await screen.findAllByTestId('phrase-row')).toHaveLength(1);
  });

  test('opens in the Reader before extraction', async () => {
    await renderSource({status: 'queued'});
    await userEvent.press(screen.getByText('Harbor'));
    expect(await screen.findByTestId('reader-screen')).toBeOnTheScreen();
  });

  test('does not open while Sentences are missing', async () => {
    await renderSource({sentenceCount: 2});
    await userEvent.press(screen.getByText('Harbor'));
    expect(await screen.findByText(/isn’t ready to read/)).toBeVisible();
  });

  test('is on the continue card once it was opened', async () => {
    await renderSource({lastOpenedAt: 1});
    expect(screen.getByTestId('continue-card')).toHaveTextContent(/Harbor/);
  });

  test('has no chapter on the continue card if it is a video', async () => {
    await renderSource({
      type: 'video',
      durationSec: 90,
      lastOpenedAt: 1,
      sentences: ['The fog lifted.', 'We set off.'],
      sections: [0, 1].map(firstSentenceIndex => ({
        title: null,
        firstSentenceIndex,
      })),
    });
    expect(screen.getByTestId('continue-card')).toHaveTextContent(/Harbor1:30/);
  });

  test('is renamed from the menu of its accessibility action', async () => {
    await renderSource();
    fireEvent(screen.getByText('Harbor'), 'accessibilityAction', {
      nativeEvent: {actionName: 'longpress'},
    });
    await pressControl('Rename');
    await saveName('  Calm water ');
    await expectTitles(['Calm water']);
  });

  test('moves into a new Folder', async () => {
    await renderSource();
    await pressControl('More actions');
    await pressControl('Move to folder');
    await pressControl('New folder');
    await saveName('Sea');
    await screen.findByText('Moved to “Sea”');
    expect(await listFolders(app.database)).toMatchObject([
      {name: 'Sea', sourceCount: 1},
    ]);
  });

  test('moves into an existing Folder', async () => {
    await createFolder(app.database, 'Sea', 1);
    await renderSource();
    await pressControl('More actions');
    await pressControl('Move to folder');
    await pressControl('Sea', 'radio');
    await screen.findByText('Moved to “Sea”');
    expect(await listFolders(app.database)).toMatchObject([{sourceCount: 1}]);
  });

  test('is queued again by Retry after a failed extraction', async () => {
    await renderSource({status: 'failed', errorCode: 'extractionFailed'});
    expect(screen.getByText('Extraction failed')).toBeVisible();
    await pressControl('Retry');
    expect(
      await screen.findByText('Sign in to find expressions'),
    ).toBeVisible();
  });

  test('asks for a new import if Retry has no input', async () => {
    await renderSource({
      status: 'failed',
      errorCode: 'importFailed',
      sentences: [],
    });
    await pressControl('Retry');
    expect(await screen.findByText(/import it again/)).toBeVisible();
  });
});

describe('a Folder', () => {
  beforeEach(async () => {
    const folderId = await createFolder(app.database, 'Sea', 1);
    await seedSource(app.database, {title: 'Anchor', folderId, createdAt: 1});
    await seedSource(app.database, {title: 'Buoy', folderId, createdAt: 2});
    await seedSource(app.database, {title: 'Cactus', createdAt: 3});
    renderApp(app);
    await pressControl('Sea');
    await expectTitles(['Buoy', 'Anchor']);
  });

  test('keeps its own sort order', async () => {
    await pressControl('Sort by');
    await pressControl('Title', 'radio');
    await pressControl('All 3');
    await expectTitles(['Cactus', 'Buoy', 'Anchor']);
    await pressControl('Sea');
    await expectTitles(['Anchor', 'Buoy']);
  });

  test('is renamed to 60 characters', async () => {
    await pressControl('Sea');
    await pressControl('Rename folder');
    await saveName('海'.repeat(60));
    expect(await screen.findByText('海'.repeat(60))).toBeVisible();
  });

  test.each([
    ['blank', '  ', 'Give the folder a name.'],
    ['61 characters long', 'a'.repeat(61), 'Use at most 60 characters.'],
  ])(
    'refuses a name that is %s',
    async (_description, name, expectedMessage) => {
      await pressControl('New folder');
      await saveName(name);
      expect(await screen.findByText(expectedMessage)).toBeVisible();
    },
  );

  test('is deleted without its Sources', async () => {
    await pressControl('Sea');
    await pressControl('Delete folder');
    await pressControl('Delete');
    await expectTitles(['Cactus', 'Buoy', 'Anchor']);
    expect(screen.queryByText('Sea')).toBeNull();
  });
});

test('the notice of a guest opens Sign-in', async () => {
  renderApp(app);
  await pressControl('Sign in');
  expect(await screen.findByTestId('sign-in-screen')).toBeOnTheScreen();
});
