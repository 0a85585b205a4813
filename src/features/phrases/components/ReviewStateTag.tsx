import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';

import {Tag} from '@ui/components';
import type {Card} from '@core/corpus';
import {getDaysUntilDue, getLocalTime} from '@core/scheduler';

function getReviewState(card: Card, daysUntilDue: number) {
  if (card.isSuspended) {
    return 'suspended';
  }
  if (card.isPrioritized) {
    return 'prioritized';
  }
  if (card.schedule.state !== 'review') {
    return card.schedule.state;
  }
  return daysUntilDue === 0 ? 'due' : 'scheduled';
}

export function ReviewStateTag({card}: {card: Card | null}) {
  const {t} = useTranslation('phrases');
  if (!card) {
    return <Tag label={t('filter.suggested')} />;
  }
  const count = getDaysUntilDue(card.schedule, getLocalTime(Date.now()));
  return (
    <Tag
      tone="accent"
      icon={Clock}
      label={t(`reviewState.${getReviewState(card, count)}`, {count})}
    />
  );
}
