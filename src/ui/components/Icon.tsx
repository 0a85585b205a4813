import type Check from 'lucide-react-native/icons/check';

import {type ColorName, useTheme} from '../theme';

/** The default export of any `lucide-react-native/icons/NAME`. */
export type IconComponent = typeof Check;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled = false,
}: Props) {
  const {colors} = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={2.25}
    />
  );
}
