import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import {useTheme} from '../theme';
import {Text} from './Text';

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
  return (
    <View style={tw`grow items-center justify-center gap-6 py-6`}>
      {illustration}
      <View style={tw`gap-2 px-4`}>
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
