import '@/i18n/i18n';

import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/components/feedback/ConfirmProvider';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ToastHost } from '@/components/feedback/ToastHost';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { SystemAppearance } from '@/components/ui/SystemAppearance';
import { NavigationRoot } from '@/navigators/NavigationRoot';
import type { AppServices } from '@/services/appServices';
import { ServicesContext } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/slices/settingsSlice';
import { StoreProvider } from '@/store/StoreProvider';
import { ThemeProvider } from '@/theme';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider>
            <InterfaceProviders>{children}</InterfaceProviders>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The providers that depend on the rehydrated store. */
function InterfaceProviders({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector(selectAppearance);

  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance appearance={appearance} />
      <ErrorBoundary>
        <ConfirmProvider>
          <NavigationRoot>
            <SheetProvider>{children}</SheetProvider>
          </NavigationRoot>
          <ToastHost />
        </ConfirmProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
