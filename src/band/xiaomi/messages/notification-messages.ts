import type { LocalDateTime } from '../../../scheduler/local-time';
import { encodeCommand } from './envelope';
import type { FieldReader, Fields } from './protobuf';

export const REPLY_RESULTS = { sent: 0, failed: 1 } as const;

const CALL_REFERENCE = { notificationId: 0, packageId: 'phone' };
const CALL_STATE_RINGING = 1;
const UNKNOWN_CALLER_TEXT = '?';
const REPLY_TARGET_SMS = 1;

interface NotificationReference {
  notificationId: number;
  /** Selects the icon. */
  packageId: string;
  key?: string;
}

interface Notification extends NotificationReference {
  appName: string;
  title: string;
  body: string;
  localTime: LocalDateTime;
  canReply: boolean;
}

interface Call {
  callerName: string;
  phoneNumber: string | null;
  localTime: LocalDateTime;
  canReply: boolean;
}

/** Returns `yyyyMMddTHHmmss`. Another format can crash the band. */
function formatTimestamp({ year, month, day, hour, minute, second }: LocalDateTime): string {
  const joinDigits = (...values: number[]) =>
    values.map((value) => String(value).padStart(2, '0')).join('');
  return `${joinDigits(year, month, day)}T${joinDigits(hour, minute, second)}`;
}

function encodeNotification(notification: Notification, optionalFields: Fields): Uint8Array {
  const fields = {
    1: notification.packageId,
    2: notification.appName,
    3: notification.title,
    4: '',
    5: notification.body,
    6: formatTimestamp(notification.localTime),
    7: notification.notificationId,
    ...optionalFields,
  };
  return encodeCommand('postNotification', { 3: { 1: fields } });
}

export function encodePostNotification(notification: Notification): Uint8Array {
  const { canReply, key } = notification;
  return encodeNotification(notification, {
    ...(canReply && { 11: true }),
    ...(key !== undefined && { 12: key, 13: true }),
  });
}

export function encodeDismissNotification(reference: NotificationReference): Uint8Array {
  const fields = { 1: reference.notificationId, 2: reference.packageId, 4: reference.key };
  return encodeCommand('dismissNotifications', { 4: { 1: fields } });
}

export function encodeStartCall(call: Call): Uint8Array {
  const notification = {
    ...CALL_REFERENCE,
    appName: CALL_REFERENCE.packageId,
    title: call.callerName || UNKNOWN_CALLER_TEXT,
    body: call.phoneNumber ?? UNKNOWN_CALLER_TEXT,
    localTime: call.localTime,
    canReply: call.canReply,
  };
  return encodeNotification(notification, { 8: CALL_STATE_RINGING, 11: call.canReply });
}

export function encodeEndCall(): Uint8Array {
  return encodeDismissNotification(CALL_REFERENCE);
}

export function encodeOfferIcon(packageId: string): Uint8Array {
  return encodeCommand('offerIcon', { 14: { 1: packageId } });
}

export function encodeGetCannedReplies(): Uint8Array {
  return encodeCommand('getCannedReplies', { 8: REPLY_TARGET_SMS });
}

export function encodeSetCannedReplies(replies: readonly string[], maxCount: number): Uint8Array {
  return encodeCommand('setCannedReplies', { 9: { 1: REPLY_TARGET_SMS, 2: replies, 3: maxCount } });
}

export function encodeAcknowledgeReply(result: number): Uint8Array {
  return encodeCommand('acknowledgeReply', { 13: result });
}

function decodeReference(fields: FieldReader): NotificationReference {
  return {
    notificationId: fields.getNumber(1),
    packageId: fields.getString(2),
    key: fields.getString(4),
  };
}

export function isCallReference(reference: NotificationReference): boolean {
  return reference.notificationId === CALL_REFERENCE.notificationId;
}

export const NOTIFICATION_DECODERS = {
  rejectCall: () => ({ kind: 'callRejected' }) as const,
  muteCall: () => ({ kind: 'callMuted' }) as const,
  dismissNotifications(payload: FieldReader) {
    const references = payload.getMessage(4).listMessages(1).map(decodeReference);
    return { kind: 'notificationsDismissed', references } as const;
  },
  getCannedReplies(payload: FieldReader) {
    const fields = payload.getMessage(9);
    const list = { replies: fields.listStrings(2), maxCount: fields.getNumber(3) };
    return { kind: 'cannedReplies', ...list } as const;
  },
  requestReply(payload: FieldReader) {
    const fields = payload.getMessage(12);
    return {
      kind: 'replyRequest',
      text: fields.getString(2),
      phoneNumber: fields.getString(4),
      reference: decodeReference(fields.getMessage(5)),
    } as const;
  },
  queryIcon(payload: FieldReader) {
    return { kind: 'iconQuery', packageId: payload.getMessage(16).getString(1) } as const;
  },
  offerIcon(payload: FieldReader) {
    const fields = payload.getMessage(15);
    return {
      kind: 'iconParameters',
      status: fields.getNumber(1),
      pixelFormat: fields.getNumber(2),
      edgePixels: fields.getNumber(3),
    } as const;
  },
};
