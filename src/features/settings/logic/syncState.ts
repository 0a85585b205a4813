import dayjs from 'dayjs';
import type {TFunction} from 'i18next';

import type {SyncStatus} from '@core/sync';

export type SyncState =
  Exclude<SyncStatus['phase'], 'idle'> | 'pending' | 'incomplete' | 'synced';

export function getSyncState(status: SyncStatus): SyncState {
  if (status.phase !== 'idle') {
    return status.phase;
  }
  if (status.isStorageFull) {
    return 'storageFull';
  }
  if (status.pendingChangeCount > 0 || status.lastSyncedAt === null) {
    return 'pending';
  }
  return status.rejectedChangeCount > 0 ? 'incomplete' : 'synced';
}

export function formatSyncTime(
  t: TFunction<'settings'>,
  syncedAt: number | null,
): string {
  if (syncedAt === null) {
    return t('sync.never');
  }
  const time = dayjs(syncedAt);
  return time.isSame(dayjs(), 'day')
    ? t('sync.today', {time: time.format('HH:mm')})
    : time.format(t('sync.dateFormat'));
}
