import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';

import type {Database} from '../database/database';
import {openReadOnlyDatabase} from '../lexicon/openReadOnlyDatabase';
import type {Lexicon} from '../lexicon/types';
import {centerEmbedding, encodeMeaning} from './encoder';
import {readEntryIndex} from './entryIndex';
import {
  getIndexDirectory,
  getWordsDirectory,
  INDEX_FILE_NAME,
  WORDS_FILE_NAME,
} from './files';
import {describeTerm} from './meanings';
import {areDirectAntonyms, hasContrast} from './opposites';
import {
  computeBestMatch,
  computeFeatureOverlap,
  scoreEmbeddings,
} from './score';
import {searchMatrices} from './searchMatrices';
import type {Embedding, Embeddings, Term} from './types';
import {createVectorFinder} from './vectorTable';

type LoadedEmbeddings = Omit<Embeddings, 'preload'>;

/** Lemmas whose features overlap this much share a main meaning. */
const MIN_SYNONYM_OVERLAP = 0.3;
const NO_DEFINITIONS = {definitionZh: '', definitionEn: ''};

export function openLayerFile(directory: string, fileName: string): Database {
  if (!existsSync(directory)) {
    throw new Error(
      `No embeddings in ${directory}. Run "npm run build:lexicon" in server/ and restart.`,
    );
  }
  return openReadOnlyDatabase(join(directory, fileName));
}

function loadEmbeddings(lexicon: Lexicon): LoadedEmbeddings {
  const buildDirectory = dirname(lexicon.coreFile.filePath);
  const wordsDatabase = openLayerFile(
    getWordsDirectory(dirname(buildDirectory)),
    WORDS_FILE_NAME,
  );
  const indexDirectory = getIndexDirectory(buildDirectory);
  const indexDatabase = openLayerFile(indexDirectory, INDEX_FILE_NAME);
  const index = readEntryIndex(indexDatabase);
  const sources = {
    findWordVector: createVectorFinder(wordsDatabase),
    findGlossVector: createVectorFinder(indexDatabase),
  };

  function embedTerm(term: Term): Embedding[] {
    return describeTerm(lexicon, term)
      .flatMap(meaning => encodeMeaning(meaning, sources) ?? [])
      .map(embedding => centerEmbedding(embedding, index.mean));
  }

  function areSynonyms(left: string, right: string): boolean {
    const overlap = computeBestMatch(
      embedTerm({...NO_DEFINITIONS, lemma: left}),
      embedTerm({...NO_DEFINITIONS, lemma: right}),
      computeFeatureOverlap,
    );
    return overlap >= MIN_SYNONYM_OVERLAP;
  }

  return {
    findSimilarLemmas: term => searchMatrices(embedTerm(term), index.matrices),
    isIndexed: lemma => index.lemmas.has(lemma),
    scoreTerms: (left, right) =>
      computeBestMatch(embedTerm(left), embedTerm(right), scoreEmbeddings),
    embedTerm,
    getVersion: () => basename(indexDirectory),
    areOpposites: (left, right) =>
      areDirectAntonyms(wordsDatabase, left, right) ||
      (hasContrast(wordsDatabase, left, right) && !areSynonyms(left, right)),
    close() {
      wordsDatabase.close();
      indexDatabase.close();
    },
  };
}

/** Returns the embeddings of `lexicon`. No file is read before `preload` or the first query. */
export function openEmbeddings(lexicon: Lexicon): Embeddings {
  let loaded: LoadedEmbeddings | undefined;
  const getLoaded = () => (loaded ??= loadEmbeddings(lexicon));
  return {
    findSimilarLemmas: term => getLoaded().findSimilarLemmas(term),
    isIndexed: lemma => getLoaded().isIndexed(lemma),
    scoreTerms: (left, right) => getLoaded().scoreTerms(left, right),
    embedTerm: term => getLoaded().embedTerm(term),
    getVersion: () => getLoaded().getVersion(),
    areOpposites: (left, right) => getLoaded().areOpposites(left, right),
    preload: getLoaded,
    close: () => loaded?.close(),
  };
}
