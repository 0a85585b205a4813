import {expect, pressAndroidBack, signIn, test} from '../support';
import {shareFiles, shareText} from '../support/device';
import {SAMPLE_TEXT} from '../support/sampleText';

const createFile = (name: string) => ({name, content: SAMPLE_TEXT.repeat(40)});

test('incoming shares', async ({page, email, t, captureScreenshot}) => {
  async function captureSheet(name: string) {
    await expect(page.getByTestId('shared-items')).toBeVisible();
    await captureScreenshot(`incoming-${name}`);
    await pressAndroidBack(page);
    await expect(page.getByTestId('shared-items')).toBeHidden();
  }

  await page.getByTestId('sign-in-screen').waitFor();
  await shareFiles(page, createFile('The Corner Bakery.epub'));
  await expect(page.getByText(t('incoming:signInFirst'))).toBeVisible();
  await captureScreenshot('incoming-signed-out');
  await signIn(page, email);
  await captureSheet('book');

  await shareFiles(page, createFile('考研核心词汇.csv'));
  await captureSheet('table');

  const names = [
    'Night Ferry S01E02 The Longest Crossing of the Winter 1080p.mp4',
    'Night Ferry S01E02.en.srt',
    'Harbor.mdx',
    'Harbor.mdd',
    '航海词汇.csv',
  ];
  await shareFiles(page, ...names.map(createFile));
  await captureSheet('mixed');

  await shareText(page, 'https://news.example.com/2027/the-corner-bakery');
  await captureSheet('link');

  await shareText(page, SAMPLE_TEXT);
  await expect(page.getByTestId('paste-text-screen')).toBeVisible();
  await captureScreenshot('incoming-text');
});
