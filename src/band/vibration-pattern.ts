import { z } from 'zod';

export const MAX_PULSE_COUNT = 10;
export const MAX_SEGMENT_MS = 3_000;
export const MAX_REPEAT_COUNT = 5;

/** No band stores a longer pattern. */
const MAX_TOTAL_DURATION_MS = 10_000;
const REPEAT_GAP_MS = 600;

/** Durations in milliseconds that alternate between on and off, starting with on. */
export const vibrationPatternSchema = z
  .array(z.int().min(0).max(MAX_SEGMENT_MS))
  .min(1)
  .max(MAX_PULSE_COUNT * 2);

export type VibrationPattern = z.infer<typeof vibrationPatternSchema>;

export const repeatCountSchema = z.int().min(1).max(MAX_REPEAT_COUNT);

export const VIBRATION_PRESETS = {
  short: [250],
  double: [200, 150, 200],
  triple: [200, 150, 200, 150, 200],
  long: [900],
  heartbeat: [120, 100, 450],
  ring: [700, 400, 700, 400, 700],
} satisfies Record<string, VibrationPattern>;

export interface VibrationPulse {
  onMs: number;
  offMs: number;
}

/** Repeats `pattern` with a gap between repetitions, and keeps the pulses that fit in 10 s. */
export function expandVibration(pattern: readonly number[], repeatCount: number): VibrationPulse[] {
  const pulses: VibrationPulse[] = [];
  let totalDurationMs = 0;
  for (let repetition = 1; repetition <= repeatCount; repetition += 1) {
    for (let index = 0; index < pattern.length; index += 2) {
      const onMs = pattern[index] ?? 0;
      const offMs = pattern[index + 1] ?? REPEAT_GAP_MS;
      totalDurationMs += onMs + offMs;
      if (totalDurationMs > MAX_TOTAL_DURATION_MS) return pulses;
      pulses.push({ onMs, offMs });
    }
  }
  return pulses;
}
