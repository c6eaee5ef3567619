import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { listStatusNotifications } from '../../../test/phone-alerts';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';

let context;

// The phone starts at 64% and the band at 82%.
beforeEach(async () => {
  context = await createPairedContext();
});

async function setPhoneLevels(percents) {
  for (const percent of percents) {
    context.platform.phoneStatus.setBattery(percent);
    await context.advanceClock(MINUTE_MS);
  }
}

function listAlertedPercents() {
  return listBandAlerts(context).map((text) => Number(/\d+/.exec(text)[0]));
}

describe('phone battery', () => {
  test.each([
    { levels: [21], expected: [] },
    { levels: [21, 20, 19, 5], expected: [20] },
    { levels: [12], expected: [12] },
    { levels: [19, 24, 18], expected: [19] },
    { levels: [19, 25, 18], expected: [19, 18] },
    { levels: [79, 80, 81, 100], expected: [80] },
    { levels: [81, 76, 82], expected: [81] },
    { levels: [81, 75, 82], expected: [81, 82] },
  ])('levels $levels alert at $expected for thresholds 20 and 80', async ({ levels, expected }) => {
    context.services.toolSettings.update({ isHighBatteryAlertEnabled: true });

    await setPhoneLevels(levels);

    expect(listAlertedPercents()).toEqual(expected);
  });

  test('a threshold that is switched off does not alert', async () => {
    context.services.toolSettings.update({ isLowBatteryAlertEnabled: false });

    await setPhoneLevels([10, 100]);

    expect(listAlertedPercents()).toEqual([]);
  });

  test('moving the threshold past the level does not alert', async () => {
    await setPhoneLevels([40]);

    context.services.toolSettings.update({ lowBatteryPercent: 45 });
    await setPhoneLevels([39]);

    expect(listAlertedPercents()).toEqual([]);
  });

  test('a threshold set to the current level alerts at the next drop', async () => {
    await setPhoneLevels([40]);

    context.services.toolSettings.update({ lowBatteryPercent: 40 });
    await setPhoneLevels([40, 39]);

    expect(listAlertedPercents()).toEqual([39]);
  });

  test('a restart does not re-arm the threshold', async () => {
    await setPhoneLevels([19, 22]);

    await context.restartProcess();
    await setPhoneLevels([18]);

    expect(listAlertedPercents()).toEqual([19]);
  });

  test.each([0, 1, 2])('a kill after %i writes of a crossing gives one alert', async (count) => {
    context.platform.keyValueStorage.remainingWritesBeforeKill = count;
    context.platform.phoneStatus.setBattery(19);

    await context.restartProcess();
    await context.advanceClock(MINUTE_MS);

    expect(listAlertedPercents()).toEqual([19]);
  });

  test('an alert that cannot reach the band becomes a phone notification', async () => {
    context.band.setInRange(false);

    await setPhoneLevels([19]);
    await context.advanceClock(10 * MINUTE_MS);

    expect(listStatusNotifications(context)).toEqual(['Phone battery low']);
  });

  test('without a paired band the phone is notified at once', async () => {
    context = createTestContext();

    await setPhoneLevels([19]);

    expect(listStatusNotifications(context)).toEqual(['Phone battery low']);
  });
});

describe('band battery', () => {
  async function setBandLevels(percents) {
    for (const percent of percents) {
      context.band.setBattery(percent);
      await context.advanceClock(MINUTE_MS);
    }
  }

  test('lowBandBatteryEvents emits once per crossing of 15%', async () => {
    const events = [];
    context.services.lowBandBatteryEvents.subscribe((event) => events.push(event));

    await setBandLevels([14, 19, 13, 20, 12]);

    expect(events).toEqual([{ batteryPercent: 14 }, { batteryPercent: 12 }]);
  });

  test('a restart does not repeat the notification', async () => {
    await setBandLevels([14]);

    await context.restartProcess();
    await setBandLevels([13]);

    expect(listStatusNotifications(context)).toEqual(['Band battery low']);
  });

  test('a level that the band does not report by itself is polled', async () => {
    context = await createPairedContext({ modelId: 'smart-band-9' });
    await context.advanceClock(MINUTE_MS);
    context.band.state.batteryPercent = 10;

    await context.advanceClock(1.5 * HOUR_MS);

    expect(listStatusNotifications(context)).toEqual(['Band battery low']);
  });
});
