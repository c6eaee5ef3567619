import { FakeErrorLog } from '../../../../dev/fake-platform/fake-error-log';
import { loadNotifyKit, notifyKitModule } from '../../../../test/android/load-notify-kit';
import { AndroidForegroundService } from './android-foreground-service';

const NOTICE = {
  channelName: 'Connection',
  title: 'Mi Band 5',
  body: 'Connected',
  progressPercent: null,
};

const notifyKit = loadNotifyKit();
const registerTask = jest.spyOn(notifyKit.default, 'registerForegroundService');
let service;

beforeEach(() => {
  jest.clearAllMocks();
  service = new AndroidForegroundService(notifyKit, new FakeErrorLog());
});

test('showNotice starts a foreground service', async () => {
  await service.showNotice(NOTICE);

  const [notification] = notifyKitModule.displayNotification.mock.lastCall;
  expect(notification.android.asForegroundService).toBe(true);
});

test.each([
  { progressPercent: null, expected: undefined },
  { progressPercent: 0, expected: 0 },
  { progressPercent: 41.6, expected: 42 },
])(
  'progressPercent $progressPercent shows progress $expected',
  async ({ progressPercent, expected }) => {
    await service.showNotice({ ...NOTICE, progressPercent });

    const [notification] = notifyKitModule.displayNotification.mock.lastCall;
    expect(notification.android.progress?.current).toBe(expected);
  },
);

test('showNotice resolves false when Android refuses the start', async () => {
  notifyKitModule.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));

  expect(await service.showNotice(NOTICE)).toBe(false);
});

test('stopService makes no native call while the service is stopped', async () => {
  await service.stopService();

  expect(notifyKitModule.stopForegroundService).not.toHaveBeenCalled();
});

test('stopService stops a service that is still starting', async () => {
  await Promise.all([service.showNotice(NOTICE), service.stopService()]);

  expect(notifyKitModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

test("stopService ends the service's headless task", async () => {
  await service.showNotice(NOTICE);
  const [runTask] = registerTask.mock.lastCall;
  const onTaskEnded = jest.fn();
  runTask().then(onTaskEnded);

  await service.stopService();

  expect(onTaskEnded).toHaveBeenCalled();
});
