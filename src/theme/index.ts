export { type ColorName, logoColors, type Tone, tones } from './colors';
export type { IconName } from './icons';
export { radii, sizes, spacing } from './layout';
export { type Appearance, ThemeProvider, useStyles, useTheme } from './ThemeProvider';
export { darkTheme, lightTheme, type Theme } from './themes';
export {
  fontFamilies,
  type FontWeightName,
  maxFontScales,
  type TextVariant,
  typography,
} from './typography';
export { useAppFonts } from './useAppFonts';
