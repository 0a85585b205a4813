import {createPhraseFields} from '@phrasetrail/corpus';

import type {Lexicon} from '../lexicon/types';
import {findBaseEntry} from './meanings';
import type {Embedding, Term} from './types';
import {computeDotProduct} from './vectors';
import type {FindVector} from './vectorTable';

interface KeywordSources {
  findWordVector: FindVector;
  listCandidates(vector: Float32Array): Embedding[];
}

/** An English word or a Chinese character. */
const KEYWORD = /[a-z]{3,}|[\u3400-\u9fff]/g;
const NEAREST_ENTRY_COUNT = 30;
const CHARACTER_FACTOR = 0.55;
/** Keeps a long definition from outranking a short one by chance matches. */
const LENGTH_EXPONENT = 0.8;

function listKeywords(text: string): string[] {
  return text.match(KEYWORD) ?? [];
}

/** Weighs the keywords of `centers` and of their nearest entries by closeness in meaning. */
export function weighKeywords(
  centers: Embedding[],
  {findWordVector, listCandidates}: KeywordSources,
): Map<string, number> {
  const weights = new Map<string, number>();

  function addKeyword(keyword: string, weight: number): void {
    weights.set(keyword, Math.max(weight, weights.get(keyword) ?? 0));
  }

  for (const center of centers) {
    const computeCosine = ({vector}: {vector: Float32Array}) =>
      computeDotProduct(center.vector, vector);
    const nearestEntries = listCandidates(center.vector)
      .sort((left, right) => computeCosine(right) - computeCosine(left))
      .slice(0, NEAREST_ENTRY_COUNT);
    for (const entry of [center, ...nearestEntries]) {
      for (const [character, weight] of entry.characters) {
        addKeyword(character, CHARACTER_FACTOR * weight * computeCosine(entry));
      }
      const mentions = entry.mentions.map(([words]) => words).join('');
      for (const word of listKeywords(`${entry.lemma} ${mentions}`)) {
        const found = findWordVector(word);
        if (found) {
          addKeyword(word, found.weight * computeCosine(found));
        }
      }
    }
  }
  return weights;
}

/** Lists the keywords of `term`. If it has no definition, those of its entry stand in. */
export function listTermKeywords(lexicon: Lexicon, term: Term): string[] {
  const isDefined = term.definitionZh !== '' || term.definitionEn !== '';
  const entry = isDefined ? null : findBaseEntry(lexicon, term.lemma);
  const {lemma, definitionZh, definitionEn} = entry
    ? createPhraseFields(entry)
    : term;
  return listKeywords(`${lemma} ${definitionZh} ${definitionEn}`);
}

export function scoreKeywords(
  weights: Map<string, number>,
  keywords: string[],
): number {
  const distinctKeywords = new Set(keywords);
  let sum = 0;
  for (const keyword of distinctKeywords) {
    sum += (weights.get(keyword) ?? 0) ** 2;
  }
  return sum / Math.max(distinctKeywords.size, 1) ** LENGTH_EXPONENT;
}
