import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../stores/preferences';
import { palettes, type Palette } from './palettes';

export function useScheme(): 'light' | 'dark' {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = usePreferences(preferences => preferences.theme);
  return chosen === 'system' ? system : chosen;
}

export const useColors = () => palettes[useScheme()];

/** A hook that gives a style sheet in the current theme's colours. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
) {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
