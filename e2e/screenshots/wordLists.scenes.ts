import {expect, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {
  HEADED_LIST,
  HEADERLESS_LIST,
  openWordLists,
  pickWordList,
} from '../support/wordLists';

const WORKBOOK = {name: 'words.xlsx', content: `PK\x03\x04${'\0'.repeat(99)}`};
const LONG_LIST = {
  name: 'GRE.csv',
  content: `word\n${Array.from({length: 30_000}, (_, index) => `tide${index}`).join('\n')}`,
};

test('word lists', async ({page, email, t, captureScreenshot}) => {
  async function captureWithKey(name: string, key: string) {
    await expect(page.getByText(t(`wordLists:${key}`))).toBeVisible();
    await captureScreenshot(`word-list-${name}`);
  }

  await signIn(page, email);
  await openWordLists(page, t);
  await captureWithKey('start', 'intro.title');
  await pickWordList(page, WORKBOOK);
  await captureWithKey('refused', 'errors.notText');

  await pickWordList(page, HEADERLESS_LIST);
  await captureWithKey('preview', 'preview.fromLexicon');
  await page.getByTestId('word-column-row').tap();
  await expect(page.getByRole('radio', {name: '右舷'})).toBeVisible();
  await captureScreenshot('word-list-columns');
  await page.getByRole('radio', {name: '右舷'}).tap();
  await captureWithKey('wrong-column', 'preview.noWords');
  await tapButton(page, t('back'));
  await pickWordList(page, HEADERLESS_LIST);
  await expect(page.getByTestId('import-word-list-button')).toBeEnabled();
  await page.getByTestId('word-list-state-known').tap();
  await page.getByTestId('import-word-list-button').tap();
  await captureWithKey('result-known', 'states.known.effect');
  await tapButton(page, t('back'));

  await page.getByTestId('word-list-state-saved').tap();
  await pickWordList(page, HEADED_LIST);
  await captureWithKey('result', 'result.reasons.repeated');
  await page.getByTestId('undo-word-list-row').tap();
  await captureWithKey('undo', 'undo.message');
  await tapButton(page, t('cancel'));
  await tapButton(page, t('back'));
  await page.getByTestId('word-list-row').last().scrollIntoViewIfNeeded();
  await captureWithKey('past-imports', 'pastImports');

  await pickWordList(page, LONG_LIST);
  await captureWithKey('progress', 'progress.message');
  await page.getByTestId('undo-word-list-row').tap({timeout: 0});
  await tapButton(page, t('wordLists:undo.confirm'));
  await captureWithKey('undo-progress', 'undo.runningMessage');
});
