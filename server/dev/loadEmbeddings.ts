import {ensureEmbeddingsBuilt} from '../src/embeddings/ensureEmbeddingsBuilt';
import {openEmbeddings} from '../src/embeddings/openEmbeddings';
import type {Embeddings} from '../src/embeddings/types';
import {LEXICON_DIRECTORY} from '../src/lexicon/files';
import type {Lexicon} from '../src/lexicon/types';

/** Opens the embeddings for a command. Missing ones are built, with progress on stderr. */
export async function loadEmbeddings(lexicon: Lexicon): Promise<Embeddings> {
  await ensureEmbeddingsBuilt(LEXICON_DIRECTORY, ({step}) =>
    console.error(`Building embeddings: ${step}`),
  );
  return openEmbeddings(lexicon);
}
