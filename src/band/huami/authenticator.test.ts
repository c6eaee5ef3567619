import { createHuamiContext, createPairedHuamiContext } from '../../../test/huami-test-context';

const CHALLENGE_REPLY_BYTES = 19;

function pairWithKey(context, authKey) {
  const { address: macAddress, name, model } = context.band;
  const request = { macAddress, name, modelId: model.id, mode: 'direct', authKey };
  return context.awaitTask(context.services.bandConnection.pairBand(request));
}

function transformNextChallenge({ faults }, transformFrame) {
  faults.transformFrame = (frame) => {
    if (frame.length !== CHALLENGE_REPLY_BYTES) return [frame];
    faults.transformFrame = null;
    return transformFrame(frame);
  };
}

async function reconnectBand(context) {
  context.services.bandConnection.reconnect();
  await context.advanceClock();
}

test.each([
  { modelId: 'mi-band-2', expectedCount: 4 },
  { modelId: 'mi-band-3', expectedCount: 4 },
  { modelId: 'mi-band-4', expectedCount: 6 },
  { modelId: 'mi-band-5', expectedCount: 6 },
  { modelId: 'mi-band-6', firmwareVersion: '1.0.1.36', expectedCount: 7 },
  { modelId: 'mi-band-6', expectedCount: 14 },
])(
  'a queued alert follows $expectedCount operations on the first connection to $modelId',
  async ({ modelId, firmwareVersion, expectedCount }) => {
    const context = createHuamiContext(modelId, firmwareVersion);
    context.services.alertQueue.enqueueAlert({ kind: 'message', title: 'Maya' });

    await context.pairBand();

    const isOnAlertChannel = ({ bytes }) => (bytes[1] & 0x3f) === 0;
    const alertWrite =
      context.listWrites('new-alert')[0] ?? context.listWrites('chunked').find(isOnAlertChannel);
    expect(context.operations.indexOf(alertWrite)).toBe(expectedCount);
  },
);

test('a lost challenge reply is requested again on the same link', async () => {
  const context = createHuamiContext('mi-band-5');
  transformNextChallenge(context.band, () => []);

  await context.pairBand();

  expect(context.services.bandConnection.state).toBe('connected');
});

test('a damaged challenge does not report a key that has worked as wrong', async () => {
  const context = await createPairedHuamiContext('mi-band-5');
  transformNextChallenge(context.band, (frame) => [frame.with(10, frame[10] ^ 0xff)]);

  await reconnectBand(context);
  await context.advanceClock(10_000);

  expect(context.services.bandConnection.state).toBe('connected');
});

test('a key that the band no longer holds fails with wrong-key', async () => {
  const context = await createPairedHuamiContext('mi-band-6');
  context.band.authKey = new Uint8Array(16);

  await reconnectBand(context);
  await context.advanceClock(10_000);

  expect(context.services.bandConnection.errorCode).toBe('wrong-key');
});

describe.each(['mi-band-2', 'mi-band-3', 'mi-band-5', 'mi-band-6'])('%s with no key', (modelId) => {
  test('an alert arrives on the link of the official app', async () => {
    const context = await createPairedHuamiContext(modelId, { hasAuthKey: false });

    await context.sendAlert({ title: 'Maya' });

    expect(context.band.state).toMatchObject({
      receivedAlerts: [{ title: 'Maya' }],
      protocolViolations: [],
    });
  });

  test('pairing waits for a handshake that the official app finishes 3 s later', async () => {
    const context = createHuamiContext(modelId);
    context.band.startTimer(3_000, () => context.band.setOfficialAppConnected(true));

    await pairWithKey(context, null);

    expect(context.services.bandConnection.state).toBe('connected');
  });

  test('pairing fails while the official app is disconnected', async () => {
    await expect(pairWithKey(createHuamiContext(modelId), null)).rejects.toMatchObject({
      code: 'official-app-disconnected',
    });
  });
});

describe('mi-band-6', () => {
  test('an encrypted command with no key fails with unsupported-operation', async () => {
    const context = await createPairedHuamiContext('mi-band-6', { hasAuthKey: false });

    await expect(context.getAdapter().readAlarms()).rejects.toMatchObject({
      code: 'unsupported-operation',
    });
  });

  test('a refused classic handshake falls back to the 2021 transport', async () => {
    const context = await createPairedHuamiContext('mi-band-6', { firmwareVersion: '1.0.4.10' });

    expect(context.services.bandConnection.state).toBe('connected');
  });

  test('the next connection starts with the handshake that worked', async () => {
    const context = await createPairedHuamiContext('mi-band-6', { firmwareVersion: '1.0.4.10' });

    await reconnectBand(context);

    expect(context.services.bandConnection.state).toBe('connected');
    expect(context.listWrites('auth')).toEqual([]);
  });

  test('an unanswered 2021 handshake falls back to the classic one', async () => {
    const context = await createPairedHuamiContext('mi-band-6');
    context.band.firmwareVersion = '1.0.1.36';

    await reconnectBand(context);
    await context.advanceClock(45_000);

    expect(context.services.bandConnection.state).toBe('connected');
  });

  test('a wrong key is not tried with the classic handshake', async () => {
    const context = createHuamiContext('mi-band-6');

    await expect(pairWithKey(context, new Uint8Array(16))).rejects.toThrow();

    expect(context.listWrites('auth')).toEqual([]);
  });

  test('a handshake by the official app ends the session with a conflict', async () => {
    const context = await createPairedHuamiContext('mi-band-6');

    context.band.setOfficialAppConnected(true);
    await context.advanceClock();

    expect(context.services.bandConnection.errorCode).toBe('official-app-conflict');
  });
});
