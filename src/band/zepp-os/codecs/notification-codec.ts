import { type ByteReader, encodeCString, encodeUint32, joinBytes } from '../../bytes';
import type { ServiceCodec } from './service-codec';

const OPCODE_CAPABILITIES = 0x02;
const OPCODE_UPDATE = 0x03;
const OPCODE_REPLY = 0x04;
const OPCODE_ACTION = 0x05;
const OPCODE_REPLY_ACK = 0x06;
const OPCODE_ICON_REQUEST = 0x10;
const OPCODE_ICON_DELIVERED = 0x11;

const KIND_CODES = { app: 0xfa, sms: 0x05, call: 0x03 };
const STATE_SHOWN = 0x00;
const STATE_REMOVED = 0x02;

const ACTION_REJECT_CALL = 0x01;
const ACTION_MUTE_CALL = 0x02;
const ACTION_DISMISS = 0x03;

const CALL_NOTIFICATION_ID = 0;

/** From this service version, a notification has trailing fields that this app does not send. */
export const FIRST_TRAILER_VERSION = 5;

export const NOTIFICATION_CAPABILITIES_REQUEST = Uint8Array.of(0x01);

export interface IconRequest {
  appId: string;
  format: number;
  width: number;
  height: number;
}

export type NotificationMessage =
  | { type: 'capabilities'; version: number; supportsPictures: boolean; supportsKey: boolean }
  | { type: 'call-rejected' }
  | { type: 'call-muted' }
  | { type: 'dismissed'; id: number }
  | { type: 'reply'; id: number; text: string }
  | ({ type: 'icon-request' } & IconRequest);

interface NotificationFields {
  id: number;
  kind: 'app' | 'sms';
  /** Selects the icon. With an empty one, the band shows the previous notification's icon. */
  appId: string;
  title: string;
  body: string;
  appName: string;
  canReply: boolean;
}

export const NOTIFICATION_CODEC: ServiceCodec<NotificationMessage> = {
  endpoint: 0x001e,
  readMessage(opcode, reader) {
    switch (opcode) {
      case OPCODE_CAPABILITIES:
        return readCapabilities(reader);
      case OPCODE_REPLY:
        return { type: 'reply', id: reader.readUint32(), text: reader.readCString() };
      case OPCODE_ACTION:
        return readAction(reader);
      case OPCODE_ICON_REQUEST:
        return {
          type: 'icon-request',
          appId: reader.readCString(),
          format: reader.readUint8(),
          width: reader.readUint16(),
          height: reader.readUint16(),
        };
      default:
        return undefined;
    }
  },
};

export function encodeNotification(fields: NotificationFields): Uint8Array {
  const { id, kind, appId, title, body, appName, canReply } = fields;
  return joinBytes(
    encodeHeader(id, KIND_CODES[kind], STATE_SHOWN),
    ...[appId, title, body, appName].map(encodeCString),
    canReply ? 1 : 0,
  );
}

/** The kind is `app` for an SMS too. The five zeros are the empty texts and `canReply`. */
export function encodeNotificationRemoval(id: number): Uint8Array {
  return joinBytes(encodeHeader(id, KIND_CODES.app, STATE_REMOVED), new Uint8Array(5));
}

export function encodeIncomingCall(callerName: string, phoneNumber: string): Uint8Array {
  return encodeCall(STATE_SHOWN, callerName, phoneNumber);
}

export function encodeCallEnd(): Uint8Array {
  return encodeCall(STATE_REMOVED, '', '');
}

export function encodeReplyAck(id: number): Uint8Array {
  return joinBytes(OPCODE_REPLY_ACK, encodeUint32(id), encodeUint32(0));
}

export function encodeIconDelivered(appId: string): Uint8Array {
  return joinBytes(OPCODE_ICON_DELIVERED, encodeCString(appId), 0x01);
}

function encodeHeader(id: number, kindCode: number, stateCode: number): Uint8Array {
  return joinBytes(OPCODE_UPDATE, encodeUint32(id), kindCode, stateCode);
}

/** The meaning of the three empty texts is unknown. */
function encodeCall(stateCode: number, callerName: string, phoneNumber: string): Uint8Array {
  return joinBytes(
    encodeHeader(CALL_NOTIFICATION_ID, KIND_CODES.call, stateCode),
    ...['', callerName, '', '', phoneNumber].map(encodeCString),
    phoneNumber === '' ? 0 : 1,
  );
}

function readCapabilities(reader: ByteReader): NotificationMessage {
  const version = reader.readUint8();
  if (version < FIRST_TRAILER_VERSION) {
    return { type: 'capabilities', version, supportsPictures: false, supportsKey: false };
  }
  // Three bytes and an optional list, all of unknown meaning.
  reader.skipBytes(3);
  if (reader.readUint8() !== 0) reader.skipBytes(reader.readUint16());
  return {
    type: 'capabilities',
    version,
    supportsPictures: reader.readUint8() !== 0,
    supportsKey: reader.readUint8() !== 0,
  };
}

function readAction(reader: ByteReader): NotificationMessage | undefined {
  switch (reader.readUint8()) {
    case ACTION_REJECT_CALL:
      return { type: 'call-rejected' };
    case ACTION_MUTE_CALL:
      return { type: 'call-muted' };
    case ACTION_DISMISS:
      return { type: 'dismissed', id: reader.readUint32() };
    default:
      return undefined;
  }
}
