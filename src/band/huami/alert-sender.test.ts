import { createPairedContext } from '../../../test/create-test-context';
import { createPairedHuamiContext } from '../../../test/huami-test-context';
import { ALERT_ICON_IDS, ALERT_ICONS } from '../alert-icons';

const MODEL_IDS = ['mi-band-2', 'mi-band-3', 'mi-band-4', 'mi-band-5', 'mi-band-6'];
const BUILT_IN_ICON_IDS = ALERT_ICON_IDS.filter((iconId) => ALERT_ICONS[iconId].isBuiltIn);

test.each(BUILT_IN_ICON_IDS)('the band shows the built-in icon %s', async (iconId) => {
  const context = await createPairedHuamiContext('mi-band-5');

  await context.sendAlert({ iconId });

  expect(context.band.state.receivedAlerts).toMatchObject([{ iconId }]);
});

test.each([
  { iconId: 'app', packageId: 'com.whatsapp', expected: 'whatsapp' },
  { iconId: 'app', packageId: 'com.example.chat', expected: 'app' },
  { iconId: 'star', packageId: 'com.whatsapp', expected: 'star' },
  { iconId: 'timer', packageId: null, expected: 'alarm' },
])('icon $iconId from $packageId is shown as $expected', async ({ expected, ...alert }) => {
  const context = await createPairedHuamiContext('mi-band-5');

  await context.sendAlert(alert);

  expect(context.band.state.receivedAlerts).toMatchObject([{ iconId: expected }]);
});

describe.each(MODEL_IDS)('%s', (modelId) => {
  test('an uneven pattern keeps its durations and its gap', async () => {
    const context = await createPairedHuamiContext(modelId);

    await context.sendAlert({ vibration: [120, 100, 450] });
    await context.advanceClock(10_000);

    const { playedPulses } = context.band.state;
    expect(playedPulses).toMatchObject([
      { onMs: 120 },
      { onMs: 450, startedAtMs: playedPulses[0].startedAtMs + 220 },
    ]);
  });

  test('a wake pulse vibrates and shows nothing', async () => {
    const context = await createPairedHuamiContext(modelId);

    await context.sendAlert({ kind: 'wakePulse', vibration: [400] });

    expect(context.band.state).toMatchObject({ playedPulses: [{ onMs: 400 }], receivedAlerts: [] });
  });

  test('a missed call shows its text', async () => {
    const context = await createPairedHuamiContext(modelId);
    const text = { title: 'Mum', body: 'Missed call' };

    await context.sendAlert({ kind: 'missedCall', iconId: 'missedCall', ...text });

    expect(context.band.state.receivedAlerts).toMatchObject([text]);
  });
});

test.each(['mi-band-4', 'mi-band-5', 'mi-band-6'])(
  'a 200-byte alert with an unchanged pattern takes one write and its confirming read on %s',
  async (modelId) => {
    const context = await createPairedHuamiContext(modelId);
    await context.sendAlert();
    context.operations.length = 0;

    await context.sendAlert({ title: 'T'.repeat(20), body: 'b'.repeat(180) });

    expect(context.operations).toMatchObject([{ type: 'write' }, { type: 'read' }]);
  },
);

test('a changed pattern is stored before its alert', async () => {
  const context = await createPairedHuamiContext('mi-band-5');

  await Promise.all([
    context.startAlert({ vibration: [250] }),
    context.startAlert({ vibration: [900] }),
  ]);

  expect(context.band.state.playedPulses).toMatchObject([{ onMs: 250 }, { onMs: 900 }]);
});

test('a call rings with its own pattern', async () => {
  const context = await createPairedHuamiContext('mi-band-5');

  await context.sendAlert({ kind: 'call', vibration: [700, 400, 700] });

  expect(context.band.state.playedPulses).toMatchObject([{ onMs: 700 }, { onMs: 700 }]);
});

test('the pulses of an earlier alert do not stop a ringing Mi Band 3', async () => {
  const context = await createPairedHuamiContext('mi-band-3');
  await context.sendAlert({ repeatCount: 5 });
  await context.advanceClock(1_100);

  await context.sendAlert({ kind: 'call', title: 'Mum' });
  await context.advanceClock(10_000);

  expect(context.band.state.ringingCall).toMatchObject({ title: 'Mum' });
});

describe('mi-band-2 between an icon and its text', () => {
  let context;
  let pendingAlert;

  beforeEach(async () => {
    context = await createPairedHuamiContext('mi-band-2');
    pendingAlert = context.startAlert({ title: 'Maya', body: 'Lunch?' });
    await context.advanceClock(1_000);
  });

  test('a call rings without a delay', async () => {
    const requestedAtMs = context.nowMs;

    await context.sendAlert({ kind: 'call', title: 'Mum' });

    expect(context.band.state.ringingCall).toMatchObject({ receivedAtMs: requestedAtMs });
  });

  test('the text does not replace the call screen', async () => {
    await context.sendAlert({ kind: 'call', title: 'Mum' });

    await context.advanceClock(30_000);

    expect(context.band.state.ringingCall).toMatchObject({ title: 'Mum' });
  });

  test('the text follows when the call ends', async () => {
    await context.sendAlert({ kind: 'call', title: 'Mum' });
    await context.advanceClock(30_000);

    await context.sendAlert({ kind: 'callEnded' });

    expect(context.band.state.listedAlerts).toMatchObject([{ title: 'Maya', body: 'Lunch?' }]);
  });

  test('the text follows even if the call never ends', async () => {
    await context.sendAlert({ kind: 'call', title: 'Mum' });

    await context.awaitTask(pendingAlert);

    expect(context.band.state.listedAlerts).toMatchObject([{ body: 'Lunch?' }]);
  });

  test('a lost link rejects the alert at once', async () => {
    context.band.setInRange(false);

    await expect(pendingAlert).rejects.toMatchObject({ code: 'disconnected' });
  });
});

test('Mi Band 2 firmware without text support rings and stops through alert levels', async () => {
  const context = await createPairedHuamiContext('mi-band-2', { firmwareVersion: '1.0.0.53' });

  await context.sendAlert({ kind: 'call' });
  await context.sendAlert({ kind: 'callEnded' });

  expect(context.listWrites('alert-level').map(({ bytes }) => bytes[0])).toEqual([
    0x02, 0xff, 0x00,
  ]);
});

test('a Mi Band 2 shows the text although the clock is set forward during the icon', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-2' });
  context.services.alertQueue.enqueueAlert({ kind: 'message', title: 'Maya' });
  await context.advanceClock();

  context.platform.clock.setSystemTime(context.nowMs + 60_000);
  await context.advanceClock(10_000);

  expect(context.band.state.receivedAlerts).toMatchObject([{ title: 'Maya' }]);
});
