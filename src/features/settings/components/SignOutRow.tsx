import {useMutation} from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {ListRow, Notice} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useAccount, useServices} from '@core/services';

import {useUnsentSourceCount} from '../logic/accountQueries';

function SignOutDialog({onCancel}: {onCancel(): void}) {
  const {t} = useTranslation('settings');
  const {session} = useServices();
  const {syncEngine, requestQueue} = useAccount();
  const changeCount =
    useStore(syncEngine.store, status => status.pendingChangeCount) +
    requestQueue.listPending('updateUser').length;
  const {data: sourceCount = 0} = useUnsentSourceCount();
  const signOut = useMutation({mutationFn: () => session.signOut()});
  return (
    <Dialog
      isDestructive={changeCount + sourceCount > 0}
      title={t('signOut.title')}
      message={t(
        changeCount + sourceCount > 0
          ? 'signOut.unsentMessage'
          : 'signOut.message',
      )}
      confirmLabel={t('signOut.label')}
      isConfirming={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    >
      {changeCount > 0 && (
        <Notice
          icon={CloudAlert}
          message={t('signOut.unsentChanges', {count: changeCount})}
        />
      )}
      {sourceCount > 0 && (
        <Notice
          icon={CloudAlert}
          message={t('signOut.unsentSources', {count: sourceCount})}
        />
      )}
    </Dialog>
  );
}

export function SignOutRow() {
  const {t} = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={t('signOut.label')}
        icon={LogOut}
        accessory={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SignOutDialog onCancel={() => setIsOpen(false)} />}
    </>
  );
}
