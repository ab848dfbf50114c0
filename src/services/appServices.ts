import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { ColorSchemeName, TextInputProps } from 'react-native';

import type { DatePickerProps } from './datePicker';
import type { DeviceCalendar } from './deviceCalendar';
import type { LocationProvider } from './locationProvider';
import type { MapViewProps } from './mapView';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationAccess, Notifier } from './notifier';
import type { PhotoPicker } from './photoPicker';
import type { TokenStorage } from './tokenStorage';

export interface AppConfig {
  apiUrl: string;
  supportEmail: string;
  appVersion: string;
}

/** The dependencies that an entry point hands to `<App>`. */
export interface AppServices {
  config: AppConfig;
  /** Its `baseURL` is `config.apiUrl`. */
  httpClient: AxiosInstance;
  tokenStorage: TokenStorage;
  networkMonitor: NetworkMonitor;
  locationProvider: LocationProvider;
  notifier: Notifier;
  notificationAccess: NotificationAccess;
  deviceCalendar: DeviceCalendar;
  photoPicker: PhotoPicker;
  /** Overrides the color scheme of system controls. `unspecified` follows the phone's setting. */
  setColorScheme: (colorScheme: ColorSchemeName) => void;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
