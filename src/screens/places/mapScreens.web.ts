import { lazyScreen } from '../../components/lazyScreen';

// Leaflet, the towns and the overlay are downloaded only when a map opens.

export const CoverageScreen = lazyScreen(
  async () => (await import('./CoverageScreen')).CoverageScreen,
);

export const StoresScreen = lazyScreen(
  async () => (await import('./StoresScreen')).StoresScreen,
);

export const TownCoverageScreen = lazyScreen(
  async () => (await import('./TownCoverageScreen')).TownCoverageScreen,
);
