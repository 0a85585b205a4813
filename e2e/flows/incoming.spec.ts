import {expect, signIn, test} from '../support';
import {shareFiles} from '../support/device';
import {HARBOR_FILES} from '../support/dictionaries';
import {SAMPLE_TEXT} from '../support/sampleText';

test('a file that is shared before sign-in is imported after it', async ({
  page,
  email,
  t,
}) => {
  await page.getByTestId('sign-in-screen').waitFor();
  await shareFiles(page, {name: 'Bakery.txt', content: SAMPLE_TEXT});
  await signIn(page, email);

  await page.getByText(t('incoming:destinations.source.title')).tap();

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
