import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AnalysisScreen } from '../features/analysis/AnalysisScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { PlanScreen } from '../features/plan/PlanScreen';
import { RecordsScreen } from '../features/records/RecordsScreen';
import { CrashBoundary } from '../features/recovery/CrashBoundary';
import { useTimerNavigation } from '../features/timer/useTimerNavigation';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  useTimerNavigation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ navigation, children }) => (
        <CrashBoundary onRecover={() => navigation.navigate('Home')}>{children}</CrashBoundary>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Plan" component={PlanScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Analysis" component={AnalysisScreen} />
    </Tabs.Navigator>
  );
}
