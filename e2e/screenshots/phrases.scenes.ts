import {
  expect,
  goOffline,
  goOnline,
  performSwipe,
  signIn,
  test,
} from '../support';
import {getSourceRow, importText, submitText} from '../support/import';
import {closeLookup} from '../support/lookup';
import {
  getPhraseRow,
  getWordDetail,
  openPhrasesTab,
  openWordDetail,
  searchPhrases,
  sortPhrasesByCount,
  tapButton,
} from '../support/phrases';
import {openSource, saveSentenceSnippet} from '../support/reader';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';

const SAMPLE = {title: SAMPLE_TITLE, text: SAMPLE_TEXT};

test.beforeEach(({page, email}) => signIn(page, email));

test('phrases before any extraction', async ({page, t, captureScreenshot}) => {
  await openPhrasesTab(page, t);
  await expect(page.getByText(t('phrases:empty.corpus.title'))).toBeVisible();
  await captureScreenshot('phrases-empty');

  await searchPhrases(page, 'serendipity');
  await captureScreenshot('phrases-no-results');
  await page.getByTestId('look-up-button').tap();
  await expect(page.getByTestId('definition')).toBeVisible();
  await page.getByTestId('lookup-save-button').tap();
  await closeLookup(page);
  await openWordDetail(page, 'serendipity');
  await captureScreenshot('phrases-detail-no-occurrences');

  await tapButton(page, t('common:delete'));
  await searchPhrases(page, '');
  await goOffline(page);
  await page.getByRole('tab', {name: t('common:tabs.Library')}).tap();
  await submitText(page, t, SAMPLE);
  await openPhrasesTab(page, t);
  await expect(
    page.getByRole('heading', {
      name: t('phrases:pending.needsConnection.title'),
    }),
  ).toBeVisible();
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await captureScreenshot('phrases-offline');

  // A sync request that gets no response keeps the Source queued.
  await page.context().route('**/api/sync', () => undefined);
  await goOnline(page);
  await expect(
    page.getByRole('heading', {name: t('phrases:pending.extracting.title')}),
  ).toBeVisible();
  await captureScreenshot('phrases-extracting');
});

test('phrases and word detail', async ({page, t, captureScreenshot}) => {
  await importText(page, t, SAMPLE);
  await openPhrasesTab(page, t);
  await tapButton(page, t('phrases:filter.favorites'));
  await captureScreenshot('phrases-no-favorites');
  await tapButton(page, t('phrases:empty.clearFilters'));

  await openWordDetail(page, 'give up');
  await captureScreenshot('phrases-detail-unsaved');
  await tapButton(page, t('common:save'));
  await tapButton(page, t('phrases:addFavorite'));
  await tapButton(page, t('phrases:edit.title'));
  await page.getByTestId('lemma-input').fill('come across');
  await expect(page.getByText(t('phrases:detail.saved'))).toBeHidden();
  await captureScreenshot('phrases-edit-merge');
  await tapButton(page, t('common:close'));
  await tapButton(page, t('common:unsavedChanges.discard'));
  await captureScreenshot('phrases-detail');

  await tapButton(page, t('common:back'));
  await searchPhrases(page, '');
  await expect(page.getByTestId('phrase-row').nth(6)).toBeAttached();
  await captureScreenshot('phrases-list');
  await sortPhrasesByCount(page, t);
  await performSwipe(getPhraseRow(page, 'give up'), 'left');
  await captureScreenshot('phrases-swipe');

  await tapButton(page, t('phrases:filter.source'));
  await captureScreenshot('phrases-source-picker');
  await page.getByRole('radio', {name: SAMPLE_TITLE}).tap();
  await expect(page.getByTestId('source-filter')).toBeVisible();
  await searchPhrases(page, 'down');
  await captureScreenshot('phrases-search');
});

test('phrases with a snippet and a deleted source', async ({
  page,
  t,
  captureScreenshot,
}) => {
  await importText(page, t, SAMPLE);
  await openSource(page);
  await saveSentenceSnippet(page, t, 'owner');
  await tapButton(page, t('common:back'));
  await openPhrasesTab(page, t);
  await tapButton(page, t('phrases:sort.title'));
  await expect(page.getByTestId('snackbar')).toBeHidden();
  await captureScreenshot('phrases-sort');
  await page.getByRole('radio', {name: t('phrases:sort.recent')}).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreenshot('phrases-list-snippet');

  await page.getByTestId('phrase-text').filter({hasText: 'The owner'}).tap();
  await expect(getWordDetail(page).getByTestId('occurrence')).toBeVisible();
  await captureScreenshot('phrases-detail-snippet');

  await tapButton(page, t('common:back'));
  await openWordDetail(page, 'pull off');
  await tapButton(page, t('phrases:detail.addToReview'));
  await tapButton(page, t('common:back'));
  await page.getByRole('tab', {name: t('common:tabs.Library')}).tap();
  // The release of a touch could activate the menu row that opens under it.
  await getSourceRow(page).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await tapButton(page, t('common:delete'));
  await expect(page.getByText(t('library:source.deleteMessage'))).toBeVisible();
  await tapButton(page, t('common:delete'));
  await openPhrasesTab(page, t);
  await openWordDetail(page, 'pull off');
  await captureScreenshot('phrases-detail-source-deleted');
});
