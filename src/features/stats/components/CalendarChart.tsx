import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {RangeSummary, Stats} from '@core/activity';

import {buildCalendarChart, formatCalendarTexts} from '../logic/buildCharts';
import {buildWeeks} from '../logic/calendar';
import {describePoint} from '../logic/chart';
import {formatDate} from '../logic/labels';
import {CalendarGrid, LEVEL_FILLS} from './CalendarGrid';
import {ChartCard} from './ChartCard';

const RECENT_WEEK_COUNT = 16;
const HALF_YEAR_WEEK_COUNT = 27;

function LevelLegend() {
  const {tw} = useTheme();
  const {t} = useTranslation('stats');
  return (
    <View style={tw`flex-row items-center justify-end gap-1`}>
      <Text variant="caption" color="text-muted">
        {t('calendar.less')}
      </Text>
      {LEVEL_FILLS.map(({color, opacity}, level) => (
        <View
          key={level}
          style={[tw`size-3 rounded-[4px] bg-${color}`, {opacity}]}
        />
      ))}
      <Text variant="caption" color="text-muted">
        {t('calendar.more')}
      </Text>
    </View>
  );
}

/** A year takes two grids, so that its cells stay large enough to tell apart. */
function buildGrids({days}: Stats, {range}: RangeSummary) {
  if (range !== 'year') {
    return [buildWeeks(days, RECENT_WEEK_COUNT)];
  }
  const weeks = buildWeeks(days, 2 * HALF_YEAR_WEEK_COUNT);
  return [
    weeks.slice(0, HALF_YEAR_WEEK_COUNT),
    weeks.slice(HALF_YEAR_WEEK_COUNT),
  ];
}

export function CalendarChart({
  stats,
  summary,
}: {
  stats: Stats;
  summary: RangeSummary;
}) {
  const {t} = useTranslation('stats');
  const [selectedDay, setSelectedDay] = useState<number | null>(null);
  const chart = buildCalendarChart(t, summary, stats.streak.longestDayCount);
  const day = stats.days.find(({studyDay}) => studyDay === selectedDay);

  const renderPlot = (width: number) => (
    <>
      {buildGrids(stats, summary).map((weeks, index) => (
        <CalendarGrid
          key={index}
          weeks={weeks}
          width={width}
          selectedDay={selectedDay}
          onSelect={studyDay =>
            setSelectedDay(studyDay === selectedDay ? null : studyDay)
          }
        />
      ))}
      <LevelLegend />
    </>
  );

  return (
    <ChartCard
      chart={chart}
      selectionText={
        day &&
        describePoint(chart, {
          label: formatDate(t, 'day', day.studyDay),
          texts: formatCalendarTexts(t, day),
        })
      }
      renderPlot={renderPlot}
    />
  );
}
