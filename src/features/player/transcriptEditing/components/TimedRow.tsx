import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {formatTimestamp} from '@core/audio';

export function TimedRow({
  startMs,
  children,
}: PropsWithChildren<{startMs: number | null}>) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-3 px-3.5 py-3`}>
      {startMs !== null && (
        <Text variant="caption" color="text-muted" style={tw`min-w-9 pt-1`}>
          {formatTimestamp(startMs)}
        </Text>
      )}
      <View style={tw`flex-1 gap-0.5`}>{children}</View>
    </View>
  );
}
