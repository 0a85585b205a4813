import {segmentGloss} from './glosses';
import type {Meaning} from './meanings';
import type {Embedding} from './types';
import {addVector, createVector, normalizeVector} from './vectors';
import type {FindVector} from './vectorTable';

export interface VectorSources {
  findWordVector: FindVector;
  findGlossVector: FindVector;
}

const WEIGHTS = {word: 1.3, senses: 1, glosses: 0.8};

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

function sumSenses({senses}: Meaning, findWordVector: FindVector) {
  const sum = createVector();
  for (const {weight, synonyms, definition} of senses) {
    const words = definition.toLowerCase().match(/[a-z]{2,}/g) ?? [];
    const keys = [...synonyms, ...words].map(word => [word, 1] as const);
    addVector(sum, sumVectors(findWordVector, keys), weight);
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
 * Returns the embedding before whitening, or null if no part of `meaning` has a
 * vector. A phrase's own words are left out: they would make "put off" similar
 * to "put on".
 */
export function encodeMeaning(
  meaning: Meaning,
  {findWordVector, findGlossVector}: VectorSources,
): Embedding | null {
  const glosses = expandGlosses(meaning, findGlossVector);
  const word = sumVectors(findWordVector, [[meaning.lemma, 1]]);
  const vector = createVector();
  addVector(vector, word, WEIGHTS.word);
  addVector(vector, sumSenses(meaning, findWordVector), WEIGHTS.senses);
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
