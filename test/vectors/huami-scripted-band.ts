import { hex } from '@scure/base';

import { BAND_MODELS } from '../../src/band/band-models';
import { HuamiLink } from '../../src/band/huami/huami-link';
import { getHuamiProfile } from '../../src/band/huami/huami-profiles';
import { SessionTimers } from '../../src/band/session-timers';
import { MINUTE_MS } from '../../src/scheduler/durations';
import { createTestPlatform } from '../create-test-context';
import type { Vector } from './load-vectors';

const CHARACTERISTIC_NAMES = {
  '00000003-0000-3512-2118-0009af100700': 'configuration',
  '00000009-0000-3512-2118-0009af100700': 'auth',
  '00000020-0000-3512-2118-0009af100700': 'chunked',
  '00001531-0000-3512-2118-0009af100700': 'upload-control',
  '00001532-0000-3512-2118-0009af100700': 'upload-data',
  '00002a06-0000-1000-8000-00805f9b34fb': 'alert-level',
  '00002a2b-0000-1000-8000-00805f9b34fb': 'current-time',
  '00002a46-0000-1000-8000-00805f9b34fb': 'new-alert',
};

/**
 * Runs `task` on a session whose band sends `input.notifications`, one whenever the phone waits.
 * Resolves with the traffic in the vectors' notation, and with the error if `task` rejected.
 */
export async function runScriptedSession({ model, input }: Vector, task) {
  const { clock, errorLog } = createTestPlatform();
  const steps = [];
  let previousStepAtMs = clock.getNowMs();
  let subscription;

  const recordDelay = () => {
    const delayMs = clock.getNowMs() - previousStepAtMs;
    if (delayMs > 0) steps.push({ delayMs });
    previousStepAtMs += delayMs;
  };
  const link = new HuamiLink({
    hasCharacteristic: (uuid) => uuid in CHARACTERISTIC_NAMES,
    getWriteTypes: () => [],
    requestPriority: async () => undefined,
    subscribe: (uuid, listener) => (subscription = { uuid, listener }),
    write: async (uuid, bytes) => {
      recordDelay();
      steps.push({ write: CHARACTERISTIC_NAMES[uuid], hex: hex.encode(bytes) });
    },
  });
  link.setMtu(input.mtu ?? 23);
  if (String(input.transport) === '2021') {
    const sendMessage = async ({ endpoint, isEncrypted, payload }) => {
      const endpointHex = endpoint.toString(16).padStart(4, '0');
      steps.push({ endpoint: endpointHex, isEncrypted, hex: hex.encode(payload) });
    };
    link.route = { type: 'encrypted', transport: { sendMessage } };
  }

  const session = {
    model: BAND_MODELS[model],
    profile: getHuamiProfile(model),
    timers: new SessionTimers(clock),
    firmwareVersion: input.firmwareVersion ?? null,
    link,
    clock,
    errorLog,
  };
  const outcome = task(session).then(
    () => null,
    (error) => error,
  );
  for (const notification of input.notifications ?? []) {
    await clock.advanceTime(0);
    steps.push({ notify: CHARACTERISTIC_NAMES[subscription.uuid], hex: notification });
    subscription.listener(hex.decode(notification));
  }
  const error = await clock.advanceUntilSettled(outcome, MINUTE_MS);
  recordDelay();
  return { steps, error };
}
