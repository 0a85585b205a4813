import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {Notice, useAnnouncement} from '@ui/components';
import {useSessionState} from '@core/services';

export function MembersOnlyNotice() {
  const {t} = useTranslation('export');
  const session = useSessionState();
  const isExpired =
    session.status === 'signedIn' && Boolean(session.user.memberUntil);
  const message = t(isExpired ? 'locked.expired' : 'locked.message');
  useAnnouncement(message);
  return <Notice icon={Lock} message={message} />;
}
