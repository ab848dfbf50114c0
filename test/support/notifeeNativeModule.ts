import { NativeModules } from 'react-native';

const AUTHORIZED_SETTINGS = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };

/** Import this before notifee, so that its own JavaScript, validators included, can run. */
export const notifeeNativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  cancelAllNotifications: jest.fn().mockResolvedValue(undefined),
  getInitialNotification: jest.fn().mockResolvedValue(null),
  getNotificationSettings: jest.fn().mockResolvedValue(AUTHORIZED_SETTINGS),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;
