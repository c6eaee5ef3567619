import type { VibrationPulse } from '../vibration-pattern';
import { encodeUint16 } from '../bytes';

/** A band stores one vibration pattern per category. */
export const VIBRATION_CATEGORY_CODES = { app: 0x00, call: 0x01, sms: 0x02, findBand: 0x09 };

export type VibrationCategory = keyof typeof VIBRATION_CATEGORY_CODES;

/** Layout: `onMs` and `offMs` of each pulse, as 16-bit integers. */
export function encodePulsePairs(pulses: readonly VibrationPulse[]): Uint8Array {
  return Uint8Array.from(
    pulses.flatMap(({ onMs, offMs }) => [...encodeUint16(onMs), ...encodeUint16(offMs)]),
  );
}
