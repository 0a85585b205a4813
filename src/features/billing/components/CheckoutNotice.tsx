import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import {useTranslation} from 'react-i18next';

import {Notice, useAnnouncement} from '@ui/components';
import {useServices} from '@core/services';

import type {CheckoutStatus} from '../logic/useCheckout';

const INFORMATION = {icon: Info, tone: 'neutral'} as const;
const WAITING = {icon: Hourglass, tone: 'accent'} as const;
const FAILURE = {icon: CircleAlert, tone: 'coral'} as const;
const NO_STORE = {icon: Store, tone: 'yellow'} as const;
const APPEARANCES = {
  cancelled: INFORMATION,
  inactive: INFORMATION,
  pending: WAITING,
  timeout: WAITING,
  unverified: WAITING,
  storeUnavailable: NO_STORE,
  storeNotConfigured: NO_STORE,
  serverUnavailable: {icon: CloudOff, tone: 'yellow'},
  storeFailed: FAILURE,
  restoreFailed: FAILURE,
  invalidReceipt: FAILURE,
  ownedByAnotherAccount: FAILURE,
} as const;

export function CheckoutNotice({status}: {status: CheckoutStatus}) {
  const {t} = useTranslation('billing');
  const {name} = useServices().platform.storeClient;
  const message =
    status === 'storeUnavailable'
      ? t(`storeUnavailable.${name}`)
      : t(`status.${status}`, {store: t(`stores.${name}`)});
  useAnnouncement(message);
  return <Notice {...APPEARANCES[status]} message={message} />;
}
