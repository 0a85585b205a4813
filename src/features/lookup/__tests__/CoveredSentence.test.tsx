import {screen} from '@testing-library/react-native';
import {Dimensions, View} from 'react-native';

import {
  createLookupApp,
  renderSentences,
  tapWord,
} from '@dev/testing/lookupSheet';

const SENTENCE = 'The captain slept.';
const SENTENCE_HEIGHT = 30;

async function openLookupAt(pageY: number) {
  jest
    .mocked(View.prototype.measure)
    .mockImplementation(callback =>
      callback(0, 0, 300, SENTENCE_HEIGHT, 0, pageY),
    );
  const glossary = {captain: ['船长']};
  await renderSentences(await createLookupApp(glossary, glossary), [SENTENCE]);
  await tapWord('captain');
  await screen.findByRole('heading', {name: 'captain'});
}

function queryCoveredSentence() {
  return screen.queryByTestId('covered-sentence', {
    includeHiddenElements: true,
  });
}

it('repeats a sentence that the sheet covers', async () => {
  await openLookupAt(Dimensions.get('window').height - SENTENCE_HEIGHT);
  expect(queryCoveredSentence()).toHaveTextContent(SENTENCE);
});

it('does not repeat a sentence that is above the sheet', async () => {
  await openLookupAt(0);
  expect(queryCoveredSentence()).toBeNull();
});
