import { hex } from '@scure/base';

import * as alarm from '../../src/band/zepp-os/codecs/alarm-codec';
import * as battery from '../../src/band/zepp-os/codecs/battery-codec';
import * as cannedReply from '../../src/band/zepp-os/codecs/canned-reply-codec';
import * as deviceInfo from '../../src/band/zepp-os/codecs/device-info-codec';
import * as fileTransfer from '../../src/band/zepp-os/codecs/file-transfer-codec';
import * as find from '../../src/band/zepp-os/codecs/find-codec';
import * as link from '../../src/band/zepp-os/codecs/link-codec';
import * as music from '../../src/band/zepp-os/codecs/music-codec';
import * as notification from '../../src/band/zepp-os/codecs/notification-codec';
import * as reminder from '../../src/band/zepp-os/codecs/reminder-codec';
import * as serviceList from '../../src/band/zepp-os/codecs/service-list-codec';
import * as time from '../../src/band/zepp-os/codecs/time-codec';
import * as vibration from '../../src/band/zepp-os/codecs/vibration-codec';
import * as watchface from '../../src/band/zepp-os/codecs/watchface-codec';
import { expandVibration } from '../../src/band/vibration-pattern';
import { toLocalDateTime } from '../../src/scheduler/local-time';
import type { VectorOperations } from './load-vectors';

export const UNUSED_REQUESTS = ['calendar-capabilities', 'calendar-list'];

const REQUESTS = {
  'service-list': [serviceList.SERVICE_LIST_CODEC, serviceList.SERVICE_LIST_REQUEST],
  mtu: [link.LINK_CODEC, link.MTU_REQUEST],
  'device-info': [deviceInfo.DEVICE_INFO_CODEC, deviceInfo.DEVICE_INFO_REQUEST],
  battery: [battery.BATTERY_CODEC, battery.BATTERY_REQUEST],
  'notification-capabilities': [
    notification.NOTIFICATION_CODEC,
    notification.NOTIFICATION_CAPABILITIES_REQUEST,
  ],
  'file-transfer-capabilities': [
    fileTransfer.FILE_TRANSFER_CODEC,
    fileTransfer.FILE_TRANSFER_CAPABILITIES_REQUEST,
  ],
  'canned-list': [cannedReply.CANNED_REPLY_CODEC, cannedReply.CANNED_LIST_REQUEST],
  'find-capabilities': [find.FIND_CODEC, find.FIND_CAPABILITIES_REQUEST],
  'find-band-start': [find.FIND_CODEC, find.FIND_BAND_START_REQUEST],
  'find-band-stop': [find.FIND_CODEC, find.FIND_BAND_STOP_REQUEST],
  'find-phone-stop': [find.FIND_CODEC, find.FIND_PHONE_STOP_REQUEST],
  'alarm-list': [alarm.ALARM_CODEC, alarm.ALARM_LIST_REQUEST],
  'reminder-capabilities': [reminder.REMINDER_CODEC, reminder.REMINDER_CAPABILITIES_REQUEST],
  'reminder-list': [reminder.REMINDER_CODEC, reminder.REMINDER_LIST_REQUEST],
  'watchface-list': [watchface.WATCHFACE_CODEC, watchface.WATCHFACE_LIST_REQUEST],
  'watchface-current': [watchface.WATCHFACE_CODEC, watchface.CURRENT_WATCHFACE_REQUEST],
};

function describeMessage({ endpoint }, payload) {
  return { endpoint, payload: hex.encode(payload) };
}

function defineEncoderOperation(codec, encodeInput) {
  return ({ input, expected }) => {
    expect(describeMessage(codec, encodeInput(input))).toEqual(expected);
  };
}

