import type { Bounds, Point, Zone } from '@domain/places/geometry';
import type { Place } from '@domain/places/search';

export interface Pin extends Point {
  id: string;
  onPress?(): void;
}

export interface MapCanvasProps {
  /** What the map shows at first. */
  view: Bounds;
  /** Named where there is room, the earlier ones first. */
  towns: readonly Place[];
  pins?: readonly Pin[];
  zones?: readonly Zone[];
  /** Where the user is. */
  here?: Point | null;
}

/** A hexadecimal alpha, to append to the zones' colour. */
export const ZONE_ALPHA = '47';
