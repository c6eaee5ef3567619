import { z } from 'zod';

import { profileOverridesSchema } from '../../rules/profile-overrides';
import { timeRangeSchema } from '../../scheduler/time-of-day';
import { weekdayMaskSchema } from '../../scheduler/weekdays';
import type { CollectionDefinition } from '../../storage/record-definition';

export const MAX_PROFILE_NAME_LENGTH = 32;

export const PROFILE_ICON_IDS = ['work', 'sleep', 'sport', 'home', 'focus', 'travel'] as const;

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

export const radiusMetersSchema = z.int().min(100).max(5_000);

export const profileSchema = z.object({
  id: z.string().min(1),
  name: z.string().trim().min(1).max(MAX_PROFILE_NAME_LENGTH),
  iconId: z.enum(PROFILE_ICON_IDS),
  /** Among the matching profiles, the highest value wins. */
  priority: z.int(),
  /** A disabled profile becomes active only through a manual override. */
  isEnabled: z.boolean(),
  /** The days on which `timeRange` starts. */
  weekdayMask: weekdayMaskSchema.min(1),
  /** Null is the whole day. `endTime` is exclusive. */
  timeRange: timeRangeSchema.nullable(),
  geofence: coordinatesSchema.extend({ radiusMeters: radiusMetersSchema }).nullable(),
  overrides: profileOverridesSchema,
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileGeofence = NonNullable<Profile['geofence']>;

export const PROFILES: CollectionDefinition<Profile> = {
  name: 'profiles',
  schema: profileSchema,
  getId: (profile) => profile.id,
};

/** Highest priority first. The id orders the ties that an interrupted reordering leaves. */
export function compareProfiles(left: Profile, right: Profile): number {
  return right.priority - left.priority || (left.id < right.id ? -1 : 1);
}
