import { concatBytes, equalBytes } from '@noble/ciphers/utils.js';
import { hex } from '@scure/base';

import { encryptCcm, type SessionKeys } from '../../../src/band/xiaomi/session-cipher';
import type { CancelTimer } from '../../../src/platform/clock';
import type { BandHardware, CharacteristicProperties, GattPort } from '../band-firmware';
import { PayloadParser } from '../payload-parser';
import { toStandardUuid } from '../uuids';
import type { BandTransport, TransportClient } from './band-transport';
import { V1Decryptor } from './v1-decryptor';

const OUTBOUND_UUID = toStandardUuid('0051');
const COMMAND_UUID = toStandardUuid('0052');
const ACTIVITY_UUID = toStandardUuid('0053');
const UPLOAD_UUID = toStandardUuid('0055');

export const BLE_V1_CHARACTERISTICS = Object.fromEntries<CharacteristicProperties>(
  [OUTBOUND_UUID, COMMAND_UUID, ACTIVITY_UUID, UPLOAD_UUID].map((uuid) => [
    uuid,
    { writeType: 'without-response', canNotify: true },
  ]),
);

const STATUS_PACKETS = {
  accepted: '00000300',
  complete: '00000100',
  ready: '00000101',
  rejected: '00000102',
  resend: '00000105',
};
const STATUS_BYTES = 4;
const PACKET_ANNOUNCEMENT = 0;
const PACKET_SINGLE = 2;
const FLAG_ENCRYPTED = 1;
const FLAG_SINGLE_PLAINTEXT = 2;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 6_000;

interface InboundMessage {
  isEncrypted: boolean;
  sliceCount: number;
  slices: Uint8Array[];
}

interface OutboundMessage {
  /** The whole message, or the announcement of `slices`. */
  firstPacket: Uint8Array;
  slices: Uint8Array[];
  hasSentSlices: boolean;
}

