import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { NowScreen } from '../screens/now/NowScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Now" component={NowScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
