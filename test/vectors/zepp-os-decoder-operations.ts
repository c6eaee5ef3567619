import { hex } from '@scure/base';

import { detectModel } from '../../src/band/band-models';
import { decodeAck, decodeMessage } from '../../src/band/zepp-os/codecs/service-codec';
import type { VectorOperations } from './load-vectors';
import { ZEPP_OS_CODECS } from './zepp-os-codecs';
import { createScriptedBand } from './zepp-os-scripted-band';

export const UNUSED_EVENT_TYPES = ['sms-reply'];

/** The vectors' spelling of the app's field names and values, where it differs. */
const VECTOR_NAMES = {
  batteryPercent: 'percent',
  isCharging: 'charging',
  isEnabled: 'enabled',
  isEncrypted: 'encrypted',
  isOpen: 'open',
  isSmart: 'smart',
  key: 'button',
  shouldRing: 'ring',
  slotIndex: 'slot',
  volumeDown: 'volume-down',
  volumeUp: 'volume-up',
  weekdayMask: 'dayMask',
};

function convertToVectorNames(message) {
  const renameWord = (_, word) => `"${VECTOR_NAMES[word] ?? word}"`;
  return JSON.parse(JSON.stringify(message).replace(/"(\w+)"/g, renameWord));
}

function decodePayload(endpoint, payload) {
  const codec = ZEPP_OS_CODECS.find((candidate) => candidate.endpoint === endpoint) ?? { endpoint };
  return decodeMessage(codec, payload) ?? { type: 'ack', ...decodeAck(payload) };
}

async function collectResponses(endpoint, payloadHex) {
  const band = createScriptedBand();
  await band.loadServiceList();
  await band.sendMessage(endpoint, payloadHex);
  const messages = band.takePhoneMessages().filter((message) => message.endpoint === endpoint);
  return messages.map(({ payload }) => payload);
}

export const DECODER_OPERATIONS: VectorOperations = {
  detectModels({ input, expected }) {
    const models = input.advertisedNames.map(detectModel);

    expect(models.map((model) => model?.id ?? model ?? 'unknown')).toEqual(expected.models);
  },

  async decodeMessages({ input, expected }) {
    for (const [index, payloadHex] of input.payloads.entries()) {
      const expectedEvent = expected.events[index];
      if (UNUSED_EVENT_TYPES.includes(expectedEvent.type)) continue;

      const message = decodePayload(input.endpoint, hex.decode(payloadHex));
      const responses = await collectResponses(input.endpoint, payloadHex);

      const event = { ...convertToVectorNames(message), responses };
      expect(event).toMatchObject(adaptToNoSms(expectedEvent));
    }
  },
};

/** The app never sends SMS, whatever the vector's `canSendSms` says. */
function adaptToNoSms(event) {
  return event.type === 'sms-permission-query' ? { ...event, responses: ['0e00'] } : event;
}
