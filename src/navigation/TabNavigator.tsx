import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { PropsWithChildren } from 'react';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { HiddenTabBoundary } from './HiddenTabBoundary';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { useHasPreloadStarted } from './useHasPreloadStarted';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function renderTabLayout({ children }: PropsWithChildren) {
  return <HiddenTabBoundary>{children}</HiddenTabBoundary>;
}

export function TabNavigator() {
  // `navigation.preload` renders a tab synchronously, which would block a mood tap.
  const hasPreloadStarted = useHasPreloadStarted();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false, lazy: !hasPreloadStarted }}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tabs.Screen name="Statistics" getComponent={() => StatisticsScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
