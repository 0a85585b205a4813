import {expect, signIn, test} from '../support';
import {tapButton} from '../support/phrases';
import {openSettings} from '../support/settings';

test('about', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await openSettings(page);
  await page.getByTestId('about-row').tap();
  await captureScreenshot('about');

  await tapButton(page, t('legal:Terms.title'));
  await captureScreenshot('about-terms');
  await tapButton(page, t('back'));
  await tapButton(page, t('legal:PrivacyPolicy.title'));
  const policy = page.getByTestId('legal-document-screen');
  await expect(policy).toContainText('Example Ltd');
  await captureScreenshot('about-privacy');
  await policy.getByRole('link').scrollIntoViewIfNeeded();
  await captureScreenshot('about-privacy-end');
  await tapButton(page, t('back'));

  await tapButton(page, t('about:licenses.title'));
  await captureScreenshot('about-licenses');
  await page.getByRole('button', {name: 'WordNet'}).tap();
  await captureScreenshot('about-license');
});

test('render error', async ({page, email, t, captureScreenshot}) => {
  await signIn(page, email);
  await openSettings(page);
  await page.evaluate(() => {
    // React logs the error, which would fail this test.
    console.error = () => {};
    Object.defineProperty(window.platform.operator, 'name', {
      get() {
        throw new Error('Simulated render error');
      },
    });
  });
  await page.getByTestId('about-row').tap();
  await captureScreenshot('crash');

  await tapButton(page, t('about:crash.restart'));
  await expect(page.getByTestId('settings-button')).toBeVisible();
});
