import { joinBytes } from '../../bytes';
import { encodePulsePairs } from '../../huami-common/pulse-encoder';
import type { VibrationPulse } from '../../vibration-pattern';
import type { ServiceCodec } from './service-codec';

const OPCODE_SET_PATTERN = 0x03;

export const VIBRATION_CODEC: ServiceCodec = { endpoint: 0x0018 };

/** An empty `pulses` restores the band's default. With `shouldPlay` the band also vibrates now. */
export function encodeVibrationPattern(
  categoryCode: number,
  pulses: readonly VibrationPulse[],
  { shouldPlay }: { shouldPlay: boolean },
): Uint8Array {
  return joinBytes(
    OPCODE_SET_PATTERN,
    categoryCode,
    pulses.length > 0 ? 1 : 0,
    shouldPlay ? 1 : 0,
    pulses.length,
    encodePulsePairs(pulses),
  );
}
