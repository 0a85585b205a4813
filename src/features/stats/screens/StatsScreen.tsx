import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';

import {
  Button,
  EmptyState,
  IconBadge,
  Pill,
  QueryFallback,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {STATS_RANGES, type StatsRange} from '@core/activity';
import type {ScreenProps} from '@core/navigation';
import {usePullToSync} from '@core/services';

import {RangeCharts} from '../components/RangeCharts';
import {useStatsQuery} from '../logic/queries';

export function StatsScreen({navigation}: ScreenProps<'Stats'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('stats');
  const [selectedRange, setSelectedRange] = useState<StatsRange>('week');
  const statsQuery = useStatsQuery();
  const pullToSync = usePullToSync();
  const stats = statsQuery.data;
  return (
    <Screen testID="stats-screen">
      <StackHeader title={t('title')} />
      {stats?.hasData && (
        <View style={tw`-mt-2 flex-row flex-wrap gap-x-2 px-4`}>
          {STATS_RANGES.map(range => (
            <Pill
              key={range}
              label={t(`range.${range}`)}
              isSelected={range === selectedRange}
              style={tw`grow`}
              onPress={() => setSelectedRange(range)}
            />
          ))}
        </View>
      )}
      {stats ? (
        <ScreenScrollView refreshControl={<RefreshControl {...pullToSync} />}>
          {stats.hasData ? (
            <RangeCharts stats={stats} range={selectedRange} />
          ) : (
            <EmptyState
              illustration={
                <IconBadge icon={ChartColumns} tone="accent" size="large" />
              }
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button
                label={t('empty.action')}
                onPress={() => navigation.popTo('Tabs', {screen: 'Library'})}
              />
            </EmptyState>
          )}
        </ScreenScrollView>
      ) : (
        <QueryFallback query={statsQuery} />
      )}
    </Screen>
  );
}
