import { createTestContext } from '../../test/create-test-context';
import { MINUTE_MS } from '../scheduler/durations';
import { BAND_MODEL_IDS } from './band-models';

const SETUPS = [
  ...BAND_MODEL_IDS.map((modelId) => ({ title: modelId, modelId })),
  { title: 'mi-band-6 on the classic transport', modelId: 'mi-band-6', firmware: '1.0.1.36' },
  { title: 'smart-band-9 on SPP v1', modelId: 'smart-band-9', firmware: '1.3.2' },
];

const ALARM = { slotIndex: 2, hour: 6, minute: 45, weekdayMask: 31, isEnabled: true };

describe.each(SETUPS)('$title', ({ modelId, firmware }) => {
  let context;

  async function sendAlert(request) {
    context.services.alertQueue.enqueueAlert(request);
    await context.advanceClock(10_000);
  }

  function runOnAdapter(task) {
    return context.awaitTask(task(context.services.bandConnection.adapter));
  }

  function pairWithWrongKey() {
    const { address: macAddress, name } = context.band;
    const request = { macAddress, name, modelId, mode: 'direct', authKey: new Uint8Array(16) };
    return context.awaitTask(context.services.bandConnection.pairBand(request));
  }

  function getReceivedText() {
    return context.band.state.receivedAlerts.map(({ title, body }) => `${title} ${body}`).join();
  }

  beforeEach(() => {
    context = createTestContext({ modelId });
    context.band.firmwareVersion = firmware ?? context.band.firmwareVersion;
  });

  afterEach(() => {
    expect(context.band.state.protocolViolations).toEqual([]);
    expect(context.platform.errorLog.entries).toEqual([]);
  });

  test('pairing stores the firmware version and battery level', async () => {
    await context.pairBand();
    await context.advanceClock(10_000);

    expect(context.services.bandConnection.band).toMatchObject({
      firmwareVersion: context.band.firmwareVersion,
      batteryPercent: 82,
    });
  });

  test('pairing with a wrong key fails with wrong-key', async () => {
    await expect(pairWithWrongKey()).rejects.toMatchObject({ code: 'wrong-key' });
  });

  test('pairing with a wrong key stores no band', async () => {
    await pairWithWrongKey().catch(() => undefined);

    expect(context.services.bandConnection.band).toBeNull();
  });

  describe('when paired', () => {
    beforeEach(() => context.pairBand());

    test('an alert shows its text', async () => {
      await sendAlert({ kind: 'message', title: 'Maya', body: 'Lunch?' });

      expect(getReceivedText()).toMatch(/Maya.*Lunch\?/);
    });

    test('an alert plays each pulse of each repetition', async () => {
      await sendAlert({ kind: 'message', title: 'A', vibration: [300, 600, 300], repeatCount: 2 });

      expect(context.band.state.playedPulses).toHaveLength(4);
    });

    test('a call rings with the name of the caller', async () => {
      await sendAlert({ kind: 'call', title: 'Mum' });

      expect(context.band.state.ringingCall.title).toBe('Mum');
    });

    test('callEnded stops the ringing', async () => {
      await sendAlert({ kind: 'call', title: 'Mum' });

      await sendAlert({ kind: 'callEnded' });

      expect(context.band.state.ringingCall).toBeNull();
    });

    test('setAlarm stores the alarm on the band', async () => {
      await runOnAdapter((adapter) => adapter.setAlarm({ ...ALARM, isSmart: false }));

      expect([...context.band.state.alarms.values()]).toMatchObject([
        { hour: 6, minute: 45, weekdayMask: 31, isEnabled: true },
      ]);
    });

    test('readAlarms reports the slot that was written', async () => {
      await runOnAdapter((adapter) => adapter.setAlarm({ ...ALARM, isSmart: false }));

      const slots = await runOnAdapter((adapter) => adapter.readAlarms());

      expect(slots).toMatchObject([{ slotIndex: 2, isEnabled: true }]);
    });

    test('deleteAlarm frees the slot', async () => {
      await runOnAdapter((adapter) => adapter.setAlarm({ ...ALARM, isSmart: false }));

      await runOnAdapter((adapter) => adapter.deleteAlarm(2));

      expect(context.band.state.alarms.size).toBe(0);
    });

    test('an alert that was queued out of range arrives once after the reconnection', async () => {
      context.band.setInRange(false);
      await sendAlert({ kind: 'message', title: 'Maya', body: 'Lunch?' });

      context.band.setInRange(true);
      await context.advanceClock(2 * MINUTE_MS);

      expect(getReceivedText().match(/Lunch/g)).toHaveLength(1);
    });

    test('one refusal of a key that has worked does not stop reconnection', async () => {
      const { authKey } = context.band;
      context.band.authKey = new Uint8Array(16);
      context.band.dropLink();
      await context.advanceClock(1_000);

      context.band.authKey = authKey;
      await context.advanceClock(MINUTE_MS);

      expect(context.services.bandConnection.state).toBe('connected');
    });

    test('a time-zone change reaches the band', async () => {
      context.platform.clock.setTimeZone('Asia/Kolkata');
      await context.advanceClock(10_000);

      expect(context.band.state.utcOffsetMinutes).toBe(330);
    });

    test('a battery report updates the Band record', async () => {
      context.band.setBattery(37);
      await context.advanceClock(10_000);

      expect(context.services.bandConnection.band.batteryPercent).toBe(37);
    });

    test('an idle session holds no timer and no wake lock', async () => {
      await sendAlert({ kind: 'message', title: 'Maya' });
      await context.advanceClock(MINUTE_MS);

      const { clock, backgroundRuntime } = context.platform;
      expect([clock.appTimerCount, backgroundRuntime.heldWakeLocks.size]).toEqual([0, 0]);
    });
  });
});
