import { hexToBytes } from '@noble/ciphers/utils.js';

export const AUTH_KEY_HEX_LENGTH = 32;

type AuthKeyResult =
  | { authKey: Uint8Array; error?: never }
  | { authKey?: never; error: { code: 'empty' | 'character' | 'length'; character?: string } };

/** Removes whitespace, the invisible format characters that copying adds, and a `0x` prefix. */
export function normalizeAuthKeyText(text: string): string {
  return text.replace(/[\s\p{Cf}]/gu, '').replace(/^0x/i, '');
}

export function parseAuthKey(text: string): AuthKeyResult {
  const digits = normalizeAuthKeyText(text);
  if (digits === '') return { error: { code: 'empty' } };
  const character = /[^0-9a-f]/iu.exec(digits)?.[0];
  if (character !== undefined) return { error: { code: 'character', character } };
  if (digits.length !== AUTH_KEY_HEX_LENGTH) return { error: { code: 'length' } };
  return { authKey: hexToBytes(digits.toLowerCase()) };
}
