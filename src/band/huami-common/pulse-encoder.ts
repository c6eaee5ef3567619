import { encodeUint16, joinBytes } from '../bytes';
import type { VibrationPulse } from '../vibration-pattern';

/** A band stores one vibration pattern per category. */
export const VIBRATION_CATEGORY_CODES = { app: 0x00, call: 0x01, sms: 0x02 };

export type VibrationCategory = keyof typeof VIBRATION_CATEGORY_CODES;

/** Layout: `onMs` and `offMs` of each pulse, as 16-bit integers. */
export function encodePulsePairs(pulses: readonly VibrationPulse[]): Uint8Array {
  return joinBytes(...pulses.flatMap(({ onMs, offMs }) => [onMs, offMs]).map(encodeUint16));
}
