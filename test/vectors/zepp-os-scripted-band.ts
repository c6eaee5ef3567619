import { hex } from '@scure/base';

import { FrameDecoder } from '../../src/band/huami-2021/frame-decoder';
import { FrameEncoder } from '../../src/band/huami-2021/frame-encoder';
import { Huami2021Transport } from '../../src/band/huami-2021/huami-2021-transport';
import { createZeppOsServices } from '../../src/band/zepp-os/create-zepp-os-services';
import { Emitter } from '../../src/platform/emitter';
import { createTestPlatform } from '../create-test-context';

const ENDPOINT_COUNT = 0x50;

/** Lists every endpoint below ENDPOINT_COUNT as unencrypted, so that no handshake is needed. */
const SERVICE_LIST = Uint8Array.of(
  ...[0x04, ENDPOINT_COUNT, 0x00],
  ...Array.from({ length: ENDPOINT_COUNT }, (_, endpoint) => [endpoint, 0x00, 0x00]).flat(),
);

/** The real transport and services on a link whose band sends only what the test dictates. */
export function createScriptedBand(iconRenderer?) {
  const platform = createTestPlatform();
  const listeners = new Map();
  const transcript = [];
  const link = {
    hasCharacteristic: (uuid) => uuid.endsWith('0009af100700'),
    getWriteTypes: () => ['with-response', 'without-response'],
    requestPriority: async () => undefined,
    async write(uuid, bytes) {
      const characteristic = uuid.slice(4, 8);
      transcript.push({ action: 'write', characteristic, value: hex.encode(bytes) });
    },
    subscribe(uuid, listener) {
      listeners.set(uuid.slice(4, 8), listener);
      return () => listeners.delete(uuid.slice(4, 8));
    },
  };
  const transport = new Huami2021Transport(link, platform.clock);
  const context = { ...platform, iconRenderer: iconRenderer ?? platform.iconRenderer };
  const services = createZeppOsServices(transport, link, context, new Emitter());
  const bandEncoder = new FrameEncoder();
  transport.subscribe();

  /** Notifies once the phone is waiting, and then lets it react. */
  async function sendNotification(characteristic, value) {
    await platform.clock.advanceTime(0);
    transcript.push({ action: 'notify', characteristic, value });
    listeners.get(characteristic)?.(hex.decode(value));
    await platform.clock.advanceTime(0);
  }

  async function sendMessage(endpoint, payloadHex) {
    const message = { endpoint, payload: hex.decode(payloadHex), isEncrypted: false };
    for (const frame of bandEncoder.encodeMessage(message, 247)) {
      await sendNotification('0017', hex.encode(frame));
    }
  }

  /** Returns the messages that the phone has written since the previous call. */
  function takePhoneMessages() {
    const decoder = new FrameDecoder();
    return transcript
      .splice(0)
      .filter(({ characteristic }) => characteristic === '0016')
      .flatMap(({ value }) => decoder.decodeFrame(hex.decode(value)).message ?? [])
      .map(({ endpoint, payload }) => ({ endpoint, payload: hex.encode(payload) }));
  }

  async function loadServiceList() {
    await Promise.all([
      services.channel.loadServiceList(),
      sendMessage(0, hex.encode(SERVICE_LIST)),
    ]);
    takePhoneMessages();
  }

  return {
    transport,
    services,
    transcript,
    sendNotification,
    sendMessage,
    takePhoneMessages,
    loadServiceList,
    awaitTask: (task) => platform.clock.advanceUntilSettled(task, 300_000),
  };
}
