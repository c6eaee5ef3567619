import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import * as BackgroundTask from 'expo-background-task';
import * as Calendar from 'expo-calendar';
import { CameraView } from 'expo-camera';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { Contact } from 'expo-contacts';
import * as Crypto from 'expo-crypto';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as IntentLauncher from 'expo-intent-launcher';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';
import { Asset } from 'expo-media-library';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as TaskManager from 'expo-task-manager';
import {
  AppState,
  I18nManager,
  Linking,
  PermissionsAndroid,
  Platform,
  type PlatformAndroidStatic,
  Vibration,
} from 'react-native';
import * as WidgetLibrary from 'react-native-android-widget';
import { BleManager, ConnectionPriority } from 'react-native-ble-plx';
import * as Mmkv from 'react-native-mmkv';
import * as NotifyKit from 'react-native-notify-kit';

import { backgroundRuntimeModule, clockModule } from '../../../modules/background-runtime';
import { bluetoothDevicesModule, rfcommModule } from '../../../modules/bluetooth-classic';
import {
  installedAppsModule,
  notificationListenerModule,
} from '../../../modules/notification-listener';
import * as PhoneControl from '../../../modules/phone-control';
import { runDetached } from '../error-log';
import type { PlatformAdapters } from '../platform-adapters';
import type { SecureRandom } from '../secure-random';
import { AndroidBluetooth } from './bluetooth/android-bluetooth';
import { readBuildSettings } from './build-settings';
import { AndroidDiagnostics } from './diagnostics/android-diagnostics';
import { AndroidErrorLog } from './diagnostics/android-error-log';
import { bugsnagLibrary } from './diagnostics/bugsnag-library';
import { AndroidForegroundService } from './notifications/android-foreground-service';
import { AndroidNotificationListener } from './notifications/android-notification-listener';
import { AndroidPhoneNotifications } from './notifications/android-phone-notifications';
import { AndroidActivityLauncher } from './phone/android-activity-launcher';
import { AndroidBroadcasts } from './phone/android-broadcasts';
import { AndroidCalendars } from './phone/android-calendars';
import { AndroidContacts } from './phone/android-contacts';
import { AndroidGeolocation } from './phone/android-geolocation';
import { AndroidHaptics } from './phone/android-haptics';
import { AndroidIconRenderer } from './phone/android-icon-renderer';
import { AndroidInstalledApps } from './phone/android-installed-apps';
import { AndroidLayoutDirection } from './phone/android-layout-direction';
import { AndroidMediaControl } from './phone/android-media-control';
import { AndroidPermissions } from './phone/android-permissions';
import { AndroidPhoneInfo } from './phone/android-phone-info';
import { AndroidPhoneStatus } from './phone/android-phone-status';
import { AndroidRinger } from './phone/android-ringer';
import { AndroidTelephony } from './phone/android-telephony';
import { createCameraPreview } from './phone/create-camera-preview';
import { AndroidBackgroundRuntime } from './runtime/android-background-runtime';
import { AndroidClock } from './runtime/android-clock';
import { registerBackgroundTask } from './runtime/register-background-task';
import { AndroidFiles } from './storage/android-files';
import { AndroidKeyValueStorage } from './storage/android-key-value-storage';
import { AndroidWidgets } from './widgets/android-widgets';

const secureRandom: SecureRandom = {
  getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: Crypto.randomUUID,
};

/**
 * Also registers every headless handler: the foreground service, notification actions, widgets,
 * geofences and the background task. Call it once, while the bundle is evaluated.
 */
