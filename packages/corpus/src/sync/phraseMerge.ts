import {MAX_DEFINITION_LENGTH} from '../limits';
import type {
  PhraseOrigin,
  PhraseRecord,
  PhraseState,
  RecordFields,
} from '../records';

const STATE_RANKS: Record<PhraseState, number> = {
  suggested: 0,
  known: 1,
  saved: 2,
};

const ORIGIN_RANKS: Record<PhraseOrigin, number> = {
  auto: 0,
  imported: 1,
  manual: 2,
};

function selectHigher<Value extends string>(
  ranks: Record<Value, number>,
  first: Value,
  second: Value,
): Value {
  return ranks[second] > ranks[first] ? second : first;
}

/** 0 if extracted, 1 if the learner created it, 2 if the learner may have edited it. */
function getDefinitionRank(phrase: PhraseRecord): number {
  if (phrase.origin === 'auto') {
    return 0;
  }
  return phrase.updatedAt === phrase.createdAt ? 1 : 2;
}

/** Keeps the definition of higher rank, or the lines of both at equal rank. */
function mergeDefinitions(
  phrases: PhraseRecord[],
  field: 'definitionZh' | 'definitionEn',
): string {
  const candidates = phrases.filter(phrase => phrase[field] !== '');
  const highestRank = Math.max(...candidates.map(getDefinitionRank));
  const [firstLines = [], secondLines = []] = candidates
    .filter(phrase => getDefinitionRank(phrase) === highestRank)
    .map(phrase => phrase[field].split('\n'));
  return [
    ...firstLines,
    ...secondLines.filter(line => !firstLines.includes(line)),
  ]
    .join('\n')
    .slice(0, MAX_DEFINITION_LENGTH);
}

/** Returns the fields that `target` takes when `duplicate` is merged into it. */
export function mergePhraseFields(
  target: PhraseRecord,
  duplicate: PhraseRecord,
): RecordFields<'phrase'> {
  // After a lemma edit, only the duplicate's kind and reading describe the new lemma.
  const isRenamed = target.lemma !== duplicate.lemma;
  const [preferred, other] = isRenamed
    ? [duplicate, target]
    : [target, duplicate];
  return {
    lemma: duplicate.lemma,
    // A snippet is neither marked in the text nor searched for in other Sources.
    kind: preferred.kind === 'snippet' ? other.kind : preferred.kind,
    reading: isRenamed
      ? duplicate.reading
      : (target.reading ?? duplicate.reading),
    definitionZh: mergeDefinitions([target, duplicate], 'definitionZh'),
    definitionEn: mergeDefinitions([target, duplicate], 'definitionEn'),
    state: selectHigher(STATE_RANKS, target.state, duplicate.state),
    origin: selectHigher(ORIGIN_RANKS, target.origin, duplicate.origin),
    isFavorite: target.isFavorite || duplicate.isFavorite,
    createdAt: Math.min(target.createdAt, duplicate.createdAt),
    updatedAt: Math.max(target.updatedAt, duplicate.updatedAt),
  };
}
