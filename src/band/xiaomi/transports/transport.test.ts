import { hex } from '@scure/base';
import fc from 'fast-check';

import {
  connectXiaomiSession,
  TRANSPORT_NAMES,
  XiaomiTestSession,
} from '../../../../test/xiaomi-test-session';
import { joinBytes, splitBytes } from '../../bytes';
import { V1_UUIDS } from './gatt-port';
import { MessageCounter } from './message-counter';
import { decodeLinkControl, encodeV2Frame } from './v2-frame';

const PROPERTY_OPTIONS = { seed: 5152, numRuns: 20 };
const LONG_BODY = '漢'.repeat(256);
const LONG_REPLY = 'y'.repeat(300);

/** Joins what the band sends within one task, and cuts it again into chunks of `chunkSize`. */
function rechunkInboundStream(session, chunkSize) {
  const { link } = session.band;
  const deliverFrame = link.deliverFrame.bind(link);
  const pendingFrames = [];
  link.deliverFrame = (bytes, deliver) => {
    pendingFrames.push(bytes);
    session.band.startTimer(0, () => {
      const stream = joinBytes(...pendingFrames.splice(0));
      for (const chunk of splitBytes(stream, chunkSize)) deliverFrame(chunk, deliver);
    });
  };
}

async function expectLongMessagesInBothDirections(session) {
  await session.connect();
  await session.sendAlert({ body: LONG_BODY });
  await session.performInput({ type: 'sendReply', notificationId: 7, text: LONG_REPLY });

  expect(session.band.state.receivedAlerts).toMatchObject([{ body: LONG_BODY }]);
  expect(session.events).toMatchObject([{ text: LONG_REPLY }]);
  expect(session.band.state.protocolViolations).toEqual([]);
}

function dropLinkDuringRequest(session) {
  session.band.faults.transformFrame = () => [];
  session.band.startTimer(100, () => session.band.dropLink());
  return session.awaitTask(session.adapter.readBattery());
}

function injectBytes({ link }, bytes) {
  if (link.send) link.send(bytes);
  else for (const uuid of Object.keys(link.session.characteristics)) link.notify(uuid, bytes);
}

test.each(['BLE v1', 'BLE v2'])('%s carries long messages at any MTU', async (transportName) => {
  const property = fc.asyncProperty(fc.integer({ min: 23, max: 517 }), async (mtu) => {
    const session = new XiaomiTestSession(transportName);
    session.onLinkOpened = (link) => (link.session.maxMtu = mtu);

    await expectLongMessagesInBothDirections(session);
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, examples: [[23], [517]] });
});

test.each(['BLE v2', 'SPP v1', 'SPP v2'])(
  '%s reads frames that arrive split and joined',
  async (transportName) => {
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 400 }), async (chunkSize) => {
      const session = new XiaomiTestSession(transportName);
      session.onLinkOpened = () => rechunkInboundStream(session, chunkSize);

      await expectLongMessagesInBothDirections(session);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, examples: [[1]] });
  },
);

