import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { customerRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TabBar } from './TabBar';
import { belongsIn, TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function CustomerTabs() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={OPTIONS}
      tabBar={renderTabBar}
    >
      {TABS.filter(tab => customerRoutes.some(r => r.name === tab.root)).map(
        tab => (
          <Tabs.Screen key={tab.name} name={tab.name}>
            {() => (
              <RouteStack
                routes={customerRoutes.filter(belongsIn(tab))}
                first={tab.root}
              />
            )}
          </Tabs.Screen>
        ),
      )}
    </Tabs.Navigator>
  );
}
