export interface Spot {
  pageX: number;
  pageY: number;
}

/** Longer than any double tap, and shorter than reading what the first tap brought. */
export const SHIELD_MS = 500;

/** How far a thumb's second tap can stray from its first. */
export const SHIELD_RADIUS = 40;

/** Keeps taps off one spot. Its time counts from the next frame, so that a slow render cannot use it up. */
export interface Shield {
  raise(spot: Spot): void;
  covers(spot: Spot): boolean;
}
