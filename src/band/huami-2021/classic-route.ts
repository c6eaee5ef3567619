import { joinBytes } from '../bytes';
import type { OutgoingMessage } from './transport-message';

/** Carries the classic Huami commands of a Mi Band 6 after the ECDH handshake. */
export const CLASSIC_ENDPOINT = 0x0090;

const ROUTE_CHUNKED = 0x00;
const ROUTE_CONFIGURATION = 0x01;
const FLAGS_ONLY_CHUNK = 0xc0;

/** Replaces a write to the configuration characteristic. */
export function wrapConfigurationCommand(command: Uint8Array): OutgoingMessage {
  const payload = joinBytes(ROUTE_CONFIGURATION, command);
  return { endpoint: CLASSIC_ENDPOINT, payload, isEncrypted: true };
}

/** Replaces a classic chunked write whose `chunkType` is 1 or more. */
export function wrapChunkedCommand(chunkType: number, command: Uint8Array): OutgoingMessage {
  const payload = joinBytes(ROUTE_CHUNKED, 0x00, FLAGS_ONLY_CHUNK | chunkType, 0x00, command);
  return { endpoint: CLASSIC_ENDPOINT, payload, isEncrypted: true };
}

/** Returns the bytes that the configuration characteristic would have notified. */
export function unwrapConfigurationReply(payload: Uint8Array): Uint8Array {
  return payload.subarray(1);
}
