import {expect, goOffline, pickFile, signIn, test} from '../support';
import {closePaywall} from '../support/billing';
import {importText, submitText} from '../support/import';
import {openSource, turnPage} from '../support/reader';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';

const SYNC_URL = '**/api/sync';
const LONG_TITLE =
  'Why We Put Things Off, and What a Year of Keeping a Diary Taught Me About It';

test('library', async ({page, email, t, captureScreenshot}) => {
  test.slow();
  const tapButton = (name: string) =>
    page.getByRole('button', {name, exact: true}).first().tap();
  await signIn(page, email);
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();
  await captureScreenshot('library-empty');

  await importText(page, t, {title: LONG_TITLE, text: 'We put it off again.'});
  await importText(page, t, {
    title: SAMPLE_TITLE,
    text: `${SAMPLE_TEXT}\n\n`.repeat(4),
  });
  await openSource(page, SAMPLE_TITLE);
  await turnPage(page, 'next');
  await tapButton(t('back'));
  await captureScreenshot('library-list');

  await tapButton(t('library:folder.create'));
  await tapButton(t('save'));
  await captureScreenshot('library-folder-name-error');
  await page.getByTestId('name-input').fill('通勤');
  await tapButton(t('save'));
  await expect(page.getByText(t('library:folder.emptyTitle'))).toBeVisible();
  await captureScreenshot('library-folder-empty');
  await tapButton('通勤');
  await captureScreenshot('library-folder-menu');
  await tapButton(t('close'));
  await tapButton(t('library:folder.all', {sourceCount: 2}));
  await tapButton(t('library:sort.label'));
  await captureScreenshot('library-sort');
  await tapButton(t('close'));

  await tapButton(t('library:source.menu'));
  await captureScreenshot('library-source-menu');
  await tapButton(t('library:source.move'));
  await expect(page.getByText(t('library:folder.none'))).toBeVisible();
  await captureScreenshot('library-source-move');
  await tapButton(t('close'));
  await tapButton(t('library:source.menu'));
  await tapButton(t('delete'));
  await expect(page.getByText(t('library:source.deleteMessage'))).toBeVisible();
  await captureScreenshot('library-source-delete');
  await tapButton(t('cancel'));

  await goOffline(page);
  await submitText(page, t, {text: 'Cover letter tips'});
  await expect(page.getByText(t('library:sync.offline'))).toBeVisible();
  await captureScreenshot('library-offline');
});

test('library sync states', async ({page, email, t, captureScreenshot}) => {
  let releaseSync;
  const syncRelease = new Promise(resolve => (releaseSync = resolve));
  await page.route(SYNC_URL, async route => {
    await syncRelease;
    await route.fulfill({status: 429, json: {}});
  });
  await signIn(page, email);
  await expect(page.getByLabel(t('loading'))).toBeVisible();
  await captureScreenshot('library-first-download');

  releaseSync();
  await expect(page.getByText(t('retry'), {exact: true})).toBeVisible();
  await captureScreenshot('library-first-download-interrupted');

  await submitText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await expect(page.getByText(t('library:sync.failed'))).toBeVisible();
  await captureScreenshot('library-sync-failed');

  await page.unrouteAll();
  await expect(page.getByTestId('source-status-ready')).toBeVisible();
  await page.route(SYNC_URL, () => undefined);
  await submitText(page, t, {text: 'Cover letter tips'});
  await expect(page.getByTestId('source-status-extracting')).toBeVisible();
  await captureScreenshot('library-extracting');
});

test('import as a guest', async ({page, email, t, captureScreenshot}) => {
  await page.getByTestId('email-input').fill(email);
  await page.route('**/api/**', route => route.abort());
  await page.getByTestId('request-code-button').tap();
  await page.getByText(t('auth:continueOffline')).tap();
  await submitText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await expect(
    page.getByTestId('source-status-waitingForSignIn'),
  ).toBeVisible();
  await captureScreenshot('library-guest');

  await page.getByTestId('import-button').tap();
  await captureScreenshot('import');
  await pickFile(page.getByText(t('import:formats.textFile.title')), {
    name: '六级 阅读.txt',
    content: '这里只有中文。',
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('import-file-error');

  await page.getByText(t('import:formats.paste.description')).tap();
  await captureScreenshot('import-paste-empty');
  await page.getByTestId('text-input').fill('这里只有中文。');
  await page.getByTestId('submit-text-button').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('import-paste-error');
  await page.getByTestId('text-input').fill(`${SAMPLE_TEXT}\n\n`.repeat(60));
  await captureScreenshot('import-paste-long');
  await page.getByRole('button', {name: t('back')}).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshot('import-paste-unsaved');
});

test('full storage', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await page.route(SYNC_URL, async route => {
    const json = await (await route.fetch()).json();
    const refusedSourceIds = json.changes
      .filter(({entity}) => entity === 'source')
      .flatMap(({records}) => records.map(({id}) => id));
    await route.fulfill({
      json: {
        ...json,
        refusedSourceIds,
        remainingSourceCount: 0,
        isStorageFull: true,
      },
    });
  });
  await submitText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await expect(page.getByText(t('library:status.storageFull'))).toBeVisible();
  await captureScreenshot('library-storage-full');
  await page.unrouteAll({behavior: 'wait'});
});

test('source statuses', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await page.route(SYNC_URL, async route => {
    const json = await (await route.fetch()).json();
    const sources = json.changes
      .filter(({entity}) => entity === 'source')
      .flatMap(({records}) => records);
    for (const source of sources) {
      if (source.title === SAMPLE_TITLE) {
        Object.assign(source, {
          status: 'failed',
          errorCode: 'extractionFailed',
        });
      } else {
        json.refusedSourceIds.push(source.id);
      }
    }
    await route.fulfill({json: {...json, remainingSourceCount: 0}});
  });
  await submitText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
  await submitText(page, t, {text: 'Cover letter tips'});
  await closePaywall(page, t);
  await expect(page.getByTestId('source-status-refused')).toBeVisible();
  await captureScreenshot('library-failed-and-refused');
  await page.unrouteAll({behavior: 'wait'});

  await page.evaluate(
    'platform.files.readBytes = () => new Promise(() => {}); null',
  );
  await page.getByTestId('import-button').tap();
  await pickFile(page.getByText(t('import:formats.textFile.title')), {
    name: `${SAMPLE_TITLE}.txt`,
    content: SAMPLE_TEXT,
  });
  await expect(page.getByText(t('import:readingFile'))).toBeVisible();
  await captureScreenshot('import-file-reading');
});
