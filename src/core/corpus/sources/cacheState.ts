import type {Database} from '@core/db';

/** Whether this device has the Source's file. `cached` means verified and prepared. */
export type CacheState = 'none' | 'downloading' | 'cached' | 'failed';

/** Why the download of a `failed` file, or the upload of a `cached` one, stopped. */
export type TransferError =
  | 'network'
  | 'server'
  | 'corrupt'
  | 'diskFull'
  | 'fileTooLarge'
  | 'linkExpired'
  | 'storageLimit'
  | 'cancelled'
  /** With `none`: the file was on this device or on the server, and is gone. */
  | 'lost';

export async function setCacheState(
  database: Database,
  sourceId: string,
  cacheState: CacheState,
  transferError: TransferError | null = null,
): Promise<void> {
  await database.write(transaction =>
    transaction.modify(
      'sources',
      'UPDATE sources SET cache_state = ?, transfer_error = ? WHERE id = ?',
      [cacheState, transferError, sourceId],
    ),
  );
}
