import {Text} from 'react-native-svg';

import {type ColorName, useTheme} from '@ui/theme';

const FONT_SIZE = 11;
/** The width of a digit, which stands for that of any character. */
export const CHARACTER_WIDTH = 7;

interface Props {
  x: number;
  /** Of the baseline. */
  y: number;
  text: string;
  color?: ColorName;
  anchor?: 'start' | 'middle' | 'end';
}

/** It ignores the phone's text size: the table has the same values in text that scales. */
export function PlotText({
  text,
  color = 'text-muted',
  anchor = 'middle',
  ...position
}: Props) {
  const {tw, colors} = useTheme();
  return (
    <Text
      {...position}
      fill={colors[color]}
      fontFamily={String(tw`font-display`.fontFamily)}
      fontSize={FONT_SIZE}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
