import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { parseBytes } from '../bytes';
import {
  FLAG_ACK_REQUESTED,
  FLAG_ENCRYPTED,
  FLAG_FIRST,
  FLAG_LAST,
  FRAME_TYPE_ACK,
  FRAME_TYPE_DATA,
} from './frame-format';
import { decryptPayload, deriveMessageKey, getCiphertextLength } from './message-cipher';
import type { TransportMessage } from './transport-message';

// A handle recurs only after 256 messages, so an identical frame within this window is a duplicate.
const DUPLICATE_WINDOW_FRAME_COUNT = 64;

interface DataFrame {
  flags: number;
  handle: number;
  frameIndex: number;
  chunk: Uint8Array;
}

interface DecodeResult {
  /** The frame to write back, if the band asked for one. */
  ack?: Uint8Array;
  message?: TransportMessage;
  /** The frame completed a message that is encrypted with a key other than `sessionKey`. */
  hasKeyMismatch?: boolean;
}

/** Reassembles the band's frames. The one-byte frame index bounds the buffer at 256 frames. */
export class FrameDecoder {
  sessionKey: Uint8Array | null = null;
  private buffer: { handle: number; chunks: Uint8Array[] } | null = null;
  private recentFrames: Uint8Array[] = [];

  decodeFrame(bytes: Uint8Array): DecodeResult {
    const frame = parseDataFrame(bytes);
    if (!frame) return {};
    const ack = frame.flags & FLAG_ACK_REQUESTED ? encodeAck(frame) : undefined;
    if (this.recentFrames.some((recentFrame) => equalBytes(recentFrame, bytes))) return { ack };
    this.recentFrames = [...this.recentFrames, bytes].slice(-DUPLICATE_WINDOW_FRAME_COUNT);

    const messageBytes = this.appendFrame(frame);
    return messageBytes ? { ack, ...this.decodeMessage(messageBytes, frame) } : { ack };
  }

  /** Returns the joined chunks if `frame` completes a message. */
  private appendFrame({ flags, handle, frameIndex, chunk }: DataFrame): Uint8Array | null {
    const buffer = flags & FLAG_FIRST ? { handle, chunks: [] } : this.buffer;
    if (buffer?.handle !== handle) return null;
    this.buffer = null;
    if (frameIndex !== buffer.chunks.length) return null;
    const chunks = [...buffer.chunks, chunk];
    if (flags & FLAG_LAST) return concatBytes(...chunks);
    this.buffer = { handle, chunks };
    return null;
  }

  private decodeMessage(messageBytes: Uint8Array, { flags, handle }: DataFrame): DecodeResult {
    const fields = parseBytes(messageBytes, (reader) => ({
      payloadLength: reader.readUint32(),
      endpoint: reader.readUint16(),
      body: reader.readRemainingBytes(),
    }));
    if (!fields || fields.payloadLength === 0) return {};
    const { payloadLength, endpoint, body } = fields;
    if (!(flags & FLAG_ENCRYPTED)) {
      return body.length === payloadLength ? { message: { endpoint, payload: body } } : {};
    }
    if (!this.sessionKey || body.length !== getCiphertextLength(payloadLength)) return {};
    const payload = decryptPayload(deriveMessageKey(this.sessionKey, handle), body, payloadLength);
    return payload ? { message: { endpoint, payload } } : { hasKeyMismatch: true };
  }
}

function parseDataFrame(bytes: Uint8Array): DataFrame | undefined {
  return parseBytes(bytes, (reader) => {
    if (reader.readUint8() !== FRAME_TYPE_DATA) return undefined;
    const flags = reader.readUint8();
    reader.skipBytes(1);
    return {
      flags,
      handle: reader.readUint8(),
      frameIndex: reader.readUint8(),
      chunk: reader.readRemainingBytes(),
    };
  });
}

function encodeAck({ handle, frameIndex }: DataFrame): Uint8Array {
  return Uint8Array.of(FRAME_TYPE_ACK, 0x00, handle, 0x01, frameIndex);
}
