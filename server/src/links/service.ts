import {createPhraseFields, MAX_NEIGHBOR_COUNT} from '@phrasetrail/corpus';

import type {Dependencies} from '../dependencies';
import {findBaseEntry} from '../embeddings/meanings';
import type {Term} from '../embeddings/types';
import {resolveLemma} from '../records/lemmas';
import type {UserScope} from '../records/userScope';
import {yieldToRequests} from '../yieldToRequests';
import {findOwnTerms} from './ownTerms';
import type {Links, Neighbor} from './schemas';
import {getFamilyKey, rankSuggestions, type ScoredTerm} from './suggestions';

type LinkContext = UserScope &
  Pick<Dependencies, 'embeddings' | 'lexicon' | 'phraseIndex'>;

/** Gives the last free slot to the best opposite, which synonyms would otherwise displace. */
function limitNeighbors(neighbors: Neighbor[], ownCount: number): Neighbor[] {
  const oppositeIndex = neighbors.findIndex(({isOpposite}) => isOpposite);
  const lastIndex = MAX_NEIGHBOR_COUNT - 1;
  return oppositeIndex > lastIndex && ownCount < MAX_NEIGHBOR_COUNT
    ? neighbors.filter(
        (_, index) => index < lastIndex || index === oppositeIndex,
      )
    : neighbors.slice(0, MAX_NEIGHBOR_COUNT);
}

export async function findLinks(
  context: LinkContext,
  center: Term,
): Promise<Links> {
  const {embeddings, lexicon} = context;
  const entry = findBaseEntry(lexicon, center.lemma);
  const base = entry ? createPhraseFields(entry) : center;

  function createNeighbor(term: ScoredTerm): Neighbor {
    const {lemma, score, definitionZh, definitionEn} = term;
    const isOpposite = embeddings.areOpposites(base.lemma, lemma);
    return {lemma, score, isOpposite, definitionZh, definitionEn};
  }

  const similarLemmas = await embeddings.findSimilarLemmas(center);
  const ownTerms = await findOwnTerms(context, center, similarLemmas);
  await yieldToRequests();
  const neighbors = ownTerms.map(createNeighbor);

  const newLemmas = similarLemmas.filter(
    ({lemma}) => resolveLemma(context, lemma).status === 'new',
  );
  const familyKeys = new Set(
    [base, ...neighbors].map(({lemma}) => getFamilyKey(lemma)),
  );
  for (const term of rankSuggestions(lexicon, entry, newLemmas)) {
    const neighbor = createNeighbor(term);
    const familyKey = getFamilyKey(term.lemma);
    if (neighbor.isOpposite || !familyKeys.has(familyKey)) {
      familyKeys.add(familyKey);
      neighbors.push(neighbor);
    }
  }
  const {definitionZh, definitionEn} = base;
  return {
    definitionZh,
    definitionEn,
    neighbors: limitNeighbors(neighbors, ownTerms.length),
  };
}
