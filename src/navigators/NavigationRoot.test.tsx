import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createFakeServices } from '@test/support/fakeServices';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { View } from 'react-native';

import { AppProviders } from '@/AppProviders';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const Stack = createNativeStackNavigator();

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

it.each([
  ['without a link', null],
  ['from a link', 'eixim://about'],
])('hides the splash screen once a late navigator mounts, %s', async (_description, launchUrl) => {
  const services = createFakeServices();
  services.notificationAccess.launchUrl = launchUrl;
  render(<View testID="fonts-loading" />, {
    wrapper: (props) => <AppProviders {...props} services={services} />,
  });
  await screen.findByTestId('fonts-loading');
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  screen.rerender(
    <Stack.Navigator>
      <Stack.Screen name="Tabs" component={View} />
      <Stack.Screen name="About" component={View} />
    </Stack.Navigator>,
  );

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});
