import {act, screen, waitFor} from '@testing-library/react-native';

import {showSnackbar} from '@ui/overlays';
import {
  closeSheet,
  createLookupApp,
  renderSentences,
  tapWord,
} from '@dev/testing/lookupSheet';
import {pressButton} from '@dev/testing/pressButton';

let app, playingTexts;

beforeEach(async () => {
  app = await createLookupApp({goose: ['鹅'], fly: ['飞']});
  playingTexts = [];
  // An utterance plays until it is stopped.
  app.platform.speech.speak = text =>
    new Promise(() => playingTexts.push(text));
  app.platform.speech.stop = async () => playingTexts.splice(0);
  await app.services.settings.update({autoPronounce: true});
  await renderSentences(app, ['Geese flew south.']);
});

async function lookUpWord(letters) {
  await tapWord(letters);
  await screen.findByTestId('context-meaning');
}

/** The snackbar is outside the modal sheet, so the default query skips it. */
function queryNotice() {
  return screen.queryByText(/no English voice/, {includeHiddenElements: true});
}

function removeSpeechEngine() {
  app.platform.speech.speak = () => Promise.reject(new Error('no_engine'));
}

it('plays only the second of two words that are looked up quickly', async () => {
  await lookUpWord('Geese');
  closeSheet();
  await lookUpWord('flew');

  await waitFor(() => expect(playingTexts).toEqual(['fly']));
});

it('stops the utterance when the sheet closes', async () => {
  await lookUpWord('Geese');
  await waitFor(() => expect(playingTexts).toEqual(['goose']));

  closeSheet();

  await waitFor(() => expect(playingTexts).toEqual([]));
});

it('waits for the speaker button if auto-pronounce is off', async () => {
  await app.services.settings.update({autoPronounce: false});
  await lookUpWord('Geese');
  expect(playingTexts).toEqual([]);

  await pressButton('Pronounce');

  expect(playingTexts).toEqual(['goose']);
});

describe('after the notice about a missing speech engine', () => {
  beforeEach(async () => {
    removeSpeechEngine();
    await lookUpWord('Geese');
    await waitFor(() => expect(queryNotice()).toBeOnTheScreen());
    act(() => showSnackbar({message: 'Another message'}));
  });

  it('does not repeat it for the next word', async () => {
    closeSheet();
    await lookUpWord('flew');

    expect(queryNotice()).toBeNull();
  });

  it('repeats it for the speaker button', async () => {
    await pressButton('Pronounce');

    await waitFor(() => expect(queryNotice()).toBeOnTheScreen());
  });
});
