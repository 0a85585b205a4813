import {expect, getUtterances, goOffline, goOnline, test} from '../support';
import {closeLookup, openLookupText} from '../support/lookup';
import {tapWord} from '../support/reader';

test.beforeEach(({page, t, email}) => openLookupText(page, t, email));

test('a tap in an expression offers it first and the word second', async ({
  page,
}) => {
  await tapWord(page, 'ice');

  await expect(page.getByTestId('lookup-candidate')).toHaveText([
    'break the ice',
    'ice',
  ]);
});

test('a selected sense is saved with the sentence', async ({page}) => {
  await tapWord(page, 'spring');
  await page.getByTestId('change-meaning-button').tap();
  await page
    .getByTestId('meaning-option')
    .filter({hasText: '春天'})
    .first()
    .tap();
  await page.getByTestId('lookup-save-button').tap();
  await page.getByTestId('open-details-button').tap();

  await expect(page.getByTestId('occurrence-meaning')).toContainText('春天');
});

test('a word saved offline gets its meaning when the connection returns', async ({
  page,
}) => {
  await goOffline(page);
  await tapWord(page, 'clock');
  await page.getByTestId('lookup-save-button').tap();
  await page.getByTestId('open-details-button').tap();
  await expect(page.getByTestId('sentence-highlight')).toHaveText('clock');
  await expect(page.getByTestId('occurrence-meaning')).toBeHidden();

  await goOnline(page);

  await expect(page.getByTestId('occurrence-meaning')).toContainText('钟');
});

test('a word in an original sentence opens the sheet', async ({page}) => {
  await tapWord(page, 'turned');
  await page.getByTestId('open-details-button').tap();

  await page.getByTestId('tappable-sentence').getByText('ride').tap();

  await expect(
    page.getByTestId('lookup-sheet').getByTestId('headword'),
  ).toHaveText('ride');
  await expect(page.getByTestId('sentence-selection')).toHaveText('ride');
});

test('closing the sheet stops the utterance', async ({page}) => {
  await tapWord(page, 'clock');
  await page.getByTestId('pronounce-button').tap();

  await closeLookup(page);

  await expect
    .poll(() => getUtterances(page))
    .toEqual([{text: 'clock', voice: 'en-US', status: 'stopped'}]);
});
