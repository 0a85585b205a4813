import {expect, getWebView, pressAndroidBack, signIn, test} from '../support';
import {startTouch} from '../support/gestures';
import {importText} from '../support/import';
import {
  getMarkedTexts,
  getVisibleText,
  locateWord,
  openSource,
  selectWords,
  tapSelectionAction,
  tapWord,
} from '../support/reader';
import {CHAPTERS_TEXT} from '../support/readerTexts';
import {SAMPLE_TEXT} from '../support/sampleText';

function pollMarks(page, layer) {
  return expect.poll(() => getMarkedTexts(page, layer));
}

test.beforeEach(async ({page, email, t}) => {
  await signIn(page, email);
  await importText(page, t, {text: CHAPTERS_TEXT});
  await openSource(page);
});

test('a tap in a split phrase selects only its own words', async ({page}) => {
  await tapWord(page, 'turned');
  await expect(page.getByTestId('headword')).toContainText('turn down');
  await pollMarks(page, 'lookup').toEqual(['turned', 'down']);
});

test('a word at the edge answers a tap', async ({page}) => {
  await tapWord(page, 'Mara');
  await pollMarks(page, 'lookup').toEqual(['Mara']);
});

test('a word at the bottom stays above the sheet', async ({page}) => {
  await tapWord(page, 'Nobody');
  const sheet = page.getByTestId('lookup-sheet');
  await expect(sheet).toBeInViewport({ratio: 0.99});
  await pollMarks(page, 'lookup').toEqual(['Nobody']);
  const mark = getWebView(page).locator('[data-layer="lookup"] > div');
  const {y, height} = (await mark.boundingBox())!;
  expect(y + height).toBeLessThan((await sheet.boundingBox())!.y - 24);
});

test('saving a phrase highlights it without moving the text', async ({
  page,
}) => {
  await pollMarks(page, 'suggested').toContain('came across');
  const pageText = await getVisibleText(page);
  await tapWord(page, 'came');
  await page.getByTestId('lookup-save-button').tap();
  await pollMarks(page, 'saved').toEqual(['came across']);
  await pollMarks(page, 'suggested').not.toContain('came across');
  expect(await getVisibleText(page)).toBe(pageText);
});

test('a selection expands to its sentence and then its paragraph', async ({
  page,
  t,
}) => {
  await selectWords(page, 'bakery');
  await tapSelectionAction(page, t, 'sentence');
  await pollMarks(page, 'selection').toEqual([
    'Mara came across the old bakery on a rainy afternoon.',
  ]);
  await tapSelectionAction(page, t, 'paragraph');
  await pollMarks(page, 'selection').toEqual([SAMPLE_TEXT.split('\n')[0]]);
});

test('a handle extends the selection by words', async ({page}) => {
  await selectWords(page, 'bakery');
  const handle = getWebView(page)
    .locator('[data-layer="handles"] > div')
    .last();
  const {x, y, height} = (await handle.boundingBox())!;
  const endPoint = await locateWord(page, 'owner');
  const touch = await startTouch(page, {x, y: y + height / 2});
  await touch.moveTo(endPoint);
  await touch.end();
  await pollMarks(page, 'selection').toEqual([
    'bakery on a rainy afternoon. The owner',
  ]);
});

test('a selection can be looked up', async ({page, t}) => {
  await selectWords(page, 'make', 'meet');
  await tapSelectionAction(page, t, 'lookUp');
  await expect(page.getByTestId('headword')).toContainText('make ends meet');
});

test('a copied selection keeps its paragraph break', async ({page, t}) => {
  await selectWords(page, 'offer', 'friends');
  await tapSelectionAction(page, t, 'copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('offer down.\nAt first her friends');
});

test('a selection across sentences is saved as a snippet', async ({
  page,
  t,
}) => {
  await selectWords(page, 'rainy', 'money');
  await tapSelectionAction(page, t, 'saveSnippet');
  await page.getByRole('status').getByRole('button').tap();
  await expect(
    page
      .getByText('rainy afternoon. The owner had run out of money', {
        exact: true,
      })
      .first(),
  ).toBeVisible();
});

test('the back button clears the selection before it leaves', async ({
  page,
}) => {
  await selectWords(page, 'bakery');
  await pressAndroidBack(page);
  await pollMarks(page, 'selection').toEqual([]);
  await expect(page.getByTestId('reader-screen')).toBeVisible();
});
