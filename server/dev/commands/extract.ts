import {createInterface} from 'node:readline';

import {createExtractor} from '../../src/extraction/extractor';
import {ensureLexiconBuilt} from '../../src/lexicon/ensureLexiconBuilt';
import {LEXICON_DIRECTORY} from '../../src/lexicon/files';
import {openLexicon} from '../../src/lexicon/openLexicon';

await ensureLexiconBuilt(LEXICON_DIRECTORY, ({step, fraction}) =>
  console.error(`Building the lexicon: ${Math.round(fraction * 100)}% ${step}`),
);
const {extractPhrases} = createExtractor(openLexicon(LEXICON_DIRECTORY));

const lines = createInterface({input: process.stdin, crlfDelay: Infinity});
for await (const line of lines) {
  console.log(JSON.stringify({phrases: extractPhrases(line)}));
}
