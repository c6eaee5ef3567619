import { setImmediate as flushTasks } from 'node:timers/promises';

import { FakeClock } from '../../../../dev/fake-platform/fake-clock';
import { FakeErrorLog } from '../../../../dev/fake-platform/fake-error-log';
import { FakeProcess } from '../../../../dev/fake-platform/fake-process';
import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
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
let clock;
let runtime;
let service;

beforeEach(() => {
  jest.clearAllMocks();
  clock = new FakeClock(new FakeProcess(flushTasks), Date.UTC(2027, 0, 12), 'UTC');
  runtime = new FakeNativeRuntime();
  service = new AndroidForegroundService({
    notifyKit,
    clock,
    runtime,
    errorLog: new FakeErrorLog(),
  });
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
  await flushTasks();

  expect(onTaskEnded).toHaveBeenCalled();
});

test('a headless task that begins after the stop ends at once', async () => {
  await service.showNotice(NOTICE);
  await service.stopService();
  const [runTask] = registerTask.mock.lastCall;
  const onTaskEnded = jest.fn();

  runTask().then(onTaskEnded);
  await flushTasks();

  expect(onTaskEnded).toHaveBeenCalled();
});

test('a headless task that begins before showNotice resolves keeps running', async () => {
  const [runTask] = registerTask.mock.lastCall;
  const onTaskEnded = jest.fn();

  service.showNotice(NOTICE);
  runTask().then(onTaskEnded);
  await flushTasks();

  expect(onTaskEnded).not.toHaveBeenCalled();
});

test('of the updates within 500 ms of a notice, only the last is displayed', async () => {
  await service.showNotice({ ...NOTICE, body: '97%' });

  for (const body of ['98%', '99%', 'Connected']) {
    service.showNotice({ ...NOTICE, body });
    await flushTasks();
  }
  await clock.advanceTime(500);

  const bodies = notifyKitModule.displayNotification.mock.calls.map(([{ body }]) => body);
  expect(bodies).toEqual(['97%', 'Connected']);
});

test('showNotice holds a wake lock until the service has started', async () => {
  const start = service.showNotice(NOTICE);
  const pendingLockCount = runtime.heldWakeLockCount;

  await start;

  expect([pendingLockCount, runtime.heldWakeLockCount]).toEqual([1, 0]);
});
