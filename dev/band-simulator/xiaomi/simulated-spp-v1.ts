import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';

import { encryptCcm, type SessionKeys } from '../../../src/band/xiaomi/session-cipher';
import type { RfcommPort } from '../band-firmware';
import { PayloadParser } from '../payload-parser';
import type { BandTransport, TransportClient } from './band-transport';
import { V1Decryptor } from './v1-decryptor';

export const SPP_V1_PREAMBLE = Uint8Array.of(0xba, 0xdc, 0xfe);

const HEADER_BYTES = 7;
const LENGTH_OFFSET = 5;
const TERMINATOR = 0xef;
const CHANNELS = { outbound: 1, message: 2, upload: 5 };
const DATA_FLAGS = 0x80;
const DATA_OPCODE = 2;
const CONTENT_ENCRYPTED = 1;
const CONTENT_PLAINTEXT = 2;

export class SimulatedSppV1 implements BandTransport {
  readonly chunkSize = 4096;
  readonly maxPartBytes = 4096;
  private readonly decryptor: V1Decryptor;
  private buffer: Uint8Array = new Uint8Array();
  private receivedCount = 0;
  private sentCount = 0;

  constructor(
    private readonly port: RfcommPort,
    private readonly client: TransportClient,
  ) {
    this.decryptor = new V1Decryptor(client);
  }

  handleBytes(bytes: Uint8Array): void {
    this.buffer = concatBytes(this.buffer, bytes);
    while (this.buffer.length >= HEADER_BYTES) {
      if (!equalBytes(this.buffer.subarray(0, SPP_V1_PREAMBLE.length), SPP_V1_PREAMBLE)) {
        this.buffer = new Uint8Array();
        throw new Error('SPP v1 frame has no preamble');
      }
      const length = new PayloadParser(this.buffer.subarray(LENGTH_OFFSET)).readUint16();
      const frameBytes = HEADER_BYTES + length + 1;
      if (this.buffer.length < frameBytes) return;
      const frame = this.buffer.subarray(0, frameBytes);
      this.buffer = this.buffer.subarray(frameBytes);
      this.handleFrame(frame);
    }
  }

  sendMessage(plaintext: Uint8Array, keys: SessionKeys | null): void {
    const contentType = keys ? CONTENT_ENCRYPTED : CONTENT_PLAINTEXT;
    const content = keys ? encryptCcm(keys.band, 0, plaintext) : plaintext;
    const body = concatBytes(Uint8Array.of(DATA_OPCODE, this.sentCount, contentType), content);
    const header = Uint8Array.of(CHANNELS.outbound, 0, body.length, body.length >> 8);
    this.sentCount += 1;
    this.port.send(concatBytes(SPP_V1_PREAMBLE, header, body, Uint8Array.of(TERMINATOR)));
  }

  private handleFrame(frame: Uint8Array): void {
    const [channel, flags] = frame.subarray(SPP_V1_PREAMBLE.length);
    const [opcode, serialNumber, contentType] = frame.subarray(HEADER_BYTES);
    const content = frame.subarray(HEADER_BYTES + 3, -1);
    const expectedSerialNumber = this.receivedCount % 256;
    if (frame.at(-1) !== TERMINATOR || flags !== DATA_FLAGS || opcode !== DATA_OPCODE) {
      throw new Error('SPP v1 frame has an invalid terminator, flags or opcode');
    }
    if (serialNumber !== expectedSerialNumber) {
      throw new Error(`serialNumber must be ${expectedSerialNumber}`);
    }
    this.receivedCount += 1;
    const { client, decryptor } = this;
    const isEncrypted = contentType === CONTENT_ENCRYPTED;
    if (channel === CHANNELS.upload) {
      client.handleUploadPart(decryptor.decryptUploadPart(content));
    } else if (channel === CHANNELS.message) {
      client.handleMessage(isEncrypted ? decryptor.decryptMessage(content) : content, isEncrypted);
    } else {
      throw new Error(`Unknown SPP v1 channel: ${String(channel)}`);
    }
  }
}
