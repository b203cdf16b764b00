import type { ComponentType, FunctionComponent } from 'react';
import type { Product } from '@domain/line/product';
import type { IconName } from '../components/Icon';
import type { RouteName } from './params';

export type TilePlace = 'home' | 'menu' | 'help' | 'prospect';

/** A way into a screen. */
export interface Tile {
  icon: IconName;
  label(): string;
  /** Where it appears, and its position there. */
  places: Partial<Record<TilePlace, number>>;
  /** It moves money or data, so Home disables it offline. */
  needsConnection?: boolean;
  /** Which products it applies to. Without it, all. */
  suits?(product: Product, all: readonly Product[]): boolean;
  /** A member has the screen, but not this way into it. */
  holdersOnly?: boolean;
}

export interface Route<Params = never> {
  /** Its address in a browser or a link, under the tab's. Params are text, as they are there. */
  path: string;
  /** A function, so that a phone evaluates a screen's code only when it opens. */
  screen(): FunctionComponent<{ route: { params: Params } }>;
  /** Customers only, unless it says otherwise. */
  audience?: 'visitors' | 'everyone' | 'holders';
  /** An idle customer first confirms who they are. */
  sensitive?: boolean;
  tile?: Tile;
  /** It takes `{id}` and shows what these calls made, as after a restart in mid-call. */
  resultOf?: string[];
}

export type NamedRoute = Route & { name: RouteName };

/** What a folder of screens adds to the app. */
export interface Feature<Params> {
  routes: { [Name in keyof Params]: Route<Params[Name]> };
  /** Mounted, unseen, for as long as a customer is signed in. */
  watcher?(): ComponentType;
}
