import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type Route,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

import { createLinking } from './linking';

const navigationRef = createNavigationContainerRef();

function getOpenRoutes(): Route<string>[] {
  return navigationRef.getRootState()?.routes ?? [];
}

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
      ref={navigationRef}
      theme={navigationTheme}
      linking={createLinking(notificationAccess, getOpenRoutes)}
      onReady={SplashScreen.hide}
    >
      {children}
    </NavigationContainer>
  );
}
