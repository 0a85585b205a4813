import Svg, {G, Line, Rect} from 'react-native-svg';

import {type Colors, useTheme} from '@ui/theme';
import type {ExportFormat} from '@core/export';

interface DrawingProps {
  colors: Colors;
}

const ENTRY_TOPS = [10, 29, 48];

function Entries({colors, x}: DrawingProps & {x: number}) {
  return ENTRY_TOPS.map(y => (
    <G key={y}>
      <Rect x={x} y={y} width={12} height={3} rx={1.5} fill={colors.primary} />
      <Rect
        x={x}
        y={y + 6}
        width={18}
        height={2}
        rx={1}
        fill={colors.divider}
      />
      <Rect x={x} y={y + 10} width={8} height={3} rx={1} fill={colors.yellow} />
    </G>
  ));
}

function Book({colors}: DrawingProps) {
  return [7, 31].map(x => <Entries key={x} colors={colors} x={x} />);
}

function SelfTest({colors}: DrawingProps) {
  return (
    <>
      <Entries colors={colors} x={6} />
      <Rect
        x={31}
        y={5}
        width={20}
        height={62}
        rx={3}
        fill={colors['accent-soft']}
      />
      <Line
        x1={28}
        y1={3}
        x2={28}
        y2={69}
        stroke={colors['text-muted']}
        strokeDasharray="3 2"
      />
      {ENTRY_TOPS.map(y => (
        <Rect
          key={y}
          x={34}
          y={y}
          width={14}
          height={3}
          rx={1.5}
          fill={colors.accent}
        />
      ))}
    </>
  );
}

function Flashcard({colors}: DrawingProps) {
  return (
    <>
      <Rect
        x={15}
        y={17}
        width={26}
        height={5}
        rx={2.5}
        fill={colors.primary}
      />
      <Line x1={7} y1={34} x2={49} y2={34} stroke={colors['text-muted']} />
      <Rect
        x={11}
        y={44}
        width={34}
        height={3}
        rx={1.5}
        fill={colors.divider}
      />
      <Rect x={20} y={52} width={16} height={4} rx={1.5} fill={colors.yellow} />
    </>
  );
}

function Table({colors}: DrawingProps) {
  return [10, 21, 32, 43, 54].map((y, rowIndex) =>
    [7, 22, 37].map(x => (
      <Rect
        key={`${x},${y}`}
        x={x}
        y={y}
        width={12}
        height={7}
        rx={1.5}
        fill={rowIndex === 0 ? colors.primary : colors.divider}
      />
    )),
  );
}

const DRAWINGS = {
  book: Book,
  selfTest: SelfTest,
  anki: Flashcard,
  table: Table,
};

export function FormatThumbnail({
  format,
  height = 58,
}: {
  format: ExportFormat;
  height?: number;
}) {
  const {colors} = useTheme();
  const Drawing = DRAWINGS[format];
  return (
    <Svg
      aria-hidden
      width={(height * 56) / 72}
      height={height}
      viewBox="0 0 56 72"
    >
      <Rect
        x={1}
        y={1}
        width={54}
        height={70}
        rx={6}
        fill={colors.surface}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Drawing colors={colors} />
    </Svg>
  );
}
