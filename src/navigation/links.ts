import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { brand } from '../config/brand';
import type { NamedRoute } from './feature';
import { belongsIn, tabsOf } from './tabs';

const prefixes = [`${brand.linkScheme}://`, `https://${brand.appLinks.host}`];

type Links = (routes: readonly NamedRoute[]) => LinkingOptions<ParamListBase>;

const pathsOf = (routes: readonly NamedRoute[]) =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const visitorLinks: Links = routes => ({
  prefixes,
  config: { initialRouteName: 'Welcome', screens: pathsOf(routes) },
});

export const customerLinks: Links = routes => ({
  prefixes,
  config: {
    screens: Object.fromEntries(
      tabsOf(routes).map(tab => [
        tab.name,
        {
          path: tab.path,
          initialRouteName: tab.root,
          screens: pathsOf(routes.filter(belongsIn(tab))),
        },
      ]),
    ),
  },
});
