import { hex } from '@scure/base';

import { BAND_MODELS, detectModel } from '../../src/band/band-models';
import { encodeUtf8 } from '../../src/band/bytes';
import { mapEmojiToCustomFont } from '../../src/band/emoji-font';
import { decodeVersion } from '../../src/band/huami-common/device-information';
import { AlarmReplyDecoder } from '../../src/band/huami/alarm-reply-decoder';
import { selectHandshake } from '../../src/band/huami/authenticator';
import { decodeBattery, decodeDeviceEvent } from '../../src/band/huami/event-decoder';
import type { VectorOperations } from './load-vectors';

const EVENTS_BY_NAME = {
  'button-pressed': { type: 'buttonPressed' },
  'call-rejected': { type: 'callRejected' },
  'call-ignored': { type: 'callSilenced' },
  'find-phone-started': { type: 'findPhone', isActive: true },
  'find-phone-stopped': { type: 'findPhone', isActive: false },
  'alarms-changed': { type: 'alarmsChanged' },
  'mtu-reported': { type: 'mtuReported' },
  'music-play': { type: 'musicKey', key: 'play' },
  'music-pause': { type: 'musicKey', key: 'pause' },
  'music-next': { type: 'musicKey', key: 'next' },
  'music-previous': { type: 'musicKey', key: 'previous' },
  'music-volume-up': { type: 'musicKey', key: 'volumeUp' },
  'music-volume-down': { type: 'musicKey', key: 'volumeDown' },
  'music-screen-opened': { type: 'musicScreen', isOpen: true },
  'music-screen-closed': { type: 'musicScreen', isOpen: false },
};

const IGNORED_EVENT_NAMES = ['unknown', 'silent-mode-requested'];

function toExpectedEvent({ type, ...fields }) {
  return IGNORED_EVENT_NAMES.includes(type) ? undefined : { ...EVENTS_BY_NAME[type], ...fields };
}

function toExpectedSlot({ repeatMask, ...fields }) {
  if (repeatMask === undefined) return { ...fields, hasTime: false };
  const weekdayMask = repeatMask === 0x80 ? 0 : repeatMask;
  return { ...fields, hasTime: true, isSmart: false, weekdayMask };
}

export const DECODER_OPERATIONS: VectorOperations = {
  detectModels({ input, expected }) {
    expect(input.names.map((name) => detectModel(name)?.id ?? null)).toEqual(expected.models);
  },

  decodeFirmwareVersion({ model, input, expected }) {
    const context = { model: BAND_MODELS[model], state: { getValue: () => undefined } };

    const firmwareVersion = decodeVersion(hex.decode(input.hex));
    const transport = selectHandshake(context, firmwareVersion);

    expect({ firmwareVersion, transport }).toMatchObject(expected);
  },

  decodeBattery({ input, expected }) {
    expect(decodeBattery(hex.decode(input.hex))).toEqual({
      batteryPercent: expected.levelPercent,
      isCharging: expected.isCharging,
    });
  },

  decodeDeviceEvents({ input, expected }) {
    const events = input.notifications.map((frame) => decodeDeviceEvent(hex.decode(frame)));

    expect(events).toStrictEqual(expected.events.map(toExpectedEvent));
  },

  decodeAlarmList({ input, expected }) {
    const decoder = new AlarmReplyDecoder();

    const replies = input.notifications.map((frame) => decoder.decodeFrame(hex.decode(frame)));

    expect(replies.at(-1).slots).toEqual(expected.alarms.map(toExpectedSlot));
  },

  mapEmojiToCustomFont({ input, expected }) {
    expect(hex.encode(encodeUtf8(mapEmojiToCustomFont(input.text)))).toBe(expected.hex);
  },
};
