import { brand } from '../config/brand';

const light = {
  page: '#f8f9fa',
  bar: '#ffffff',
  card: '#ffffff',
  text: '#333333',
  quiet: '#666666',
  quietTint: '#f0f1f3',
  line: '#e1e5e9',
  good: '#1b7a34',
  goodTint: '#f0fff4',
  caution: '#8a5a00',
  cautionTint: '#fff8e1',
  bad: '#c62835',
  badTint: '#fff5f5',
  scrim: '#00000080',
  onGradient: brand.colors.onGradient,
  ...brand.colors.light,
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

/** A colour that has a tint to sit on. */
export type Tone = 'brand' | 'good' | 'caution' | 'bad' | 'quiet';

const dark: Palette = {
  ...light,
  page: '#121212',
  bar: '#1e1e1e',
  card: '#2d2d2d',
  text: '#ffffff',
  quiet: '#b0b0b0',
  quietTint: '#3a3a3a',
  line: '#404040',
  good: '#6fcf7c',
  goodTint: '#1a3a1a',
  caution: '#ffb74d',
  cautionTint: '#3a2d12',
  bad: '#ff8a80',
  badTint: '#3a1a1a',
  ...brand.colors.dark,
};

export const palettes: Record<'light' | 'dark', Palette> = { light, dark };
