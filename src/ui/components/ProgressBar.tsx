import {type StyleProp, View, type ViewStyle} from 'react-native';

import {type ColorName, useTheme} from '../theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
  style,
}: Props) {
  const {tw} = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw`h-1.5 overflow-hidden rounded-full bg-divider`, style]}
    >
      <View
        style={[tw`h-full rounded-full bg-${color}`, {width: `${percent}%`}]}
      />
    </View>
  );
}
