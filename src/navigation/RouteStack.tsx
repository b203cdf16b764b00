import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import type { NamedRoute } from './feature';

const Stack = createStackNavigator();

// Without `flex`, a browser's card grows with its list, which then draws every row.
const OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// A browser's detached screen has no size, so its list would lose its place.
const DETACH = Platform.OS !== 'web';

interface Props {
  routes: readonly NamedRoute[];
  first: string;
}

export function RouteStack({ routes, first }: Props) {
  return (
    <Stack.Navigator
      initialRouteName={first}
      screenOptions={OPTIONS}
      detachInactiveScreens={DETACH}
    >
      {routes.map(({ name, screen }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={screen as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
