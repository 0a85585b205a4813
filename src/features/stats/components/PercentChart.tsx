import {useTranslation} from 'react-i18next';
import {Circle, Polygon, Polyline} from 'react-native-svg';

import {useTheme} from '@ui/theme';

import type {Chart} from '../logic/chart';
import {hasValueLabels, type Scale} from './Plot';
import {PlotCard} from './PlotCard';

const AXIS_STEP = 20;
const MAX_DOT_RADIUS = 4;

/** A line through the points that have a value, from 0 to 100. */
export function PercentChart({chart}: {chart: Chart}) {
  const {colors} = useTheme();
  const {t} = useTranslation('stats');
  const percents = chart.points.flatMap(point => point.values);
  const stepBelowLowest =
    (Math.round(Math.min(...percents) / AXIS_STEP) - 1) * AXIS_STEP;
  // On a shortened axis, the line is steep enough to cross the labels.
  const minimum = hasValueLabels(chart.points)
    ? 0
    : Math.max(stepBelowLowest, 0);

  function renderMarks({slotWidth, getX, getY}: Scale) {
    const dots = chart.points.flatMap(({values}, index) =>
      values.map(value => ({cx: getX(index), cy: getY(value)})),
    );
    const line = dots.map(({cx, cy}) => `${cx},${cy}`).join(' ');
    const bottom = getY(minimum);
    return (
      <>
        <Polygon
          points={`${dots[0]?.cx},${bottom} ${line} ${dots.at(-1)?.cx},${bottom}`}
          fill={colors.accent}
          fillOpacity={0.16}
        />
        <Polyline
          points={line}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {dots.map(dot => (
          <Circle
            key={dot.cx}
            {...dot}
            r={Math.min(slotWidth / 4, MAX_DOT_RADIUS)}
            fill={colors.primary}
          />
        ))}
      </>
    );
  }

  return (
    <PlotCard
      chart={chart}
      isEmpty={percents.length === 0}
      domain={[minimum, 100]}
      formatValue={value => t('percent', {value})}
      renderMarks={renderMarks}
    />
  );
}