export class SimulatedBleV1 implements BandTransport {
  readonly chunkSize = null;
  readonly maxPartBytes = 2048;
  private readonly decryptor: V1Decryptor;
  private readonly inboundMessages = new Map<string, InboundMessage>();
  /** The first one awaits its acknowledgement. */
  private readonly outboundMessages: OutboundMessage[] = [];
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly hardware: BandHardware,
    private readonly port: GattPort,
    private readonly client: TransportClient,
  ) {
    this.decryptor = new V1Decryptor(client);
  }

  handleWrite(uuid: string, bytes: Uint8Array): void {
    if (uuid === OUTBOUND_UUID) this.handleStatus(bytes);
    else if (uuid === ACTIVITY_UUID) throw new Error('Unrequested write on the activity channel');
    else this.handleDataPacket(uuid, new PayloadParser(bytes));
  }

  sendMessage(plaintext: Uint8Array, keys: SessionKeys | null): void {
    const body = keys ? encryptCcm(keys.band, 0, plaintext) : plaintext;
    this.outboundMessages.push(buildPackets(body, keys !== null, this.port.getMtu() - 3));
    if (this.outboundMessages.length === 1) this.startOutboundMessage();
  }

  dispose(): void {
    this.cancelTimer?.();
  }

  private handleDataPacket(uuid: string, parser: PayloadParser): void {
    const sliceIndex = parser.readUint16();
    if (sliceIndex > 0) {
      this.handleSlice(uuid, sliceIndex, parser.readBytes());
      return;
    }
    const packetType = parser.readUint8();
    const isEncrypted = parser.readUint8() === FLAG_ENCRYPTED;
    if (packetType === PACKET_ANNOUNCEMENT) {
      this.inboundMessages.set(uuid, { isEncrypted, sliceCount: parser.readUint16(), slices: [] });
      this.port.notify(uuid, hex.decode(STATUS_PACKETS.ready));
    } else if (packetType === PACKET_SINGLE) {
      if (uuid === UPLOAD_UUID && parser.readUint16() !== 0) {
        throw new Error('A single upload part must have counter 0');
      }
      this.acceptBody(uuid, parser.readBytes(), isEncrypted, STATUS_PACKETS.accepted);
    } else {
      throw new Error(`Unexpected packetType: ${packetType}`);
    }
  }

  private handleSlice(uuid: string, sliceIndex: number, data: Uint8Array): void {
    const message = this.inboundMessages.get(uuid);
    if (message?.slices.length !== sliceIndex - 1) {
      throw new Error(`Unexpected slice: sliceIndex=${sliceIndex}`);
    }
    message.slices.push(data);
    if (sliceIndex < message.sliceCount) return;
    this.inboundMessages.delete(uuid);
    const body = concatBytes(...message.slices);
    this.acceptBody(uuid, body, message.isEncrypted, STATUS_PACKETS.complete);
  }

  private acceptBody(uuid: string, body: Uint8Array, isEncrypted: boolean, status: string): void {
    const { client, decryptor } = this;
    this.port.notify(uuid, hex.decode(status));
    if (uuid === UPLOAD_UUID) client.handleUploadPart(decryptor.decryptUploadPart(body));
    else client.handleMessage(isEncrypted ? decryptor.decryptMessage(body) : body, isEncrypted);
  }

  private handleStatus(bytes: Uint8Array): void {
    const parser = new PayloadParser(bytes);
    const status = hex.encode(parser.readBytes(STATUS_BYTES));
    if (!Object.values(STATUS_PACKETS).includes(status))
      throw new Error(`Unknown status: ${status}`);
    const [message] = this.outboundMessages;
    if (!message) return;
    const finalStatus =
      message.slices.length > 0 ? STATUS_PACKETS.complete : STATUS_PACKETS.accepted;
    if (status === finalStatus || status === STATUS_PACKETS.rejected) {
      this.finishOutboundMessage();
    } else if (status === STATUS_PACKETS.ready && !message.hasSentSlices) {
      message.hasSentSlices = true;
      for (const slice of message.slices) this.port.notify(OUTBOUND_UUID, slice);
    } else if (status === STATUS_PACKETS.resend) {
      for (let offset = STATUS_BYTES; offset < bytes.length; offset += 2) {
        const slice = message.slices[parser.readUint16() - 1];
        if (slice) this.port.notify(OUTBOUND_UUID, slice);
      }
    }
  }

  private startOutboundMessage(): void {
    const [message] = this.outboundMessages;
    if (!message) return;
    this.port.notify(OUTBOUND_UUID, message.firstPacket);
    this.cancelTimer = this.hardware.startTimer(ACKNOWLEDGEMENT_TIMEOUT_MS, () =>
      this.finishOutboundMessage(),
    );
  }

  private finishOutboundMessage(): void {
    this.cancelTimer?.();
    const finishedPacket = this.outboundMessages.shift()?.firstPacket;
    const nextPacket = this.outboundMessages[0]?.firstPacket;
    if (finishedPacket && nextPacket && equalBytes(finishedPacket, nextPacket)) {
      // With no latency, an equal message would overtake the result of the phone's acknowledgement
      // write and count as a repeated frame. A real one arrives a connection interval later.
      this.cancelTimer = this.hardware.startTimer(0, () => this.startOutboundMessage());
    } else {
      this.startOutboundMessage();
    }
  }
}

function buildPackets(
  body: Uint8Array,
  isEncrypted: boolean,
  maxPacketBytes: number,
): OutboundMessage {
  const singleHeader = Uint8Array.of(
    0,
    0,
    PACKET_SINGLE,
    isEncrypted ? FLAG_ENCRYPTED : FLAG_SINGLE_PLAINTEXT,
  );
  if (singleHeader.length + body.length <= maxPacketBytes) {
    return { firstPacket: concatBytes(singleHeader, body), slices: [], hasSentSlices: false };
  }
  const slices: Uint8Array[] = [];
  const sliceBytes = maxPacketBytes - 2;
  for (let offset = 0; offset < body.length; offset += sliceBytes) {
    const sliceIndex = slices.length + 1;
    const data = body.subarray(offset, offset + sliceBytes);
    slices.push(concatBytes(Uint8Array.of(sliceIndex, sliceIndex >> 8), data));
  }
  const { length } = slices;
  const flag = isEncrypted ? FLAG_ENCRYPTED : 0;
  const firstPacket = Uint8Array.of(0, 0, PACKET_ANNOUNCEMENT, flag, length, length >> 8);
  return { firstPacket, slices, hasSentSlices: false };
}
