import {buildPdf, layOutLines} from '../../server/dev/testing/buildPdf';
import {expect, pickFile, signIn, test} from '../support';
import {createBookFile, FILE_URL, submitBook} from '../support/bookFiles';
import {getSourceRow} from '../support/import';
import {openSource} from '../support/reader';

test('files', async ({page, openDevice, email, t, captureScreenshot}) => {
  test.slow();
  const tapButton = (name: string) =>
    page.getByRole('button', {name, exact: true}).last().tap();
  const expectText = (key: string) =>
    expect(page.getByText(t(key)).last()).toBeVisible();
  const openBook = (title: string) =>
    getSourceRow(page, title).getByTestId('source-title').tap();

  const memberEmail = `member-${email}`;
  const tablet = await openDevice();
  await signIn(tablet, memberEmail);
  await submitBook(tablet, t, await createBookFile(tablet, 'Night Tides'));
  await expect(tablet.getByText(t('sourceFile:status.cached'))).toBeVisible();
  await tablet.route(FILE_URL, route => route.abort());
  await submitBook(
    tablet,
    t,
    await createBookFile(tablet, 'Salt Roads', 'sienna'),
  );
  await expect(tablet.getByTestId('source-status-ready')).toHaveCount(2);
  await tablet.close();

  await signIn(page, memberEmail);
  const pages = [layOutLines(['We came across an old map.'])];
  await submitBook(page, t, {
    name: 'Exam Notes.pdf',
    content: await buildPdf({pages, password: 'harbor'}),
  });
  await expectText('library:failure.passwordRequired');
  const pdf = {name: 'How Memory Works.pdf', content: await buildPdf({pages})};
  await submitBook(page, t, pdf);
  await expect(page.getByTestId('source-status-ready')).toHaveCount(3);
  await page.route(FILE_URL, () => undefined);
  await submitBook(
    page,
    t,
    await createBookFile(page, 'The Orchard', 'seagreen'),
  );
  await expect(
    getSourceRow(page, 'The Orchard').getByTestId('phrase-count'),
  ).toBeVisible();
  await captureScreenshot('files-library');

  await openBook('Night Tides');
  await expectText('sourceFile:gate.downloading.message');
  await captureScreenshot('files-downloading');
  await tapButton(t('cancel'));
  await expectText('sourceFile:gate.remote.title');
  await captureScreenshot('files-remote');
  await page.route(FILE_URL, route => route.abort());
  await page.getByTestId('source-file-gate').getByRole('button').last().tap();
  await expectText('sourceFile:gate.network.message');
  await captureScreenshot('files-needs-connection');
  await page.route(FILE_URL, route => route.fulfill({body: 'Truncated'}));
  await tapButton(t('retry'));
  await expectText('sourceFile:gate.failed.message');
  await captureScreenshot('files-download-failed');
  await tapButton(t('back'));

  await openBook('Salt Roads');
  await pickFile(page.getByLabel(t('sourceFile:reimport')), pdf);
  await expectText('import:errors.differentFile');
  await captureScreenshot('files-other-device');
  await tapButton(t('back'));
  await tapButton(t('sourceFile:cancelTransfer'));
  await openSource(page, 'The Orchard');
  await tapButton(t('back'));
  await page.getByTestId('continue-card').scrollIntoViewIfNeeded();
  await captureScreenshot('files-library-stopped');

  await getSourceRow(page, 'The Orchard')
    .getByLabel(t('library:source.menu'))
    .tap();
  await tapButton(t('sourceFile:removal.action'));
  await tapButton(t('sourceFile:removal.confirm'));
  await openBook('The Orchard');
  await expectText('sourceFile:reimport');
  await captureScreenshot('files-missing');
  await tapButton(t('back'));

  await page.getByTestId('import-button').tap();
  await pickFile(page.getByText(t('import:formats.pdf.description')), pdf);
  await expect(page.getByRole('alert')).toContainText('How Memory Works');
  await captureScreenshot('files-duplicate');
});
