export const spacing = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { field: 8, card: 12, panel: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, drivingTouchTarget: 56, maxContentWidth: 560 } as const;

/** For text that is fixed over a map, where more scaling would hide the map or a warning. */
export const MAX_OVERLAY_FONT_SCALE = 1.2;

export const SLIDE_DURATION_MS = 250;

/** Each weight is its own family. Setting `fontWeight` as well makes Android use the system font. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof textStyles;

const flatColors = {
  page: '#1A1A2E',
  surface: '#16213E',
  raised: '#0F3460',
  selected: '#4F46E5',
  sheet: '#1A1A2E',
  scrim: 'rgba(0, 0, 0, 0.5)',
  border: '#2A2A4A',
  /** Has a contrast of 3:1 against `page`, so that an empty control is visible. */
  controlBorder: '#66668F',
  text: '#FFFFFF',
  secondary: '#AAAACC',
  placeholder: '#8C90AE',
  accent: '#A5A0FF',
  accentFill: '#4F46E5',
  onAccentFill: '#FFFFFF',
  /** For text on a `good`, `caution` or `danger` fill. */
  onBright: '#06101F',
  good: '#22C55E',
  caution: '#F59E0B',
  danger: '#FF7A7A',
};
export type ColorRole = keyof typeof flatColors;
export type Tone = Extract<ColorRole, 'accent' | 'good' | 'caution' | 'danger' | 'secondary'>;

export interface Theme {
  colors: Record<ColorRole, string>;
  buttonRadius: number;
  cardRadius: number;
}

/** For forms and lists. */
export const flatTheme: Theme = {
  colors: flatColors,
  buttonRadius: radii.card,
  cardRadius: radii.card,
};

/** For everything that is drawn over a map. */
export const glassTheme: Theme = {
  colors: {
    ...flatColors,
    page: 'rgba(0, 8, 20, 0.92)',
    surface: '#141B2B',
    raised: '#0B2A42',
    selected: '#0B3A56',
    sheet: '#0A0E1A',
    border: 'rgba(255, 255, 255, 0.1)',
    controlBorder: '#5A6680',
    secondary: '#B4BCD0',
    accent: '#00BFFF',
    accentFill: '#00BFFF',
    onAccentFill: '#06101F',
    good: '#4CFF91',
    caution: '#FFB020',
    danger: '#FF6B61',
  },
  buttonRadius: radii.pill,
  cardRadius: radii.panel,
};

/** Pass as `style`: styled-components turns `box-shadow` into properties that Android ignores. */
export const glowStyle = { boxShadow: '0 0 10px rgba(0, 247, 255, 0.35)' } as const;

export const signColors = { disc: '#FFFFFF', ring: '#D0021B', figure: '#111111' } as const;

export const mapColors = {
  /** By route index, best first. */
  routes: ['#13BDFF', '#C66BFF', '#08F384'],
  casing: '#071426',
  origin: '#22C55E',
  via: '#FF8C00',
  offNetwork: '#FFB020',
  structure: '#7D8FB3',
  warned: '#FFB020',
  closed: '#FF3B30',
  network: '#6F8CDE',
  dangerousGoods: '#F472B6',
  label: '#FFFFFF',
} as const;

/** A styled-components interpolation that reads `role` from the current theme. */
export function themeColor(role: ColorRole) {
  return ({ theme }: { theme: Theme }) => theme.colors[role];
}

/** `hexColor` (#RRGGBB) at 14% opacity, as a background for content of the same color. */
export function toTint(hexColor: string): string {
  return `${hexColor}24`;
}
