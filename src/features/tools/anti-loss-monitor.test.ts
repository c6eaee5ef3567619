import { uploadUntil } from '../../../dev/samples/sample-uploads';
import { createPairedContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../scheduler/durations';

let context;
let ringer;

// antiLossSeconds defaults to 30.
beforeEach(async () => {
  context = await createPairedContext();
  ringer = context.platform.ringer;
  context.services.toolSettings.update({ isAntiLossEnabled: true });
});

async function moveBandOutOfRange(durationMs) {
  context.band.setInRange(false);
  await context.advanceClock(durationMs);
}

async function countSecondsUntilRing() {
  let secondCount = 0;
  while (!ringer.isRinging && secondCount < 600) {
    await context.advanceClock(SECOND_MS);
    secondCount += 1;
  }
  return secondCount;
}

test('anti-loss is off by default', async () => {
  context = await createPairedContext();

  await moveBandOutOfRange(HOUR_MS);

  expect(context.platform.ringer.startCount).toBe(0);
});

test.each([10, 30, 300])('the phone rings after antiLossSeconds %i', async (antiLossSeconds) => {
  context.services.toolSettings.update({ antiLossSeconds });

  await moveBandOutOfRange(0);

  expect(await countSecondsUntilRing()).toBe(antiLossSeconds);
});

test('one loss rings once, also across a restart', async () => {
  await moveBandOutOfRange(HOUR_MS);

  await context.restartProcess();
  await context.advanceClock(HOUR_MS);

  expect(ringer.startCount).toBe(1);
});

test('a reconnection stops the ring', async () => {
  await moveBandOutOfRange(31 * SECOND_MS);

  context.band.setInRange(true);
  await context.advanceClock(30 * SECOND_MS);

  expect(ringer).toMatchObject({ startCount: 1, isRinging: false });
});

test('a reconnection arms it again', async () => {
  await moveBandOutOfRange(5 * MINUTE_MS);
  context.band.setInRange(true);
  await context.advanceClock(5 * MINUTE_MS);

  await moveBandOutOfRange(MINUTE_MS);

  expect(ringer.startCount).toBe(2);
});

test('setting the clock back does not delay the ring', async () => {
  await moveBandOutOfRange(10 * SECOND_MS);

  context.platform.clock.setSystemTime(context.nowMs - HOUR_MS);

  expect(await countSecondsUntilRing()).toBe(20);
});

test('the deadline survives process death', async () => {
  context.services.toolSettings.update({ antiLossSeconds: 120 });
  await moveBandOutOfRange(50 * SECOND_MS);

  await context.restartProcess(10 * SECOND_MS);

  expect(await countSecondsUntilRing()).toBe(60);
});

test('a band that left while the process was dead rings the phone', async () => {
  await context.platform.process.terminate();
  context.band.setInRange(false);

  await context.restartProcess();

  expect(await countSecondsUntilRing()).toBe(30);
});

test('a connected app holds no timer', async () => {
  await context.advanceClock(MINUTE_MS);

  expect(context.platform.clock.appTimerCount).toBe(0);
});

test.each([
  { cause: 'a short link drop', triggerCause: () => context.band.dropLink() },
  {
    cause: 'a disconnect by the owner',
    triggerCause: () => context.services.bandConnection.disconnect(),
  },
  {
    cause: 'forgetting the band',
    triggerCause: () => context.services.bandConnection.forgetBand(),
  },
  {
    cause: 'turning Bluetooth off',
    triggerCause: () => context.platform.bluetooth.setEnabled(false),
  },
  { cause: 'a process restart', triggerCause: () => context.restartProcess(MINUTE_MS) },
  {
    cause: 'turning Bluetooth on again without the band',
    triggerCause: async () => {
      context.platform.bluetooth.setEnabled(false);
      await moveBandOutOfRange(SECOND_MS);
      context.platform.bluetooth.setEnabled(true);
    },
  },
  {
    cause: 'a boot without the band',
    triggerCause: async () => {
      await context.platform.process.terminate();
      context.band.setInRange(false);
      await context.restartProcess(HOUR_MS);
      context.platform.backgroundRuntime.reconcileTriggers.emit('boot');
    },
  },
  {
    cause: 'a loss that ended while the process was dead',
    triggerCause: async () => {
      await moveBandOutOfRange(SECOND_MS);
      await context.platform.process.terminate();
      context.band.setInRange(true);
      await context.restartProcess(MINUTE_MS);
    },
  },
])('the phone stays silent after $cause', async ({ triggerCause }) => {
  await triggerCause();
  await context.advanceClock(10 * MINUTE_MS);

  expect(ringer.startCount).toBe(0);
});

describe('after a firmware upload reboots the band', () => {
  beforeEach(() => uploadUntil(context, 'firmware', 'rebooting'));

  test('the phone stays silent while the disconnection is expected', async () => {
    await moveBandOutOfRange(10 * MINUTE_MS);

    expect(ringer.startCount).toBe(0);
  });

  test('a band that never returns counts as lost', async () => {
    await moveBandOutOfRange(HOUR_MS);

    expect(ringer.startCount).toBe(1);
  });
});
