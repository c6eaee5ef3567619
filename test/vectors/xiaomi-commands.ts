import { md5 } from '@noble/hashes/legacy.js';
import { hex } from '@scure/base';

import * as alarms from '../../src/band/xiaomi/messages/alarm-messages';
import { encodeCommand } from '../../src/band/xiaomi/messages/envelope';
import { encodeSetMusicInfo } from '../../src/band/xiaomi/messages/music-messages';
import * as notifications from '../../src/band/xiaomi/messages/notification-messages';
import * as system from '../../src/band/xiaomi/messages/system-messages';
import * as uploads from '../../src/band/xiaomi/messages/upload-messages';
import * as vibrations from '../../src/band/xiaomi/messages/vibration-messages';
import { toLocalDateTime } from '../../src/scheduler/local-time';

/** Commands and events that the app neither sends nor reads. */
export const UNUSED_KINDS = [
  ...['getCameraRemote', 'setCameraRemote', 'cameraRemote'],
  ...['setCalendarEvents', 'disableCalendar'],
  ...['getReminders', 'createReminder', 'editReminder', 'deleteReminders'],
  ...['reminders', 'reminderCreated'],
  ...['openOnPhone', 'deleteWatchface'],
];

const ENCODERS = {
  setTime: system.encodeSetTime,
  findBand: ({ isActive }) => system.encodeFindBand(isActive),
  stopFindPhone: system.encodeStopFindPhone,
  playVibration: ({ segments }) => vibrations.encodePlayVibration(segments),
  createVibrationPattern: vibrations.encodeCreatePattern,
  assignVibrationPattern: vibrations.encodeAssignPattern,
  deleteVibrationPatterns: ({ ids }) => vibrations.encodeDeletePatterns(ids),
  postNotification: notifications.encodePostNotification,
  dismissNotification: notifications.encodeDismissNotification,
  startCall: notifications.encodeStartCall,
  endCall: notifications.encodeEndCall,
  offerIcon: ({ packageId }) => notifications.encodeOfferIcon(packageId),
  getCannedReplies: notifications.encodeGetCannedReplies,
  setCannedReplies: ({ replies, maxCount }) =>
    notifications.encodeSetCannedReplies(replies, maxCount),
  acknowledgeReply: ({ result }) => notifications.encodeAcknowledgeReply(result),
  setMusicInfo: ({ state, volume, ...track }) =>
    encodeSetMusicInfo({
      nowPlaying: state === 0 ? null : { ...track, isPlaying: state === 1 },
      volumePercent: volume,
    }),
  createAlarm: alarms.encodeCreateAlarm,
  editAlarm: alarms.encodeEditAlarm,
  deleteAlarms: ({ ids }) => alarms.encodeDeleteAlarms(ids),
  signalPhoneAlarm: ({ action, alertTime, ...alarm }) =>
    alarms.encodeSignalPhoneAlarm(action, { ...alarm, startedAtMs: alertTime * 1000 }),
  prepareWatchface: uploads.encodePrepareWatchface,
  activateWatchface: ({ watchfaceId }) => uploads.encodeActivateWatchface(watchfaceId),
  prepareFirmware: ({ version, file }) =>
    uploads.encodePrepareFirmware(version, md5(hex.decode(file))),
  cancelUpload: (command) =>
    uploads.encodeCancelUpload({ ...command, md5: hex.decode(command.md5) }),
};

function parseLocalTime(text) {
  return toLocalDateTime(Date.parse(`${text}Z`), { getUtcOffsetMs: () => 0 });
}

/** A kind with no encoder of its own is a request without a payload. */
export function encodeVectorCommand({ kind, localTime, ...fields }) {
  const encodeFields = ENCODERS[kind] ?? (() => encodeCommand(kind));
  return encodeFields({ ...fields, localTime: localTime && parseLocalTime(localTime) });
}
