import { hex } from '@scure/base';

import { encodeTrack, encodeVolume } from '../../src/band/huami-common/music-encoder';
import {
  ALARM_LIST_QUERY,
  encodeAlarm,
  encodeAlarmDeletion,
  SLOT_STATE_QUERY,
} from '../../src/band/huami/alarm-encoder';
import { CALL_ENDED_ALERT, encodeAlert, encodeTextAlert } from '../../src/band/huami/alert-encoder';
import { AlertSender } from '../../src/band/huami/alert-sender';
import { BandFinder } from '../../src/band/huami/band-finder';
import { CallScreen } from '../../src/band/huami/call-screen';
import { CHUNKED_CHANNELS } from '../../src/band/huami/chunked-framing';
import { FIND_PHONE_ACK } from '../../src/band/huami/event-router';
import { encodeTime } from '../../src/band/huami/time-encoder';
import { encodeVibrationPattern } from '../../src/band/huami/vibration-encoder';
import { VibrationPlayer } from '../../src/band/huami/vibration-player';
import { expandVibration } from '../../src/band/vibration-pattern';
import { MINUTE_MS } from '../../src/scheduler/durations';
import { runScriptedSession } from './huami-scripted-band';
import type { Vector, VectorOperations } from './load-vectors';

/** Creates an operation that asserts that `writeInput` produces the vector's steps. */
function createWriteOperation(writeInput) {
  return async (vector: Vector) => {
    const result = await runScriptedSession(vector, (session) => writeInput(session, vector.input));

    expect(result).toEqual({ steps: vector.expected.steps, error: null });
  };
}

function getIcon({ category, iconId }) {
  return { category, iconCode: iconId };
}

export const ENCODER_OPERATIONS: VectorOperations = {
  encodeTime: createWriteOperation(({ link }, { localTime, utcOffsetMinutes }) => {
    const utcOffsetMs = utcOffsetMinutes * MINUTE_MS;
    const epochMs = Date.parse(`${localTime}Z`) - utcOffsetMs;
    return link.write('current-time', encodeTime(epochMs, { getUtcOffsetMs: () => utcOffsetMs }));
  }),

  encodeChunkedMessage: createWriteOperation(({ link }, { channel, payloadHex }) =>
    link.writeChunked(channel, hex.decode(payloadHex)),
  ),

  encodeBand2Alert: createWriteOperation((session, input) => {
    const player = new VibrationPlayer(session);
    const alertSender = new AlertSender(session, player, new CallScreen(session, player));
    const pulses = Array(input.pulseCount).fill({ onMs: input.onMs, offMs: input.offMs });
    return alertSender.sendIconThenText(getIcon(input), input.text, pulses);
  }),

  encodeAlert: createWriteOperation(({ link, profile }, input) => {
    const payload = encodeAlert(input, getIcon(input), profile.alertFormat);
    return link.writeChunked(CHUNKED_CHANNELS.alert, payload);
  }),

  encodeIncomingCall: createWriteOperation(({ link, profile }, { caller }) =>
    link.write('new-alert', encodeTextAlert('call', caller, profile.alertFormat)),
  ),

  encodeMissedCall: createWriteOperation(({ link, profile }, { caller }) =>
    link.write('new-alert', encodeTextAlert('missedCall', caller, profile.alertFormat)),
  ),

  encodeCallEnded: createWriteOperation(({ link }) => link.write('new-alert', CALL_ENDED_ALERT)),

  encodeVibrationPattern: createWriteOperation(({ link }, { category, isPreview, durationsMs }) => {
    const pulses = expandVibration(durationsMs, 1);
    const payload = encodeVibrationPattern(category, pulses, isPreview ? 'preview' : 'store');
    return link.writeChunked(CHUNKED_CHANNELS.vibration, payload);
  }),

  encodeFindBand: createWriteOperation((session, { isActive }) => {
    const finder = new BandFinder(session, new CallScreen(session, new VibrationPlayer(session)));
    return isActive ? finder.startSignal() : finder.stopSignal();
  }),

  encodeFindPhoneAck: createWriteOperation(({ link }) => link.writeConfiguration(FIND_PHONE_ACK)),

  encodeMusicInfo: createWriteOperation(({ link }, nowPlaying) =>
    link.writeChunked(CHUNKED_CHANNELS.music, encodeTrack(nowPlaying)),
  ),

  encodeVolume: createWriteOperation(({ link }, { volumePercent }) =>
    link.writeChunked(CHUNKED_CHANNELS.music, encodeVolume(volumePercent)),
  ),

  encodeAlarm: createWriteOperation(({ link }, { isSnoozeEnabled, ...alarm }) =>
    link.writeConfiguration(encodeAlarm(alarm, { isSnoozeEnabled })),
  ),

  encodeAlarmDeletion: createWriteOperation(({ link }, { slotIndex }) =>
    link.writeConfiguration(encodeAlarmDeletion(slotIndex)),
  ),

  encodeAlarmQuery: createWriteOperation(async ({ link }) => {
    await link.writeConfiguration(SLOT_STATE_QUERY);
    await link.writeConfiguration(ALARM_LIST_QUERY);
  }),
};
