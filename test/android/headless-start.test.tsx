import { setImmediate as flushTasks } from 'node:timers/promises';

import Constants from 'expo-constants';
import { AppRegistry, NativeModules } from 'react-native';

import createAppConfig from '../../app.config';
import { dependencies } from '../../package.json';
import { notifyKitModule } from './load-notify-kit';
import { findCaptures, KOTLIN_MODULES } from './source-files';

/** Supplies the native modules that a start calls and that jest-expo lacks. */
function installNativeModules() {
  const nativeModules = {
    BackgroundRuntime: { drainEventsAsJson: jest.fn(() => '[]'), yieldToEventLoop: async () => {} },
    Clock: {
      getUptimeMs: () => 0,
      getTimeZoneId: () => 'UTC',
      getUtcOffsetMs: () => 0,
      getDaylightOffsetMs: () => 0,
    },
    MediaControl: { listSessions: () => [] },
    NotificationListener: { getActiveNotificationsAsJson: async () => '[]' },
    PhoneStatus: { getBattery: () => ({ level: 50, scale: 100, plugType: 0 }) },
    Telephony: { getSimCountryCode: () => 'de' },
  };
  for (const { name, source } of KOTLIN_MODULES) {
    const functionNames = findCaptures(source, /Function(?:<\w+>)?\("(\w+)"/g);
    const functions = Object.fromEntries(functionNames.map((key) => [key, jest.fn(() => false)]));
    globalThis.expo.modules[name] = { ...functions, ...nativeModules[name] };
  }
  const { SharedObject } = globalThis.expo;
  const createClasses = (...names) => Object.fromEntries(names.map((name) => [name, SharedObject]));
  Object.assign(globalThis.expo.modules, {
    CalendarNext: createClasses(
      'ExpoCalendar',
      'ExpoCalendarAttendee',
      'ExpoCalendarEvent',
      'ExpoCalendarReminder',
    ),
    ExpoContactsNext: createClasses('Contact'),
    ExpoIntentLauncher: {},
    ExpoSecureStore: {
      getValueWithKeySync: () => null,
      getValueWithKeyAsync: async () => null,
      setValueWithKeySync: jest.fn(),
    },
    ExpoMediaLibraryNext: createClasses('Album', 'Asset', 'Query'),
  });
  globalThis.NitroModulesProxy = { version: dependencies['react-native-nitro-modules'] };
  NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'assets://index.android.bundle' });
  NativeModules.NotifeeApiModule = notifyKitModule;
  NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
  NativeModules.BlePlx = { createClient() {}, addListener() {}, removeListeners() {} };
  Object.assign(Constants.expoConfig, createAppConfig());
}

beforeAll(async () => {
  installNativeModules();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
  jest.requireActual('../../index');
  await flushTasks();
});

test('index.ts starts without a failed operation', () => {
  expect(console.warn).not.toHaveBeenCalledWith(expect.stringContaining('Operation failed'));
});

test('index.ts sets the wake alarm with no Activity', () => {
  expect(globalThis.expo.modules.Clock.setWakeAlarm).toHaveBeenCalled();
});

test('index.ts drains the native event queue with no Activity', () => {
  expect(globalThis.expo.modules.BackgroundRuntime.drainEventsAsJson).toHaveBeenCalled();
});

test('index.ts registers the root component', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

test.each([
  'app.notifee.foreground-service-headless-task',
  'app.notifee.notification-event',
  'RNWidgetBackgroundTask',
])('index.ts registers the headless task %s', (taskKey) => {
  expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith(taskKey, expect.any(Function));
});

test.each(['geofence-transition', 'reconcile-state'])(
  'index.ts defines the task %s',
  (taskName) => {
    expect(jest.requireActual('expo-task-manager').isTaskDefined(taskName)).toBe(true);
  },
);
