import {useNavigation} from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';

import {type IconComponent, ListGroup, ListRow} from '@ui/components';
import type {ReviewScope} from '@core/corpus';

import {formatQueueState} from '../logic/labels';
import {useReviewSummary} from '../logic/queries';

interface Props {
  scope: ReviewScope;
  label: string;
  icon: IconComponent;
}

/** Shows today's queue of `scope`, and starts it unless it is empty. */
export function ScopeRow({scope, label, icon}: Props) {
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const summary = useReviewSummary(scope).data;
  const hasQueue = Boolean(summary?.remainingCount);
  return (
    <ListRow
      testID="review-scope"
      label={label}
      icon={icon}
      tone={hasQueue ? 'accent' : 'neutral'}
      description={summary ? formatQueueState(t, summary) : '…'}
      onPress={
        hasQueue
          ? () => navigation.navigate('ReviewSession', {scope})
          : undefined
      }
    />
  );
}

/** The entry for Source detail. It is absent while the Source has no Card. */
export function SourceReviewEntry({sourceId}: {sourceId: string}) {
  const {t} = useTranslation('review');
  const scope: ReviewScope = {kind: 'source', id: sourceId};
  const summary = useReviewSummary(scope).data;
  if (!summary || summary.daysUntilNextCard === null) {
    return null;
  }
  return (
    <ListGroup>
      <ScopeRow scope={scope} label={t('scope.start.source')} icon={Layers} />
    </ListGroup>
  );
}
