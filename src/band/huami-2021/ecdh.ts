import { bytesToNumberBE, concatBytes, numberToBytesBE } from '@noble/ciphers/utils.js';

import type { SecureRandom } from '../../platform/secure-random';
import { BandError } from '../band-error';
import {
  type CurvePoint,
  GENERATOR,
  isOnCurve,
  multiplyPoint,
  SCALAR_BIT_COUNT,
} from './b163-curve';
import { FIELD_DEGREE, type FieldElement, fromFieldElement, toFieldElement } from './binary-field';

/** A scalar or coordinate on the wire, little-endian. */
const INTEGER_BYTES = 24;
const MIN_PRIVATE_KEY = 1n << 80n;
const COORDINATE_LIMIT = 1n << BigInt(FIELD_DEGREE);

export const POINT_BYTES = 2 * INTEGER_BYTES;

export interface KeyPair {
  privateKey: bigint;
  /** x, then y. */
  publicKey: Uint8Array;
}

export function generateKeyPair(secureRandom: Pick<SecureRandom, 'getRandomBytes'>): KeyPair {
  let privateKey = 0n;
  while (privateKey < MIN_PRIVATE_KEY) {
    const randomInteger = decodeInteger(secureRandom.getRandomBytes(INTEGER_BYTES));
    privateKey = BigInt.asUintN(SCALAR_BIT_COUNT, randomInteger);
  }
  return { privateKey, publicKey: encodePoint(multiplyPoint(GENERATOR, privateKey)) };
}

/** Throws `protocol-error` if `peerPublicKey` is not a valid point. */
export function deriveSharedPoint(keyPair: KeyPair, peerPublicKey: Uint8Array): Uint8Array {
  return encodePoint(multiplyPoint(decodePoint(peerPublicKey), keyPair.privateKey));
}

function decodePoint(bytes: Uint8Array): CurvePoint {
  const x = decodeInteger(bytes.subarray(0, INTEGER_BYTES));
  const y = decodeInteger(bytes.subarray(INTEGER_BYTES));
  const point = { x: toFieldElement(x), y: toFieldElement(y) };
  if (x === 0n || x >= COORDINATE_LIMIT || y >= COORDINATE_LIMIT || !isOnCurve(point)) {
    throw new BandError('protocol-error', 'peerPublicKey is not a valid B-163 point');
  }
  return point;
}

function encodePoint({ x, y }: CurvePoint): Uint8Array {
  return concatBytes(encodeCoordinate(x), encodeCoordinate(y));
}

function encodeCoordinate(element: FieldElement): Uint8Array {
  return numberToBytesBE(fromFieldElement(element), INTEGER_BYTES).reverse();
}

function decodeInteger(bytes: Uint8Array): bigint {
  return bytesToNumberBE(Uint8Array.from(bytes).reverse());
}
