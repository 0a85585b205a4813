import type {PropsWithChildren, Ref} from 'react';
import {ScrollView, View} from 'react-native';

import {useTheme} from '../theme';
import {EdgeFade} from './EdgeFade';

/** Pills that scroll from the left edge of the screen, and fade out before the buttons beside them. */
export function PillRow({
  ref,
  children,
}: PropsWithChildren<{ref?: Ref<ScrollView>}>) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-1`}>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`gap-2 pl-4 pr-6`}
      >
        {children}
      </ScrollView>
      <EdgeFade edge="right" style={tw`right-0 w-6`} />
    </View>
  );
}
