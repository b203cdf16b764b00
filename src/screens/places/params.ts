export type PlacesParams = {
  Stores: undefined;
  Coverage: undefined;
  TownCoverage: { town: string };
};
