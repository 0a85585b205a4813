import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';

import {
  QueryFallback,
  Screen,
  ScreenScrollView,
  TabHeader,
} from '@ui/components';
import type {ReviewSummary} from '@core/corpus';
import {usePullToSync} from '@core/services';

import {AllDoneCard} from '../components/AllDoneCard';
import {DayOverview} from '../components/DayOverview';
import {NoCardsState} from '../components/NoCardsState';
import {QueueCard} from '../components/QueueCard';
import {useReviewSummary} from '../logic/queries';

function ReviewContent({summary}: {summary: ReviewSummary}) {
  if (summary.daysUntilNextCard === null) {
    return <NoCardsState />;
  }
  return (
    <>
      {summary.remainingCount > 0 ? (
        <QueueCard summary={summary} />
      ) : (
        <AllDoneCard summary={summary} />
      )}
      <DayOverview summary={summary} />
    </>
  );
}

export function ReviewScreen() {
  const {t} = useTranslation();
  const summaryQuery = useReviewSummary();
  const pullToSync = usePullToSync();
  return (
    <Screen testID="review-screen">
      <TabHeader title={t('tabs.Review')} />
      {summaryQuery.data ? (
        <ScreenScrollView refreshControl={<RefreshControl {...pullToSync} />}>
          <ReviewContent summary={summaryQuery.data} />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </Screen>
  );
}
