import {MAX_NEIGHBOR_COUNT} from '@phrasetrail/corpus';
import {LRUCache} from 'lru-cache';
import type {Logger} from 'pino';

import type {Database} from '../database/database';
import {searchMatrices} from '../embeddings/searchMatrices';
import type {
  EmbeddingMatrix,
  Embeddings,
  ScoredLemma,
  Term,
} from '../embeddings/types';
import {decodeFloats, getRow} from '../embeddings/vectors';
import {isStorageFull, type LimitConfig} from '../records/rowLimit';
import type {UserScope} from '../records/userScope';
import {createTimeSlicer, yieldToRequests} from '../yieldToRequests';
import {embedChangedPhrases} from './embedPhrases';
import {
  type EmbeddingKey,
  findEmbedding,
  hasFullPageOfChanges,
  listVectors,
} from './repository';

/** The embeddings of each user's Phrases that the lexicon's index lacks. */
export interface PhraseIndex {
  /** Returns the closest of those that link to `center`. It first embeds the Phrases that have changed. */
  findSimilarLemmas(userId: string, center: Term): Promise<ScoredLemma[]>;
  /** Embeds the changed Phrases in the background. Less than a page is left to the next search, which spares a commit per save. */
  enqueueUpdate(userId: string): void;
  /** Resolves when the enqueued updates have ended. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

interface PhraseIndexDependencies {
  config: LimitConfig;
  database: Database;
  embeddings: Embeddings;
  logger: Logger;
}

type PhraseMatrix = EmbeddingMatrix & {keys: EmbeddingKey[]};

/** About 130 MB. */
const MAX_CACHED_ROW_COUNT = 200_000;
const INITIAL_KEY: EmbeddingKey = {revision: 0, senseIndex: 0};

/** Appends the next page of stored vectors to `matrices`. Returns false if there is none. */
function loadNextMatrix(scope: UserScope, matrices: PhraseMatrix[]): boolean {
  const rows = listVectors(scope, matrices.at(-1)?.keys.at(-1) ?? INITIAL_KEY);
  if (rows.length === 0) {
    return false;
  }
  const keys = rows.map(({revision, senseIndex}) => ({revision, senseIndex}));
  const vectors = decodeFloats(Buffer.concat(rows.map(({vector}) => vector)));
  matrices.push({
    keys,
    vectors,
    summary: {
      lemmas: rows.map(({baseLemma}) => baseLemma),
      keyFilters: Buffer.concat(rows.map(({keyFilter}) => keyFilter)),
    },
    // The vector of an edited or deleted Phrase stays in memory, but its key no longer has a row.
    readRow(rowIndex) {
      const key = keys[rowIndex];
      return key ? findEmbedding(scope, key, getRow(vectors, rowIndex)) : null;
    },
  });
  return true;
}

export function createPhraseIndex({
  config,
  database,
  embeddings,
  logger,
}: PhraseIndexDependencies): PhraseIndex {
  const updatesByUserId = new Map<string, Promise<void>>();
  const matricesByUserId = new LRUCache<string, PhraseMatrix[]>({
    maxSize: MAX_CACHED_ROW_COUNT,
    // A size must be positive.
    sizeCalculation: matrices =>
      matrices.reduce((sum, {keys}) => sum + keys.length, 1),
  });
  const queuedUserIds = new Set<string>();
  let lastQueuedUpdate = Promise.resolve();
  let isClosed = false;

  async function embedAllChanges(userId: string): Promise<void> {
    const scope = {config, database, userId};
    let hasChanges = true;
    while (hasChanges && !isClosed && !isStorageFull(scope)) {
      hasChanges = await embedChangedPhrases(scope, embeddings);
    }
  }

  function updateEmbeddings(userId: string): Promise<void> {
    const update =
      updatesByUserId.get(userId) ??
      embedAllChanges(userId).finally(() => updatesByUserId.delete(userId));
    updatesByUserId.set(userId, update);
    return update;
  }

  /** Queued updates run one at a time, because each running one takes time slices from requests. */
  async function updateInQueue(userId: string): Promise<void> {
    const scope = {config, database, userId};
    if (
      queuedUserIds.has(userId) ||
      !hasFullPageOfChanges(scope, embeddings.getVersion()) ||
      isStorageFull(scope)
    ) {
      return;
    }
    queuedUserIds.add(userId);
    const update = lastQueuedUpdate
      .then(yieldToRequests)
      .then(() => updateEmbeddings(userId))
      .finally(() => queuedUserIds.delete(userId));
    lastQueuedUpdate = update.catch(() => undefined);
    await update;
  }

  async function loadMatrices(userId: string): Promise<PhraseMatrix[]> {
    const yieldIfDue = createTimeSlicer();
    const matrices = [...(matricesByUserId.get(userId) ?? [])];
    while (loadNextMatrix({database, userId}, matrices)) {
      await yieldIfDue();
    }
    matricesByUserId.set(userId, matrices);
    return matrices;
  }

  return {
    async findSimilarLemmas(userId, center) {
      await updateEmbeddings(userId);
      const matrices = await loadMatrices(userId);
      // One of them can be the center itself.
      return searchMatrices(
        embeddings.embedTerm(center),
        matrices,
        MAX_NEIGHBOR_COUNT + 1,
      );
    },
    enqueueUpdate(userId) {
      updateInQueue(userId).catch((error: unknown) =>
        logger.error({err: error}, 'Embedding Phrases failed'),
      );
    },
    waitUntilIdle: () => lastQueuedUpdate,
    async close() {
      isClosed = true;
      await Promise.allSettled([lastQueuedUpdate, ...updatesByUserId.values()]);
    },
  };
}
