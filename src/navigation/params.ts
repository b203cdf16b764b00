import type { BillingParams } from '../screens/billing/params';
import type { ContactsParams } from '../screens/contacts/params';
import type { FamilyParams } from '../screens/family/params';
import type { HomeParams } from '../screens/home/params';
import type { PlacesParams } from '../screens/places/params';
import type { PlanParams } from '../screens/plan/params';
import type { ProspectParams } from '../screens/prospect/params';
import type { SettingsParams } from '../screens/settings/params';
import type { ShareParams } from '../screens/share/params';
import type { SignInParams } from '../screens/signIn/params';
import type { SupportParams } from '../screens/support/params';

// Apart from the routes, which import every screen.
export type RouteParams = SignInParams &
  HomeParams &
  BillingParams &
  ShareParams &
  ContactsParams &
  PlanParams &
  SupportParams &
  PlacesParams &
  ProspectParams &
  SettingsParams &
  FamilyParams;

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}
