import type { Feature } from '../../navigation/feature';
import { HomeScreen } from './HomeScreen';
import type { HomeParams } from './params';

export const home: Feature<HomeParams> = {
  routes: { Home: { path: '', screen: () => HomeScreen } },
};
