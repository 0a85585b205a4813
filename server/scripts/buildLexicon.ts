import {ensureEmbeddingsBuilt} from '../src/embeddings/ensureEmbeddingsBuilt';
import {ensureLexiconBuilt} from '../src/lexicon/ensureLexiconBuilt';
import {LEXICON_DIRECTORY} from '../src/lexicon/files';

await ensureLexiconBuilt(LEXICON_DIRECTORY, ({step, fraction}) =>
  console.error(`Lexicon ${Math.round(fraction * 100)}%: ${step}`),
);
await ensureEmbeddingsBuilt(LEXICON_DIRECTORY, ({step, fraction}) =>
  console.error(`Embeddings ${Math.round(fraction * 100)}%: ${step}`),
);
