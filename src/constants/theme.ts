import type { TextStyle } from 'react-native';
import type { BySide } from '../scoring';

export const palette = {
  white: '#FFFFFF',
  black: '#000000',
  slate50: '#F8FAFC',
  slate100: '#EDF1F6',
  slate200: '#E2E8F0',
  slate400: '#A3B1C4',
  slate450: '#7C8BA1',
  slate500: '#56657A',
  slate600: '#475569',
  slate700: '#334155',
  slate750: '#2B394F',
  slate800: '#1E293B',
  slate900: '#0F172A',
  slate950: '#020617',
  teal100: '#CCFBF1',
  teal400: '#2DD4BF',
  teal700: '#0F766E',
  teal900: '#134E4A',
  blue300: '#7CB0FF',
  blue600: '#2563EB',
  blue700: '#1D4ED8',
  red300: '#FB8A8A',
  red600: '#DC2626',
  red700: '#C81E1E',
  yellow300: '#FDE047',
  amber100: '#FEF3C7',
  amber950: '#451A03',
  rose400: '#FB7185',
  rose600: '#E11D48',
  orange400: '#FB923C',
  orange600: '#EA580C',
} as const;

export interface ThemeColors {
  readonly background: string;
  readonly surface: string;
  readonly surfaceMuted: string;
  readonly border: string;
  /** The track of a switch that is off. */
  readonly controlOff: string;
  readonly text: string;
  readonly textSecondary: string;
  readonly primary: string;
  readonly onPrimary: string;
  readonly primaryMuted: string;
  readonly danger: string;
  readonly heartRate: string;
  readonly calories: string;
  /** The sides as text or lines on `background` and `surface`. */
  readonly sides: BySide<string>;
}

export const lightColors: ThemeColors = {
  background: palette.slate50,
  surface: palette.white,
  surfaceMuted: palette.slate100,
  border: palette.slate200,
  controlOff: palette.slate450,
  text: palette.slate900,
  textSecondary: palette.slate500,
  primary: palette.teal700,
  onPrimary: palette.white,
  primaryMuted: palette.teal100,
  danger: palette.red700,
  heartRate: palette.rose600,
  calories: palette.orange600,
  sides: { me: palette.blue700, opp: palette.red700 },
};

export const darkColors: ThemeColors = {
  background: palette.slate900,
  surface: palette.slate800,
  surfaceMuted: palette.slate750,
  border: palette.slate700,
  controlOff: palette.slate450,
  text: palette.slate50,
  textSecondary: palette.slate400,
  primary: palette.teal400,
  onPrimary: palette.slate900,
  primaryMuted: palette.teal900,
  danger: palette.red300,
  heartRate: palette.rose400,
  calories: palette.orange400,
  sides: { me: palette.blue300, opp: palette.red300 },
};

export const scoreboardColors: ThemeColors = { ...darkColors, background: palette.slate950 };

export const watchColors: ThemeColors = { ...darkColors, background: palette.black };

/** Colors that are the same in every theme. */
export const fixedColors = {
  sideFills: { me: palette.blue700, opp: palette.red700 },
  neutralFill: palette.slate600,
  dangerFill: palette.red700,
  onFill: palette.white,
  /** Darkens a fill behind small text. */
  fillShade: 'rgba(2, 6, 23, 0.32)',
  serveDot: palette.yellow300,
  serveDotHalo: 'rgba(253, 224, 71, 0.24)',
  frame: palette.slate950,
  scrim: 'rgba(2, 6, 23, 0.68)',
  warning: palette.amber100,
  onWarning: palette.amber950,
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 32 } as const;

export const radius = { sm: 8, control: 14, card: 16, sheet: 24, full: 999 } as const;

export const MIN_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 480;
export const MOTION_DURATION_MS = 160;

/** The keys under which `useAppFonts` registers the bundled fonts. */
export const fontFamilies = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  score: 'BarlowCondensed-Bold',
} as const;

const scoreFont: TextStyle = { fontFamily: fontFamilies.score, fontVariant: ['tabular-nums'] };

export const typography = {
  brand: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  labelSmall: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 19 },
  section: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 15 },
  scoreHero: { ...scoreFont, fontSize: 46, lineHeight: 55 },
  scoreLarge: { ...scoreFont, fontSize: 30, lineHeight: 36 },
  score: { ...scoreFont, fontSize: 25, lineHeight: 30 },
  scoreSmall: { ...scoreFont, fontSize: 19, lineHeight: 23 },
  scoreTiny: { ...scoreFont, fontSize: 13, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
