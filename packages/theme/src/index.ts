const light = {
  page: '#F6F8F9',
  card: '#FFFFFF',
  well: '#ECF1F3',
  raised: '#FFFFFF',
  line: '#E1E8EC',
  text: '#10202B',
  muted: '#5A6B78',
  brand: '#067A77',
  onBrand: '#FFFFFF',
  brandTint: '#E3F5F4',
  success: '#0B7049',
  successTint: '#DFF6EA',
  warning: '#9A4A06',
  warningTint: '#FFF1DB',
  error: '#B42323',
  errorTint: '#FDE8E8',
  heatLow: '#CFEEEC',
  heatMedium: '#86D5D1',
  scrim: 'rgba(16, 32, 43, 0.45)',
  shadow: 'rgba(16, 32, 43, 0.06)',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#081417',
  card: '#102126',
  well: '#182E34',
  raised: '#2C4950',
  line: '#21383E',
  text: '#E9F3F3',
  muted: '#9BB0B5',
  brand: '#35D0C8',
  onBrand: '#04211F',
  brandTint: '#123536',
  success: '#62DDA4',
  successTint: '#12342A',
  warning: '#FFB85C',
  warningTint: '#3A2A12',
  error: '#FF9B9B',
  errorTint: '#3D1C1F',
  heatLow: '#143C3D',
  heatMedium: '#1A6A68',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.24)',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

/** For fills only: each has 3:1 contrast on both card colours, which is too low for text. */
export const subjectColors = {
  red: '#E5566B',
  blue: '#3B82F0',
  purple: '#8B62E8',
  green: '#1F9D63',
  orange: '#D07A0B',
  cyan: '#0E97B5',
  pink: '#D454A8',
  olive: '#7C8F1A',
  brown: '#A9714B',
  slate: '#6B7F95',
} as const;

export const logoColors = {
  background: '#067A77',
  top: '#FFC46B',
  middle: '#9BE3DE',
  bottom: '#FFFFFF',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tile: 12, field: 14, button: 16, card: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const typography = {
  clock: { fontSize: 68, lineHeight: 78, fontWeight: '700' },
  total: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
  // Units are nested in their number and inherit its line height; their own would clip it on Android.
  totalUnit: { fontSize: 17, fontWeight: '700' },
  figureUnit: { fontSize: 13, fontWeight: '400' },
  display: { fontSize: 32, lineHeight: 39, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  bodyBold: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tinyBold: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  tiny: { fontSize: 11, lineHeight: 15, fontWeight: '400' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
