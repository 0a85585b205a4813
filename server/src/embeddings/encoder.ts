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

interface VectorSources {
  findWordVector: FindVector;
  findGlossVector: FindVector;
}

const WEIGHTS = {word: 1.3, senses: 1, relatedWords: 0.7, glosses: 0.8};
/** A Chinese modifier precedes its head: 突然攻击 is closer to 攻击 than to 突然. */
const HEAD_SHARE = 0.7;
const MODIFIER_SHARE = 0.25;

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
    for (const [index, segment] of segments.entries()) {
      const isLast = index === segments.length - 1;
      const share = weight * (isLast ? HEAD_SHARE : MODIFIER_SHARE);
      expanded.set(segment, Math.max(share, expanded.get(segment) ?? 0));
    }
  }
  return expanded;
}

function weighCharacters({glosses}: Meaning): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [gloss, weight] of glosses) {
    for (const character of gloss) {
      weights.set(character, weight + (weights.get(character) ?? 0));
    }
  }
  const length = Math.hypot(...weights.values());
  return new Map(
    [...weights].map(([character, weight]) => [character, weight / length]),
  );
}

function listMentions({senses}: Meaning): Embedding['mentions'] {
  return senses.flatMap((sense): Embedding['mentions'] => [
    [`\t${listDefiningWords(sense).join('\t')}\t`, sense.weight],
    [`\t${sense.relatedWords.join('\t')}\t`, sense.weight / 2],
  ]);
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
    lemma: meaning.lemma,
    senseIndex: meaning.senseIndex ?? 0,
    vector: normalizeVector(vector),
    features: new Map([...glosses, ...synsets]),
    characters: weighCharacters(meaning),
    mentions: listMentions(meaning),
  };
}

/** Removes what all entries of the lexicon have in common, which is `mean`. */
export function centerEmbedding(
  embedding: Embedding,
  mean: Float32Array,
): Embedding {
  return {
    ...embedding,
    vector: normalizeVector(subtractVector(embedding.vector, mean)),
  };
}
