import {expect, type Page} from '@playwright/test';

/** Returns the latest code in the local inbox for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const response = await fetch(
    `${process.env.E2E_INBOX_URL}/messages?to=${encodeURIComponent(email)}`,
  );
  const [latestMessage] = await response.json();
  expect(latestMessage, `a message to ${email}`).toBeDefined();
  return latestMessage.code;
}

/** Goes from the sign-in screen to the level question, or to the Library if the account has a level. */
export async function submitSignInCode(page: Page, email: string) {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code-button').tap();
  // The mail is in the inbox by the time the app asks for the code.
  await page.getByTestId('code-input').waitFor();
  await page.getByTestId('code-input').fill(await readSignInCode(email));
}

/** Goes from the sign-in screen to the Library, and skips the level question of a new account. */
export async function signIn(page: Page, email: string) {
  const library = page.getByTestId('library-screen');
  const skipButton = page.getByTestId('skip-level-button');
  await submitSignInCode(page, email);
  // A guest's Library is still mounted under the sign-in screen.
  await expect(library.or(skipButton).filter({visible: true})).toBeVisible();
  if (await skipButton.isVisible()) {
    await Promise.all([page.waitForResponse('**/me'), skipButton.tap()]);
  }
  await expect(library).toBeVisible();
}
