import { equalBytes } from '@noble/ciphers/utils.js';

import { buildOutboundAlert } from '../../../../test/build-outbound-alert';
import { connectZeppOsAdapter } from '../../../../test/connect-zepp-os-adapter';
import { ALERT_ICON_IDS } from '../../alert-icons';

const FILE_TRANSFER_ENDPOINT = 0x0d;
const VIBRATION_ENDPOINT = 0x18;

let session;
let state;

function sendAlert(overrides = {}) {
  return session.awaitTask(session.adapter.sendAlert(buildOutboundAlert(overrides)));
}

beforeEach(async () => {
  session = await connectZeppOsAdapter();
  state = session.band.state;
});

afterEach(() => {
  expect(state.protocolViolations).toEqual([]);
});

test('sendAlert resolves only after the band has its icon and shows the alert', async () => {
  session.band.faults.operationDelayMs = 10;

  await sendAlert();

  expect(state.listedAlerts).toHaveLength(1);
});

test('the band receives the id, text and reply flag of an alert', async () => {
  const fields = { notificationId: 9, title: 'Maya', body: 'Lunch? 🍜', canReply: true };

  await sendAlert(fields);

  expect(state.listedAlerts).toMatchObject([fields]);
});

test('the band shows each icon that an alert can choose', async () => {
  for (const iconId of ALERT_ICON_IDS) await sendAlert({ iconId });

  expect(state.receivedAlerts.map(({ iconId }) => iconId)).toEqual(ALERT_ICON_IDS);
});

test('the app icon is rendered from the source package', async () => {
  await sendAlert();

  expect(session.platform.iconRenderer.renderedSources).toEqual([
    { kind: 'app', packageId: 'org.example.chat' },
  ]);
});

test('a packageId with URL syntax is kept out of the icon URL', async () => {
  await sendAlert({ packageId: 'a&width=1' });

  expect(session.platform.iconRenderer.renderedSources).toMatchObject([{ kind: 'symbol' }]);
});

test('a cached icon is not transferred again after a reconnection', async () => {
  await sendAlert();
  session = await connectZeppOsAdapter(session.platform);

  await sendAlert({ notificationId: 8 });

  expect(state.listedAlerts).toHaveLength(2);
  expect(session.platform.iconRenderer.renderedSources).toHaveLength(1);
});

test('the alert is shown even if its icon cannot be rendered', async () => {
  session.platform.iconRenderer.renderIcon = () => Promise.reject(new Error('Renderer failed'));

  await sendAlert();

  expect(state.listedAlerts).toHaveLength(1);
});

test('sendAlert rejects, and the band shows nothing, if the icon transfer times out', async () => {
  session.dropBandMessages(FILE_TRANSFER_ENDPOINT);

  await expect(sendAlert()).rejects.toMatchObject({ code: 'timeout' });
  expect(state.receivedAlerts).toEqual([]);
});

test('a retry after a failed icon transfer shows the alert once', async () => {
  session.dropBandMessages(FILE_TRANSFER_ENDPOINT);
  await sendAlert().catch(() => undefined);
  session.band.faults.transformFrame = null;

  await sendAlert();

  expect(state.receivedAlerts).toHaveLength(1);
});

test('a retry shows the alert although the reported block size was damaged', async () => {
  const CAPABILITIES = Uint8Array.of(0x02, 0x02, 0x00, 0x08);
  session.band.faults.transformFrame = (frame) =>
    equalBytes(frame.subarray(-4), CAPABILITIES) ? [frame.with(-2, 0x08)] : [frame];
  session = await connectZeppOsAdapter(session.platform);
  session.band.faults.transformFrame = null;
  await sendAlert().catch(() => undefined);
  expect(state.protocolViolations.splice(0)).toEqual([expect.stringContaining('too long')]);

  await sendAlert();

  expect(state.receivedAlerts).toHaveLength(1);
});

test('a call rings while another alert waits for its icon', async () => {
  session.platform.iconRenderer.renderIcon = () => new Promise(() => undefined);
  session.adapter.sendAlert(buildOutboundAlert());
  await session.clock.advanceTime(0);
  const startMs = session.clock.getNowMs();

  await sendAlert({ kind: 'call', title: 'Mum' });

  expect(state.receivedAlerts).toMatchObject([{ kind: 'call', receivedAtMs: startMs }]);
});

test('the alert is shown even if the icon renderer never answers', async () => {
  session.platform.iconRenderer.renderIcon = () => new Promise(() => undefined);

  await sendAlert();

  expect(state.listedAlerts).toHaveLength(1);
});

test('callEnded does not overtake a call whose pattern is being written', async () => {
  const alerts = [buildOutboundAlert({ kind: 'call' }), buildOutboundAlert({ kind: 'callEnded' })];

  await session.awaitTask(Promise.all(alerts.map((alert) => session.adapter.sendAlert(alert))));

  expect(state.receivedAlerts.map(({ kind }) => kind)).toEqual(['call', 'callEnded']);
});

test('an unchanged pattern is written once', async () => {
  await sendAlert();
  await sendAlert({ notificationId: 8 });

  expect(session.countMessages(VIBRATION_ENDPOINT)).toBe(1);
});

test('concurrent alerts each play their own pattern', async () => {
  const alerts = [300, 900].map((onMs) =>
    buildOutboundAlert({ notificationId: onMs, vibration: [onMs] }),
  );

  await session.awaitTask(Promise.all(alerts.map((alert) => session.adapter.sendAlert(alert))));

  expect(state.playedPulses.map(({ onMs }) => onMs)).toEqual([300, 900]);
});

test('the alert is shown even if its pattern is not acknowledged', async () => {
  session.dropBandMessages(VIBRATION_ENDPOINT);

  await sendAlert();

  expect(state.listedAlerts).toHaveLength(1);
});

test('each wakePulse vibrates and shows nothing', async () => {
  await sendAlert({ kind: 'wakePulse' });
  await sendAlert({ kind: 'wakePulse' });

  expect(state).toMatchObject({ playedPulses: [{ onMs: 250 }, { onMs: 250 }], receivedAlerts: [] });
});

test('removeAlert takes the alert off the band', async () => {
  await sendAlert();

  await session.awaitTask(session.adapter.removeAlert(buildOutboundAlert()));

  expect(state.listedAlerts).toEqual([]);
});

test('a reply takes its alert off the band', async () => {
  await sendAlert();

  session.band.performInput({ type: 'sendReply', notificationId: 7, text: 'Yes' });
  await session.clock.advanceTime(0);

  expect(state.listedAlerts).toEqual([]);
});
