import {MIN_LINK_SCORE} from '@phrasetrail/corpus';

import type {Dependencies} from '../dependencies';
import type {ScoredLemma, Term} from '../embeddings/types';
import type {UserScope} from '../records/userScope';
import {yieldToRequests} from '../yieldToRequests';
import {countPhrases, findTerm, listTerms} from './repository';
import type {ScoredTerm} from './suggestions';

type OwnTermContext = UserScope & Pick<Dependencies, 'embeddings'>;
type Candidate = {term: Term; relevance: number};

/** The most Phrases that one request embeds. See docs/network.md. */
const MAX_CANDIDATE_COUNT = 1000;
const CANDIDATES_PER_YIELD = 50;

function selectMostRelevant(candidates: Candidate[]): Candidate[] {
  return candidates
    .sort((left, right) => right.relevance - left.relevance)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Lists the user's Phrases outside the index that are the most likely to link to `center`. */
async function listCandidateTerms(
  context: OwnTermContext,
  center: Term,
): Promise<Term[]> {
  const {embeddings} = context;
  const estimateRelevance =
    countPhrases(context) > MAX_CANDIDATE_COUNT
      ? embeddings.createRelevanceEstimator(center)
      : () => 0;
  let candidates: Candidate[] = [];
  let previousLemma = '';
  let page = listTerms(context, previousLemma);
  while (page.length > 0) {
    for (const term of page) {
      previousLemma = term.lemma;
      if (!embeddings.isIndexed(term.lemma)) {
        candidates.push({term, relevance: estimateRelevance(term)});
      }
    }
    // Bounds the memory without a sort for each page.
    if (candidates.length > 2 * MAX_CANDIDATE_COUNT) {
      candidates = selectMostRelevant(candidates);
    }
    await yieldToRequests();
    page = listTerms(context, previousLemma);
  }
  return selectMostRelevant(candidates).map(({term}) => term);
}

/** Returns the user's Phrases that link to `center`, the closest first. */
export async function findOwnTerms(
  context: OwnTermContext,
  center: Term,
  similarLemmas: ScoredLemma[],
): Promise<ScoredTerm[]> {
  const ownTerms = similarLemmas.flatMap(({lemma, score}) => {
    const term = findTerm(context, lemma);
    return term ? {...term, score} : [];
  });
  const candidateTerms = await listCandidateTerms(context, center);
  for (const [index, term] of candidateTerms.entries()) {
    if (index % CANDIDATES_PER_YIELD === 0) {
      await yieldToRequests();
    }
    const score = context.embeddings.scoreTerms(center, term);
    if (score >= MIN_LINK_SCORE) {
      ownTerms.push({...term, score});
    }
  }
  return ownTerms
    .filter(({lemma}) => lemma !== center.lemma)
    .sort(
      (left, right) =>
        right.score - left.score || (left.lemma < right.lemma ? -1 : 1),
    );
}
