import { ALERT_ICON_IDS } from '../../../src/band/alert-icons';
import type { CommandContext, CommandHandlers } from './command-context';
import { renderBandText } from './emoji-font';
import type { WireField, WireMessage } from './wire-message';

export const REPLY_TARGET_SMS = 1;

const CALL_NOTIFICATION_ID = 0;
const CALL_STATE_RINGING = 1;
const MAX_PACKAGE_ID_LENGTH = 31;
const MAX_REPLY_COUNT = 16;
const TIMESTAMP_PATTERN = /^\d{8}T\d{6}$/;

function postNotification(payload: WireMessage, context: CommandContext): void {
  const { state } = context.hardware;
  const notification = payload.readMessage(3).readMessage(1);
  const packageId = notification.readText(1).slice(0, MAX_PACKAGE_ID_LENGTH);
  const title = renderBandText(notification.readText(3));
  const body = renderBandText(notification.readText(5));
  const notificationId = notification.readNumber(7, 2 ** 31 - 1);
  if (notification.readText(2) === '') throw new Error('appName is empty');
  if (!TIMESTAMP_PATTERN.test(notification.readText(6))) throw new Error('Invalid timestamp');

  if (notification.hasField(8) && notification.readNumber(8) === CALL_STATE_RINGING) {
    state.startCall(title);
    state.playPulses(state.callPatterns.get(state.callPatternId)?.pulses ?? []);
    return;
  }
  const iconId = ALERT_ICON_IDS.find((id) => packageId === `sbn.${id}`) ?? 'app';
  const canReply = notification.hasField(11) && notification.readNumber(11) === 1;
  state.showAlert({ title, body, iconId, notificationId, canReply });
  if (!context.memory.cachedIconIds.has(packageId)) {
    context.sendMessage('7/16', [16, [[1, packageId]]]);
  }
}

function dismissNotifications(payload: WireMessage, { hardware }: CommandContext): void {
  for (const reference of payload.readMessage(4).readMessages(1)) {
    const notificationId = reference.readNumber(1);
    if (reference.readText(2) === '') throw new Error('packageId is empty');
    if (notificationId === CALL_NOTIFICATION_ID) hardware.state.endCall();
    else hardware.state.removeAlert(notificationId);
  }
}

function sendReplies(
  payload: WireMessage,
  { hardware, memory, sendMessage }: CommandContext,
): void {
  const replyFields = hardware.state.quickReplies.map((reply): WireField => [
    2,
    memory.encodedReplies.get(reply) ?? reply,
  ]);
  sendMessage('7/9', [9, [[1, payload.readNumber(8)], ...replyFields, [3, MAX_REPLY_COUNT]]]);
}

function setReplies(payload: WireMessage, { hardware, memory }: CommandContext): void {
  const list = payload.readMessage(9);
  const replies = list.readTexts(2);
  if (list.readNumber(1) !== REPLY_TARGET_SMS) throw new Error('Reply target must be 1');
  if (replies.length === 0 || replies.length > MAX_REPLY_COUNT) {
    throw new RangeError(`Reply count must be 1 to ${MAX_REPLY_COUNT}, received ${replies.length}`);
  }
  hardware.state.writeCounts.reply += 1;
  hardware.state.quickReplies = replies.map(renderBandText);
  memory.encodedReplies = new Map(replies.map((reply) => [renderBandText(reply), reply]));
}

function checkReplyResult(payload: WireMessage): void {
  if (!payload.hasField(13)) throw new Error('Reply acknowledgement has no result');
}

export const NOTIFICATION_HANDLERS: CommandHandlers = {
  '7/0': postNotification,
  '7/1': dismissNotifications,
  '7/9': sendReplies,
  '7/12': setReplies,
  '7/14': checkReplyResult,
};
