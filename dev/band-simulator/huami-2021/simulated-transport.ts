import { ecb } from '@noble/ciphers/aes.js';
import { buf as computeSignedCrc32 } from 'crc-32';

import type { BandHardware, CharacteristicProperties, GattPort } from '../band-firmware';
import { buildPayload, toLittleEndian } from '../build-payload';
import { PayloadParser } from '../payload-parser';
import { toHuamiUuid } from '../uuids';
import { SimulatedHandshake, type SimulatedSession } from './simulated-handshake';

const WRITE_UUID = toHuamiUuid('0016');
const NOTIFY_UUID = toHuamiUuid('0017');
const HANDSHAKE_ENDPOINT = 0x0082;

const FLAG_FIRST = 0x01;
const FLAG_LAST = 0x02;
const FLAG_ACK_REQUESTED = 0x04;
const FLAG_ENCRYPTED = 0x08;

export const TRANSPORT_CHARACTERISTICS: Record<string, CharacteristicProperties> = {
  [WRITE_UUID]: { writeType: 'without-response', canNotify: true },
  [NOTIFY_UUID]: { writeType: 'without-response', canNotify: true },
};

export interface SimulatedMessage {
  endpoint: number;
  payload: Uint8Array;
  isEncrypted: boolean;
}

/** The band's side of the Huami 2021 transport, for one link. */
export class SimulatedTransport {
  private readonly handshake: SimulatedHandshake;
  private isTakenOver = false;
  private nextHandle = 1;
  private incoming: { handle: number; chunks: Uint8Array[] } | null = null;

  /** `onMessage` receives the messages of an authenticated phone, except for the handshake. */
  constructor(
    private readonly hardware: BandHardware,
    private readonly port: GattPort,
    private readonly onMessage: (message: SimulatedMessage) => void,
  ) {
    this.handshake = new SimulatedHandshake(hardware);
  }

  get isAuthenticated(): boolean {
    return this.handshake.session !== null;
  }

  handleWrite(uuid: string, bytes: Uint8Array): void {
    if (uuid === NOTIFY_UUID) validateAck(new PayloadParser(bytes));
    else this.handleFrame(new PayloadParser(bytes));
  }

  sendMessage({ endpoint, payload, isEncrypted }: SimulatedMessage): void {
    const handle = this.nextHandle;
    this.nextHandle = (handle + 1) % 256;
    const bytes = buildPayload(
      toLittleEndian(payload.length, 4),
      toLittleEndian(endpoint, 2),
      isEncrypted ? encryptBody(this.getSession(), handle, payload) : payload,
    );
    const chunkSize = Math.min(this.port.getMtu() - 3, 512) - 5;
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      let flags = isEncrypted ? FLAG_ENCRYPTED : 0;
      if (offset === 0) flags |= FLAG_FIRST;
      if (offset + chunkSize >= bytes.length) flags |= FLAG_LAST | FLAG_ACK_REQUESTED;
      const chunk = bytes.subarray(offset, offset + chunkSize);
      const frame = buildPayload(0x03, flags, 0x00, handle, offset / chunkSize, chunk);
      this.port.notify(NOTIFY_UUID, frame);
    }
  }

  /** Both apps receive the band's handshake reply. This app's encrypted messages then fail silently. */
  connectOfficialApp(): void {
    this.isTakenOver = true;
    this.sendHandshakeReply(this.handshake.acceptOfficialApp());
  }

  private handleFrame(parser: PayloadParser): void {
    parser.expectBytes(0x03);
    const flags = parser.readUint8(0x0f);
    parser.expectBytes(0x00);
    const handle = parser.readUint8();
    const frameIndex = parser.readUint8();
    if (flags & FLAG_FIRST) this.incoming = { handle, chunks: [] };
    if (this.incoming?.handle !== handle || this.incoming.chunks.length !== frameIndex) {
      throw new Error(`Frame is out of order: handle=${handle}, frameIndex=${frameIndex}`);
    }
    const { chunks } = this.incoming;
    chunks.push(parser.readBytes());
    if (!(flags & FLAG_LAST)) return;
    this.incoming = null;
    const isEncrypted = (flags & FLAG_ENCRYPTED) !== 0;
    if (isEncrypted && this.isTakenOver) return;
    this.handleMessage(new PayloadParser(buildPayload(...chunks)), handle, isEncrypted);
  }

  private handleMessage(parser: PayloadParser, handle: number, isEncrypted: boolean): void {
    const payloadLength = parser.readUint32();
    const endpoint = parser.readUint16();
    const body = parser.readBytes(isEncrypted ? getPaddedLength(payloadLength) : payloadLength);
    parser.expectEnd();
    if (endpoint === HANDSHAKE_ENDPOINT) {
      this.handleHandshakeCommand(body);
      return;
    }
    const session = this.getSession();
    const payload = isEncrypted ? decryptBody(session, handle, body, payloadLength) : body;
    this.onMessage({ endpoint, payload, isEncrypted });
  }

  private handleHandshakeCommand(payload: Uint8Array): void {
    this.isTakenOver = false;
    const reply = this.handshake.handleCommand(payload);
    // A running official app authenticates again as soon as it loses its session.
    if (this.hardware.isOfficialAppConnected) this.connectOfficialApp();
    this.sendHandshakeReply(reply);
  }

  private sendHandshakeReply(payload: Uint8Array): void {
    this.sendMessage({ endpoint: HANDSHAKE_ENDPOINT, payload, isEncrypted: false });
  }

  private getSession(): SimulatedSession {
    if (!this.handshake.session) throw new Error('Message before authentication');
    return this.handshake.session;
  }
}

/** Layout: 04 00, handle, 01, frame index. */
function validateAck(parser: PayloadParser): void {
  parser.expectBytes(0x04, 0x00);
  parser.readUint8();
  parser.expectBytes(0x01);
  parser.readUint8();
  parser.expectEnd();
}

function getPaddedLength(payloadLength: number): number {
  return Math.ceil((payloadLength + 8) / 16) * 16;
}

function createCipher(session: SimulatedSession, handle: number) {
  const messageKey = session.key.map((byte) => byte ^ handle);
  return ecb(messageKey, { disablePadding: true });
}

function encryptBody(session: SimulatedSession, handle: number, payload: Uint8Array): Uint8Array {
  const checkedBytes = buildPayload(payload, toLittleEndian(session.bandSequence, 4));
  session.bandSequence = (session.bandSequence + 1) >>> 0;
  const plaintext = new Uint8Array(getPaddedLength(payload.length));
  plaintext.set(buildPayload(checkedBytes, toLittleEndian(computeSignedCrc32(checkedBytes), 4)));
  return createCipher(session, handle).encrypt(plaintext);
}

function decryptBody(
  session: SimulatedSession,
  handle: number,
  body: Uint8Array,
  payloadLength: number,
): Uint8Array {
  const parser = new PayloadParser(createCipher(session, handle).decrypt(body));
  const payload = parser.readBytes(payloadLength);
  const sequence = parser.readUint32();
  const expectedCrc = computeSignedCrc32(buildPayload(payload, toLittleEndian(sequence, 4))) >>> 0;
  if (parser.readUint32() !== expectedCrc) throw new Error(`Wrong CRC-32: handle=${handle}`);
  parser.expectZeros();
  // A failed write may skip a sequence number, but none may be used again.
  if (((sequence - session.phoneSequence) | 0) < 0) {
    throw new Error(`sequence must be at least ${session.phoneSequence}, received ${sequence}`);
  }
  session.phoneSequence = (sequence + 1) >>> 0;
  return payload;
}
