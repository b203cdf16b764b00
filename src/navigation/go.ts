import {
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import type { RouteName, RouteParams } from './params';
import { tabRootedAt } from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [screen: Name, params?: RouteParams[Name]]
    : [screen: Name, params: RouteParams[Name]];
}[RouteName];

interface Target {
  screen: string;
  params?: object;
}

/** A destination as data, for a notice. */
export const targetOf = (...[screen, params]: Destination): Target => ({
  screen,
  params,
});

export function open({ screen, params }: Target) {
  const tab = tabRootedAt(screen);
  if (tab) {
    navigationRef.navigate(tab.name, { screen, params, pop: true });
  } else {
    navigationRef.navigate(screen, params);
  }
}

/** Opens a screen over the current one, or switches to the tab that it starts. */
export const go = (...destination: Destination) =>
  open(targetOf(...destination));
