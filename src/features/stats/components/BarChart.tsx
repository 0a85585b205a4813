import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';

import {useTheme} from '@ui/theme';

import {type Chart, getAxisMaximum, sumValues} from '../logic/chart';
import {formatBarValue} from '../logic/labels';
import type {Scale} from './Plot';
import {PlotCard} from './PlotCard';

const BAR_SHARE = 0.66;
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 3;
const MAX_RADIUS = 8;

/** Stacks the chart's series from the first one up. */
export function BarChart({chart}: {chart: Chart}) {
  const {colors} = useTheme();
  const {t} = useTranslation('stats');
  const maxTotal = Math.max(
    ...chart.points.map(point => sumValues(point.values)),
  );

  // Each bar reaches the baseline and covers the taller one behind it, so every top is rounded.
  function renderMarks({slotWidth, getX, getY}: Scale) {
    const width = Math.min(slotWidth * BAR_SHARE, MAX_BAR_WIDTH);
    return chart.points.flatMap(({label, values}, pointIndex) =>
      chart.series
        .map(({color}, seriesIndex) => {
          const top = getY(sumValues(values.slice(0, seriesIndex + 1)));
          const height = Math.max(getY(0) - top, MIN_BAR_HEIGHT);
          return (
            values[seriesIndex] !== 0 && (
              <Rect
                key={`${label} ${color}`}
                x={getX(pointIndex) - width / 2}
                y={getY(0) - height}
                width={width}
                height={height}
                rx={Math.min(MAX_RADIUS, width / 3, height / 2)}
                fill={colors[color]}
              />
            )
          );
        })
        .reverse(),
    );
  }

  return (
    <PlotCard
      chart={chart}
      isEmpty={maxTotal === 0}
      domain={[0, getAxisMaximum(maxTotal)]}
      formatValue={value => formatBarValue(t, value)}
      renderMarks={renderMarks}
    />
  );
}
