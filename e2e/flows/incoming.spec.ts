import {expect, signIn, test} from '../support';
import {shareFiles, shareText} from '../support/device';
import {HARBOR_FILES} from '../support/dictionaries';
import {SAMPLE_TEXT} from '../support/sampleText';
import {submitSignInCode} from '../support/signIn';

test('text that is shared before sign-in is imported after it', async ({
  page,
  email,
}) => {
  await page.getByTestId('sign-in-screen').waitFor();
  await shareText(page, SAMPLE_TEXT);
  await submitSignInCode(page, email);
  await page.getByTestId('skip-level-button').tap();

  await page.getByTestId('submit-text-button').tap();

  await expect(page.getByTestId('source-status-ready')).toBeVisible();
});

test('the shared files of a dictionary are imported together', async ({
  page,
  email,
  t,
}) => {
  await signIn(page, email);
  await shareFiles(page, ...HARBOR_FILES);

  await page.getByText(t('incoming:destinations.dictionary.title')).tap();

  await expect(page.getByTestId('stored-dictionary')).toHaveCount(1);
});
