import {createExtractor} from '../../src/extraction/extractor';
import {LEXICON_DIRECTORY} from '../../src/lexicon/files';
import {openLexicon} from '../../src/lexicon/openLexicon';

/** Opens the built lexicon with an extractor. */
export function createExtractorFixture() {
  const lexicon = openLexicon(LEXICON_DIRECTORY);
  const {extractPhrases} = createExtractor(lexicon);
  return {
    listLemmas: (text: string) => extractPhrases(text).map(({lemma}) => lemma),
    close: () => lexicon.close(),
  };
}
