import { NativeModules } from 'react-native';

/** The native half of notify-kit. Its JavaScript half, with its validation, is the real one. */
export const notifyKitModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  getPowerManagerInfo: async () => ({ activity: null }),
  cancelAllNotificationsWithIds: async () => {},
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  stopForegroundService: jest.fn(async () => {}),
};

export function loadNotifyKit() {
  NativeModules.NotifeeApiModule = notifyKitModule;
  return jest.requireActual('react-native-notify-kit');
}
