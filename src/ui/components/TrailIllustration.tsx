import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../theme';
import {MIN_FULL_SIZE_HEIGHT} from './EmptyState';
import {Text} from './Text';
import {useScaledWindowSize} from './useScaledWindowSize';

const WIDTH = 272;
const HEIGHT = 204;
const COMPACT_SCALE = 0.5;

interface TileProps {
  x: number;
  y: number;
  width: number;
  height: number;
  fill: string;
}

function Tile({fill, ...frame}: TileProps) {
  const {colors} = useTheme();
  const shape = {...frame, rx: 16, stroke: colors.outline, strokeWidth: 2.5};
  return (
    <>
      <Rect {...shape} y={frame.y + 4} fill={colors.outline} />
      <Rect {...shape} fill={fill} />
    </>
  );
}

function Drawing() {
  const {tw, colors} = useTheme();
  const stroke = {
    stroke: colors.ink,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d="M8 98C6 44 70 10 134 11c72 1 130 40 130 96 0 54-52 78-124 76C66 181 10 154 8 98Z"
          fill={colors['accent-soft']}
        />
        <Path
          {...stroke}
          d="M46 98c-4 18-1 32 9 44M217 100c2 16-1 30-9 42"
          fill="none"
          stroke={colors.text}
          strokeWidth={3.5}
          strokeDasharray="1 8"
        />
        <G transform="rotate(-8 60 56)">
          <Tile x={12} y={24} width={98} height={66} fill={colors.coral} />
          <Path {...stroke} d="M52 42v29l25-14.5Z" fill={colors['on-brand']} />
        </G>
        <G transform="rotate(9 200 50)">
          <Tile x={166} y={8} width={68} height={82} fill={colors.accent} />
          <Path {...stroke} d="M180 32h40M180 47h40M180 62h22" />
        </G>
        <Tile x={54} y={130} width={158} height={62} fill={colors.surface} />
        <Rect
          x={70}
          y={145}
          width={126}
          height={32}
          rx={8}
          fill={colors.yellow}
        />
      </Svg>
      <Text
        variant="subheading"
        color="ink"
        allowFontScaling={false}
        numberOfLines={1}
        style={tw`absolute left-[70px] top-[150px] w-[126px] text-center`}
      >
        come across
      </Text>
    </>
  );
}

/** A video and a page whose dotted trails lead to one saved expression. */
export function TrailIllustration() {
  const {tw} = useTheme();
  const scale =
    useScaledWindowSize().height < MIN_FULL_SIZE_HEIGHT ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden style={[tw`justify-center`, {height: HEIGHT * scale}]}>
      <View style={{width: WIDTH, height: HEIGHT, transform: [{scale}]}}>
        <Drawing />
      </View>
    </View>
  );
}
