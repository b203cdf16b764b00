import type { Point } from '@domain/places/geometry';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

export interface DeviceLocation {
  /** Asks for permission. Null if it is refused, or the device cannot tell. */
  locate(): Promise<Point | null>;
  /** Opens the device's maps app. */
  openDirections(to: Point): Promise<unknown>;
}

interface Geolocation {
  getCurrentPosition(
    found: (fix: { coords: { latitude: number; longitude: number } }) => void,
    failed: () => void,
    options: { timeout: number; maximumAge: number },
  ): void;
}

export const readPosition = (geolocation: Geolocation) =>
  new Promise<Point | null>(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: 15 * SECOND_MS, maximumAge: 2 * MINUTE_MS },
    ),
  );
