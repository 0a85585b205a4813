import {expect, goOffline, goOnline, pickFile, signIn, test} from '../support';
import {createBookFile, FILE_URL, submitBook} from '../support/bookFiles';
import {getSourceRow} from '../support/import';

test('a second device shows the cover, and downloads the book once it is online', async ({
  page,
  openDevice,
  email,
  t,
}) => {
  test.slow();
  await signIn(page, email);
  await submitBook(page, t, await createBookFile(page, 'Tides'));
  await expect(getSourceRow(page)).toContainText(t('sourceFile:status.cached'));

  const tablet = await openDevice();
  await signIn(tablet, email);
  await expect(getSourceRow(tablet).getByTestId('source-cover')).toBeVisible();
  await expect(tablet.getByTestId('source-status-ready')).toBeVisible();
  await goOffline(tablet);
  await tablet.getByTestId('source-title').tap();
  await expect(
    tablet.getByText(t('sourceFile:gate.network.message')),
  ).toBeVisible();
  await goOnline(tablet);
  await expect(tablet.getByTestId('source-file-gate')).toBeHidden();
  await expect(tablet.getByTestId('reader-screen')).toBeVisible();
});

test('a book that is not uploaded opens after the same file is re-imported', async ({
  page,
  openDevice,
  email,
  t,
}) => {
  test.slow();
  await signIn(page, email);
  const book = await createBookFile(page, 'Tides');
  await page.route(FILE_URL, () => undefined);
  await submitBook(page, t, book);
  await page.getByLabel(t('sourceFile:cancelTransfer')).tap();
  await expect(getSourceRow(page)).toContainText(
    t('sourceFile:uploadStopped.cancelled'),
  );

  const tablet = await openDevice();
  await signIn(tablet, email);
  await expect(tablet.getByTestId('source-status-ready')).toBeVisible();
  await tablet.getByText(t('sourceFile:status.onOtherDevice')).tap();
  const reimportButton = tablet.getByLabel(t('sourceFile:reimport'));
  await pickFile(reimportButton, await createBookFile(page, 'Waves'));
  await expect(tablet.getByRole('alert')).toHaveText(
    t('import:errors.differentFile'),
  );
  await pickFile(reimportButton, book);
  await expect(tablet.getByTestId('source-file-gate')).toBeHidden();
  await expect(tablet.getByTestId('reader-screen')).toBeVisible();
});
