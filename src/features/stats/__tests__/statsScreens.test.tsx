import {fireEvent, screen, within} from '@testing-library/react-native';

import {savePhrase} from '@core/corpus';
import {insertRecords} from '@core/db';
import {getLocalTime, getStudyDay, MINUTE_MS} from '@core/scheduler';
import {seedSource} from '@dev/testing/corpus';
import {buildActivity} from '@dev/testing/records';
import {createTestApp, renderApp} from '@dev/testing/renderApp';

describe('a daily task', () => {
  const seedSuggestion = database =>
    seedSource(database, {phrases: [{lemma: 'harbor'}], lastOpenedAt: 1});
  const seedCard = async database =>
    savePhrase(database, (await seedSuggestion(database)).phrases[0], 1);
  const seedNothing = async () => {};

  test.each([
    ['review', 'review-session-screen', seedCard],
    ['study', 'reader-screen', seedSuggestion],
    ['save', 'source-detail-screen', seedSuggestion],
    ['save', 'import-screen', seedNothing],
  ])('to %s opens %s', async (name, expectedTestId, seedCorpus) => {
    const app = await createTestApp();
    await seedCorpus(app.database);
    await renderApp(app).navigate('Tabs', {screen: 'Review'});
    fireEvent.press(await screen.findByTestId(`task-${name}`));
    expect(await screen.findByTestId(expectedTestId)).toBeOnTheScreen();
  });
});

describe('a chart', () => {
  async function openTimeChart() {
    const app = await createTestApp();
    const today = getStudyDay(getLocalTime(Date.now()));
    await app.database.write(transaction =>
      insertRecords(transaction, 'activity', [
        buildActivity({studyDay: today, readingMs: 70 * MINUTE_MS}),
        buildActivity({studyDay: today - 9, listeningMs: 50 * MINUTE_MS}),
      ]),
    );
    await renderApp(app).navigate('Stats');
    return within(await screen.findByTestId('chart-time'));
  }

  test('is labelled with the summary of the chosen range', async () => {
    const chart = await openTimeChart();
    fireEvent.press(screen.getByLabelText('30 days'));
    expect(chart.getByRole('img')).toHaveAccessibleName(
      'Reading and listening chart. 2 h in all, 4 min a day',
    );
  });

  test('has a table with a row for each day', async () => {
    const chart = await openTimeChart();
    fireEvent.press(chart.getByLabelText(/show as a table/));
    const rows = chart.getAllByLabelText(/· Reading/);
    expect(rows).toHaveLength(7);
    expect(rows[6]).toHaveAccessibleName(
      /Reading 1 h 10 min · Listening 0 min/,
    );
  });
});
