import {StackActions, useNavigation} from '@react-navigation/native';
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
  QueryFallback,
  ScreenFooter,
  ScreenScrollView,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ReviewScope, ReviewSummary} from '@core/corpus';

import {formatNextDue} from '../logic/labels';
import {useReviewResults, useReviewSummary} from '../logic/queries';
import {DoubleTapGuard} from './DoubleTapGuard';
import {DownloadNotice} from './DownloadNotice';
import {MissedPhrases, ResultFigures} from './SessionResults';

/** Offers the Cards outside the finished scope. */
function ContinueButton() {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const count = useReviewSummary().data?.remainingCount ?? 0;
  if (count === 0) {
    return null;
  }
  return (
    <Button
      testID="continue-review-button"
      variant="secondary"
      label={t('session.continue', {count})}
      style={tw`mb-2`}
      onPress={() => navigation.dispatch(StackActions.replace('ReviewSession'))}
    />
  );
}

interface Props {
  summary: ReviewSummary;
  scope?: ReviewScope;
}

export function SessionFinished({summary, scope}: Props) {
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const resultsQuery = useReviewResults(scope);
  const results = resultsQuery.data;
  if (!results) {
    return <QueryFallback query={resultsQuery} />;
  }

  const {reviewedCount, waitingNewCount} = summary;
  const hasResults = results.cardCount > 0;
  const {icon, ...texts} = hasResults
    ? {
        icon: PartyPopper,
        title: t(scope ? `scope.done.${scope.kind}` : 'today.done'),
        message: t('session.reviewed', {
          count: reviewedCount,
          minutes: Math.max(Math.round(results.durationMs / 60_000), 1),
        }),
      }
    : {
        icon: Layers,
        title: t('session.emptyTitle'),
        message: t('session.emptyMessage'),
      };
  return (
    <>
      <ScreenScrollView testID="session-finished">
        <EmptyState
          {...texts}
          illustration={<IconBadge icon={icon} tone="yellow" size="large" />}
        >
          {hasResults && <ResultFigures results={results} />}
          <DownloadNotice />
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
          <MissedPhrases phrases={results.missedPhrases} />
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <DoubleTapGuard>
          {scope && <ContinueButton />}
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
