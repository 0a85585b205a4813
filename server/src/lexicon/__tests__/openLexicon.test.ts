import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {BUILD_DIRECTORY_PREFIX} from '../files';
import {openLexicon} from '../openLexicon';

test("an earlier version's build is refused with the command that replaces it", () => {
  const directory = mkdtempSync(join(tmpdir(), 'lexicon-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  mkdirSync(join(directory, `${BUILD_DIRECTORY_PREFIX}12-0123abcd`));

  expect(() => openLexicon(directory)).toThrow(
    /for this server version.*npm run build:lexicon/,
  );
});
