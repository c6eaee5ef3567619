import { createPairedContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

const WRITE_COUNTS = Array.from({ length: 16 }, (_, index) => index);

test.each(WRITE_COUNTS)(
  'a one-time wake-up is disabled after a kill at write %i',
  async (count) => {
    const context = await createPairedContext();
    context.services.wakeUpStore.updateSettings({ isEnabled: true, time: '10:30', weekdayMask: 0 });
    await context.advanceClock(6 * MINUTE_MS - 1);

    context.platform.keyValueStorage.remainingWritesBeforeKill = count;
    await context.advanceClock(1);
    context.platform.keyValueStorage.remainingWritesBeforeKill = null;
    await context.restartProcess();
    await context.advanceClock(HOUR_MS);

    expect(context.services.wakeUpStore.settings.isEnabled).toBe(false);
  },
);
