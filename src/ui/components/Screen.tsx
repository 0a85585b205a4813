import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {createContext, type PropsWithChildren, use} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {type ColorName, useTheme} from '../theme';
import {EdgeFade} from './EdgeFade';

const CONTENT_MARGIN = 16;

const BackgroundColorContext = createContext<ColorName>('background');

/** Returns the bottom padding that keeps content clear of the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + CONTENT_MARGIN;
}

/**
 * The root of every screen. It avoids the keyboard and every safe-area inset
 * except the bottom one, under which content scrolls.
 */
export function Screen({
  children,
  testID,
  backgroundColor = 'background',
}: PropsWithChildren<{testID: string; backgroundColor?: ColorName}>) {
  const {tw} = useTheme();
  const {top, left, right, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      // The keyboard covers the bottom inset, which the content has already padded.
      keyboardVerticalOffset={-bottom}
      style={[
        tw`flex-1 bg-${backgroundColor}`,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}
    >
      <BackgroundColorContext value={backgroundColor}>
        {children}
      </BackgroundColorContext>
    </KeyboardAvoidingView>
  );
}

export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  const {tw} = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        tw`grow gap-4 px-4 pt-2`,
        {paddingBottom},
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({children}: PropsWithChildren) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const backgroundColor = use(BackgroundColorContext);
  return (
    <View style={[tw`gap-2 px-4 pb-2 pt-3`, {marginBottom: insets.bottom}]}>
      <EdgeFade edge="bottom" color={backgroundColor} style={tw`-top-3 h-3`} />
      {children}
    </View>
  );
}
