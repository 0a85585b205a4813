import {expect, goOffline, readSignInCode, test} from '../support';

test('sign-in', async ({page, email, captureScreenshot}) => {
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await captureScreenshot('auth-sign-in');

  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code-button').tap();
  await page.getByTestId('code-input').fill('204');
  await captureScreenshot('auth-code');

  const code = await readSignInCode(email);
  await page
    .getByTestId('code-input')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('auth-code-incorrect');
});

test('sign-in while offline', async ({page, email, t, captureScreenshot}) => {
  await page.getByTestId('email-input').fill(email);
  await goOffline(page);
  await page.getByTestId('request-code-button').tap();
  await expect(page.getByText(t('auth:continueOffline'))).toBeVisible();
  await captureScreenshot('auth-offline');
});
