import {expect, goOffline, test} from '../support';
import {closeLookup, openLookupText} from '../support/lookup';
import {tapWord} from '../support/reader';

test('lookup', async ({page, t, email, captureScreenshot}) => {
  await openLookupText(page, t, email);

  await tapWord(page, 'turned');
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await captureScreenshot('lookup-expression');
  await page.getByTestId('lookup-review-button').tap();
  await expect(page.getByTestId('lookup-added')).toBeVisible();
  await captureScreenshot('lookup-saved');
  await closeLookup(page);

  await tapWord(page, 'spring');
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await captureScreenshot('lookup-word');
  await page.getByTestId('change-meaning-button').tap();
  await captureScreenshot('lookup-senses');
  await page
    .getByTestId('meaning-option')
    .filter({hasText: '弹簧'})
    .first()
    .tap();
  await expect(page.getByTestId('headword')).toBeInViewport({ratio: 0.9});
  await page.getByTestId('explanation-language-en').tap();
  await captureScreenshot('lookup-english');
  await closeLookup(page);

  await tapWord(page, 'steel');
  await page.getByTestId('explanation-language-en').tap();
  await page.getByTestId('fold-definition-button').tap();
  await captureScreenshot('lookup-long-definition');
  await closeLookup(page);

  await tapWord(page, 'Zorblat');
  await expect(page.getByTestId('lookup-notFound')).toBeVisible();
  await captureScreenshot('lookup-not-found');
  await closeLookup(page);

  await goOffline(page);
  await tapWord(page, 'Zorblat');
  await expect(page.getByTestId('lookup-needsConnection')).toBeVisible();
  await captureScreenshot('lookup-needs-connection');
  await closeLookup(page);

  await tapWord(page, 'green');
  await expect(
    page.getByText(t('lookup:meaning.needsConnection')),
  ).toBeVisible();
  await captureScreenshot('lookup-offline');
  await closeLookup(page);

  await tapWord(page, 'turned');
  await page.getByTestId('open-details-button').tap();
  await expect(page.getByTestId('tappable-sentence')).toBeVisible();
  await captureScreenshot('lookup-sentence');
});