describe.each(TRANSPORT_NAMES)('%s', (transportName) => {
  test('a frame that arrives twice emits its event once', async () => {
    const session = await connectXiaomiSession(transportName);
    session.band.faults.transformFrame = (frame) => [frame, frame];

    await session.performInput({ type: 'pressMusicKey', key: 'next' });

    expect(session.events).toEqual([{ type: 'musicKey', key: 'next' }]);
  });

  test('two equal key presses emit two events', async () => {
    const session = await connectXiaomiSession(transportName);

    session.band.performInput({ type: 'pressMusicKey', key: 'next' });
    await session.performInput({ type: 'pressMusicKey', key: 'next' });

    expect(session.events).toHaveLength(2);
  });

  test('a session works when every frame arrives twice', async () => {
    const session = new XiaomiTestSession(transportName);
    session.band.faults.transformFrame = (frame) => [frame, frame];

    await expectLongMessagesInBothDirections(session);
  });

  test('an event still arrives after arbitrary bytes', async () => {
    const prefixes = fc.constantFrom('', '0000', '000000', '000001', '000002', 'a5a503', 'badcfe');
    const packets = fc.array(fc.tuple(prefixes, fc.uint8Array()));
    const property = fc.asyncProperty(packets, async (packetParts) => {
      const session = await connectXiaomiSession(transportName);
      for (const [prefix, bytes] of packetParts) {
        injectBytes(session.band, joinBytes(hex.decode(prefix), bytes));
      }

      await session.performInput({ type: 'rejectCall' });

      expect(session.events).toEqual([{ type: 'callRejected' }]);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
  });

  test('a dropped, truncated or corrupt frame leaves no request pending and no timer', async () => {
    const faults = fc.constantFrom(
      () => [],
      (frame, offset) => [frame.subarray(0, offset % frame.length)],
      (frame, offset) => [
        frame.map((byte, index) => byte ^ Number(index === offset % frame.length)),
      ],
    );
    const property = fc.asyncProperty(
      faults,
      fc.nat(14),
      fc.nat(40),
      async (applyFault, frameIndex, offset) => {
        const session = await connectXiaomiSession(transportName);
        let frameCount = 0;
        session.band.faults.transformFrame = (frame) =>
          frameCount++ === frameIndex ? applyFault(frame, offset) : [frame];

        const alertResult = await session.sendAlert().catch((error) => error.name);
        await session.clock.advanceTime(60_000);

        expect([undefined, 'BandError']).toContain(alertResult);
        expect(session.clock.appTimerCount).toBe(0);
        expect(session.band.state.protocolViolations).toEqual([]);
      },
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 80 });
  });

  test('a lost link rejects a pending request', async () => {
    const session = await connectXiaomiSession(transportName);

    await expect(dropLinkDuringRequest(session)).rejects.toMatchObject({ code: 'disconnected' });
  });

  test('a lost link releases the timers of a pending request', async () => {
    const session = await connectXiaomiSession(transportName);

    await dropLinkDuringRequest(session).catch(() => undefined);

    expect(session.clock.appTimerCount).toBe(0);
  });
});

test.each(['BLE v1', 'BLE v2', 'SPP v2'])(
  '%s ends the session when the band acknowledges nothing',
  async (transportName) => {
    const session = await connectXiaomiSession(transportName);
    session.band.faults.transformFrame = () => [];

    await expect(session.sendAlert()).rejects.toThrow();

    expect(session.events).toMatchObject([{ type: 'sessionFailed', error: { code: 'timeout' } }]);
  },
);

test('v2 shows an alert once when its acknowledgement is lost', async () => {
  const session = await connectXiaomiSession('SPP v2');
  let frameCount = 0;
  session.band.faults.transformFrame = (frame) => (frameCount++ === 0 ? [] : [frame]);

  await session.sendAlert({ kind: 'call' });

  expect(session.band.state.receivedAlerts).toHaveLength(1);
});

test('v2 keeps at most the window of 3 frames in flight', async () => {
  const session = await connectXiaomiSession('SPP v2');
  session.band.faults.transformFrame = () => [];

  for (let index = 0; index < 5; index += 1) session.adapter.syncTime();
  await session.clock.advanceTime(0);

  expect(session.operations).toHaveLength(3);
});

test('v2 ends the session when the band restarts the link', async () => {
  const session = await connectXiaomiSession('SPP v2');

  injectBytes(session.band, encodeV2Frame(2, 0, Uint8Array.of(1)));
  await session.clock.advanceTime(0);

  expect(session.events).toMatchObject([{ error: { code: 'disconnected' } }]);
});

test('decodeLinkControl does not throw on arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array(), (bytes) => {
    expect(() => decodeLinkControl(bytes)).not.toThrow();
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test.each(['SPP v1', 'SPP v2'])('%s sequence numbers wrap at 256', async (transportName) => {
  const session = await connectXiaomiSession(transportName);

  for (let index = 0; index < 300; index += 1) await session.adapter.readBattery();

  expect(session.events).toHaveLength(300);
});

test('RFCOMM uses SPP v1 when the version request gets no response', async () => {
  const session = new XiaomiTestSession('SPP v1');
  let frameCount = 0;
  session.band.faults.transformFrame = (frame) => (frameCount++ === 0 ? [] : [frame]);

  await expectLongMessagesInBothDirections(session);
});

test('BLE v1 rejects an announcement of 65535 slices', async () => {
  const session = await connectXiaomiSession('BLE v1');

  session.band.link.notify(V1_UUIDS.fromBand, hex.decode('00000001ffff'));
  await session.clock.advanceTime(0);

  expect(session.operations.map(({ bytes }) => hex.encode(bytes))).toEqual(['00000102']);
});

test('the v1 counter ends the session instead of wrapping', () => {
  const host = { failSession: jest.fn() };
  const messageCounter = new MessageCounter(host);
  messageCounter.counter = 65_535;

  expect(() => messageCounter.encryptMessage(Uint8Array.of(1), {})).toThrow('65535');
  expect(host.failSession).toHaveBeenCalledTimes(1);
});
