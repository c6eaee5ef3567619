import { encodeCommand } from './envelope';
import { encodeFields, type FieldReader, toFloatField } from './protobuf';

const PLATFORM_ANDROID = 0;
// The meaning of these bits is unknown. Gadgetbridge sends this value.
const APP_CAPABILITY_MASK = 224;

export interface PhoneDescription {
  apiLevel: number;
  phoneName: string;
  /** The upper-case two-letter language code. */
  region: string;
}

export function encodePhoneDescription(phone: PhoneDescription): Uint8Array {
  return encodeFields({
    1: PLATFORM_ANDROID,
    2: toFloatField(phone.apiLevel),
    3: phone.phoneName,
    4: APP_CAPABILITY_MASK,
    5: phone.region,
  });
}

export function encodePhoneNonce(phoneNonce: Uint8Array): Uint8Array {
  return encodeCommand('exchangeNonces', { 30: { 1: phoneNonce } });
}

export function encodePhoneProof(proof: Uint8Array, encryptedDescription: Uint8Array): Uint8Array {
  return encodeCommand('verifyProof', { 32: { 1: proof, 2: encryptedDescription } });
}

function decodeAuthError(payload: FieldReader) {
  return { kind: 'authError', code: payload.getNumber(3) } as const;
}

export const AUTH_DECODERS = {
  confirmBond: () => ({ kind: 'bondConfirmation' }) as const,
  exchangeNonces(payload: FieldReader) {
    if (!payload.hasField(31)) return decodeAuthError(payload);
    const fields = payload.getMessage(31);
    const challenge = { bandNonce: fields.getBytes(1), bandProof: fields.getBytes(2) };
    return { kind: 'authChallenge', ...challenge } as const;
  },
  verifyProof(payload: FieldReader) {
    if (!payload.hasField(33)) return decodeAuthError(payload);
    return { kind: 'authResult', isAccepted: payload.getMessage(33).getBoolean(1) } as const;
  },
};
