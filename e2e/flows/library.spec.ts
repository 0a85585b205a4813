import type {Page} from '@playwright/test';

import type {Platform} from '@core/platform';

import {
  expect,
  goOffline,
  goOnline,
  performLongPress,
  signIn,
  test,
  type Translate,
} from '../support';
import {
  getSourceRow,
  importFile,
  importText,
  submitText,
} from '../support/import';
import {SAMPLE_TEXT} from '../support/sampleText';

declare const platform: Platform;

function openTab(page: Page, t: Translate, name: string) {
  return page.getByRole('tab', {name: t(`tabs.${name}`)}).tap();
}

test.beforeEach(({page, email}) => signIn(page, email));

test('a new account has an import prompt on every tab', async ({page, t}) => {
  for (const name of ['Library', 'Phrases', 'Review']) {
    await openTab(page, t, name);
    await expect(
      page
        .getByTestId(`${name.toLowerCase()}-screen`)
        .getByRole('button', {name: t('importMaterial')}),
    ).toBeVisible();
  }
});

test('three pasted paragraphs become ready with counted phrases', async ({
  page,
  t,
}) => {
  await importText(page, t, {text: SAMPLE_TEXT});
  await page.getByTestId('phrase-count').tap();
  await page.getByRole('button', {name: t('sourceDetail:viewAll')}).tap();

  const rows = page.getByTestId('phrase-row');
  await expect(rows.nth(4)).toBeVisible();
  await expect(rows.filter({hasNotText: /×\s?[1-9]/})).toHaveCount(0);
});

test('abbreviations do not split a sentence', async ({page, t}) => {
  const text = 'Mr. Smith went to the U.S. today.';
  const sentenceCounts: number[] = [];
  page.on('response', async response => {
    if (response.url().endsWith('/sync')) {
      const {changes} = await response.json();
      const sources = changes
        .filter(({entity}) => entity === 'source')
        .flatMap(({records}) => records);
      sentenceCounts.push(...sources.map(source => source.sentenceCount));
    }
  });
  await importText(page, t, {text});

  await expect.poll(() => sentenceCounts.at(-1)).toBe(1);
});

test('deleting a source removes its files and the phrases found only there', async ({
  page,
  t,
}) => {
  const listSourceDirectories = () =>
    page.evaluate(() => platform.files.listDirectory('sources'));
  await importText(page, t, {title: 'Kept', text: 'They never give up.'});
  const keptDirectories = await listSourceDirectories();
  await importFile(page, t, {
    name: 'Deleted.txt',
    content: 'We came across it. Do not give up.',
  });
  await openTab(page, t, 'Phrases');
  await expect(page.getByTestId('phrase-text')).toHaveCount(2);

  await openTab(page, t, 'Library');
  await performLongPress(getSourceRow(page, 'Deleted'));
  await page.getByRole('button', {name: t('delete')}).tap();
  await expect(page.getByText(t('library:source.deleteMessage'))).toBeVisible();
  await page.getByRole('button', {name: t('delete')}).tap();

  await openTab(page, t, 'Phrases');
  await expect(page.getByTestId('phrase-text')).toHaveText(['give up']);
  await expect.poll(listSourceDirectories).toEqual(keptDirectories);
});

test('text imported offline becomes ready after reconnecting', async ({
  page,
  t,
}) => {
  await goOffline(page);
  await submitText(page, t, {text: SAMPLE_TEXT});
  await expect(page.getByText(t('library:sync.offline'))).toBeVisible();

  await goOnline(page);
  await expect(page.getByTestId('source-status-ready')).toBeVisible();
  await expect(page.getByText(t('library:sync.offline'))).toBeHidden();
});
