import {expect, goOffline, goOnline, signIn, test} from '../support';
import {getSourceRow} from '../support/import';
import {pickMediaFiles} from '../support/media';
import {openPlayer} from '../support/player';
import {chooseModel, createSpeechFile} from '../support/transcription';

test('audio imported offline is transcribed by the real model once the connection returns', async ({
  page,
  email,
  t,
}) => {
  test.slow();
  await signIn(page, email);
  await goOffline(page);
  await page.getByTestId('import-button').tap();
  await pickMediaFiles(page, t, [
    createSpeechFile(
      'Breakfast.mp3',
      'Good morning. We have run out of coffee again.',
    ),
  ]);
  await chooseModel(page, 'cloud');
  await expect(getSourceRow(page)).toContainText(
    t('transcription:phase.needsConnection'),
  );

  await goOnline(page);
  await expect(page.getByTestId('phrase-count')).toBeVisible({
    timeout: 180_000,
  });
  await openPlayer(page);
  await expect(page.getByTestId('player-screen')).toContainText(
    'run out of coffee',
  );
});
