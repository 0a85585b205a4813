import {View} from 'react-native';

import {QueryFallback} from '@ui/components';
import {useTheme} from '@ui/theme';

interface Props {
  isError: boolean;
  onRetry(): void;
}

/** Covers the page while it loads, or after a failure. */
export function PageFallback({isError, onRetry}: Props) {
  const {tw} = useTheme();
  return (
    <View style={tw`absolute inset-0 bg-background`}>
      <QueryFallback query={{isError, refetch: onRetry}} />
    </View>
  );
}
