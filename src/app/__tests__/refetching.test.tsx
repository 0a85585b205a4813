import {useQueryClient} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';

import {getNextCard, gradeCard, savePhrase} from '@core/corpus';
import {getLocalTime, GRADES} from '@core/scheduler';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {saveFromSentence} from '@dev/testing/review';

import {RootNavigator} from '../navigation/RootNavigator';

let database;
let queryClient;

function QueryClientProbe() {
  queryClient = useQueryClient();
  return null;
}

function waitUntilIdle() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Resolves with the first two parts of the key of each query that `write` refetches. */
async function listRefetchedQueries(write) {
  const names = new Set();
  queryClient.getQueryCache().subscribe(({action, query}) => {
    if (action?.type === 'fetch') {
      names.add(query.queryKey.slice(0, 2).join(' '));
    }
  });
  await act(write);
  await waitUntilIdle();
  return [...names].sort();
}

beforeEach(async () => {
  const app = await createTestApp();
  database = app.database;
  await saveFromSentence(database, {text: 'We set off.', lemma: 'set off'});
  const {navigate} = renderApp(
    app,
    <>
      <RootNavigator hasAccount />
      <QueryClientProbe />
    </>,
  );
  await screen.findByText('Field Notes');
  for (const tabName of ['Phrases', 'Network', 'Review']) {
    await navigate('Tabs', {screen: tabName});
    await waitUntilIdle();
  }
  await navigate('About');
  await waitUntilIdle();
});

test('a grade refetches only the review summary of the covered tabs', async () => {
  const time = getLocalTime(Date.now());
  const card = await getNextCard(database, time, 1);

  const names = await listRefetchedQueries(() =>
    gradeCard(database, {card, grade: GRADES.again, durationMs: 0}, time),
  );

  expect(names).toEqual(['review summary']);
});

test('a save refetches no list of the covered tabs', async () => {
  const names = await listRefetchedQueries(() =>
    savePhrase(database, {lemma: 'quay'}, Date.now()),
  );

  expect(names).toEqual([
    'library refusedPdf',
    'library refusedSources',
    'review summary',
  ]);
});
