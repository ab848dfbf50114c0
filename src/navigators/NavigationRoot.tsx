import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

import { createLinking } from './linking';

export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const { notificationAccess } = useServices();
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={createLinking(notificationAccess)}
      onReady={SplashScreen.hide}
    >
      {children}
    </NavigationContainer>
  );
}
