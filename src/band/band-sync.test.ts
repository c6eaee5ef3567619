import { createPairedContext, createTestContext } from '../../test/create-test-context';
import { HOUR_MS } from '../scheduler/durations';
import { BandError } from './band-error';

test('a failed sync step is repeated until it succeeds', async () => {
  const context = createTestContext();
  const step = jest.fn().mockRejectedValueOnce(new BandError('timeout', 'No response'));
  context.services.bandSync.addSyncStep('test', step);

  await context.pairBand();
  await context.advanceClock(2 * HOUR_MS);

  expect(step).toHaveBeenCalledTimes(2);
});

test('a time-zone change while the link is reserved reaches the band later', async () => {
  const context = await createPairedContext();

  await context.services.bandSync.runExclusively(async () => {
    context.platform.clock.setTimeZone('Asia/Kolkata');
  });
  await context.advanceClock(HOUR_MS);

  expect(context.band.state.utcOffsetMinutes).toBe(330);
});
