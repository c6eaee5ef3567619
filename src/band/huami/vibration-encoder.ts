import { joinBytes } from '../bytes';
import {
  encodePulsePairs,
  VIBRATION_CATEGORY_CODES,
  type VibrationCategory,
} from '../huami-common/pulse-encoder';
import type { VibrationPulse } from '../vibration-pattern';
import { ALERT_LEVELS } from './characteristics';
import type { HuamiProfile } from './huami-profiles';

const COMMAND_PATTERN = 0x20;
const PATTERN_FLAGS = { store: 0x40, preview: 0xc0 };
const COMMAND_PULSES = 0xff;

/** A write to `alert-level`, and the time until the next one. */
interface PulseStep {
  bytes: Uint8Array;
  durationMs: number;
}

/** `preview` plays the pattern once and leaves the stored one unchanged. */
export function encodeVibrationPattern(
  category: VibrationCategory,
  pulses: readonly VibrationPulse[],
  action: keyof typeof PATTERN_FLAGS,
): Uint8Array {
  return joinBytes(
    COMMAND_PATTERN,
    VIBRATION_CATEGORY_CODES[category],
    PATTERN_FLAGS[action] | pulses.length,
    encodePulsePairs(pulses),
  );
}

export function encodePulseSteps(
  pulses: readonly VibrationPulse[],
  method: HuamiProfile['pulseMethod'],
): PulseStep[] {
  if (method === 'alert-level') {
    return pulses.flatMap(({ onMs, offMs }) => [
      { bytes: onMs > 0 ? ALERT_LEVELS.vibrationOnly : ALERT_LEVELS.stop, durationMs: onMs },
      { bytes: ALERT_LEVELS.stop, durationMs: offMs },
    ]);
  }
  return groupEqualPulses(pulses).map(({ firstPulse, pulseCount, durationMs }) => ({
    bytes: joinBytes(COMMAND_PULSES, encodePulsePairs([firstPulse]), pulseCount),
    durationMs,
  }));
}

/** The last pulse of a group may have another `offMs`, because the phone times that gap. */
function groupEqualPulses(pulses: readonly VibrationPulse[]) {
  const groups: { firstPulse: VibrationPulse; pulseCount: number; durationMs: number }[] = [];
  pulses.forEach((pulse, pulseIndex) => {
    const group = groups.at(-1);
    const durationMs = pulse.onMs + pulse.offMs;
    const previousOffMs = pulses[pulseIndex - 1]?.offMs;
    if (group?.firstPulse.onMs === pulse.onMs && group.firstPulse.offMs === previousOffMs) {
      group.pulseCount += 1;
      group.durationMs += durationMs;
    } else {
      groups.push({ firstPulse: pulse, pulseCount: 1, durationMs });
    }
  });
  return groups;
}
