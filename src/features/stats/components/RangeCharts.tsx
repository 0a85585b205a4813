import BookOpen from 'lucide-react-native/icons/book-open';
import Headphones from 'lucide-react-native/icons/headphones';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow, StatTiles} from '@ui/components';
import {type Stats, type StatsRange, summarizeRange} from '@core/activity';

import {
  buildForecastChart,
  buildRetentionChart,
  buildReviewChart,
  buildSavedChart,
  buildTimeChart,
  formatRetention,
} from '../logic/buildCharts';
import {formatDuration} from '../logic/labels';
import {BarChart} from './BarChart';
import {CalendarChart} from './CalendarChart';
import {PercentChart} from './PercentChart';

export function RangeCharts({stats, range}: {stats: Stats; range: StatsRange}) {
  const {t} = useTranslation('stats');
  const summary = summarizeRange(stats, range);
  const {totals} = summary;
  const rangeName = t(`rangeName.${range}`);
  const tiles = [
    {
      name: 'streak',
      value: t('number', {value: stats.streak.dayCount}),
      color: 'coral-text',
    },
    {
      name: 'phrases',
      value: t('number', {value: stats.phraseCount}),
      color: 'text',
    },
    {name: 'retention', value: formatRetention(t, totals), color: 'primary'},
  ] as const;
  return (
    <>
      <StatTiles
        tiles={tiles.map(tile => ({...tile, label: t(`tiles.${tile.name}`)}))}
      />
      <BarChart chart={buildReviewChart(t, summary)} />
      <CalendarChart stats={stats} summary={summary} />
      <ListGroup>
        <ListRow
          testID="listening-total"
          icon={Headphones}
          tone="coral"
          label={t('time.listeningTotal', {rangeName})}
          value={formatDuration(t, totals.listeningMs)}
        />
        <ListRow
          testID="reading-total"
          icon={BookOpen}
          tone="accent"
          label={t('time.readingTotal', {rangeName})}
          value={formatDuration(t, totals.readingMs)}
        />
      </ListGroup>
      <BarChart chart={buildTimeChart(t, summary)} />
      <PercentChart chart={buildRetentionChart(t, summary)} />
      <BarChart chart={buildSavedChart(t, summary)} />
      <BarChart chart={buildForecastChart(t, stats.forecast)} />
    </>
  );
}
