import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {
  Button,
  type IconComponent,
  ListGroup,
  ListRow,
  Notice,
} from '@ui/components';
import {Sheet} from '@ui/overlays';
import type {Tone} from '@ui/theme';
import {useAccount} from '@core/services';
import type {SyncStatus} from '@core/sync';

import {useSyncNow} from '../logic/mutations';
import {formatSyncTime, getSyncState, type SyncState} from '../logic/syncState';

const BADGES: Record<SyncState, {icon: IconComponent; tone: Tone}> = {
  synced: {icon: CloudCheck, tone: 'neutral'},
  syncing: {icon: RefreshCw, tone: 'neutral'},
  pending: {icon: CloudUpload, tone: 'neutral'},
  offline: {icon: CloudOff, tone: 'yellow'},
  incomplete: {icon: CloudAlert, tone: 'coral'},
  storageFull: {icon: CloudAlert, tone: 'coral'},
  failed: {icon: CloudAlert, tone: 'coral'},
};

function SyncDetails({status}: {status: SyncStatus}) {
  const {t} = useTranslation('settings');
  const syncNow = useSyncNow();
  const state = getSyncState(status);
  const {lastSyncedAt, pendingChangeCount, rejectedChangeCount} = status;
  return (
    <>
      <Notice {...BADGES[state]} message={t(`sync.message.${state}`)} />
      <ListGroup>
        <ListRow
          label={t('sync.lastSynced')}
          value={formatSyncTime(t, lastSyncedAt)}
        />
        <ListRow
          testID="unsent-changes-row"
          label={t('sync.unsent')}
          value={
            pendingChangeCount > 0
              ? t('sync.changeCount', {count: pendingChangeCount})
              : t('sync.none')
          }
        />
        {rejectedChangeCount > 0 && (
          <ListRow
            testID="rejected-changes-row"
            label={t('sync.rejected')}
            value={t('sync.changeCount', {count: rejectedChangeCount})}
          />
        )}
      </ListGroup>
      <Button
        label={t('sync.syncNow')}
        icon={RefreshCw}
        isLoading={syncNow.isPending}
        onPress={() => syncNow.mutate()}
      />
    </>
  );
}

export function SyncRow() {
  const {t} = useTranslation('settings');
  const status = useStore(useAccount().syncEngine.store);
  const state = getSyncState(status);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...BADGES[state]}
        testID="sync-row"
        label={t('sync.label')}
        value={t(`sync.state.${state}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('sync.label')} onClose={() => setIsOpen(false)}>
          <SyncDetails status={status} />
        </Sheet>
      )}
    </>
  );
}
