import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';

import {Notice} from '@ui/components';

import {getFeedErrorCode, getFeedErrorMessage} from '../logic/labels';

const FEED_GONE_CODES = ['notFound', 'notFeed', 'noEpisodes', 'mediaFile'];

export function RefreshFailure({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): void;
}) {
  const {t} = useTranslation('podcasts');
  const code = getFeedErrorCode(error);
  if (code === 'offline') {
    return <Notice icon={CloudOff} message={t('offline')} />;
  }
  return (
    <Notice
      icon={CircleAlert}
      tone="coral"
      message={
        FEED_GONE_CODES.includes(code)
          ? t('feedGone')
          : getFeedErrorMessage(t, error)
      }
      action={{label: t('refresh'), onPress: onRetry}}
    />
  );
}
