import {MAX_NEIGHBOR_COUNT} from '@phrasetrail/corpus';

import type {Dependencies} from '../dependencies';
import {compareLinks} from '../embeddings/searchMatrices';
import type {ScoredLemma, Term} from '../embeddings/types';
import type {UserScope} from '../records/userScope';
import {findTerm} from './repository';
import type {ScoredTerm} from './suggestions';

/** Returns the user's closest Phrases that link to `center`. `indexedLemmas` are its Links in the lexicon. */
export async function findOwnTerms(
  context: UserScope & Pick<Dependencies, 'phraseIndex'>,
  center: Term,
  indexedLemmas: ScoredLemma[],
): Promise<ScoredTerm[]> {
  const {phraseIndex, userId} = context;
  const otherLemmas = await phraseIndex.findSimilarLemmas(userId, center);
  return [...indexedLemmas, ...otherLemmas]
    .filter(({lemma}) => lemma !== center.lemma)
    .flatMap(({lemma, score}) => {
      const term = findTerm(context, lemma);
      return term ? {...term, score} : [];
    })
    .sort(compareLinks)
    .slice(0, MAX_NEIGHBOR_COUNT);
}
