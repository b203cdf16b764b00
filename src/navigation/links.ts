import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { brand } from '../config/brand';
import { customerRoutes, visitorRoutes, type NamedRoute } from './routes';
import { belongsIn, TABS } from './tabs';

const prefixes = [`${brand.linkScheme}://`];

const pathsOf = (routes: NamedRoute[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const visitorLinks: LinkingOptions<ParamListBase> = {
  prefixes,
  config: { initialRouteName: 'Welcome', screens: pathsOf(visitorRoutes) },
};

export const customerLinks: LinkingOptions<ParamListBase> = {
  prefixes,
  config: {
    screens: Object.fromEntries(
      TABS.map(tab => [
        tab.name,
        {
          path: tab.path,
          initialRouteName: tab.root,
          screens: pathsOf(customerRoutes.filter(belongsIn(tab))),
        },
      ]),
    ),
  },
};
