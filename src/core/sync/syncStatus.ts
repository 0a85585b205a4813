import type {Queryable} from '@core/db';

export interface SyncStatus {
  /** `offline` means that the server could not be reached. It, `storageFull` and `failed` are retried. */
  phase: 'idle' | 'syncing' | 'offline' | 'storageFull' | 'failed';
  /** True if the account takes no new Source. In phase `storageFull` it takes no change at all. */
  isStorageFull: boolean;
  /** The entries of the change log. One entry is one edit or one batch of rows. */
  pendingChangeCount: number;
  /** The changes that the server found invalid, which exist only on this device. */
  rejectedChangeCount: number;
  lastSyncedAt: number | null;
  /** True until this device has pulled everything once. Always false for a guest. */
  isFirstDownload: boolean;
}

type StoredStatus = Omit<
  SyncStatus,
  'phase' | 'isStorageFull' | 'isFirstDownload'
>;

export async function readStoredStatus(
  database: Queryable,
): Promise<StoredStatus> {
  const status = await database.selectOne<StoredStatus>(
    `SELECT last_synced_at AS lastSyncedAt,
       (SELECT count(*) FROM changes) AS pendingChangeCount,
       (SELECT count(*) FROM rejected_changes) AS rejectedChangeCount
     FROM sync_state`,
  );
  if (!status) {
    throw new Error('Table sync_state has no row');
  }
  return status;
}
