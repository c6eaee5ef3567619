import { hex } from '@scure/base';

import { detectModel } from '../../src/band/band-models';
import { ALARM_CODEC } from '../../src/band/zepp-os/codecs/alarm-codec';
import { BATTERY_CODEC } from '../../src/band/zepp-os/codecs/battery-codec';
import { CANNED_REPLY_CODEC } from '../../src/band/zepp-os/codecs/canned-reply-codec';
import { DEVICE_INFO_CODEC } from '../../src/band/zepp-os/codecs/device-info-codec';
import { FILE_TRANSFER_CODEC } from '../../src/band/zepp-os/codecs/file-transfer-codec';
import { FIND_CODEC } from '../../src/band/zepp-os/codecs/find-codec';
import { LINK_CODEC } from '../../src/band/zepp-os/codecs/link-codec';
import { MUSIC_CODEC } from '../../src/band/zepp-os/codecs/music-codec';
import { NOTIFICATION_CODEC } from '../../src/band/zepp-os/codecs/notification-codec';
import { REMINDER_CODEC } from '../../src/band/zepp-os/codecs/reminder-codec';
import { decodeAck, decodeMessage } from '../../src/band/zepp-os/codecs/service-codec';
import { SERVICE_LIST_CODEC } from '../../src/band/zepp-os/codecs/service-list-codec';
import { WATCHFACE_CODEC } from '../../src/band/zepp-os/codecs/watchface-codec';
import type { VectorOperations } from './load-vectors';
import { createScriptedBand } from './zepp-os-scripted-band';

const CODECS = [
  ALARM_CODEC,
  BATTERY_CODEC,
  CANNED_REPLY_CODEC,
  DEVICE_INFO_CODEC,
  FILE_TRANSFER_CODEC,
  FIND_CODEC,
  LINK_CODEC,
  MUSIC_CODEC,
  NOTIFICATION_CODEC,
  REMINDER_CODEC,
  SERVICE_LIST_CODEC,
  WATCHFACE_CODEC,
];

const UNUSED_EVENT_TYPES = ['sms-reply'];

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
  const codec = CODECS.find((candidate) => candidate.endpoint === endpoint) ?? { endpoint };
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
