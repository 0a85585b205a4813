import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {countPhrases} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

let database;

beforeEach(async () => {
  const app = await createTestApp();
  ({database} = app);
  await seedSource(database, {
    sentences: ['The harbor was calm at harvest.'],
    phrases: [{lemma: 'harbor'}, {lemma: 'calm'}, {lemma: 'harvest'}],
  });
  await renderApp(app).navigate('Tabs', {screen: 'Phrases'});
  fireEvent(await screen.findByLabelText(/^calm,/), 'longPress');
});

const pressAction = label =>
  fireEvent.press(
    within(screen.getByTestId('selection-bar')).getByLabelText(label),
  );
const pressText = async text => fireEvent.press(await screen.findByText(text));

test('saving the selection ends selection mode', async () => {
  pressAction('Save');

  await screen.findByText('Saved 1 expression');
  expect(await countPhrases(database, {state: 'saved'})).toBe(1);
  expect(screen.queryByTestId('selection-bar')).toBeNull();
});

test('"Select all" adds the matches of a search to the selection', async () => {
  fireEvent.changeText(screen.getByTestId('phrase-search-input'), 'harv');

  await pressText('Select all');

  expect(await screen.findByText('2 selected')).toBeTruthy();
});

test.each(['Save', 'Known'])('"%s" can be undone', async label => {
  pressAction(label);

  await pressText('Undo');

  await waitFor(async () =>
    expect(await countPhrases(database, {state: 'suggested'})).toBe(3),
  );
});

test('cancelling a deletion keeps the Phrases and the selection', async () => {
  pressAction('Delete');

  await pressText('Cancel');

  expect(await countPhrases(database)).toBe(3);
  expect(screen.getByText('1 selected')).toBeTruthy();
});
