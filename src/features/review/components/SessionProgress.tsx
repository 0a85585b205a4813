import {useTranslation} from 'react-i18next';

import {ProgressBar, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ReviewSummary} from '@core/corpus';

/** The position in the whole study day, so that an interrupted session continues its count. */
export function SessionProgress({summary}: {summary: ReviewSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const {reviewedCount, remainingCount} = summary;
  const total = reviewedCount + remainingCount;
  return (
    <>
      <ProgressBar
        label={t('session.progress')}
        progress={remainingCount > 0 ? reviewedCount / total : 1}
        style={tw`mr-1.5 h-2.5 flex-1`}
      />
      <Text testID="session-position" variant="caption" color="text-muted">
        {t('session.position', {
          position: Math.min(reviewedCount + 1, total),
          total,
        })}
      </Text>
    </>
  );
}
