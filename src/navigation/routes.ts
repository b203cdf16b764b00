import { billing } from '../screens/billing/feature';
import { contacts } from '../screens/contacts/feature';
import { family } from '../screens/family/feature';
import { home } from '../screens/home/feature';
import { places } from '../screens/places/feature';
import { plan } from '../screens/plan/feature';
import { prospect } from '../screens/prospect/feature';
import { settings } from '../screens/settings/feature';
import { share } from '../screens/share/feature';
import { signIn } from '../screens/signIn/feature';
import { support } from '../screens/support/feature';
import type { NamedRoute, Route } from './feature';
import type { RouteName } from './params';

export const features = [
  signIn,
  home,
  billing,
  share,
  family,
  contacts,
  plan,
  support,
  places,
  prospect,
  settings,
];

const routes = features.flatMap(feature =>
  Object.entries<Route>(feature.routes).map(([name, route]): NamedRoute => ({
    ...route,
    name: name as RouteName,
  })),
);

export const customerRoutes = routes.filter(r => r.audience !== 'visitors');
export const memberRoutes = customerRoutes.filter(
  r => r.audience !== 'holders',
);
export const visitorRoutes = routes.filter(
  r => r.audience === 'visitors' || r.audience === 'everyone',
);
