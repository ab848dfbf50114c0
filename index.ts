import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Appearance } from 'react-native';

import { readAppConfig } from '@/adapters/expoConfig';
import { expoDeviceCalendar } from '@/adapters/expoDeviceCalendar';
import { expoLocationProvider } from '@/adapters/expoLocationProvider';
import { expoNetworkMonitor } from '@/adapters/expoNetworkMonitor';
import { expoPhotoPicker } from '@/adapters/expoPhotoPicker';
import { createHttpClient } from '@/adapters/httpClient';
import { createMapboxMapView } from '@/adapters/MapboxMapView';
import { NativeDatePicker } from '@/adapters/NativeDatePicker';
import { createNotifeeAccess, notifeeNotifier } from '@/adapters/notifeeNotifier';
import { secureTokenStorage } from '@/adapters/secureTokenStorage';
import { App } from '@/App';
import type { AppServices } from '@/services/appServices';

const config = readAppConfig();

const services: AppServices = {
  config,
  httpClient: createHttpClient(config.apiUrl),
  tokenStorage: secureTokenStorage,
  networkMonitor: expoNetworkMonitor,
  locationProvider: expoLocationProvider,
  notifier: notifeeNotifier,
  notificationAccess: createNotifeeAccess(),
  deviceCalendar: expoDeviceCalendar,
  photoPicker: expoPhotoPicker,
  setColorScheme: Appearance.setColorScheme,
  MapView: createMapboxMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  DatePicker: NativeDatePicker,
  SheetTextInput: BottomSheetTextInput,
};

// NavigationRoot hides the splash screen when the first screen is ready.
void SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services }));
