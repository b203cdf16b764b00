import { useEffect, useState } from 'react';
import type { Point } from '@domain/places/geometry';
import { location } from '../../services/location/location';

/** Where the user is: undefined while finding out, and null if we cannot know. It never leaves the device. */
export function useHere() {
  const [here, setHere] = useState<Point | null>();
  useEffect(() => {
    location.locate().then(setHere, () => setHere(null));
  }, []);
  return here;
}