export function createAndroidPlatform(): PlatformAdapters {
  const { scheme, bugsnagApiKey, buildInfo } = readBuildSettings(Constants.expoConfig);
  const errorLog = new AndroidErrorLog(console);
  const runtime = new AndroidBackgroundRuntime(backgroundRuntimeModule, errorLog);
  const clock = new AndroidClock(clockModule, runtime);
  const keyValueStorage = new AndroidKeyValueStorage(Mmkv, SecureStore, secureRandom);
  const phoneStatus = new AndroidPhoneStatus(PhoneControl.phoneStatusModule, runtime);
  const { constants } = Platform as PlatformAndroidStatic;
  const phoneInfo = new AndroidPhoneInfo(constants, Localization, PhoneControl.telephonyModule);
  const permissions = new AndroidPermissions({
    statusModule: PhoneControl.permissionStatusModule,
    permissionsAndroid: PermissionsAndroid,
    intentLauncher: IntentLauncher,
    notifee: NotifyKit.default,
    identity: {
      packageId: buildInfo.packageId,
      apiLevel: phoneInfo.apiLevel,
      listenerComponentName: notificationListenerModule.getComponentName(),
    },
  });

  const taskRegistration = registerBackgroundTask(TaskManager, BackgroundTask, () =>
    runtime.reconcileTriggers.emit('background-task'),
  );
  runDetached(errorLog, 'background-task-registration', taskRegistration);

  return {
    activityLauncher: new AndroidActivityLauncher({
      launcherModule: PhoneControl.activityLauncherModule,
      companionModule: PhoneControl.companionDeviceModule,
      appState: AppState,
      phoneStatus,
      scheme,
    }),
    backgroundRuntime: runtime,
    bluetooth: new AndroidBluetooth({
      bleManager: new BleManager(),
      connectionPriorities: ConnectionPriority,
      devicesModule: bluetoothDevicesModule,
      rfcommModule,
      intentLauncher: IntentLauncher,
      permissions,
      runtime,
      errorLog,
    }),
    broadcasts: new AndroidBroadcasts(PhoneControl.broadcastsModule, runtime),
    buildInfo,
    calendars: new AndroidCalendars({
      calendar: Calendar,
      observerModule: PhoneControl.calendarObserverModule,
      clock,
      events: runtime,
    }),
    CameraPreview: createCameraPreview(CameraView, Asset),
    clipboard: {
      readText: () => Clipboard.getStringAsync(),
      copyText: async (text) => {
        await Clipboard.setStringAsync(text);
      },
    },
    clock,
    contacts: new AndroidContacts(Contact, PhoneControl.contactLookupModule, permissions),
    diagnostics: new AndroidDiagnostics(bugsnagLibrary, bugsnagApiKey),
    errorLog,
    files: new AndroidFiles({
      fileSystem: FileSystem,
      documentPicker: DocumentPicker,
      sharing: Sharing,
      runtimeModule: backgroundRuntimeModule,
      secureRandom,
    }),
    foregroundService: new AndroidForegroundService({
      notifyKit: NotifyKit,
      clock,
      runtime,
      errorLog,
    }),
    geolocation: new AndroidGeolocation({
      location: Location,
      taskManager: TaskManager,
      runtime,
      errorLog,
    }),
    haptics: new AndroidHaptics(Haptics, Vibration, errorLog),
    // OkHttp enforces this adapter's timeout. The fetch adapter needs a JavaScript timer.
    httpAdapter: 'xhr',
    iconRenderer: new AndroidIconRenderer(PhoneControl.iconRendererModule, codePoints),
    installedApps: new AndroidInstalledApps(installedAppsModule, IntentLauncher, Linking),
    keyValueStorage,
    layoutDirection: new AndroidLayoutDirection(I18nManager),
    mediaControl: new AndroidMediaControl({
      controlModule: PhoneControl.mediaControlModule,
      sessionModule: PhoneControl.ownMediaSessionModule,
      listenerModule: notificationListenerModule,
      events: runtime,
    }),
    notificationListener: new AndroidNotificationListener(notificationListenerModule, runtime),
    permissions,
    phoneInfo,
    phoneNotifications: new AndroidPhoneNotifications(NotifyKit, runtime),
    phoneStatus,
    ringer: new AndroidRinger(
      PhoneControl.ringerModule,
      keyValueStorage.openStore('android-ringer'),
      runtime,
    ),
    secureRandom,
    secureStorage: {
      getSecret: (key) => SecureStore.getItemAsync(key),
      setSecret: (key, value) => SecureStore.setItemAsync(key, value),
      removeSecret: (key) => SecureStore.deleteItemAsync(key),
    },
    telephony: new AndroidTelephony(PhoneControl.telephonyModule, permissions, runtime),
    widgets: new AndroidWidgets(WidgetLibrary, runtime),
  };
}
