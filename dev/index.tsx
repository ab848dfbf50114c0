/** The development entry point. It needs no native build, so it runs in Expo Go and in a browser. */
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { Appearance, Platform } from 'react-native';

import { readAppConfig } from '@/adapters/expoConfig';
import { expoNetworkMonitor } from '@/adapters/expoNetworkMonitor';
import { expoPhotoPicker } from '@/adapters/expoPhotoPicker';
import { createHttpClient } from '@/adapters/httpClient';
import { NativeDatePicker } from '@/adapters/NativeDatePicker';
import { App } from '@/App';
import type { AppServices } from '@/services/appServices';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserPhotoPicker } from './browserPhotoPicker';
import { BrowserSheetTextInput } from './BrowserSheetTextInput';
import { FakeMapView } from './map/FakeMapView';
import {
  consoleNotifier,
  createDeviceCalendar,
  createLocationProvider,
  createNotificationAccess,
  plainTokenStorage,
} from './standIns';

const config = readAppConfig();
const isBrowser = Platform.OS === 'web';

if (isBrowser) {
  // Makes multiline inputs grow with their text, as they do on a phone.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
}

const services: AppServices = {
  config,
  httpClient: createHttpClient(config.apiUrl),
  tokenStorage: plainTokenStorage,
  networkMonitor: expoNetworkMonitor,
  locationProvider: createLocationProvider(),
  notifier: consoleNotifier,
  notificationAccess: createNotificationAccess(),
  deviceCalendar: createDeviceCalendar(),
  photoPicker: isBrowser ? browserPhotoPicker : expoPhotoPicker,
  setColorScheme: isBrowser ? () => undefined : Appearance.setColorScheme,
  MapView: FakeMapView,
  DatePicker: isBrowser ? BrowserDatePicker : NativeDatePicker,
  SheetTextInput: isBrowser ? BrowserSheetTextInput : BottomSheetTextInput,
};

registerRootComponent(() => <App services={services} />);
