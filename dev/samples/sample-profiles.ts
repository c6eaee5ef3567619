import type { Profile } from '../../src/features/profiles/profile';
import type { ProfileOverrides } from '../../src/rules/profile-overrides';
import { WORKDAYS_MASK } from '../../src/scheduler/weekdays';
import type { AppHarness } from '../app-harness';

/** About 2 km from the fake platform's initial position. */
export const GYM_POSITION = { latitude: 52.5373, longitude: 13.4123 };

type ProfileFields = Partial<Omit<Profile, 'overrides'>> & {
  name: string;
  overrides?: Partial<ProfileOverrides>;
};

export const SAMPLE_PROFILES = {
  work: {
    id: 'work',
    name: 'Work',
    iconId: 'work',
    weekdayMask: WORKDAYS_MASK,
    timeRange: { startTime: '09:00', endTime: '17:00' },
  },
  gym: {
    id: 'gym',
    name: 'Gym',
    iconId: 'sport',
    geofence: { ...GYM_POSITION, radiusMeters: 200 },
    overrides: { vibrationStrength: 'strong' },
  },
  sleep: {
    id: 'sleep',
    name: 'Sleep',
    iconId: 'sleep',
    timeRange: { startTime: '22:30', endTime: '06:45' },
    overrides: { muteMode: 'vipOnly' },
  },
} satisfies Record<string, ProfileFields>;

/** Saves a profile above the existing ones. */
export function addProfile({ services }: AppHarness, fields: ProfileFields): Profile {
  const draft = services.profileStore.createDraft();
  const profile = { ...draft, ...fields, overrides: { ...draft.overrides, ...fields.overrides } };
  services.profileStore.saveProfile(profile);
  return profile;
}

/** Sleep, Gym and Work, in that order. Work is active at the default start time. */
export function addSampleProfiles(harness: AppHarness): void {
  for (const fields of Object.values(SAMPLE_PROFILES)) addProfile(harness, fields);
}
