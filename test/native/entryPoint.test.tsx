import '@rnmapbox/maps/setup-jest';
import '@test/support/notifeeNativeModule';

import { openTab } from '@test/support/interactions';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

// A native build embeds the evaluated app config.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../app.config').default },
}));

// The methods of jest-expo's own native modules return undefined.
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: jest.fn().mockResolvedValue({ isConnected: true }),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest
    .fn()
    .mockResolvedValue({ granted: false, status: 'undetermined' }),
}));

// On Android, importing the date picker requires its native modules.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');

it('mounts every tab from the production entry point', async () => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // Importing `expo` registers a placeholder, which the entry point's registration replaces.
  const [[, getRootComponent]] = registerComponent.mock.calls.slice(-1);
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  for (const tab of ['Home', 'Map', 'Collections', 'Calendar', 'Profile']) await openTab(tab);

  expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});
