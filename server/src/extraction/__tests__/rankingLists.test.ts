import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {SERVER_DIRECTORY} from '../../paths';
import {readList} from '../wordLists';

const lexicon = openLexicon(LEXICON_DIRECTORY);
afterAll(() => lexicon.close());

test.each(readdirSync(join(SERVER_DIRECTORY, 'data', 'ranking')))(
  'every item of %s is a lemma',
  fileName => {
    const lemmas = [...readList(`ranking/${fileName}`)];
    expect(lemmas.filter(lemma => !lexicon.findEntry(lemma))).toEqual([]);
  },
);
