import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {useTheme} from '../theme';
import {Text} from './Text';

/** The heading above a group. `children` follow it on the same line if they fit. */
export function SectionTitle({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 px-1`}>
      <Text role="heading" variant="subheading" style={tw`shrink grow`}>
        {title}
      </Text>
      {children}
    </View>
  );
}
