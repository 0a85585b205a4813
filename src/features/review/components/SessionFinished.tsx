import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Layers from 'lucide-react-native/icons/layers';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  ListGroup,
  ListRow,
  ScreenFooter,
  ScreenScrollView,
} from '@ui/components';
import type {ReviewSummary} from '@core/corpus';

import {formatNextDue} from '../logic/labels';
import {DoubleTapGuard} from './DoubleTapGuard';

export function SessionFinished({summary}: {summary: ReviewSummary}) {
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const {reviewedCount, waitingNewCount} = summary;
  return (
    <>
      <ScreenScrollView testID="session-finished">
        <EmptyState
          illustration={
            <IconBadge icon={PartyPopper} tone="yellow" size="large" />
          }
          title={t('today.done')}
          message={t('session.reviewed', {count: reviewedCount})}
        >
          <ListGroup>
            <ListRow
              icon={CalendarClock}
              tone="accent"
              label={formatNextDue(t, summary)}
            />
            {waitingNewCount > 0 && (
              <ListRow
                icon={Layers}
                tone="yellow"
                label={t('waitingNewCards', {count: waitingNewCount})}
              />
            )}
          </ListGroup>
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <DoubleTapGuard>
          <Button
            testID="finish-review-button"
            label={t('session.finish')}
            onPress={() => navigation.goBack()}
          />
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}
