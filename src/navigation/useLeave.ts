import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import type { Destination } from './go';

/**
 * Ways out of this screen. They act on it even if a slow reply arrives after
 * the customer has changed tabs, and do nothing once it has closed.
 */
export function useLeave() {
  const navigation = useNavigation();
  const { key } = useRoute();

  function act(action: NavigationAction) {
    const stack = navigation.getState();
    if (stack?.routes.some(route => route.key === key)) {
      navigation.dispatch({ ...action, source: key, target: stack.key });
    }
  }

  return {
    back: () => act(StackActions.pop()),
    /** Ends a flow, returning to where its tab starts. */
    toStart: () => act(StackActions.popToTop()),
    /** Closes an earlier step of this flow, so that Back skips it. */
    forget(screen: Destination[0]) {
      const stack = navigation.getState();
      const routes = stack?.routes.filter(({ name }) => name !== screen) ?? [];
      if (stack && routes.length < stack.routes.length) {
        act(
          CommonActions.reset({ ...stack, routes, index: routes.length - 1 }),
        );
      }
    },
    /** Opens a screen in this one's place, so that Back skips it. */
    replace: (...[screen, params]: Destination) =>
      act(StackActions.replace(screen, params)),
  };
}
