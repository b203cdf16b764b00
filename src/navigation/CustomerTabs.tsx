import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Stack } from '../components/Stack';
import { RouteStack } from './RouteStack';
import { TabBar } from './TabBar';
import { belongsIn, tabsOf, type Tab } from './tabs';
import { useRoutes } from './useRoutes';

const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function TabStack({ tab }: { tab: Tab }) {
  // In a browser the other tabs stay in the page, where a keyboard would reach them.
  const reach = { inert: !useIsFocused() };
  return (
    <Stack fill {...reach}>
      <RouteStack
        routes={useRoutes().filter(belongsIn(tab))}
        first={tab.root}
      />
    </Stack>
  );
}

export function CustomerTabs() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={OPTIONS}
      tabBar={renderTabBar}
    >
      {tabsOf(useRoutes()).map(tab => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
