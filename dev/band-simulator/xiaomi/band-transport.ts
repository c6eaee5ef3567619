import type { SessionKeys } from '../../../src/band/xiaomi/session-cipher';

/** The band's side of one transport. */
export interface BandTransport {
  /** The `chunkSize` that the band announces for uploads, or null if it omits the field. */
  readonly chunkSize: number | null;
  readonly maxPartBytes: number;
  /** Encrypts the message unless `keys` is null. */
  sendMessage(plaintext: Uint8Array, keys: SessionKeys | null): void;
  /** Sends what the transport itself answers when the official app starts a session. */
  answerOfficialApp?(): void;
  dispose?(): void;
}

/** The band's message layer, as its transport sees it. */
export interface TransportClient {
  /** Throws before the handshake has succeeded. */
  requireKeys(): SessionKeys;
  handleMessage(plaintext: Uint8Array, isEncrypted: boolean): void;
  handleUploadPart(part: Uint8Array): void;
}
