import {ensureLexiconBuilt} from '../src/lexicon/ensureLexiconBuilt';
import {LEXICON_DIRECTORY} from '../src/lexicon/files';
import {openLexicon} from '../src/lexicon/openLexicon';
import type {Lexicon} from '../src/lexicon/types';

/** Opens the lexicon for a command. A missing one is built, with progress on stderr. */
export async function loadLexicon(): Promise<Lexicon> {
  await ensureLexiconBuilt(LEXICON_DIRECTORY, ({step, fraction}) =>
    console.error(
      `Building the lexicon: ${Math.round(fraction * 100)}% ${step}`,
    ),
  );
  return openLexicon(LEXICON_DIRECTORY);
}
