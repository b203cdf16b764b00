import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { useIsHolder } from '../hooks/useAccount';
import type { TilePlace } from './feature';
import { open } from './go';
import type { NamedRoute } from './feature';

/** The routes open to whoever is using the app. A context, because routes import their screens. */
export const RoutesContext = createContext<readonly NamedRoute[]>([]);

export const useRoutes = () => use(RoutesContext);

/** The tiles of one place, in order, less those that suit none of `products`. */
export function useTiles(place: TilePlace, products: readonly Product[] = []) {
  // Labels follow the language.
  useTranslation();
  const isHolder = useIsHolder();
  return useRoutes()
    .flatMap(({ name, tile }) => {
      const position = tile?.places[place];
      return tile && position !== undefined ? { ...tile, name, position } : [];
    })
    .filter(({ suits }) => !suits || products.some(one => suits(one, products)))
    .filter(({ holdersOnly }) => isHolder || !holdersOnly)
    .sort((a, b) => a.position - b.position)
    .map(tile => ({
      ...tile,
      label: tile.label(),
      open: () => open({ screen: tile.name }),
    }));
}
