import { hex } from '@scure/base';

import { BAND_MODELS } from '../../src/band/band-models';
import {
  createGattDriver,
  createRfcommDriver,
} from '../../src/band/xiaomi/transports/select-transport';
import { XiaomiConnection } from '../../src/band/xiaomi/xiaomi-connection';
import { Emitter } from '../../src/platform/emitter';
import { createTestPlatform } from '../create-test-context';

const CHARACTERISTICS = { bleV1: ['0051', '0052', '0053', '0055'], bleV2: ['005e', '005f'] };
const TIMEOUTS_MS = { bleV1: 5_000, bleV2: 10_000, rfcomm: 10_000 };

function toShortUuid(uuid) {
  return uuid.slice(4, 8);
}

function createScriptedDriver({ transport, mtu }, inboundPackets, recordWrite) {
  if (transport === 'rfcomm') {
    const subscribe = (listener) => inboundPackets.subscribe(({ bytes }) => listener(bytes));
    return createRfcommDriver({
      receivedBytes: { subscribe },
      write: async (bytes) => recordWrite({ bytes: hex.encode(bytes) }),
    });
  }
  return createGattDriver({
    hasCharacteristic: (uuid) => CHARACTERISTICS[transport].includes(toShortUuid(uuid)),
    requestMtu: async () => mtu,
    subscribe: (uuid, listener) =>
      inboundPackets.subscribe(({ characteristic, bytes }) => {
        if (characteristic === toShortUuid(uuid)) listener(bytes);
      }),
    write: async (uuid, bytes) =>
      recordWrite({ characteristic: toShortUuid(uuid), bytes: hex.encode(bytes) }),
  });
}

/** Plays the band's side of a `runConnection` vector, and returns what each step caused. */
export async function runConnectionSteps(input) {
  const { clock, errorLog } = createTestPlatform();
  const { apiLevel, phoneName, region } = input.phoneInfo;
  const results = [];
  const inboundPackets = new Emitter();
  const recordState = (state) => (results.at(-1).state = state);
  const recordWrite = (write) => results.at(-1).writes.push(write);

  class RecordingConnection extends XiaomiConnection {
    deliverMessage(plaintext, isRepeat) {
      if (this.getKeys()) results.at(-1).messages.push(hex.encode(plaintext));
      super.deliverMessage(plaintext, isRepeat);
    }
  }
  const getLocaleSettings = () => ({ languageTags: [region.toLowerCase()] });
  const context = {
    model: BAND_MODELS['smart-band-10'],
    authKey: hex.decode(input.authKey),
    clock,
    errorLog,
    phoneInfo: { apiLevel, modelName: phoneName, getLocaleSettings },
    secureRandom: { getRandomBytes: () => hex.decode(input.phoneNonce) },
  };
  const driver = createScriptedDriver(input, inboundPackets, recordWrite);
  const connection = new RecordingConnection(driver, context, () => recordState('disconnected'));

  const actions = {
    connect() {
      connection.authenticate().then(
        () => recordState('authenticated'),
        ({ code }) => recordState(code === 'wrong-key' ? 'refused' : code),
      );
    },
    receive: (packet) => inboundPackets.emit(packet),
    sendMessage: ({ bytes }) => connection.runDetached('message', connection.sendCommand(bytes)),
    sendUploadPart: ({ bytes }) => connection.runDetached('part', connection.sendUploadPart(bytes)),
    expireTimeout: () => clock.advanceTime(TIMEOUTS_MS[input.transport]),
  };
  for (const { action, characteristic, bytes = '' } of input.steps) {
    results.push({ writes: [], messages: [] });
    await actions[action]({ characteristic, bytes: hex.decode(bytes) });
    await clock.advanceTime(0);
  }
  return results;
}
