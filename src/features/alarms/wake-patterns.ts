import type { VibrationPattern } from '../../band/vibration-pattern';

export const WAKE_LEVEL_COUNT = 5;

const PULSE_GAP_MS = 300;
const SOFTEST_PULSE_MS = 100;
const SOFT_PULSE_STEP_MS = 60;
const WAKE_UP_PULSE_STEP_MS = 200;

function buildPattern(pulseCount: number, pulseMs: number): VibrationPattern {
  return Array.from({ length: pulseCount * 2 - 1 }, (_, index) =>
    index % 2 === 0 ? pulseMs : PULSE_GAP_MS,
  );
}

/** Precedes a band alarm, so even the last `level` is soft. `level` starts at 0. */
export function getSmartWindowPattern(level: number): VibrationPattern {
  return buildPattern(1 + Math.floor(level / 2), SOFTEST_PULSE_MS + level * SOFT_PULSE_STEP_MS);
}

/** From one short pulse at `level` 0 to five long ones. */
export function getWakeUpPattern(level: number): VibrationPattern {
  return buildPattern(1 + level, SOFTEST_PULSE_MS + level * WAKE_UP_PULSE_STEP_MS);
}
