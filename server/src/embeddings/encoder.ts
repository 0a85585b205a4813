import {segmentGloss} from './glosses';
import type {Meaning, Sense} from './meanings';
import type {Embedding} from './types';
import {
  addVector,
  createVector,
  normalizeVector,
  subtractVector,
} from './vectors';
import type {FindVector} from './vectorTable';

export interface VectorSources {
  findWordVector: FindVector;
  findGlossVector: FindVector;
}

const WEIGHTS = {word: 1.3, senses: 1, relatedWords: 0.7, glosses: 0.8};

function sumVectors(
  findVector: FindVector,
  weightedKeys: Iterable<readonly [string, number]>,
): Float32Array {
  const sum = createVector();
  for (const [key, weight] of weightedKeys) {
    const found = findVector(key);
    if (found) {
      addVector(sum, found.vector, weight * found.weight);
    }
  }
  return normalizeVector(sum);
}

function listDefiningWords({synonyms, definition}: Sense): string[] {
  return [...synonyms, ...(definition.toLowerCase().match(/[a-z]{2,}/g) ?? [])];
}

function sumSenses(
  {senses}: Meaning,
  findWordVector: FindVector,
  listWords: (sense: Sense) => string[],
) {
  const sum = createVector();
  for (const sense of senses) {
    const keys = listWords(sense).map(word => [word, 1] as const);
    addVector(sum, sumVectors(findWordVector, keys), sense.weight);
  }
  return normalizeVector(sum);
}

/** Adds the known parts of each gloss that no word has, which share its weight. */
function expandGlosses({glosses}: Meaning, findGlossVector: FindVector) {
  const expanded = new Map(glosses);
  for (const [stem, weight] of glosses) {
    const segments = segmentGloss(stem, key => findGlossVector(key) !== null);
    for (const segment of segments) {
      const share = weight / segments.length;
      expanded.set(segment, Math.max(share, expanded.get(segment) ?? 0));
    }
  }
  return expanded;
}

/**
 * Returns the embedding before centering, or null if no part of `meaning` has a
 * vector. A phrase's own words are left out: they would make "put off" similar
 * to "put on".
 */
export function encodeMeaning(
  meaning: Meaning,
  {findWordVector, findGlossVector}: VectorSources,
): Embedding | null {
  const glosses = expandGlosses(meaning, findGlossVector);
  const word = sumVectors(findWordVector, [[meaning.lemma, 1]]);
  const senses = sumSenses(meaning, findWordVector, listDefiningWords);
  const related = sumSenses(
    meaning,
    findWordVector,
    sense => sense.relatedWords,
  );
  const vector = createVector();
  addVector(vector, word, WEIGHTS.word);
  addVector(vector, senses, WEIGHTS.senses);
  addVector(vector, related, WEIGHTS.relatedWords);
  addVector(vector, sumVectors(findGlossVector, glosses), WEIGHTS.glosses);
  if (vector.every(value => value === 0)) {
    return null;
  }
  // A definition identifies its synset.
  const synsets = meaning.senses
    .filter(({synonyms}) => synonyms.length > 0)
    .map(({definition, weight}) => [definition, weight] as const);
  return {
    vector: normalizeVector(vector),
    features: new Map([...glosses, ...synsets]),
  };
}

/** Removes what all entries of the lexicon have in common, which is `mean`. */
export function centerEmbedding(
  {vector, features}: Embedding,
  mean: Float32Array,
): Embedding {
  return {vector: normalizeVector(subtractVector(vector, mean)), features};
}
