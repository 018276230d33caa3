import type { TextStyle } from 'react-native';

/** PostScript names of assets/fonts. Select a weight by family: `fontWeight` fails on Android. */
export const FONTS = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semiBold: 'Rubik-SemiBold',
  bold: 'Rubik-Bold',
  extraBold: 'Rubik-ExtraBold',
} as const;

export type FontWeight = keyof typeof FONTS;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
