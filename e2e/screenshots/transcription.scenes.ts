import {encodeSilence} from '../../server/dev/testing/mediaFiles';
import {expect, goOffline, signIn, test} from '../support';
import {closePaywall} from '../support/billing';
import {getSourceRow} from '../support/import';
import {
  createAudioFile,
  createSubtitleFile,
  pickMediaFiles,
} from '../support/media';
import {tapButton} from '../support/phrases';
import {chooseModel} from '../support/transcription';

test('transcription', async ({page, context, email, t, captureScreenshot}) => {
  test.slow();
  async function importAudio(file) {
    await page.getByTestId('import-button').tap();
    await pickMediaFiles(page, t, [file]);
    await expect(page.getByTestId('model-option-local')).toBeInViewport();
  }
  async function capturePlayer(title, name) {
    await getSourceRow(page, title).getByTestId('source-title').tap();
    await tapButton(page, t('playback:pause'));
    await captureScreenshot(name);
    await tapButton(page, t('back'));
  }

  await signIn(page, email);
  await importAudio({
    name: 'A Short History of Tea.flac',
    content: encodeSilence(1862),
  });
  await captureScreenshot('transcription-picker-limit');
  await chooseModel(page, 'cloud');
  await closePaywall(page, t);
  await getSourceRow(page, 'Tea').getByLabel(t('library:source.menu')).tap();
  await tapButton(page, t('delete'));
  await expect(page.getByText(t('library:source.deleteMessage'))).toBeVisible();
  await tapButton(page, t('delete'));

  await context.route('**/transcribe', route =>
    route.fulfill({
      status: 402,
      json: {code: 'transcription_limit', message: 'Over the limit'},
    }),
  );
  await importAudio(createAudioFile('A Short History of Tea.mp3', 30));
  await chooseModel(page, 'cloud');
  await closePaywall(page, t);
  await expect(page.getByTestId('transcription-failure')).toBeVisible();
  await capturePlayer('Tea', 'transcription-player-limit');

  // Holds each job at 58%.
  await context.route('**/transcribe', route =>
    route.fulfill({json: {jobId: crypto.randomUUID()}}),
  );
  await context.route('**/jobs/*', route =>
    route.fulfill({json: {status: 'transcribing', progress: 0.58}}),
  );
  await page.getByTestId('import-button').tap();
  await pickMediaFiles(page, t, [
    createAudioFile('Salt Roads.mp3', 42),
    createSubtitleFile('Salt Roads.srt', [[0, 4, 'We set off at dawn.']]),
  ]);
  await expect(page.getByTestId('phrase-count')).toBeVisible();
  await getSourceRow(page, 'Salt').getByLabel(t('library:source.menu')).tap();
  await expect(
    page.getByText(t('transcription:transcribeAgain')),
  ).toBeInViewport();
  await captureScreenshot('transcription-menu');
  await tapButton(page, t('transcription:transcribeAgain'));
  await expect(page.getByTestId('model-option-local')).toBeInViewport();
  await captureScreenshot('transcription-picker-replace');
  await chooseModel(page, 'cloud');
  await expect(getSourceRow(page, 'Salt')).toContainText('58%');
  await capturePlayer('Salt', 'transcription-player-banner');

  await importAudio(createAudioFile('Why We Put Things Off.mp3', 200));
  await chooseModel(page, 'cloud');
  await expect(getSourceRow(page, 'Why')).toContainText('58%');
  await page
    .getByTestId('transcription-failure')
    .evaluate(element => element.scrollIntoView({block: 'center'}));
  await captureScreenshot('transcription-library');
  await capturePlayer('Why', 'transcription-player');

  await goOffline(page);
  await captureScreenshot('transcription-offline');
  await page.getByTestId('settings-button').tap();
  await page.getByTestId('transcription-model-row').tap();
  await expect(page.getByTestId('model-option-local')).toBeInViewport();
  await captureScreenshot('transcription-setting');
});
