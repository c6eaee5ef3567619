import { uploadUntil } from '../../../dev/samples/sample-uploads';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { waitForDelay } from '../../scheduler/timers';

/** Reserves the link as an upload does. */
function reserveLink({ platform, services }, durationMs) {
  void services.bandSync.runExclusively(() => waitForDelay(platform.clock, durationMs));
}

test('an upload ends find band', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-9' });
  context.services.findBandStore.startFindBand();
  await context.advanceClock(SECOND_MS);

  await uploadUntil(context, 'watchface', 'partly-sent');

  expect(context.band.state.isFindBandActive).toBe(false);
});

test('a timer sends no outdated time after an upload', async () => {
  const context = await createPairedContext();
  context.services.toolSettings.update({ timerIntervalMinutes: 5 });
  context.services.timerStore.startTimer();
  await context.advanceClock(4 * MINUTE_MS);

  reserveLink(context, 5 * MINUTE_MS);
  await context.advanceClock(7 * MINUTE_MS);

  expect(listBandAlerts(context)).toEqual(['Timer: 10 min']);
});

test('a countdown that ends during an upload rings the phone', async () => {
  const context = await createPairedContext();
  context.services.countdownStore.startCountdown(60);

  reserveLink(context, 5 * MINUTE_MS);
  await context.advanceClock(70 * SECOND_MS);

  expect(context.services.phoneRingStore.activeRing).toMatchObject({ reason: 'countdown' });
});

test('a nap that ends during an upload rings the phone', async () => {
  const context = await createPairedContext();
  context.services.napStore.startNap();
  await context.advanceClock(19 * MINUTE_MS);

  reserveLink(context, 5 * MINUTE_MS);
  await context.advanceClock(MINUTE_MS);

  expect(context.services.phoneRingStore.activeRing).toMatchObject({ reason: 'nap' });
});
