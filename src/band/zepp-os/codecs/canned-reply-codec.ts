import { decodeUtf8, encodeUint16, encodeUint32, encodeUtf8, joinBytes } from '../../bytes';
import type { ServiceCodec } from './service-codec';

const OPCODE_LIST = 0x04;
const OPCODE_STORE = 0x05;
const OPCODE_DELETE = 0x07;
const OPCODE_SMS_PERMISSION_QUERY = 0x0d;

export const CANNED_LIST_REQUEST = Uint8Array.of(0x03);
export const SMS_NOT_PERMITTED_RESPONSE = Uint8Array.of(0x0e, 0x00);

type CannedReplyMessage =
  | { type: 'canned-list'; replies: { id: number; text: string }[] }
  | { type: 'sms-permission-query' };

export const CANNED_REPLY_CODEC: ServiceCodec<CannedReplyMessage> = {
  endpoint: 0x0013,
  readMessage(opcode, reader) {
    if (opcode === OPCODE_SMS_PERMISSION_QUERY) return { type: 'sms-permission-query' };
    if (opcode !== OPCODE_LIST) return undefined;
    const replies = Array.from({ length: reader.readUint16() }, () => ({
      id: reader.readUint32(),
      text: decodeUtf8(reader.readBytes(reader.readUint16())),
    }));
    return { type: 'canned-list', replies };
  },
};

/** The commands that delete each of `storedIds` and then store `texts` with ids from 0. */
export function encodeReplyReplacement(
  storedIds: readonly number[],
  texts: readonly string[],
): Uint8Array[] {
  const deleteCommands = storedIds.map((id) => joinBytes(OPCODE_DELETE, encodeUint32(id)));
  const storeCommands = texts.map((text, id) => {
    const textBytes = encodeUtf8(text);
    return joinBytes(OPCODE_STORE, encodeUint32(id), encodeUint16(textBytes.length), textBytes);
  });
  return [...deleteCommands, ...storeCommands];
}
