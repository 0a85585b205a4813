import {View} from 'react-native';

import {useTheme} from '../theme';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  detail?: string;
}

/** The progress of a task that takes the whole screen. */
export function TaskProgress({progress, label, detail}: Props) {
  const {tw} = useTheme();
  return (
    <View style={tw`mb-3 gap-2 px-4`}>
      <ProgressBar progress={progress} label={label} style={tw`h-2.5`} />
      <View style={tw`flex-row justify-between gap-2`}>
        <Text variant="caption" color="text-muted" style={tw`shrink`}>
          {detail}
        </Text>
        <Text variant="captionStrong" color="primary">
          {Math.round(progress * 100)}%
        </Text>
      </View>
    </View>
  );
}
