import type { Feature } from '../../navigation/feature';
import { HomeScreen } from './HomeScreen';

export type HomeParams = { Home: undefined };

export const home: Feature<HomeParams> = {
  routes: { Home: { path: '', screen: () => HomeScreen } },
};
