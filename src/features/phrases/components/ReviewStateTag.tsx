import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';

import {ActionTag, Tag} from '@ui/components';
import type {Card} from '@core/corpus';
import {getDaysUntilDue, getLocalTime} from '@core/scheduler';

import {useResumeCard} from '../logic/useResumeCard';

function getReviewState(card: Card, daysUntilDue: number) {
  if (card.isPrioritized) {
    return 'prioritized';
  }
  if (card.schedule.state !== 'review') {
    return card.schedule.state;
  }
  return daysUntilDue === 0 ? 'due' : 'scheduled';
}

export function ReviewStateTag({card}: {card: Card | null}) {
  const {t} = useTranslation(['phrases', 'review']);
  const resumeCard = useResumeCard();
  if (!card) {
    return <Tag label={t('filter.suggested')} />;
  }
  if (card.isSuspended) {
    return (
      <ActionTag
        icon={CirclePause}
        label={t('reviewState.suspended')}
        actionLabel={t('review:suspended.resume')}
        onPress={() => resumeCard(card.phraseId)}
      />
    );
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
