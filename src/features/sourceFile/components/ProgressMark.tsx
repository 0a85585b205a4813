import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {ProgressBar, RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

interface Props {
  label: string;
  progress: number;
  cancelLabel: string;
  onCancel(): void;
}

export function ProgressMark({label, progress, cancelLabel, onCancel}: Props) {
  const {tw} = useTheme();
  return (
    <View style={tw`w-full flex-row items-center`}>
      <View style={tw`flex-1 gap-1`}>
        <Text variant="caption" color="text-muted">
          {label} {Math.round(progress * 100)}%
        </Text>
        <ProgressBar progress={progress} label={label} />
      </View>
      <RoundButton
        icon={X}
        iconColor="text-muted"
        label={cancelLabel}
        style={tw`-my-2`}
        onPress={onCancel}
      />
    </View>
  );
}
