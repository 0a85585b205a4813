import type {PhraseFields} from '@phrasetrail/corpus';

import {findPhraseByLemma, type PhraseDetail} from '@core/corpus';
import type {Queryable} from '@core/db';

export const LEARNING_STATES = ['mastered', 'learning', 'new'] as const;
export type LearningState = (typeof LEARNING_STATES)[number];

type Term = Pick<PhraseFields, 'lemma' | 'definitionZh' | 'definitionEn'>;

export interface NetworkNode extends Term {
  /** Null for an entry of the lexicon that is not in the corpus. */
  phraseId: string | null;
  learningState: LearningState;
  sourceCount: number;
}

export interface Neighbor extends NetworkNode {
  score: number;
  isOpposite: boolean;
}

export interface Network {
  center: NetworkNode;
  /** Null if the Links of `center` are not stored. */
  neighbors: Neighbor[] | null;
}

const MIN_MASTERED_INTERVAL_DAYS = 21;
const TERM_COLUMNS =
  'lemma, definition_zh AS definitionZh, definition_en AS definitionEn';
const SELECT_PHRASE_LEMMAS =
  "SELECT lemma FROM phrases WHERE kind != 'snippet'";
const IS_NOT_DELETED =
  'lemma NOT IN (SELECT lemma FROM phrases WHERE is_pending_deletion = 1)';

function getLearningState(phrase: PhraseDetail | null): LearningState {
  const intervalDays = phrase?.card?.schedule.intervalDays ?? 0;
  if (phrase?.state === 'known' || intervalDays >= MIN_MASTERED_INTERVAL_DAYS) {
    return 'mastered';
  }
  return phrase?.card ? 'learning' : 'new';
}

async function readNode(
  queryable: Queryable,
  term: Term,
): Promise<NetworkNode> {
  const phrase = await findPhraseByLemma(queryable, term.lemma);
  return {
    lemma: term.lemma,
    definitionZh: phrase?.definitionZh || term.definitionZh,
    definitionEn: phrase?.definitionEn || term.definitionEn,
    phraseId: phrase?.id ?? null,
    learningState: getLearningState(phrase),
    sourceCount: phrase?.sourceCount ?? 0,
  };
}

async function listNeighbors(
  queryable: Queryable,
  lemma: string,
): Promise<Neighbor[]> {
  const rows = await queryable.selectAll<
    Term & {score: number; isOpposite: number}
  >(
    `SELECT ${TERM_COLUMNS}, score, is_opposite AS isOpposite FROM links
    WHERE center_lemma = ? AND ${IS_NOT_DELETED} ORDER BY link_index`,
    [lemma],
  );
  return Promise.all(
    rows.map(async row => ({
      ...(await readNode(queryable, row)),
      score: row.score,
      isOpposite: row.isOpposite === 1,
    })),
  );
}

export async function getNetwork(
  queryable: Queryable,
  lemma: string,
): Promise<Network> {
  const term = await queryable.selectOne<Term>(
    `SELECT ${TERM_COLUMNS} FROM link_centers WHERE lemma = ?`,
    [lemma],
  );
  return {
    center: await readNode(
      queryable,
      term ?? {lemma, definitionZh: '', definitionEn: ''},
    ),
    neighbors: term && (await listNeighbors(queryable, lemma)),
  };
}

/**
 * Returns the last lemma that got Links, which also shows offline, or else the
 * newest saved or most frequent Phrase. Returns null for an empty corpus.
 */
export async function findInitialLemma(
  queryable: Queryable,
): Promise<string | null> {
  const row =
    (await queryable.selectOne<{lemma: string}>(
      `SELECT lemma FROM link_centers
      WHERE lemma IN (SELECT center_lemma FROM links) AND ${IS_NOT_DELETED}
      ORDER BY fetched_at DESC LIMIT 1`,
    )) ??
    (await queryable.selectOne<{lemma: string}>(
      `${SELECT_PHRASE_LEMMAS} AND state = 'saved' AND is_pending_deletion = 0 ORDER BY updated_at DESC LIMIT 1`,
    )) ??
    (await queryable.selectOne<{lemma: string}>(
      `${SELECT_PHRASE_LEMMAS} AND is_visible = 1 ORDER BY occurrence_count DESC LIMIT 1`,
    ));
  return row?.lemma ?? null;
}
