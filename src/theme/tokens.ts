export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { control: 12, card: 16, round: 999 } as const;

export const TOUCH_SIZE = 44;

/** The width of the centred column on tablets and in wide windows. */
export const COLUMN_WIDTH = 560;

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
