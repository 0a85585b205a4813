import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {IconBadge} from './IconBadge';

export function ErrorState({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={<IconBadge icon={CircleAlert} tone="coral" size="large" />}
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
    >
      <Button label={t('retry')} icon={RotateCw} onPress={() => onRetry()} />
    </EmptyState>
  );
}
