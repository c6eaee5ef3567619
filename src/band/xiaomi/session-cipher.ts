import { cbc, ctr } from '@noble/ciphers/aes.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { encodeUint32, encodeUtf8, joinBytes } from '../bytes';

const KEY_DERIVATION_INFO = 'miwear-auth';
const KEY_MATERIAL_BYTES = 64;
const BLOCK_BYTES = 16;
const TAG_BYTES = 4;
// RFC 3610 flags for a 4-byte tag, a 3-byte length and no associated data.
const CCM_MAC_FLAGS = 0x0a;
const CCM_COUNTER_FLAGS = 0x02;

/** What one side encrypts its messages with. */
interface SenderKey {
  key: Uint8Array;
  noncePrefix: Uint8Array;
}

export interface SessionKeys {
  band: SenderKey;
  phone: SenderKey;
  bandProof: Uint8Array;
  phoneProof: Uint8Array;
}

export function deriveSessionKeys(
  authKey: Uint8Array,
  phoneNonce: Uint8Array,
  bandNonce: Uint8Array,
): SessionKeys {
  const salt = joinBytes(phoneNonce, bandNonce);
  const material = hkdf(sha256, authKey, salt, encodeUtf8(KEY_DERIVATION_INFO), KEY_MATERIAL_BYTES);
  const band = { key: material.slice(0, 16), noncePrefix: material.slice(32, 36) };
  const phone = { key: material.slice(16, 32), noncePrefix: material.slice(36, 40) };
  return {
    band,
    phone,
    bandProof: hmac(sha256, band.key, joinBytes(bandNonce, phoneNonce)),
    phoneProof: hmac(sha256, phone.key, salt),
  };
}

/** Encrypts or decrypts one v2 message. The protocol uses the key as the first counter block. */
export function applyCtr({ key }: Pick<SenderKey, 'key'>, bytes: Uint8Array): Uint8Array {
  return ctr(key, key).encrypt(bytes);
}

/** AES-128-CCM, built from CBC and CTR because @noble/ciphers has no CCM mode. */
export function encryptCcm(sender: SenderKey, counter: number, plaintext: Uint8Array): Uint8Array {
  const nonce = createNonce(sender, counter);
  const mac = computeMac(sender.key, nonce, plaintext);
  const output = applyCcmKeystream(sender.key, nonce, joinBytes(mac, plaintext));
  return joinBytes(output.subarray(BLOCK_BYTES), output.subarray(0, TAG_BYTES));
}

/** Returns null if the tag does not verify. */
export function decryptCcm(
  sender: SenderKey,
  counter: number,
  ciphertext: Uint8Array,
): Uint8Array | null {
  if (ciphertext.length < TAG_BYTES) return null;
  const nonce = createNonce(sender, counter);
  const tagBlock = padToBlocks(ciphertext.subarray(-TAG_BYTES));
  const input = joinBytes(tagBlock, ciphertext.subarray(0, -TAG_BYTES));
  const output = applyCcmKeystream(sender.key, nonce, input);
  const plaintext = output.subarray(BLOCK_BYTES);
  const expectedTag = computeMac(sender.key, nonce, plaintext).subarray(0, TAG_BYTES);
  return equalBytes(output.subarray(0, TAG_BYTES), expectedTag) ? plaintext : null;
}

function createNonce({ noncePrefix }: SenderKey, counter: number): Uint8Array {
  return joinBytes(noncePrefix, encodeUint32(0), encodeUint32(counter));
}

function padToBlocks(bytes: Uint8Array): Uint8Array {
  const paddedBytes = new Uint8Array(Math.ceil(bytes.length / BLOCK_BYTES) * BLOCK_BYTES);
  paddedBytes.set(bytes);
  return paddedBytes;
}

function computeMac(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array {
  const { length } = plaintext;
  const input = joinBytes(CCM_MAC_FLAGS, nonce, length >> 16, length >> 8, length, plaintext);
  const cipher = cbc(key, new Uint8Array(BLOCK_BYTES), { disablePadding: true });
  return cipher.encrypt(padToBlocks(input)).subarray(-BLOCK_BYTES);
}

function applyCcmKeystream(key: Uint8Array, nonce: Uint8Array, bytes: Uint8Array): Uint8Array {
  return ctr(key, joinBytes(CCM_COUNTER_FLAGS, nonce, 0, 0, 0)).encrypt(bytes);
}
