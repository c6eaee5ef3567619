import { createTestContext } from '../../../test/create-test-context';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

/** Starts the app `startDelayMs` after the phone, which was switched off for a night, has booted. */
async function rebootPhone(startDelayMs) {
  const context = createTestContext();
  await context.advanceClock(DAY_MS);
  await context.platform.process.terminate();
  await context.advanceClock(9 * HOUR_MS);
  context.platform.clock.bootedAtMs = context.nowMs;
  await context.restartProcess(startDelayMs);
  return context;
}

test('an idle day has no gap', async () => {
  const context = createTestContext();

  await context.advanceClock(DAY_MS);

  expect(context.services.gapMonitor.latestGap).toBeNull();
});

test('hours in which the wake alarm did not start the app are a gap', async () => {
  const context = createTestContext();

  await context.restartProcess(5 * HOUR_MS);

  const expected = { durationMs: 5 * HOUR_MS, endedAtMs: context.nowMs };
  expect(context.services.gapMonitor.latestGap).toMatchObject(expected);
});

test('a wake alarm that is an hour late is not a gap', async () => {
  const context = createTestContext();

  await context.restartProcess(90 * MINUTE_MS);

  expect(context.services.gapMonitor.latestGap).toBeNull();
});

test.each([DAY_MS, -DAY_MS])('a clock change of %d ms is not a gap', (offsetMs) => {
  const context = createTestContext();

  context.platform.clock.setSystemTime(context.nowMs + offsetMs);

  expect(context.services.gapMonitor.latestGap).toBeNull();
});

test('a phone that was switched off is not a gap', async () => {
  const context = await rebootPhone(MINUTE_MS);

  expect(context.services.gapMonitor.latestGap).toBeNull();
});

test('hours after a boot that did not start the app are a gap', async () => {
  const context = await rebootPhone(3 * HOUR_MS);

  expect(context.services.gapMonitor.latestGap).toMatchObject({ durationMs: 3 * HOUR_MS });
});

test('hours between a boot and the first unlock are not a gap', async () => {
  const context = await rebootPhone(3 * HOUR_MS);

  context.platform.backgroundRuntime.reconcileTriggers.emit('boot');

  expect(context.services.gapMonitor.latestGap).toBeNull();
});

test('a gap expires after 7 days', async () => {
  const context = createTestContext();
  await context.restartProcess(5 * HOUR_MS);

  await context.advanceClock(7 * DAY_MS + HOUR_MS);

  expect(context.services.gapMonitor.latestGap).toBeNull();
});
