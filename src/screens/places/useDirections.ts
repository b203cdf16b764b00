import type { Point } from '@domain/places/geometry';
import { refuse, succeed } from '@domain/result';
import { useAction } from '../../hooks/useAction';
import { location } from '../../services/location/location';

export const useDirections = () =>
  useAction((to: Point) =>
    location.openDirections(to).then(
      () => succeed({}),
      () => refuse('no_maps_app'),
    ),
  );
