import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Quote from 'lucide-react-native/icons/quote';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {MiniPlayer} from '@features/player';
import {
  FloatingBar,
  Icon,
  type IconComponent,
  Text,
  Touchable,
} from '@ui/components';
import {SnackbarAnchor} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {TabRoutes} from '@core/navigation';

const ICONS: Record<keyof TabRoutes, IconComponent> = {
  Library: BookOpen,
  Phrases: Quote,
  Review: Layers,
  Network: Waypoints,
};
const SLIDE_DURATION_MS = 200;

export function FloatingTabBar({state, navigation}: BottomTabBarProps) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);
  const tabWidthPercent = 100 / state.routes.length;
  const indicatorLeft = `${state.index * tabWidthPercent}%` as const;
  const indicatorStyle = useAnimatedStyle(() => ({
    width: `${tabWidthPercent}%`,
    left: withTiming(indicatorLeft, {duration: SLIDE_DURATION_MS}),
  }));

  return (
    <FloatingBar
      onLayout={event => setTabBarHeight?.(event.nativeEvent.layout.height)}
    >
      <SnackbarAnchor style={tw`w-full items-center`}>
        <MiniPlayer />
        <View
          style={[
            tw`w-full max-w-110 rounded-full border border-text/20 bg-surface p-1`,
            {boxShadow: `0px 6px 20px ${tw.color('scrim/15')}`},
          ]}
        >
          <View role="tablist" style={tw`flex-row`}>
            <Animated.View
              style={[
                tw`absolute inset-y-0 rounded-full bg-accent`,
                indicatorStyle,
              ]}
            />
            {state.routes.map((route, index) => {
              const name = route.name as keyof TabRoutes;
              const isSelected = index === state.index;
              const color = isSelected ? 'on-accent' : 'text-secondary';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  aria-selected={isSelected}
                  style={tw`min-h-12.5 flex-1 items-center justify-center gap-0.5 py-1`}
                  onPress={() => {
                    navigation.emit({
                      type: 'tabPress',
                      target: route.key,
                      canPreventDefault: true,
                    });
                    navigation.navigate(route.name, route.params);
                  }}
                >
                  <Icon icon={ICONS[name]} color={color} />
                  <Text
                    variant="tag"
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.2}
                  >
                    {t(`tabs.${name}`)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      </SnackbarAnchor>
    </FloatingBar>
  );
}
