import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {Notice} from '@ui/components';
import {useAccount} from '@core/services';

/** Renders nothing once this device has pulled everything. */
export function DownloadNotice() {
  const {t} = useTranslation('review');
  const isFirstDownload = useStore(
    useAccount().syncEngine.store,
    status => status.isFirstDownload,
  );
  return isFirstDownload ? (
    <Notice
      tone="neutral"
      icon={CloudDownload}
      message={t('empty.downloading')}
    />
  ) : null;
}
