import type { OccasionType } from '@/lib/event/Event';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  border: '#DFE7E9',
  borderStrong: '#C2D2D5',
  text: '#13262C',
  textMuted: '#566A6F',
  accent: '#0F4552',
  primary: '#0F4552',
  onPrimary: '#FFFFFF',
  selectedBackground: '#E4EEF0',
  selectedBorder: '#A9C8CE',
  switchTrack: '#7F9398',
  danger: '#B42318',
  dangerSurface: '#FDF1EF',
  warning: '#94570A',
  warningSurface: '#FDF6E8',
  warningBorder: '#D9A551',
  success: '#1E6B45',
  conflictBadge: '#C0281C',
  cardBorder: '#D9B871',
  cardAccent: '#E6CB8F',
  onGold: '#13262C',
  cardTextMuted: '#DCE6E8',
  cardControl: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(12, 28, 32, 0.42)',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  background: '#0C1C20',
  surface: '#12262B',
  border: '#22393F',
  borderStrong: '#33515A',
  text: '#E5EFF0',
  textMuted: '#9FB5BA',
  accent: '#7CC4D2',
  primary: '#236C7B',
  selectedBackground: '#17343B',
  selectedBorder: '#2F5A64',
  switchTrack: '#3B4B4F',
  danger: '#F07A6E',
  dangerSurface: '#351A18',
  warning: '#E2A54A',
  warningSurface: '#33280F',
  warningBorder: '#8A6526',
  success: '#7FCFA2',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export interface OccasionColors {
  /** The background of a card; its text is white or gold. */
  card: string;
  /** Text, icons and calendar dots. */
  tint: string;
  /** The background under `tint`. */
  surface: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  occasionColors: Record<OccasionType, OccasionColors>;
  /** Backgrounds under `onGold` for one, two, three, and four or more weddings on a date. */
  densityColors: string[];
  floatingShadow: string;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: LIGHT_COLORS,
    occasionColors: {
      wedding: { card: '#0F4552', tint: '#0F4552', surface: '#E4EBED' },
      engagement: { card: '#74304B', tint: '#74304B', surface: '#F2E8EC' },
      aqeeqah: { card: '#2C5A43', tint: '#2C5A43', surface: '#E7EEEA' },
      graduation: { card: '#2D3A6E', tint: '#2D3A6E', surface: '#E8E9F1' },
      dinner: { card: '#6A4325', tint: '#6A4325', surface: '#F1EBE5' },
      other: { card: '#45535A', tint: '#45535A', surface: '#EAECED' },
    },
    densityColors: ['#F7ECD3', '#F0DCAE', '#E6C683', '#D9AC52'],
    floatingShadow: '0 4px 12px rgba(15, 69, 82, 0.16)',
  },
  dark: {
    colorScheme: 'dark',
    colors: DARK_COLORS,
    occasionColors: {
      wedding: { card: '#0F4552', tint: '#7CC4D2', surface: '#1E383E' },
      engagement: { card: '#74304B', tint: '#E8A3BD', surface: '#31343D' },
      aqeeqah: { card: '#2C5A43', tint: '#93D1AF', surface: '#203A39' },
      graduation: { card: '#2D3A6E', tint: '#A9B6F0', surface: '#243643' },
      dinner: { card: '#6A4325', tint: '#E0B58C', surface: '#2E3736' },
      other: { card: '#45535A', tint: '#B4C3C9', surface: '#25383D' },
    },
    densityColors: ['#A8935F', '#BFA463', '#D4B260', '#EBC15A'],
    floatingShadow: '0 4px 12px rgba(0, 0, 0, 0.45)',
  },
};

/** One family for each weight, because `fontWeight` has no effect on a bundled font. */
export const FONT_FAMILIES = {
  serif: 'NotoNaskhArabic-SemiBold',
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semiBold: 'IBMPlexSansArabic-SemiBold',
} as const;

/** Under 1.6 times the size of the serif font, iOS clips the hamza of أ on the first line. */
export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 40, lineHeight: 64 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 45 },
  cardTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 39 },
  longCardTitle: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 36 },
  dayNumber: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  rowTitleStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 24 },
  rowTitle: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 20 },
  smallStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { badge: 8, control: 12, panel: 16, card: 24, pill: 999 } as const;
export const ICON_SIZES = { sm: 14, md: 18, lg: 22, xl: 28 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ANIMATION_DURATION_MS = 220;

/** Limits on the system's text size: `compact` is for grids and bars whose cells cannot grow wider. */
export const MAX_FONT_SCALES = { default: 2, compact: 1.3 } as const;
