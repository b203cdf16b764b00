export { CoverageScreen } from './CoverageScreen';
export { StoresScreen } from './StoresScreen';
export { TownCoverageScreen } from './TownCoverageScreen';
