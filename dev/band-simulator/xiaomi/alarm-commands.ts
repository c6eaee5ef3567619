import type { BandAlarm } from '../../../src/band/band-adapter';
import type { CommandContext, CommandHandlers } from './command-context';
import { renderBandText } from './emoji-font';
import type { WireField, WireMessage } from './wire-message';

const MAX_ALARM_COUNT = 10;
const ALL_WEEKDAYS = 0x7f;
const REPEAT = { once: 0, daily: 1, weekly: 5 };
const WAKE = { smart: 1, normal: 2 };
const ERROR_LIST_FULL = 1;
const PHONE_ALARM_ACTIONS = { ring: 0, dismiss: 1 };

function parseWeekdayMask(alarm: WireMessage): number {
  const repeatMode = alarm.readNumber(3);
  if (repeatMode === REPEAT.weekly) return alarm.readNumber(4, ALL_WEEKDAYS);
  if (repeatMode > REPEAT.daily || alarm.hasField(4)) {
    throw new Error(`Invalid repeat fields: repeatMode=${repeatMode}`);
  }
  return repeatMode === REPEAT.daily ? ALL_WEEKDAYS : 0;
}

function parseAlarm(slotIndex: number, alarm: WireMessage): BandAlarm {
  return {
    slotIndex,
    hour: alarm.readMessage(2).readNumber(1, 23),
    minute: alarm.readMessage(2).readNumber(2, 59),
    weekdayMask: parseWeekdayMask(alarm),
    isEnabled: alarm.readNumber(5, 1) === 1,
    isSmart: alarm.readNumber(7, WAKE.normal) === WAKE.smart,
  };
}

function buildAlarmFields({
  hour,
  minute,
  weekdayMask,
  isEnabled,
  isSmart,
}: BandAlarm): WireField[] {
  const repeatMode = { 0: REPEAT.once, [ALL_WEEKDAYS]: REPEAT.daily }[weekdayMask] ?? REPEAT.weekly;
  const maskFields: WireField[] = repeatMode === REPEAT.weekly ? [[4, weekdayMask]] : [];
  const hourField = [1, hour] as const;
  return [
    [2, [hourField, [2, minute]]],
    [3, repeatMode],
    ...maskFields,
    [5, Number(isEnabled)],
    [7, isSmart ? WAKE.smart : WAKE.normal],
  ];
}

export function sendAlarmList({ hardware, sendMessage }: CommandContext): void {
  const entries = Array.from(hardware.state.alarms, ([index, alarm]): WireField => {
    const idField = [1, index + 1] as const;
    return [1, [idField, [2, buildAlarmFields(alarm)]]];
  });
  sendMessage('17/0', [1, [...entries, [2, MAX_ALARM_COUNT]]]);
}

function createAlarm(payload: WireMessage, { hardware, sendMessage }: CommandContext): void {
  const { alarms } = hardware.state;
  if (alarms.size >= MAX_ALARM_COUNT) {
    sendMessage('17/1', [8, ERROR_LIST_FULL]);
    return;
  }
  let index = 0;
  while (alarms.has(index)) index += 1;
  hardware.state.writeCounts.alarm += 1;
  alarms.set(index, parseAlarm(index, payload.readMessage(2)));
  sendMessage('17/1', [4, index + 1]);
}

function editAlarm(payload: WireMessage, { hardware }: CommandContext): void {
  const { alarms } = hardware.state;
  const entry = payload.readMessage(3);
  const index = entry.readNumber(1) - 1;
  if (!alarms.has(index)) throw new Error(`Unknown alarmId: ${index + 1}`);
  hardware.state.writeCounts.alarm += 1;
  alarms.set(index, parseAlarm(index, entry.readMessage(2)));
}

function deleteAlarms(payload: WireMessage, { hardware }: CommandContext): void {
  hardware.state.writeCounts.alarm += 1;
  for (const alarmId of payload.readMessage(5).readNumbers(1)) {
    hardware.state.alarms.delete(alarmId - 1);
  }
}

/** No source says which models support it. One refuses it here, to cover that path. */
function signalPhoneAlarm(payload: WireMessage, context: CommandContext): void {
  const { model, state } = context.hardware;
  const signal = payload.readMessage(16);
  const action = signal.readNumber(1, PHONE_ALARM_ACTIONS.dismiss);
  const alarm = signal.readMessage(2);
  const alarmId = alarm.readNumber(1);
  if (model.id === 'smart-band-8-active') {
    context.sendUnsupportedStatus('17/16');
  } else if (action === PHONE_ALARM_ACTIONS.ring) {
    state.ringingPhoneAlarm = { alarmId, label: renderBandText(alarm.readText(3)) };
  } else if (state.ringingPhoneAlarm?.alarmId === alarmId) {
    state.ringingPhoneAlarm = null;
  }
}

export const ALARM_HANDLERS: CommandHandlers = {
  '17/0': (_payload, context) => sendAlarmList(context),
  '17/1': createAlarm,
  '17/2': editAlarm,
  '17/4': deleteAlarms,
  '17/16': signalPhoneAlarm,
};
