/** Drawn into the tiles: after a change, run `npx tsx scripts/map/main.ts base`. */
export const mapColors = {
  light: {
    water: '#d3e5f3',
    land: '#fcfbf7',
    abroad: '#e9eae6',
    border: '#b9c0c7',
  },
  dark: {
    water: '#16222e',
    land: '#34373b',
    abroad: '#232527',
    border: '#5f666e',
  },
};
