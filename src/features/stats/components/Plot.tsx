import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';

import {Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

import {WEEK_LENGTH} from '../logic/calendar';
import {type ChartPoint, sumValues} from '../logic/chart';
import {CHARACTER_WIDTH, PlotText} from './PlotText';

const HEIGHT = 168;
const TOP = 20;
const BOTTOM = HEIGHT - 22;
const LABEL_GAP = 8;

export interface Scale {
  /** The width that each point has. */
  slotWidth: number;
  getX(pointIndex: number): number;
  getY(value: number): number;
}

export interface PlotStyle {
  domain: [minimum: number, maximum: number];
  formatValue(value: number): string;
  renderMarks(scale: Scale): ReactNode;
}

interface Props extends PlotStyle {
  points: ChartPoint[];
  width: number;
  selectedIndex: number;
  onSelect(pointIndex: number): void;
}

/** A week has a label on each value, and a longer range has grid lines. */
export function hasValueLabels(points: ChartPoint[]): boolean {
  return points.length <= WEEK_LENGTH;
}

/** The axes and labels around a chart's marks. */
export function Plot({
  points,
  width,
  domain: [minimum, maximum],
  selectedIndex,
  formatValue,
  renderMarks,
  onSelect,
}: Props) {
  const {tw, colors} = useTheme();
  const hasGrid = !hasValueLabels(points);
  const gridValues = hasGrid ? [minimum, (minimum + maximum) / 2, maximum] : [];
  const left = hasGrid
    ? formatValue(maximum).length * CHARACTER_WIDTH + LABEL_GAP + 2
    : 0;
  const slotWidth = (width - left) / points.length;
  const getX = (pointIndex: number) => left + (pointIndex + 0.5) * slotWidth;
  const getY = (value: number) =>
    BOTTOM - ((value - minimum) / (maximum - minimum)) * (BOTTOM - TOP);
  const labelWidth =
    CHARACTER_WIDTH * Math.max(...points.map(point => point.axisLabel.length));
  const labelInterval = hasGrid
    ? Math.ceil((labelWidth + LABEL_GAP) / slotWidth)
    : 1;

  return (
    <View>
      <Svg width={width} height={HEIGHT}>
        {selectedIndex >= 0 && (
          <Rect
            x={left + selectedIndex * slotWidth}
            width={slotWidth}
            height={hasGrid ? BOTTOM : HEIGHT}
            rx={Math.min(slotWidth / 2, 10)}
            fill={colors['surface-muted']}
          />
        )}
        {gridValues.map(value => (
          <Fragment key={value}>
            <Line
              x1={left}
              x2={width}
              y1={getY(value)}
              y2={getY(value)}
              stroke={colors.divider}
            />
            <PlotText
              x={left - LABEL_GAP}
              y={getY(value) + 4}
              anchor="end"
              text={formatValue(value)}
            />
          </Fragment>
        ))}
        {renderMarks({slotWidth, getX, getY})}
        {points.map(({label, axisLabel, values}, index) => (
          <Fragment key={label}>
            {!hasGrid && values.length > 0 && (
              <PlotText
                x={getX(index)}
                y={getY(sumValues(values)) - LABEL_GAP}
                color="text-secondary"
                text={formatValue(sumValues(values))}
              />
            )}
            {(points.length - 1 - index) % labelInterval === 0 && (
              <PlotText
                x={Math.min(
                  getX(index),
                  width - (axisLabel.length * CHARACTER_WIDTH) / 2,
                )}
                y={HEIGHT - 5}
                text={axisLabel}
              />
            )}
          </Fragment>
        ))}
      </Svg>
      <View style={[tw`absolute inset-y-0 right-0 flex-row`, {left}]}>
        {points.map(({label}, index) => (
          <Touchable
            key={label}
            testID="chart-point"
            role="none"
            focusable={false}
            style={tw`flex-1`}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </View>
  );
}
