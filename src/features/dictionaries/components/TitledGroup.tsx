import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {ListGroup, SectionTitle, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

export function TitledGroup({
  title,
  hint,
  children,
}: PropsWithChildren<{title: string; hint: string}>) {
  const {tw} = useTheme();
  return (
    <View>
      <SectionTitle title={title} />
      <Text variant="caption" color="text-muted" style={tw`px-1 pb-2 pt-0.5`}>
        {hint}
      </Text>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}
