import {expect, signIn, test} from '../support';
import {getPhraseRow, openPhrasesTab, tapButton} from '../support/phrases';
import {
  HEADED_LIST,
  HEADERLESS_LIST,
  openWordLists,
  pickWordList,
} from '../support/wordLists';

test.beforeEach(async ({page, email, t}) => {
  await signIn(page, email);
  await openWordLists(page, t);
});

test('a list with a word header imports directly, and can be undone later', async ({
  page,
  t,
}) => {
  await pickWordList(page, HEADED_LIST);
  await expect(page.getByTestId('added-count')).toHaveText('4');
  await tapButton(page, t('back'));

  await page.getByTestId('word-list-row').tap();
  await page.getByTestId('undo-word-list-row').tap();
  await tapButton(page, t('wordLists:undo.confirm'));

  await expect(page.getByText(t('wordLists:undo.done'))).toBeVisible();
  await expect(page.getByTestId('pick-word-list-button')).toBeVisible();
  await expect(page.getByTestId('word-list-row')).toBeHidden();
});

test('a list without a header imports with the columns chosen in its preview', async ({
  page,
  t,
}) => {
  await pickWordList(page, HEADERLESS_LIST);
  await expect(page.getByTestId('preview-row').first()).toContainText('右舷');

  await page.getByTestId('definition-column-row').tap();
  await page.getByRole('radio', {name: 'Turn to starboard.'}).tap();
  await expect(page.getByTestId('preview-row').first()).toContainText('Turn');
  await page.getByTestId('import-word-list-button').tap();
  await page.getByTestId('word-list-done-button').tap();

  await openPhrasesTab(page, t);
  await expect(getPhraseRow(page, 'leeway')).toContainText('Allow for leeway.');
});
