import Inbox from 'lucide-react-native/icons/inbox';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Notice} from '@ui/components';
import {useServices} from '@core/services';

/** Says that what another app has sent is kept until after sign-in. */
export function PendingShareNotice() {
  const {t} = useTranslation('incoming');
  const hasShare = useStore(
    useServices().platform.shareInbox.store,
    ({files, texts}) => files.length + texts.length > 0,
  );
  return hasShare ? (
    <Notice icon={Inbox} tone="accent" message={t('signInFirst')} />
  ) : null;
}
