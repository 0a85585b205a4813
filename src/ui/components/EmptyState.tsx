import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../theme';
import {Text} from './Text';
import {useScaledWindowSize} from './useScaledWindowSize';

/** In a lower window, at font scale 1, full-size artwork pushes the first button under the tab bar. */
export const MIN_FULL_SIZE_HEIGHT = 600;

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Explains why there is no content. `children` are the buttons for what to do next. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const isCompact = useScaledWindowSize().height < MIN_FULL_SIZE_HEIGHT;
  return (
    <View
      style={tw.style(
        'grow items-center justify-center',
        isCompact ? 'gap-4 py-2' : 'gap-6 py-6',
      )}
    >
      {illustration}
      <View style={tw.style('gap-2', !isCompact && 'px-4')}>
        <Text role="heading" variant="heading" style={tw`text-center`}>
          {title}
        </Text>
        <Text color="text-secondary" style={tw`text-center`}>
          {message}
        </Text>
      </View>
      <View style={tw`w-full max-w-110 gap-3`}>{children}</View>
    </View>
  );
}
