import { billing, type BillingParams } from '../screens/billing/feature';
import { contacts, type ContactsParams } from '../screens/contacts/feature';
import { home, type HomeParams } from '../screens/home/feature';
import { places, type PlacesParams } from '../screens/places/feature';
import { plan, type PlanParams } from '../screens/plan/feature';
import { prospect, type ProspectParams } from '../screens/prospect/feature';
import { settings, type SettingsParams } from '../screens/settings/feature';
import { share, type ShareParams } from '../screens/share/feature';
import { signIn, type SignInParams } from '../screens/signIn/feature';
import { support, type SupportParams } from '../screens/support/feature';
import type { Route } from './feature';

export type RouteParams = SignInParams &
  HomeParams &
  BillingParams &
  ShareParams &
  ContactsParams &
  PlanParams &
  SupportParams &
  PlacesParams &
  ProspectParams &
  SettingsParams;

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}

export type NamedRoute = Route & { name: RouteName };

export const features = [
  signIn,
  home,
  billing,
  share,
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
export const visitorRoutes = routes.filter(r => r.audience !== undefined);
