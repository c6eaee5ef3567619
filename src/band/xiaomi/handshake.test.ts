import { hex } from '@scure/base';

import { createTestPlatform } from '../../../test/create-test-context';
import {
  connectXiaomiSession,
  TRANSPORT_NAMES,
  XiaomiTestSession,
} from '../../../test/xiaomi-test-session';
import { Handshake } from './handshake';
import { deriveSessionKeys } from './session-cipher';

const AUTH_KEY = new Uint8Array(16).fill(1);
const NONCE = new Uint8Array(16).fill(2);
const { bandProof } = deriveSessionKeys(AUTH_KEY, NONCE, NONCE);
const CHALLENGE = { kind: 'authChallenge', bandNonce: NONCE, bandProof };
const ACCEPTANCE = { kind: 'authResult', isAccepted: true };
const BOND_CONFIRMATION = { kind: 'bondConfirmation' };

function runHandshake(messages, onConfirmationRequested = () => {}) {
  const handshake = new Handshake({
    authKey: AUTH_KEY,
    phoneNonce: NONCE,
    phone: { apiLevel: 35, phoneName: 'Phone', region: 'EN' },
    clock: createTestPlatform().clock,
    sendMessage: async () => {},
    onConfirmationRequested,
  });
  const result = handshake.run();
  for (const message of messages) handshake.handleMessage(message);
  return result;
}

function isRequest({ type, bytes }) {
  const acknowledgementPattern = /^(00000300|a5a501)/;
  return type === 'write' && !acknowledgementPattern.test(hex.encode(bytes));
}

test.each([
  { cause: 'an auth error', messages: [{ kind: 'authError', code: 4 }] },
  { cause: 'a refused proof', messages: [CHALLENGE, { kind: 'authResult', isAccepted: false }] },
])('$cause fails with authentication-failed', async ({ messages }) => {
  await expect(runHandshake(messages)).rejects.toMatchObject({ code: 'authentication-failed' });
});

test('an acceptance before a verified challenge is ignored', async () => {
  const messages = [ACCEPTANCE, { ...CHALLENGE, bandProof: new Uint8Array(32) }];

  await expect(runHandshake(messages)).rejects.toMatchObject({ code: 'wrong-key' });
});

test('a proof mismatch is tolerated while the band waits for a tap', async () => {
  const beforeTap = [BOND_CONFIRMATION, { ...CHALLENGE, bandProof: new Uint8Array(32) }];

  await expect(runHandshake([...beforeTap, CHALLENGE, ACCEPTANCE])).resolves.toBeUndefined();
});

test('a repeated request for a tap is reported once', async () => {
  const onConfirmationRequested = jest.fn();
  const messages = [BOND_CONFIRMATION, BOND_CONFIRMATION, CHALLENGE, ACCEPTANCE];

  await runHandshake(messages, onConfirmationRequested);

  expect(onConfirmationRequested).toHaveBeenCalledTimes(1);
});

test.each([
  { transportName: 'BLE v1', expectedCount: 6 },
  { transportName: 'BLE v2', expectedCount: 7 },
  { transportName: 'SPP v1', expectedCount: 7 },
  { transportName: 'SPP v2', expectedCount: 8 },
])(
  '$transportName accepts an alert after $expectedCount requests',
  async ({ transportName, expectedCount }) => {
    const session = new XiaomiTestSession(transportName);
    const operations = [];
    session.band.operations.subscribe((operation) => operations.push(operation));

    await session.authenticate();
    await session.clock.advanceTime(60_000);

    expect(operations.filter(isRequest)).toHaveLength(expectedCount);
  },
);

test.each(TRANSPORT_NAMES)(
  'initialize adds only the pattern request on %s',
  async (transportName) => {
    const session = new XiaomiTestSession(transportName);
    await session.authenticate();
    await session.clock.advanceTime(60_000);
    const operations = [];
    session.band.operations.subscribe((operation) => operations.push(operation));

    await session.awaitTask(session.adapter.initialize());
    await session.clock.advanceTime(60_000);

    expect(operations.filter(isRequest)).toHaveLength(1);
  },
);

describe.each(['BLE v1', 'BLE v2'])('%s', (transportName) => {
  test('a handshake by the official app ends the session with official-app-conflict', async () => {
    const session = await connectXiaomiSession(transportName);

    await session.performInput({ type: 'connectOfficialApp' });

    expect(session.events).toMatchObject([
      { type: 'sessionFailed', error: { code: 'official-app-conflict' } },
    ]);
  });

  test('nothing is acknowledged after a takeover', async () => {
    const session = await connectXiaomiSession(transportName);

    await session.performInput({ type: 'connectOfficialApp' });

    expect(session.operations).toEqual([]);
  });

  test('a band that serves the official app fails the handshake with official-app-conflict', async () => {
    const session = new XiaomiTestSession(transportName);
    session.band.setOfficialAppConnected(true);

    await expect(session.authenticate()).rejects.toMatchObject({ code: 'official-app-conflict' });
  });
});
