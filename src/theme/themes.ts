import {
  type CategoryColors,
  type Colors,
  darkCategoryColors,
  darkColors,
  lightCategoryColors,
  lightColors,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  categoryColors: CategoryColors;
  /** For content on the background, a selected segment, and controls over a map or photo. */
  shadows: Record<'card' | 'control' | 'floating', { boxShadow: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  categoryColors: lightCategoryColors,
  shadows: {
    card: { boxShadow: '0 1px 2px #17171F0D, 0 2px 10px #17171F0A' },
    control: { boxShadow: '0 1px 3px #17171F29' },
    floating: { boxShadow: '0 1px 3px #17171F1F, 0 4px 14px #17171F1A' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  categoryColors: darkCategoryColors,
  shadows: {
    card: { boxShadow: '0 1px 2px #00000033' },
    control: { boxShadow: '0 1px 3px #00000052' },
    floating: { boxShadow: `0 0 0 1px ${darkColors.border}, 0 4px 14px #00000066` },
  },
};
