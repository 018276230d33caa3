import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { GardenScreen } from '../screens/Garden/GardenScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { NextScreen } from '../screens/Next/NextScreen';
import { AppTabBar } from './AppTabBar';
import type { TabRoutes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      <Tabs.Screen name="Garden" component={GardenScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Next" component={NextScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
    </Tabs.Navigator>
  );
}
