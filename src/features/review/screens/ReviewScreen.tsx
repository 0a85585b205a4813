import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';

import {DailyTasks, StatsHeaderActions} from '@features/stats';
import {
  QueryFallback,
  Screen,
  ScreenScrollView,
  TabHeader,
} from '@ui/components';
import type {ReviewSummary} from '@core/corpus';
import {usePullToSync} from '@core/services';

import {AllDoneCard} from '../components/AllDoneCard';
import {DownloadNotice} from '../components/DownloadNotice';
import {NoCardsState} from '../components/NoCardsState';
import {QueueCard} from '../components/QueueCard';
import {QueueOptions} from '../components/QueueOptions';
import {useReviewSummary, useSuspendedCount} from '../logic/queries';

interface ContentProps {
  summary: ReviewSummary;
  suspendedCount: number;
}

function ReviewContent({summary, suspendedCount}: ContentProps) {
  if (summary.daysUntilNextCard === null && suspendedCount === 0) {
    return (
      <>
        <NoCardsState />
        <DailyTasks />
      </>
    );
  }
  return (
    <>
      <DownloadNotice />
      {summary.remainingCount > 0 ? (
        <QueueCard summary={summary} />
      ) : (
        <AllDoneCard summary={summary} />
      )}
      <DailyTasks />
      <QueueOptions
        waitingNewCount={summary.waitingNewCount}
        suspendedCount={suspendedCount}
      />
    </>
  );
}

export function ReviewScreen() {
  const {t} = useTranslation();
  const {data: suspendedCount = 0} = useSuspendedCount();
  const summaryQuery = useReviewSummary();
  const pullToSync = usePullToSync();
  return (
    <Screen testID="review-screen">
      <TabHeader title={t('tabs.Review')}>
        <StatsHeaderActions />
      </TabHeader>
      {summaryQuery.data ? (
        <ScreenScrollView refreshControl={<RefreshControl {...pullToSync} />}>
          <ReviewContent
            summary={summaryQuery.data}
            suspendedCount={suspendedCount}
          />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={summaryQuery} />
      )}
    </Screen>
  );
}
