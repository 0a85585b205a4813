import {createInterface} from 'node:readline';

import {createExtractor} from '../../src/extraction/extractor';
import {loadLexicon} from '../loadLexicon';

const {extractPhrases} = createExtractor(await loadLexicon());

const pendingLines: string[] = [];

// One write for each chunk of input is faster than one for each line.
createInterface({input: process.stdin, crlfDelay: Infinity}).on(
  'line',
  line => {
    if (pendingLines.length === 0) {
      queueMicrotask(() => console.log(pendingLines.splice(0).join('\n')));
    }
    pendingLines.push(JSON.stringify({phrases: extractPhrases(line)}));
  },
);
