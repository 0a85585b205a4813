import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {LibraryScreen} from '@features/library';
import {NetworkScreen} from '@features/network';
import {PhrasesScreen} from '@features/phrases';
import {useOpenReviewOnPress} from '@features/reminder';
import {ReviewScreen} from '@features/review';
import type {TabRoutes} from '@core/navigation';

import {FloatingTabBar} from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  const {state, descriptors} = props;
  const focusedKey = state.routes[state.index]?.key ?? '';
  const style = StyleSheet.flatten(
    descriptors[focusedKey]?.options.tabBarStyle as StyleProp<ViewStyle>,
  );
  return style?.display === 'none' ? null : <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  useOpenReviewOnPress();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Phrases" component={PhrasesScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Network" component={NetworkScreen} />
    </Tab.Navigator>
  );
}
