import { BandError, toBandError } from '../../band-error';
import { joinBytes } from '../../bytes';
import { type ResponseWaiter, retryOnceAfterTimeout } from '../../response-waiter';
import { applyCtr, type SessionKeys } from '../session-cipher';
import type { ByteStream } from './byte-stream';
import { createSessionWaiter, type Transport, type TransportHost } from './transport';
import {
  createV2FrameScanner,
  decodeLinkControl,
  encodeLinkStartRequest,
  encodeV2Frame,
  FRAME_TYPES,
  LINK_OPCODES,
  type LinkControl,
  PHONE_LINK_PARAMETERS,
  SEQUENCE_MODULUS,
  type V2Frame,
} from './v2-frame';
import { V2Sender } from './v2-sender';

const CHANNELS = { message: 1, upload: 2 };
const UNSEQUENCED_CHANNELS = [7, 10];
const MODES = { plaintext: 1, encrypted: 2 };
const DATA_HEADER_BYTES = 2;
const LINK_START_TIMEOUT_MS = 5_000;

/** The framing that BLE v2 and SPP v2 share. */
export class V2Transport implements Transport {
  readonly hasAcknowledgements = true;
  // Bands have disconnected with more parts in flight.
  readonly uploadWindowSize = 2;
  private readonly sender: V2Sender;
  private readonly linkWaiter: ResponseWaiter<LinkControl>;
  private maxPayloadBytes = PHONE_LINK_PARAMETERS.maxPayloadBytes;
  private expectedSequenceNumber = 0;

  constructor(
    private readonly stream: ByteStream,
    private readonly host: TransportHost,
  ) {
    this.sender = new V2Sender(host, (frame) => stream.writeFrame(frame));
    this.linkWaiter = createSessionWaiter(host);
  }

  async start(): Promise<void> {
    const scanner = createV2FrameScanner();
    await this.stream.open((bytes) => {
      for (const frame of scanner.scanBytes(bytes)) this.handleFrame(frame);
    });
    const band = await retryOnceAfterTimeout(() => this.requestLinkStart());
    this.maxPayloadBytes = band.maxPayloadBytes || this.maxPayloadBytes;
    this.sender.windowSize = Math.min(band.windowSize || 1, PHONE_LINK_PARAMETERS.windowSize);
  }

  sendHandshakeMessage(plaintext: Uint8Array): Promise<void> {
    const payload = joinBytes(CHANNELS.message, MODES.plaintext, plaintext);
    return this.sender.sendPayload('message', payload);
  }

  sendMessage(plaintext: Uint8Array, keys: SessionKeys): Promise<void> {
    const payload = joinBytes(CHANNELS.message, MODES.encrypted, applyCtr(keys.phone, plaintext));
    return this.sender.sendPayload('message', payload);
  }

  sendUploadPart(part: Uint8Array): Promise<void> {
    return this.sender.sendPayload('upload', joinBytes(CHANNELS.upload, MODES.plaintext, part));
  }

  getMaxPartBytes(chunkSize: number): number {
    return Math.min(chunkSize, this.maxPayloadBytes) - DATA_HEADER_BYTES;
  }

  private requestLinkStart(): Promise<LinkControl> {
    return this.linkWaiter.waitForResponse({
      requestName: 'linkStart',
      timeoutMs: LINK_START_TIMEOUT_MS,
      matchResponse: (control) => control,
      sendRequest: () => this.stream.writeFrame(encodeLinkStartRequest()),
    });
  }

  private handleFrame(frame: V2Frame): void {
    if (frame.frameType === FRAME_TYPES.ack) this.sender.handleAck(frame.sequenceNumber);
    else if (frame.frameType === FRAME_TYPES.nack) this.sender.handleNack(frame.sequenceNumber);
    else if (frame.frameType === FRAME_TYPES.linkControl) this.handleLinkControl(frame.payload);
    else this.handleDataFrame(frame);
  }

  private handleLinkControl(payload: Uint8Array): void {
    const control = decodeLinkControl(payload);
    if (!control) return;
    const { opcode } = control;
    if (opcode === LINK_OPCODES.startRequest || opcode === LINK_OPCODES.stopRequest) {
      this.host.failSession(new BandError('disconnected', `Band reset the link: opcode=${opcode}`));
    } else if (opcode === LINK_OPCODES.startResponse && this.host.getKeys()) {
      this.host.failSession(new BandError('official-app-conflict', 'Unrequested link start'));
    } else if (opcode === LINK_OPCODES.startResponse) {
      this.linkWaiter.deliverMessage(control);
    }
  }

  private handleDataFrame({ isUnsequenced, sequenceNumber, payload }: V2Frame): void {
    const [channel] = payload;
    if (channel === undefined || UNSEQUENCED_CHANNELS.includes(channel)) return;
    if (isUnsequenced) {
      this.deliverPayload(payload);
      return;
    }
    const expectedNumber = this.expectedSequenceNumber;
    const distance = (sequenceNumber - expectedNumber + SEQUENCE_MODULUS) % SEQUENCE_MODULUS;
    if (distance === 0) {
      this.expectedSequenceNumber = (expectedNumber + 1) % SEQUENCE_MODULUS;
      this.deliverPayload(payload);
      this.writeControlFrame(FRAME_TYPES.ack, sequenceNumber);
    } else if (distance < SEQUENCE_MODULUS / 2) {
      this.writeControlFrame(FRAME_TYPES.nack, expectedNumber);
    } else {
      const lastNumber = (expectedNumber + SEQUENCE_MODULUS - 1) % SEQUENCE_MODULUS;
      this.writeControlFrame(FRAME_TYPES.ack, lastNumber);
    }
  }

  private deliverPayload(payload: Uint8Array): void {
    const [channel, mode] = payload;
    if (channel !== CHANNELS.message) return;
    const content = payload.subarray(DATA_HEADER_BYTES);
    const keys = this.host.getKeys();
    if (mode === MODES.plaintext) {
      this.host.deliverMessage(content, false);
    } else if (mode === MODES.encrypted && keys) {
      this.host.deliverMessage(applyCtr(keys.band, content), false);
    }
  }

  private writeControlFrame(frameType: number, sequenceNumber: number): void {
    this.stream
      .writeFrame(encodeV2Frame(frameType, sequenceNumber))
      .catch((error: unknown) => this.host.failSession(toBandError(error)));
  }
}
