import {createSerialQueue, throwIfAborted} from '@core/async';
import type {Database} from '@core/db';
import {ImportError, removeExtension} from '@core/formats';
import type {PickedFile} from '@core/platform';

import {selectCount} from '../selectCount';
import {countSources} from '../sources/queries';
import {insertSource, type NewSource} from './storeDocument';

export interface SourceLimit {
  getMaxCount(): number;
  /** Resolves with whether the limit was lifted for the Source named `title`. */
  requestUpgrade(title: string): Promise<boolean>;
}

/** Makes an import at the limit wait for an upgrade. Without `limit`, none waits. */
export function createLimitGuard(database: Database, limit?: SourceLimit) {
  // Parallel imports must not both take the last free slot.
  const enqueueInsert = createSerialQueue();

  async function isAtLimit(): Promise<boolean> {
    return (await countSources(database)) >= (limit?.getMaxCount() ?? Infinity);
  }

  async function requireUpgrade(title: string, signal?: AbortSignal) {
    throwIfAborted(signal);
    const isUpgraded = await limit?.requestUpgrade(title);
    throwIfAborted(signal);
    if (!isUpgraded) {
      throw new ImportError(
        'sourceLimit',
        `The account is at its limit of ${limit?.getMaxCount()} Sources.`,
      );
    }
  }

  return {
    /** Runs before the copy, which can take minutes. */
    async requireCapacity({name, size}: PickedFile, signal?: AbortSignal) {
      if (!(await isAtLimit())) {
        return;
      }
      // A file that restores an existing Source needs no slot.
      const sameSizeCount = await selectCount(
        database,
        "sources WHERE is_deleted = 0 AND file ->> 'size' = ?",
        [size],
      );
      if (sameSizeCount === 0) {
        await requireUpgrade(removeExtension(name) || name, signal);
      }
    },

    async insertWithinLimit(source: NewSource, signal?: AbortSignal) {
      const isInserted = await enqueueInsert(async () => {
        if (await isAtLimit()) {
          return false;
        }
        await insertSource(database, source);
        return true;
      });
      if (!isInserted) {
        await requireUpgrade(source.title, signal);
        await insertSource(database, source);
      }
    },
  };
}
