import { createCipheriv } from 'node:crypto';

import { hex } from '@scure/base';
import fc from 'fast-check';

import { decryptCcm, encryptCcm } from './session-cipher';

const PROPERTY_OPTIONS = { seed: 3610 };
const SENDER = {
  key: hex.decode('00112233445566778899aabbccddeeff'),
  noncePrefix: hex.decode('a1b2c3d4'),
};
const plaintexts = fc.uint8Array({ minLength: 1, maxLength: 600, size: 'max' });

test('encryptCcm equals the aes-128-ccm of Node', () => {
  const nonce = hex.decode('a1b2c3d40000000002010000');
  const property = fc.property(plaintexts, (plaintext) => {
    const cipher = createCipheriv('aes-128-ccm', SENDER.key, nonce, { authTagLength: 4 });
    const expected = [cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];

    const ciphertext = encryptCcm(SENDER, 258, plaintext);

    expect(hex.encode(ciphertext)).toBe(expected.map((part) => part.toString('hex')).join(''));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('decryptCcm reverses encryptCcm', () => {
  const property = fc.property(plaintexts, (plaintext) => {
    expect(decryptCcm(SENDER, 1, encryptCcm(SENDER, 1, plaintext))).toEqual(plaintext);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('decryptCcm returns null for arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array(), (bytes) => {
    expect(decryptCcm(SENDER, 0, bytes)).toBeNull();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
