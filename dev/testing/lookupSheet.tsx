import {
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';

import {TappableSentence} from '@features/lookup';
import {createLookupService} from '@core/lexicon';

import {seedSource} from './corpus';
import {createFakeDictionary, createFakeLexiconApi} from './lookup';
import {createTestApp, renderApp} from './renderApp';

/** Creates a test app whose offline dictionary and server know the given glossaries. */
export async function createLookupApp(glossary, serverGlossary = glossary) {
  const app = await createTestApp();
  const api = createFakeLexiconApi(serverGlossary);
  const dictionary = createFakeDictionary(glossary);
  app.services.lookupService = createLookupService({
    api,
    getProviders: () => [dictionary],
  });
  return {...app, api, dictionary};
}

/** Stores `texts` as a Source, and renders each as a TappableSentence. */
export async function renderSentences(app, texts, phrases = []) {
  const {sentences} = await seedSource(app.database, {
    sentences: texts,
    phrases,
  });
  renderApp(
    app,
    sentences.map(({id, text}) => (
      <TappableSentence key={id} sentenceId={id} text={text} />
    )),
  );
}

export async function tapWord(letters, sentenceIndex = 0) {
  const sentence = screen.getAllByTestId('tappable-sentence')[sentenceIndex];
  await userEvent.press(
    within(sentence).getByText(new RegExp(letters), {
      includeHiddenElements: true,
    }),
  );
}

export function closeSheet() {
  fireEvent(screen.getByTestId('lookup-sheet'), 'accessibilityEscape');
}
