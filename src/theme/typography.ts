import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android does not select a loaded font by `fontWeight`.
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export type FontWeightName = keyof typeof fontFamilies;

const { medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  display: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 23, lineHeight: 29, letterSpacing: -0.3 },
  subtitle: { fontFamily: extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.25 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper bounds of the system font scale: WCAG's 200% for text, less for already large titles. */
export const maxFontScales = { text: 2, title: 1.4 } as const;
