import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

const ThemeContext = createContext<Theme>(lightTheme);

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;

  return (
    <ThemeContext value={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the styles of the current theme. React Compiler memoizes the call per component. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return createStyles(theme);
}
