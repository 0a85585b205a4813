import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {type GestureResponderEvent, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {useTheme} from '@ui/theme';
import {getDate} from '@core/activity';

import {type CalendarCell, WEEK_LENGTH} from '../logic/calendar';
import {formatDate} from '../logic/labels';
import {CHARACTER_WIDTH, PlotText} from './PlotText';

const HEADER_HEIGHT = 18;
const MONTH_LABEL_WIDTH = 4 * CHARACTER_WIDTH;
const MAX_PITCH = 32;
const CELL_SHARE = 0.82;

/** Indexed by a cell's level. */
export const LEVEL_FILLS = [
  {color: 'surface-muted', opacity: 1},
  {color: 'accent', opacity: 0.35},
  {color: 'accent', opacity: 0.7},
  {color: 'primary', opacity: 1},
] as const;

interface Props {
  weeks: CalendarCell[][];
  width: number;
  selectedDay: number | null;
  onSelect(studyDay: number): void;
}

/** One column for each week, from Monday down. */
export function CalendarGrid({weeks, width, selectedDay, onSelect}: Props) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation('stats');
  const pitch = Math.min(width / (weeks.length - 1 + CELL_SHARE), MAX_PITCH);
  const cellSize = pitch * CELL_SHARE;
  const gridWidth = (weeks.length - 1) * pitch + cellSize;

  function selectTappedCell({nativeEvent}: GestureResponderEvent): void {
    const week = weeks[Math.floor(nativeEvent.locationX / pitch)];
    const cell =
      week?.[Math.floor((nativeEvent.locationY - HEADER_HEIGHT) / pitch)];
    if (cell) {
      onSelect(cell.day.studyDay);
    }
  }

  function renderCell(
    {day: {studyDay}, level}: CalendarCell,
    x: number,
    y: number,
  ) {
    const {color, opacity} = LEVEL_FILLS[level] ?? LEVEL_FILLS[0];
    return (
      <Fragment key={studyDay}>
        {getDate(studyDay).getUTCDate() === 1 && (
          <PlotText
            x={Math.min(x, gridWidth - MONTH_LABEL_WIDTH)}
            y={HEADER_HEIGHT - 6}
            anchor="start"
            text={formatDate(t, 'shortMonth', studyDay)}
          />
        )}
        <Rect
          x={x}
          y={y}
          width={cellSize}
          height={cellSize}
          rx={cellSize / 3.5}
          fill={colors[studyDay === selectedDay ? 'coral' : color]}
          fillOpacity={studyDay === selectedDay ? 1 : opacity}
        />
      </Fragment>
    );
  }

  // With `box-only`, a touch's location is relative to this View and not to a cell.
  return (
    <View
      testID="calendar-grid"
      pointerEvents="box-only"
      style={tw`self-center`}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectTappedCell}
    >
      <Svg
        width={gridWidth}
        height={HEADER_HEIGHT + (WEEK_LENGTH - 1) * pitch + cellSize}
      >
        {weeks.map((week, weekIndex) =>
          week.map((cell, dayIndex) =>
            renderCell(
              cell,
              weekIndex * pitch,
              HEADER_HEIGHT + dayIndex * pitch,
            ),
          ),
        )}
      </Svg>
    </View>
  );
}
