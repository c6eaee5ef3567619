import { createTestPlatform } from '../../test/create-test-context';
import { Database } from '../storage/database';
import { HOUR_MS, MINUTE_MS } from './durations';
import { Scheduler } from './scheduler';

function startScheduler(platform = createTestPlatform()) {
  const { clock, errorLog, keyValueStorage } = platform;
  const scheduler = new Scheduler(new Database(keyValueStorage), clock, errorLog);
  const firings = [];
  scheduler.registerHandler('test', ({ key }) => firings.push({ key, atMs: clock.getNowMs() }));
  clock.wakeAlarms.subscribe(() => scheduler.runDueDeadlines());
  scheduler.runDueDeadlines();
  return { platform, clock, scheduler, firings, startMs: clock.getNowMs() };
}

test('deadlines fire at their due times, earliest first', async () => {
  const { clock, scheduler, firings, startMs } = startScheduler();
  scheduler.setDeadline('test', 'late', startMs + 2 * HOUR_MS);
  scheduler.setDeadline('test', 'early', startMs + 2_000);

  await clock.advanceTime(3 * HOUR_MS);

  expect(firings).toEqual([
    { key: 'early', atMs: startMs + 2_000 },
    { key: 'late', atMs: startMs + 2 * HOUR_MS },
  ]);
});

test('setDeadline replaces the deadline with the same key', async () => {
  const { clock, scheduler, firings, startMs } = startScheduler();
  scheduler.setDeadline('test', 'a', startMs + MINUTE_MS);
  scheduler.setDeadline('test', 'a', startMs + HOUR_MS);

  await clock.advanceTime(HOUR_MS);

  expect(firings).toEqual([{ key: 'a', atMs: startMs + HOUR_MS }]);
});

test('a cancelled deadline does not fire', async () => {
  const { clock, scheduler, firings, startMs } = startScheduler();
  scheduler.setDeadline('test', 'a', startMs + MINUTE_MS);

  scheduler.cancelDeadline('test', 'a');
  await clock.advanceTime(HOUR_MS);

  expect(firings).toEqual([]);
});

test('a deadline that passed while the process was dead fires at the next start', async () => {
  const { platform, clock, scheduler, startMs } = startScheduler();
  scheduler.setDeadline('test', 'a', startMs + MINUTE_MS);
  await platform.process.terminate();
  await clock.advanceTime(HOUR_MS);

  const { firings } = startScheduler(platform);

  expect(firings).toEqual([{ key: 'a', atMs: startMs + HOUR_MS }]);
});

test('a start with nothing due reads only the summary record', async () => {
  const { platform, scheduler, startMs } = startScheduler();
  for (let index = 1; index <= 50; index += 1) {
    scheduler.setDeadline('test', String(index), startMs + index * HOUR_MS);
  }
  await platform.process.terminate();
  platform.keyValueStorage.readCount = 0;

  startScheduler(platform);

  expect(platform.keyValueStorage.readCount).toBe(1);
});

test('a handler that throws does not block later deadlines', async () => {
  const { clock, scheduler, firings, startMs } = startScheduler();
  scheduler.registerHandler('failing', () => {
    throw new Error('Handler failed');
  });
  scheduler.setDeadline('failing', 'a', startMs + MINUTE_MS);
  scheduler.setDeadline('test', 'b', startMs + MINUTE_MS);

  await clock.advanceTime(MINUTE_MS);

  expect(firings).toHaveLength(1);
});

test('an hour with no deadline has two watchdog alarms', async () => {
  const { clock } = startScheduler();

  await clock.advanceTime(HOUR_MS);

  expect(clock.firedWakeAlarmCount).toBe(2);
});

test('setting and cancelling a deadline does not postpone the watchdog', async () => {
  const { clock, scheduler, startMs } = startScheduler();
  await clock.advanceTime(20 * MINUTE_MS);

  scheduler.setDeadline('test', 'a', startMs + 21 * MINUTE_MS);
  scheduler.cancelDeadline('test', 'a');

  expect(clock.wakeAlarmAtMs).toBe(startMs + 30 * MINUTE_MS);
});
