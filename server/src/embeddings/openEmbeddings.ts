import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';

import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import type {Database} from '../database/database';
import {memoize} from '../lexicon/memoize';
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
import {listTermKeywords, scoreKeywords, weighKeywords} from './keywords';
import {describeTerm} from './meanings';
import {areDirectAntonyms, hasContrast} from './opposites';
import {computeFeatureOverlap, scoreEmbeddings} from './score';
import type {Embedding, Embeddings, Term} from './types';
import {createVectorFinder} from './vectorTable';

type LoadedEmbeddings = Omit<Embeddings, 'preload'>;

/** Lemmas whose features overlap this much share a main meaning. */
const MIN_SYNONYM_OVERLAP = 0.3;

export function openLayerFile(directory: string, fileName: string): Database {
  if (!existsSync(directory)) {
    throw new Error(
      `No embeddings in ${directory}. Run "npm run build:lexicon" in server/ and restart.`,
    );
  }
  return openReadOnlyDatabase(join(directory, fileName));
}

/** Returns the highest result of `compare` over all pairs, or 0 if there is none. */
function computeBestMatch(
  leftEmbeddings: Embedding[],
  rightEmbeddings: Embedding[],
  compare: (left: Embedding, right: Embedding) => number,
): number {
  const results = leftEmbeddings.flatMap(left =>
    rightEmbeddings.map(right => compare(left, right)),
  );
  return Math.max(0, ...results);
}

function loadEmbeddings(lexicon: Lexicon): LoadedEmbeddings {
  const buildDirectory = dirname(lexicon.coreFile.filePath);
  const wordsDatabase = openLayerFile(
    getWordsDirectory(dirname(buildDirectory)),
    WORDS_FILE_NAME,
  );
  const indexDatabase = openLayerFile(
    getIndexDirectory(buildDirectory),
    INDEX_FILE_NAME,
  );
  const index = readEntryIndex(indexDatabase);
  const sources = {
    findWordVector: createVectorFinder(wordsDatabase),
    findGlossVector: createVectorFinder(indexDatabase),
  };

  const embedTermJson = memoize((json): Embedding[] =>
    describeTerm(lexicon, JSON.parse(json))
      .flatMap(meaning => encodeMeaning(meaning, sources) ?? [])
      .map(embedding => centerEmbedding(embedding, index.mean)),
  );

  function embedTerm({
    lemma,
    definitionZh = '',
    definitionEn = '',
  }: Partial<Term>) {
    return embedTermJson(JSON.stringify({lemma, definitionZh, definitionEn}));
  }

  function areSynonyms(left: string, right: string): boolean {
    const overlap = computeBestMatch(
      embedTerm({lemma: left}),
      embedTerm({lemma: right}),
      computeFeatureOverlap,
    );
    return overlap >= MIN_SYNONYM_OVERLAP;
  }

  return {
    findSimilarLemmas(term) {
      const scores = new Map<string, number>();
      for (const embedding of embedTerm(term)) {
        for (const entry of index.listCandidates(embedding.vector)) {
          const score = scoreEmbeddings(embedding, entry);
          if (score >= (scores.get(entry.lemma) ?? MIN_LINK_SCORE)) {
            scores.set(entry.lemma, score);
          }
        }
      }
      return [...scores].map(([lemma, score]) => ({lemma, score}));
    },
    isIndexed: lemma => index.lemmas.has(lemma),
    scoreTerms: (left, right) =>
      computeBestMatch(embedTerm(left), embedTerm(right), scoreEmbeddings),
    createRelevanceEstimator(center) {
      const weights = weighKeywords(embedTerm(center), {
        findWordVector: sources.findWordVector,
        listCandidates: index.listCandidates,
      });
      return term => scoreKeywords(weights, listTermKeywords(lexicon, term));
    },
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
    createRelevanceEstimator: center =>
      getLoaded().createRelevanceEstimator(center),
    areOpposites: (left, right) => getLoaded().areOpposites(left, right),
    preload: getLoaded,
    close: () => loaded?.close(),
  };
}
