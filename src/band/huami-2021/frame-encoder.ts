import { BandError } from '../band-error';
import { encodeUint16, encodeUint32, joinBytes, splitBytes } from '../bytes';
import { getWriteSize } from '../gatt-profile';
import {
  FLAG_ACK_REQUESTED,
  FLAG_ENCRYPTED,
  FLAG_FIRST,
  FLAG_LAST,
  FRAME_HEADER_BYTES,
  FRAME_TYPE_DATA,
  MAX_FRAME_COUNT,
} from './frame-format';
import type { SessionSecrets } from './handshake';
import { deriveMessageKey, encryptPayload } from './message-cipher';
import type { OutgoingMessage } from './transport-message';

/** Splits the messages of one connection into frames, and counts their handles and sequences. */
export class FrameEncoder {
  private sessionKey: Uint8Array | null = null;
  private sequence = 0;

  constructor(private handle = 1) {}

  startEncryption({ sessionKey, firstSequence }: SessionSecrets): void {
    this.sessionKey = sessionKey;
    this.sequence = firstSequence;
  }

  encodeMessage({ endpoint, payload, isEncrypted }: OutgoingMessage, mtu: number): Uint8Array[] {
    const body = isEncrypted ? this.encryptBody(payload) : payload;
    const chunks = splitBytes(
      joinBytes(encodeUint32(payload.length), encodeUint16(endpoint), body),
      getWriteSize(mtu) - FRAME_HEADER_BYTES,
    );
    if (chunks.length > MAX_FRAME_COUNT) {
      throw new BandError(
        'protocol-error',
        `Message exceeds ${MAX_FRAME_COUNT} frames: payloadLength=${payload.length}, mtu=${mtu}`,
      );
    }
    const frames = chunks.map((chunk, frameIndex) => {
      const flags =
        (frameIndex === 0 ? FLAG_FIRST : 0) |
        (frameIndex === chunks.length - 1 ? FLAG_LAST | FLAG_ACK_REQUESTED : 0) |
        (isEncrypted ? FLAG_ENCRYPTED : 0);
      return joinBytes(FRAME_TYPE_DATA, flags, 0x00, this.handle, frameIndex, chunk);
    });
    this.handle = (this.handle + 1) % 2 ** 8;
    if (isEncrypted) this.sequence = (this.sequence + 1) % 2 ** 32;
    return frames;
  }

  private encryptBody(payload: Uint8Array): Uint8Array {
    if (!this.sessionKey) {
      throw new BandError('protocol-error', 'Encrypted message before the handshake');
    }
    return encryptPayload(deriveMessageKey(this.sessionKey, this.handle), payload, this.sequence);
  }
}
