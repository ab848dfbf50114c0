import { Agent } from 'node:http';

import type { AxiosInstance, AxiosStatic } from 'axios';
import { TextInput } from 'react-native';

import type { AppServices } from '@/services/appServices';

import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { FakeDeviceCalendar } from '../fakes/FakeDeviceCalendar';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { FakeMapView } from '../fakes/FakeMapView';
import { FakeNetworkMonitor } from '../fakes/FakeNetworkMonitor';
import { FakeNotificationAccess } from '../fakes/FakeNotificationAccess';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePhotoPicker } from '../fakes/FakePhotoPicker';
import { FakeTokenStorage } from '../fakes/FakeTokenStorage';

// jest-expo resolves axios to its React Native build, whose XMLHttpRequest is a mock.
const nodeAxios = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs');

export interface FakeServices extends AppServices {
  tokenStorage: FakeTokenStorage;
  networkMonitor: FakeNetworkMonitor;
  locationProvider: FakeLocationProvider;
  notifier: FakeNotifier;
  notificationAccess: FakeNotificationAccess;
  deviceCalendar: FakeDeviceCalendar;
  photoPicker: FakePhotoPicker;
}

/** Creates one phone's services. Requests fail while it is offline, and always without `apiUrl`. */
export function createFakeServices(apiUrl?: string): FakeServices {
  const networkMonitor = new FakeNetworkMonitor();
  const config = {
    apiUrl: apiUrl ?? 'http://localhost',
    supportEmail: 'support@example.com',
    appVersion: '1.0.0',
  };
  return {
    config,
    httpClient: createNodeHttpClient(
      config.apiUrl,
      () => apiUrl !== undefined && networkMonitor.isOnline,
    ),
    tokenStorage: new FakeTokenStorage(),
    networkMonitor,
    locationProvider: new FakeLocationProvider(),
    notifier: new FakeNotifier(),
    notificationAccess: new FakeNotificationAccess(),
    deviceCalendar: new FakeDeviceCalendar(),
    photoPicker: new FakePhotoPicker(),
    setColorScheme: jest.fn(),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    SheetTextInput: TextInput,
  };
}

function createNodeHttpClient(apiUrl: string, isReachable: () => boolean): AxiosInstance {
  const sendRequest = nodeAxios.getAdapter('http');
  return nodeAxios.create({
    baseURL: apiUrl,
    httpAgent: new Agent(),
    adapter: (request) =>
      isReachable()
        ? sendRequest(request)
        : Promise.reject(new nodeAxios.AxiosError('Network Error', 'ERR_NETWORK', request)),
  });
}
