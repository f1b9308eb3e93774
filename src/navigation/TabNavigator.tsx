import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BoxesScreen } from '../screens/boxes/list/BoxesScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Boxes" component={BoxesScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
