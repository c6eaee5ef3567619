import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { hex } from '@scure/base';

import { applyCtr, type SessionKeys } from '../../../src/band/xiaomi/session-cipher';
import type { CancelTimer } from '../../../src/platform/clock';
import type { BandHardware } from '../band-firmware';
import { PayloadParser } from '../payload-parser';
import type { BandTransport, TransportClient } from './band-transport';

export const V2_PREAMBLE = Uint8Array.of(0xa5, 0xa5);

const HEADER_BYTES = 8;
const FRAME = { nack: 0, ack: 1, linkControl: 2, data: 3 };
const OPCODE_START_REQUEST = 1;
/** Version 3.2.15, payloads of 32768 bytes, a window of 3 frames and a timeout of 6000 ms. */
const START_RESPONSE = hex.decode('0201030003020f020200008003020003000402007017');
const RETRANSMISSION_DELAY_MS = 6_000;
/** The channel and mode bytes of a data frame. */
const DATA_HEADERS = { plaintext: '0101', encrypted: '0102', uploadPart: '0201' };

function computeCrc16Arc(bytes: Uint8Array): number {
  let crc = 0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let shiftCount = 0; shiftCount < 8; shiftCount += 1) {
      crc = (crc >> 1) ^ ((crc & 1) * 0xa001);
    }
  }
  return crc;
}

/** The band's side of BLE v2 and SPP v2. */
export class SimulatedV2 implements BandTransport {
  readonly chunkSize = 4096;
  readonly maxPartBytes = 4094;
  private buffer: Uint8Array = new Uint8Array();
  private isStarted = false;
  private receivedCount = 0;
  private sentCount = 0;
  private readonly unacknowledgedFrames: { sequenceNumber: number; payload: Uint8Array }[] = [];
  private hasAnsweredNack = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly hardware: BandHardware,
    private readonly sendBytes: (bytes: Uint8Array) => void,
    private readonly client: TransportClient,
  ) {}

  handleBytes(bytes: Uint8Array): void {
    this.buffer = concatBytes(this.buffer, bytes);
    while (this.buffer.length >= HEADER_BYTES) {
      const parser = new PayloadParser(this.buffer);
      if (!equalBytes(parser.readBytes(V2_PREAMBLE.length), V2_PREAMBLE)) {
        this.buffer = new Uint8Array();
        throw new Error('v2 frame has no preamble');
      }
      const [frameType, sequenceNumber] = [parser.readUint8(), parser.readUint8()];
      const [payloadLength, crc] = [parser.readUint16(), parser.readUint16()];
      if (this.buffer.length < HEADER_BYTES + payloadLength) return;
      const payload = parser.readBytes(payloadLength);
      this.buffer = parser.readBytes();
      if (computeCrc16Arc(payload) !== crc) throw new Error(`v2 CRC mismatch: received ${crc}`);
      this.handleFrame(frameType, sequenceNumber, payload);
    }
  }

  sendMessage(plaintext: Uint8Array, keys: SessionKeys | null): void {
    const payload = keys
      ? concatBytes(hex.decode(DATA_HEADERS.encrypted), applyCtr(keys.band, plaintext))
      : concatBytes(hex.decode(DATA_HEADERS.plaintext), plaintext);
    const sequenceNumber = this.sentCount % 256;
    this.sentCount += 1;
    this.unacknowledgedFrames.push({ sequenceNumber, payload });
    this.sendFrame(FRAME.data, sequenceNumber, payload);
    if (this.unacknowledgedFrames.length === 1) this.restartTimer();
  }

  answerOfficialApp(): void {
    this.sendFrame(FRAME.linkControl, 0, START_RESPONSE);
  }

  dispose(): void {
    this.cancelTimer?.();
  }

  private handleFrame(frameType: number, sequenceNumber: number, payload: Uint8Array): void {
    if (frameType === FRAME.linkControl && payload[0] === OPCODE_START_REQUEST) {
      this.isStarted = true;
      this.sendFrame(FRAME.linkControl, 0, START_RESPONSE);
    } else if (!this.isStarted) {
      throw new Error(`Frame precedes the link start: frameType=${frameType}`);
    } else if (frameType === FRAME.data) {
      this.handleDataFrame(sequenceNumber, payload);
    } else if (frameType === FRAME.ack) {
      this.releaseFramesThrough(sequenceNumber);
    } else if (frameType === FRAME.nack) {
      this.releaseFramesThrough((sequenceNumber + 255) % 256);
      if (!this.hasAnsweredNack) this.retransmitFrames();
      this.hasAnsweredNack = true;
    } else {
      throw new Error(`Unexpected frameType: ${frameType}`);
    }
  }

  private handleDataFrame(sequenceNumber: number, payload: Uint8Array): void {
    const distance = (sequenceNumber - this.receivedCount) & 0xff;
    if (distance >= 128) {
      this.sendFrame(FRAME.ack, this.receivedCount - 1);
      return;
    }
    // The simulated link loses no write, so a gap is the phone's error.
    if (distance > 0) throw new Error(`sequenceNumber skips ${distance} frames`);
    this.receivedCount += 1;
    this.sendFrame(FRAME.ack, sequenceNumber);

    const { client } = this;
    const header = hex.encode(payload.subarray(0, 2));
    const content = payload.subarray(2);
    if (header === DATA_HEADERS.plaintext) {
      client.handleMessage(content, false);
    } else if (header === DATA_HEADERS.encrypted) {
      client.handleMessage(applyCtr(client.requireKeys().phone, content), true);
    } else if (header === DATA_HEADERS.uploadPart) {
      client.handleUploadPart(content);
    } else {
      throw new Error(`Unknown channel and mode: ${header}`);
    }
  }

  private releaseFramesThrough(sequenceNumber: number): void {
    const frames = this.unacknowledgedFrames;
    const frameCount = frames.findIndex((frame) => frame.sequenceNumber === sequenceNumber) + 1;
    if (frameCount === 0) return;
    frames.splice(0, frameCount);
    this.hasAnsweredNack = false;
    this.restartTimer();
  }

  private retransmitFrames(): void {
    for (const { sequenceNumber, payload } of this.unacknowledgedFrames) {
      this.sendFrame(FRAME.data, sequenceNumber, payload);
    }
    this.restartTimer();
  }

  private restartTimer(): void {
    this.cancelTimer?.();
    if (this.unacknowledgedFrames.length === 0) return;
    const retransmitFrames = () => this.retransmitFrames();
    this.cancelTimer = this.hardware.startTimer(RETRANSMISSION_DELAY_MS, retransmitFrames);
  }

  private sendFrame(
    frameType: number,
    sequenceNumber: number,
    payload: Uint8Array = new Uint8Array(),
  ): void {
    const { length } = payload;
    const crc = computeCrc16Arc(payload);
    const header = Uint8Array.of(frameType, sequenceNumber, length, length >> 8, crc, crc >> 8);
    this.sendBytes(concatBytes(V2_PREAMBLE, header, payload));
  }
}
