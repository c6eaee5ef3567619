import { z } from 'zod';

import { MAX_SEGMENT_MS, type VibrationPattern } from '../band/vibration-pattern';

export const profileOverridesSchema = z.object({
  /** `callsOnly` mutes every app but not calls. VIP contacts get through in every mode. */
  muteMode: z.enum(['none', 'callsOnly', 'vipOnly']),
  /** True mutes group chats in every app; false leaves that to each app's rule. */
  muteGroups: z.boolean(),
  vibrationStrength: z.enum(['soft', 'normal', 'strong']),
  /** By package id: true switches an app on and false off. Other apps follow their own rule. */
  appStates: z.record(z.string(), z.boolean()),
});

export type ProfileOverrides = z.infer<typeof profileOverridesSchema>;
export type VibrationStrength = ProfileOverrides['vibrationStrength'];

export interface ActiveProfile {
  id: string;
  name: string;
  overrides: ProfileOverrides;
}

const PULSE_SCALES: Record<VibrationStrength, number> = { soft: 0.6, normal: 1, strong: 1.6 };

/** Scales the pulses and keeps the gaps, since stored patterns have no amplitude. */
export function scaleVibration(
  pattern: VibrationPattern,
  strength: VibrationStrength,
): VibrationPattern {
  return pattern.map((durationMs, index) =>
    index % 2 === 0
      ? Math.min(Math.round(durationMs * PULSE_SCALES[strength]), MAX_SEGMENT_MS)
      : durationMs,
  );
}
