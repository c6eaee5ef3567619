import { createECDH } from 'node:crypto';

import fc from 'fast-check';

import { FakeSecureRandom } from '../../../dev/fake-platform/fake-secure-random';
import { deriveSharedPoint, generateKeyPair } from './ecdh';

const PROPERTY_OPTIONS = { seed: 163, numRuns: 25 };
const seeds = fc.integer({ min: 1, max: 2 ** 30 });

function createKeyPair(seed) {
  return generateKeyPair(new FakeSecureRandom(seed));
}

function createNodeEcdh({ privateKey }) {
  const ecdh = createECDH('sect163r2');
  ecdh.setPrivateKey(privateKey.toString(16).padStart(42, '0'), 'hex');
  return ecdh;
}

/** Converts Node's 21 big-endian bytes to the wire's 24 little-endian bytes. */
function toWireCoordinate(bytes) {
  return [...[...bytes].reverse(), 0, 0, 0];
}

test('generateKeyPair computes the same public key as sect163r2 in Node', () => {
  const property = fc.property(seeds, (seed) => {
    const keyPair = createKeyPair(seed);

    const nodeKey = createNodeEcdh(keyPair).getPublicKey();

    const expected = [nodeKey.subarray(1, 22), nodeKey.subarray(22)].flatMap(toWireCoordinate);
    expect([...keyPair.publicKey]).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('deriveSharedPoint computes the same secret as sect163r2 in Node', () => {
  const property = fc.property(seeds, seeds, (seed, peerSeed) => {
    const [keyPair, peerKeyPair] = [seed, peerSeed].map(createKeyPair);

    const sharedPoint = deriveSharedPoint(keyPair, peerKeyPair.publicKey);

    const nodePeerKey = createNodeEcdh(peerKeyPair).getPublicKey();
    const expected = toWireCoordinate(createNodeEcdh(keyPair).computeSecret(nodePeerKey));
    expect([...sharedPoint.subarray(0, 24)]).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('generateKeyPair draws again when the private key is below 2^80', () => {
  const draws = [new Uint8Array(24).fill(0xff, 0, 10), new Uint8Array(24).fill(0xff)];

  const { privateKey } = generateKeyPair({ getRandomBytes: () => draws.shift() });

  expect(privateKey.toString(2)).toBe('1'.repeat(162));
});

test.each([
  { defect: 'is all zero', corruptKey: (key) => key.fill(0) },
  { defect: 'is off the curve', corruptKey: (key) => key.fill(0x55, 0, 4) },
  { defect: 'has a coordinate of 2^163 or more', corruptKey: (key) => key.fill(0x01, 47) },
])('deriveSharedPoint refuses a public key that $defect', ({ corruptKey }) => {
  const peerPublicKey = corruptKey(createKeyPair(2).publicKey);

  expect(() => deriveSharedPoint(createKeyPair(1), peerPublicKey)).toThrow('not a valid B-163');
});
