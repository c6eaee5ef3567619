import { ecb } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { buf as computeSignedCrc32 } from 'crc-32';

import { encodeUint32, joinBytes } from '../bytes';

const AES_BLOCK_BYTES = 16;
const SEQUENCE_BYTES = 4;
const CRC_BYTES = 4;

export function encryptAes(key: Uint8Array, blocks: Uint8Array): Uint8Array {
  return ecb(key, { disablePadding: true }).encrypt(blocks);
}

export function deriveMessageKey(sessionKey: Uint8Array, handle: number): Uint8Array {
  return sessionKey.map((byte) => byte ^ handle);
}

export function getCiphertextLength(payloadLength: number): number {
  const blockCount = Math.ceil((payloadLength + SEQUENCE_BYTES + CRC_BYTES) / AES_BLOCK_BYTES);
  return blockCount * AES_BLOCK_BYTES;
}

/** Plaintext layout: payload, u32 sequence, u32 CRC-32 of both, zero padding. */
export function encryptPayload(
  messageKey: Uint8Array,
  payload: Uint8Array,
  sequence: number,
): Uint8Array {
  const checkedBytes = joinBytes(payload, encodeUint32(sequence));
  const plaintext = new Uint8Array(getCiphertextLength(payload.length));
  plaintext.set(joinBytes(checkedBytes, encodeUint32(computeSignedCrc32(checkedBytes))));
  return encryptAes(messageKey, plaintext);
}

/** Returns null if the CRC-32 is wrong, which means that the band used another key. */
export function decryptPayload(
  messageKey: Uint8Array,
  ciphertext: Uint8Array,
  payloadLength: number,
): Uint8Array | null {
  const plaintext = ecb(messageKey, { disablePadding: true }).decrypt(ciphertext);
  const crcOffset = payloadLength + SEQUENCE_BYTES;
  const expectedCrc = encodeUint32(computeSignedCrc32(plaintext.subarray(0, crcOffset)));
  const isIntact = equalBytes(plaintext.subarray(crcOffset, crcOffset + CRC_BYTES), expectedCrc);
  return isIntact ? plaintext.subarray(0, payloadLength) : null;
}
