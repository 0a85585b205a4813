import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {savePhrase} from '@core/corpus';
import {DAY_MS} from '@core/scheduler';
import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';
import {seedReviewCards} from '@dev/testing/review';

let app;
let clockSpy;

beforeEach(async () => {
  app = await createTestApp();
});

afterEach(() => clockSpy?.mockRestore());

async function openReviewTab() {
  const {navigate} = renderApp(app);
  await navigate('Tabs', {screen: 'Review'});
  return navigate;
}

async function openTabAndAdvanceClock() {
  await seedReviewCards(app.database, ['tide'], 1);
  const navigate = await openReviewTab();
  await screen.findByText('Next review tomorrow');
  const laterTime = Date.now() + 2 * DAY_MS;
  clockSpy = jest.spyOn(Date, 'now').mockReturnValue(laterTime);
  return navigate;
}

test('a new account is prompted to import', async () => {
  await openReviewTab();
  await screen.findByText('No cards to review yet');
  expect(screen.getByRole('button', {name: 'Import material'})).toBeVisible();
});

test('a learner with only suggestions is prompted to save them', async () => {
  await seedSource(app.database, {phrases: [{lemma: 'harbor'}]});
  await openReviewTab();
  expect(await screen.findByText('Save expressions')).toBeVisible();
});

test('the tab counts new and due Cards', async () => {
  await seedReviewCards(app.database, ['tide', 'reef']);
  await savePhrase(app.database, {lemma: 'dune'}, 1);
  await openReviewTab();
  await screen.findByText('3 cards to go');
  expect(screen.getByText('1 new')).toBeVisible();
  expect(screen.getByText('2 due')).toBeVisible();
});

test('the tab reports new Cards behind the daily limit', async () => {
  await app.services.settings.update({dailyNewLimit: 1});
  await savePhrase(app.database, {lemma: 'tide'}, 1);
  await savePhrase(app.database, {lemma: 'reef'}, 2);
  await openReviewTab();
  expect(await screen.findByText(/1 new card is over/)).toBeVisible();
});

test('the counts follow the study day on focus', async () => {
  const navigate = await openTabAndAdvanceClock();
  await navigate('Tabs', {screen: 'Library'});
  await navigate('Tabs', {screen: 'Review'});
  expect(await screen.findByText('1 card to go')).toBeVisible();
});

test('the counts follow the study day on returning to the app', async () => {
  await openTabAndAdvanceClock();
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  expect(await screen.findByText('1 card to go')).toBeVisible();
});
