import type { BandModelId } from '../../src/band/band-models';
import type { BuildInfo } from '../../src/platform/build-info';
import type { PlatformAdapters } from '../../src/platform/platform-adapters';
import { BandSimulator } from '../band-simulator/band-simulator';
import { FakeActivityLauncher } from './fake-activity-launcher';
import { FakeBackgroundRuntime } from './fake-background-runtime';
import { FakeBluetooth } from './fake-bluetooth';
import { FakeBroadcasts } from './fake-broadcasts';
import { FakeCalendars } from './fake-calendars';
import { createFakeCameraPreview, FakeCamera } from './fake-camera';
import { FakeClipboard } from './fake-clipboard';
import { FakeClock } from './fake-clock';
import { FakeContacts } from './fake-contacts';
import { FakeDiagnostics } from './fake-diagnostics';
import { FakeErrorLog } from './fake-error-log';
import { FakeFiles } from './fake-files';
import { FakeForegroundService } from './fake-foreground-service';
import { FakeGeolocation } from './fake-geolocation';
import { FakeHaptics } from './fake-haptics';
import { FakeIconRenderer } from './fake-icon-renderer';
import { FakeInstalledApps } from './fake-installed-apps';
import { FakeKeyValueStorage } from './fake-key-value-storage';
import { FakeLayoutDirection } from './fake-layout-direction';
import { FakeMediaControl } from './fake-media-control';
import { FakeNotificationListener } from './fake-notification-listener';
import { FakePermissions } from './fake-permissions';
import { FakePhoneInfo } from './fake-phone-info';
import { FakePhoneNotifications } from './fake-phone-notifications';
import { FakePhoneStatus } from './fake-phone-status';
import { FakeProcess } from './fake-process';
import { FakeRinger } from './fake-ringer';
import { FakeSecureRandom } from './fake-secure-random';
import { FakeSecureStorage } from './fake-secure-storage';
import { FakeTelephony } from './fake-telephony';
import { FakeWidgets } from './fake-widgets';

export interface FakePlatformOptions {
  /** Resolves after all pending promise callbacks have run. */
  flushTasks: () => Promise<void>;
  httpAdapter: PlatformAdapters['httpAdapter'];
  modelId?: BandModelId;
  /** An ISO 8601 instant. The default is a Tuesday, 10:24 in the default time zone. */
  startTime?: string;
  timeZoneId?: string;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** A phone with every permission granted, its screen off, and one simulated band in range. */
export function createFakePlatform({
  flushTasks,
  httpAdapter,
  modelId = 'mi-band-5',
  startTime = '2027-01-12T10:24:00+01:00',
  timeZoneId = 'Europe/Berlin',
}: FakePlatformOptions) {
  const process = new FakeProcess(flushTasks);
  const clock = new FakeClock(process, Date.parse(startTime), timeZoneId);
  const backgroundRuntime = new FakeBackgroundRuntime(process);
  const permissions = new FakePermissions(backgroundRuntime);
  const bluetooth = new FakeBluetooth(process, clock, new BandSimulator(modelId, clock, process));
  const notificationListener = new FakeNotificationListener(process, permissions);
  const camera = new FakeCamera();
  const buildInfo: BuildInfo = {
    packageId: 'app.smartband.notification',
    version: '1.0.0',
    fullVersionUrl: 'https://example.com/full-version',
  };
  const phoneNotifications = new FakePhoneNotifications({
    process,
    clock,
    permissions,
    notificationListener,
    packageId: buildInfo.packageId,
  });

  // The official app forwards relay notifications over its own link.
  phoneNotifications.posts.subscribe(({ channelId, title, body }) => {
    const { band } = bluetooth;
    const isForwarded = channelId === 'relay' && band.isOfficialAppConnected && band.isReachable;
    if (isForwarded) band.state.showAlert({ title, body });
  });

  const adapters = {
    activityLauncher: new FakeActivityLauncher(),
    backgroundRuntime,
    bluetooth,
    broadcasts: new FakeBroadcasts(process),
    buildInfo,
    calendars: new FakeCalendars(process),
    CameraPreview: createFakeCameraPreview(camera),
    clipboard: new FakeClipboard(),
    clock,
    contacts: new FakeContacts(permissions),
    diagnostics: new FakeDiagnostics(),
    errorLog: new FakeErrorLog(),
    files: new FakeFiles(),
    foregroundService: new FakeForegroundService(),
    geolocation: new FakeGeolocation(process),
    haptics: new FakeHaptics(),
    httpAdapter,
    iconRenderer: new FakeIconRenderer(),
    installedApps: new FakeInstalledApps(),
    keyValueStorage: new FakeKeyValueStorage(process),
    layoutDirection: new FakeLayoutDirection(),
    mediaControl: new FakeMediaControl(process),
    notificationListener,
    permissions,
    phoneInfo: new FakePhoneInfo(),
    phoneNotifications,
    phoneStatus: new FakePhoneStatus(process),
    ringer: new FakeRinger(clock),
    secureRandom: new FakeSecureRandom(),
    secureStorage: new FakeSecureStorage(),
    telephony: new FakeTelephony(process, permissions),
    widgets: new FakeWidgets(process),
  } satisfies PlatformAdapters;

  return { ...adapters, process, camera };
}
