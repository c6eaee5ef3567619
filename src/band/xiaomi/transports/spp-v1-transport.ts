import { equalBytes } from '@noble/ciphers/utils.js';

import { toBandError } from '../../band-error';
import { decryptCcm, encryptCcm, type SessionKeys } from '../session-cipher';
import type { ByteStream } from './byte-stream';
import { MessageCounter } from './message-counter';
import { createSppV1FrameScanner, encodeSppV1Frame, type SppV1Frame } from './spp-v1-frame';
import type { Transport, TransportHost } from './transport';

const OUTBOUND_CHANNELS = { message: 2, upload: 5 };
const INBOUND_MESSAGE_CHANNELS = [1, 2];
const CONTENT_TYPES = { encrypted: 1, handshake: 2 };
const DATA_FRAME_HEADER = { flags: 0x80, opcode: 2 };
const SERIAL_NUMBER_MODULUS = 256;
// No source confirms that a band always advances its serial number, so a repeat must also be recent.
const REPEAT_INTERVAL_MS = 100;

/** RFCOMM framing with no checksum, acknowledgement or slicing. */
export class SppV1Transport implements Transport {
  readonly hasAcknowledgements = false;
  readonly uploadWindowSize = 1;
  private readonly messageCounter: MessageCounter;
  private nextSerialNumber = 0;
  private lastFrame: (SppV1Frame & { receivedAtMs: number }) | null = null;

  constructor(
    private readonly stream: ByteStream,
    private readonly host: TransportHost,
  ) {
    this.messageCounter = new MessageCounter(host);
  }

  start(): Promise<void> {
    const scanner = createSppV1FrameScanner();
    return this.stream.open((bytes) => {
      for (const frame of scanner.scanBytes(bytes)) this.handleFrame(frame);
    });
  }

  sendHandshakeMessage(plaintext: Uint8Array): Promise<void> {
    return this.writeFrame(OUTBOUND_CHANNELS.message, CONTENT_TYPES.handshake, plaintext);
  }

  async sendMessage(plaintext: Uint8Array, keys: SessionKeys): Promise<void> {
    const content = this.messageCounter.encryptMessage(plaintext, keys);
    await this.writeFrame(OUTBOUND_CHANNELS.message, CONTENT_TYPES.encrypted, content);
  }

  sendUploadPart(part: Uint8Array, keys: SessionKeys): Promise<void> {
    const content = encryptCcm(keys.phone, 0, part);
    return this.writeFrame(OUTBOUND_CHANNELS.upload, CONTENT_TYPES.encrypted, content);
  }

  getMaxPartBytes(chunkSize: number): number {
    return chunkSize;
  }

  /** A failed write leaves the stream in an unknown state, and ends the session. */
  private writeFrame(channel: number, contentType: number, content: Uint8Array): Promise<void> {
    const serialNumber = this.nextSerialNumber;
    this.nextSerialNumber = (serialNumber + 1) % SERIAL_NUMBER_MODULUS;
    const frame = { ...DATA_FRAME_HEADER, channel, serialNumber, contentType, content };
    return this.stream.writeFrame(encodeSppV1Frame(frame)).catch((error: unknown) => {
      const bandError = toBandError(error);
      this.host.failSession(bandError);
      throw bandError;
    });
  }

  private handleFrame(frame: SppV1Frame): void {
    if (!INBOUND_MESSAGE_CHANNELS.includes(frame.channel)) return;
    const keys = this.host.getKeys();
    const plaintext =
      frame.contentType === CONTENT_TYPES.encrypted
        ? keys && decryptCcm(keys.band, 0, frame.content)
        : frame.content;
    if (!plaintext) return;
    const receivedAtMs = this.host.clock.getNowMs();
    const isRepeat =
      this.lastFrame?.serialNumber === frame.serialNumber &&
      Math.abs(receivedAtMs - this.lastFrame.receivedAtMs) < REPEAT_INTERVAL_MS &&
      equalBytes(this.lastFrame.content, frame.content);
    this.lastFrame = { ...frame, receivedAtMs };
    this.host.deliverMessage(plaintext, isRepeat);
  }
}
