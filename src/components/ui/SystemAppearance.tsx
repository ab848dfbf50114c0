import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { type Appearance, useTheme } from '@/theme';

/** Applies the theme to the status bar, the window behind the screens and the system's dialogs. */
export function SystemAppearance({ appearance }: { appearance: Appearance }): ReactElement {
  const { colors, isDark } = useTheme();
  const { setColorScheme } = useServices();

  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