function createZoneRules({ utcOffsetMinutes, dstActive, nextTransition }) {
  const transitionMs = nextTransition ? nextTransition.unixSeconds * 1000 : Infinity;
  return {
    getDaylightOffsetMs: () => (dstActive ? 3_600_000 : 0),
    getUtcOffsetMs: (epochMs) =>
      utcOffsetMinutes * 60_000 + (epochMs < transitionMs ? 0 : nextTransition.shiftSeconds * 1000),
  };
}

function getWeekdayMask(input) {
  const { weekdayIndex } = toLocalDateTime(input.unixSeconds * 1000, createZoneRules(input));
  return { once: 0, daily: 0x7f, weekly: 1 << weekdayIndex }[input.repeat];
}

export const ENCODER_OPERATIONS: VectorOperations = {
  encodeRequests({ input, expected }) {
    for (const [index, name] of input.requests.entries()) {
      if (UNUSED_REQUESTS.includes(name)) continue;
      expect(describeMessage(...REQUESTS[name])).toEqual(expected.messages[index]);
    }
  },

  encodeTime({ input, expected }) {
    const zone = createZoneRules(input);

    expect({
      characteristicValue: hex.encode(time.encodeTimeValue(input.unixMs, zone)),
      endpointPayloads: time.encodeTimeCommands(input.unixMs, zone).map(hex.encode),
    }).toEqual(expected);
  },

  // The vector assumes that all 16 ids are in use. The app deletes only those that the band lists.
  encodeCannedReplies({ input, expected }) {
    const payloads = cannedReply.encodeReplyReplacement([...Array(16).keys()], input.replies);

    const { endpoint } = cannedReply.CANNED_REPLY_CODEC;
    expect({ endpoint, payloads: payloads.map(hex.encode) }).toEqual(expected);
  },

  encodeNotification: defineEncoderOperation(
    notification.NOTIFICATION_CODEC,
    notification.encodeNotification,
  ),

  encodeNotificationRemoval: defineEncoderOperation(notification.NOTIFICATION_CODEC, ({ id }) =>
    notification.encodeNotificationRemoval(id),
  ),

  encodeCall: defineEncoderOperation(notification.NOTIFICATION_CODEC, (input) =>
    input.state === 'ringing'
      ? notification.encodeIncomingCall(input.callerName, input.phoneNumber)
      : notification.encodeCallEnd(),
  ),

  encodeVibrationPattern: defineEncoderOperation(vibration.VIBRATION_CODEC, (input) => {
    const pulses = expandVibration(input.durationsMs ?? [], input.repeatCount);
    return vibration.encodeVibrationPattern(input.category, pulses, { shouldPlay: input.preview });
  }),

  encodeMusic: defineEncoderOperation(music.MUSIC_CODEC, (input) =>
    input.volumePercent === undefined
      ? music.encodeTrackUpdate({ ...input, isPlaying: input.playing })
      : music.encodeVolumeUpdate(input.volumePercent),
  ),

  encodeAlarm: defineEncoderOperation(alarm.ALARM_CODEC, (input) =>
    alarm.encodeAlarm({
      ...input,
      slotIndex: input.slot,
      weekdayMask: input.dayMask,
      isEnabled: input.enabled,
      isSmart: input.smart,
    }),
  ),

  encodeAlarmDeletion: defineEncoderOperation(alarm.ALARM_CODEC, ({ slot }) =>
    alarm.encodeAlarmDeletion(slot),
  ),

  encodeReminder: defineEncoderOperation(reminder.REMINDER_CODEC, (input) => {
    const record = { ...input, slotIndex: input.slot, weekdayMask: getWeekdayMask(input) };
    return reminder.encodeReminder(input.update ? 'update' : 'create', record);
  }),

  encodeReminderDeletion: defineEncoderOperation(reminder.REMINDER_CODEC, ({ slot }) =>
    reminder.encodeReminderDeletion(slot),
  ),

  encodeWatchfaceSelection: defineEncoderOperation(watchface.WATCHFACE_CODEC, ({ watchfaceId }) =>
    watchface.encodeWatchfaceSelection(watchfaceId),
  ),
};
