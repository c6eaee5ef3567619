export interface TransportMessage {
  endpoint: number;
  /** Plaintext, never empty. */
  payload: Uint8Array;
}

export interface OutgoingMessage extends TransportMessage {
  isEncrypted: boolean;
}
