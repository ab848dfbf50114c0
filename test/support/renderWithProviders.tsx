import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/AppProviders';

import { createFakeServices, type FakeServices } from './fakeServices';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen under the app's providers, with no server behind it. */
export async function renderWithProviders(
  element: ReactElement,
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  function Wrapper({ children }: PropsWithChildren): ReactElement {
    return (
      <AppProviders services={services}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">
            {() => <View testID="test-screen">{children}</View>}
          </Stack.Screen>
        </Stack.Navigator>
      </AppProviders>
    );
  }

  render(element, { wrapper: Wrapper });
  await screen.findByTestId('test-screen', { includeHiddenElements: true });
  return services;
}
