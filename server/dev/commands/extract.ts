import {createInterface} from 'node:readline';

import {createExtractor} from '../../src/extraction/extractor';
import {loadLexicon} from '../loadLexicon';

const {extractPhrases} = createExtractor(await loadLexicon());

const lines = createInterface({input: process.stdin, crlfDelay: Infinity});
for await (const line of lines) {
  console.log(JSON.stringify({phrases: extractPhrases(line)}));
}
