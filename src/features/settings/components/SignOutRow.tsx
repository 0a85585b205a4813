import {useMutation} from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {ListRow} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useAccount, useServices} from '@core/services';

export function SignOutRow() {
  const {t} = useTranslation('settings');
  const {session} = useServices();
  const unsentCount = useStore(
    useAccount().syncEngine.store,
    status => status.pendingChangeCount,
  );
  const signOut = useMutation({mutationFn: () => session.signOut()});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        label={t('signOut.label')}
        icon={LogOut}
        accessory={null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          isDestructive
          title={t('signOut.title')}
          message={
            unsentCount > 0
              ? t('signOut.unsentMessage', {count: unsentCount})
              : t('signOut.message')
          }
          confirmLabel={t('signOut.label')}
          isConfirming={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
