import {expect, goOffline, signIn, test} from '../support';
import {pickMediaFiles} from '../support/media';
import {tapButton} from '../support/phrases';
import {openSettings} from '../support/settings';
import {chooseModel, createSpeechFile} from '../support/transcription';

test('the real model downloads once, transcribes offline and can be removed', async ({
  page,
  email,
  t,
}) => {
  test.slow();
  async function transcribeSpeech(fileName: string, text: string) {
    await page.getByTestId('import-button').tap();
    await pickMediaFiles(page, t, [createSpeechFile(fileName, `${text}.`)]);
    await chooseModel(page, 'local');
    const [title] = fileName.split('.');
    await page.getByTestId('source-row').getByText(title).tap();
    await expect(page.getByTestId('tappable-sentence')).toContainText(text, {
      timeout: 90_000,
    });
    await tapButton(page, t('back'));
  }

  await signIn(page, email);
  await transcribeSpeech('Bakery.mp3', 'We are running out of bread');
  await goOffline(page);
  await transcribeSpeech('Station.m4a', 'The train leaves in the morning');

  await openSettings(page);
  await page.getByTestId('storage-row').tap();
  await tapButton(page, t('settings:speechModel.remove'));
  await tapButton(page, t('settings:speechModel.confirmRemoval'));
  await expect(page.getByTestId('speech-model-row')).toBeHidden();
});
