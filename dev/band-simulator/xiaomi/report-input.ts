import type { MusicKey } from '../../../src/band/band-event';
import type { BandInput } from '../band-firmware';
import { sendAlarmList } from './alarm-commands';
import type { CommandContext } from './command-context';
import { REPLY_TARGET_SMS } from './notification-commands';
import { FIND_START, FIND_STOP, getChargeState } from './system-commands';
import type { WireField } from './wire-message';

const PLAYER_KEY_CODES = { play: 0, pause: 1, previous: 3, next: 4 };
const VOLUME_KEY_FIELD: WireField = [1, 5];
const VOLUME_STEP_PERCENT = 5;

function reportMusicKey(key: MusicKey, context: CommandContext): void {
  if (key !== 'volumeUp' && key !== 'volumeDown') {
    context.sendMessage('18/2', [2, [[1, PLAYER_KEY_CODES[key]]]]);
    return;
  }
  const stepPercent = key === 'volumeUp' ? VOLUME_STEP_PERCENT : -VOLUME_STEP_PERCENT;
  context.volumePercent = Math.min(Math.max(context.volumePercent + stepPercent, 0), 100);
  context.sendMessage('18/2', [2, [VOLUME_KEY_FIELD, [2, context.volumePercent]]]);
}

function reportReply(notificationId: number, text: string, context: CommandContext): void {
  const textField: WireField = [2, context.memory.encodedReplies.get(text) ?? text];
  const referenceField: WireField = [5, [[1, notificationId]]];
  context.sendMessage('7/13', [12, [[1, REPLY_TARGET_SMS], textField, [3, 1], referenceField]]);
}

/** Sends the message that tells the phone about `input`, if the protocol has one. */
export function reportInput(input: BandInput, context: CommandContext): void {
  const { sendMessage } = context;
  switch (input.type) {
    case 'pressMusicKey':
      reportMusicKey(input.key, context);
      break;
    case 'setMusicScreen':
      if (input.isOpen) sendMessage('18/0');
      break;
    case 'rejectCall':
      sendMessage('7/2');
      break;
    case 'silenceCall':
      sendMessage('7/5');
      break;
    case 'sendReply':
      reportReply(input.notificationId, input.text, context);
      break;
    case 'dismissAlert':
      sendMessage('7/1', [4, [[1, [[1, input.notificationId]]]]]);
      break;
    case 'setFindPhone':
      sendMessage('2/17', [5, input.isActive ? FIND_START : FIND_STOP]);
      break;
    case 'stopFindBand':
      sendMessage('2/18', [5, FIND_STOP]);
      break;
    case 'reportAlarmEdit':
      sendAlarmList(context);
      break;
    case 'reportBattery':
      sendMessage('2/79', [49, [[1, getChargeState(context)]]]);
      break;
    default:
      break;
  }
}
