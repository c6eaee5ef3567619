import {
  MAX_PULSE_COUNT,
  MAX_SEGMENT_MS,
  type VibrationPattern,
} from '../../band/vibration-pattern';

// A vibration motor needs about this long to start or stop noticeably.
const MIN_SEGMENT_MS = 100;

// A longer pause between two taps is hesitation, not part of the rhythm.
const MAX_GAP_MS = 1_000;

export interface Tap {
  pressedAtMs: number;
  releasedAtMs: number;
}

/** Each tap becomes a pulse, and the time between two taps a gap. Empty if `taps` is empty. */
export function buildTappedPattern(taps: readonly Tap[]): VibrationPattern {
  return taps.slice(0, MAX_PULSE_COUNT).flatMap((tap, index) => {
    const pulseMs = clampDuration(tap.releasedAtMs - tap.pressedAtMs, MAX_SEGMENT_MS);
    const previousTap = taps[index - 1];
    if (!previousTap) return [pulseMs];
    return [clampDuration(tap.pressedAtMs - previousTap.releasedAtMs, MAX_GAP_MS), pulseMs];
  });
}

function clampDuration(durationMs: number, maxDurationMs: number): number {
  return Math.min(maxDurationMs, Math.max(MIN_SEGMENT_MS, Math.round(durationMs)));
}
