import { action, computed, makeObservable } from 'mobx';
import { z } from 'zod';

import type { PermissionName } from '../../platform/permissions';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { includesName } from '../../rules/text-matching';
import type { Scheduler } from '../../scheduler/scheduler';
import { EVERY_DAY_MASK } from '../../scheduler/weekdays';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { RecordValue } from '../../storage/record-value';
import { GEOFENCE_PERMISSIONS, MAX_GEOFENCE_COUNT } from './geofence-monitor';
import { compareProfiles, type Profile, PROFILE_ICON_IDS, PROFILES } from './profile';
import type { ProfileSelector } from './profile-selector';

const OVERRIDE_DEADLINE = ['profile-override', 'end'] as const;

const manualOverrideSchema = z.object({
  /** Null is the default profile. */
  profileId: z.string().nullable(),
  /** Null lasts until the override is cleared. */
  endsAtMs: z.number().nullable(),
});

type ManualOverride = z.infer<typeof manualOverrideSchema>;

function usesGeofence(profile: Profile): boolean {
  return profile.isEnabled && profile.geofence !== null;
}

interface ProfileStoreOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>;
  database: Database;
  scheduler: Scheduler;
  profileSelector: ProfileSelector;
}

/** The owner's profiles, and which one is active. Every getter is observable. */
export class ProfileStore {
  private readonly records: RecordCollection<Profile>;
  private readonly stored: RecordValue<{ override: ManualOverride | null }>;

  constructor(private readonly options: ProfileStoreOptions) {
    this.records = options.database.openCollection(PROFILES);
    this.stored = options.database.openValue({
      name: 'profile-override',
      schema: z.object({ override: manualOverrideSchema.nullable() }),
      defaultValue: { override: null },
    });
    makeObservable(this, {
      profiles: computed,
      saveProfile: action,
      deleteProfile: action,
      moveProfile: action,
    });
    options.scheduler.registerHandler(OVERRIDE_DEADLINE[0], () => this.reconcileOverride());
  }

  /** Highest priority first. */
  get profiles(): Profile[] {
    return this.records.getAll().sort(compareProfiles);
  }

  /** Null is the default profile, which overrides nothing. */
  get activeProfile(): Profile | null {
    const { manualOverride } = this;
    if (!manualOverride) return this.automaticProfile;
    return manualOverride.profileId === null
      ? null
      : (this.getProfile(manualOverride.profileId) ?? null);
  }

  /** The profile that would be active without a manual override. */
  get automaticProfile(): Profile | null {
    return this.options.profileSelector.selection.profile;
  }

  /** When the manual override ends, or else when the schedule next changes the active profile. */
  get activeUntilMs(): number | null {
    return (this.manualOverride ?? this.options.profileSelector.selection).endsAtMs;
  }

  get manualOverride(): ManualOverride | null {
    const { override } = this.stored.get();
    if (!override) return null;
    const hasEnded = this.options.platform.clock.getNowMs() >= (override.endsAtMs ?? Infinity);
    const isDeleted = override.profileId !== null && !this.getProfile(override.profileId);
    return hasEnded || isDeleted ? null : override;
  }

  /** The permissions that the enabled profiles need, granted or not. */
  get requiredPermissions(): readonly PermissionName[] {
    return this.profiles.some(usesGeofence) ? GEOFENCE_PERMISSIONS : [];
  }

  getProfile(profileId: string): Profile | undefined {
    return this.records.get(profileId);
  }

  /** Ignores letter case and extra spaces. */
  findProfileByName(name: string): Profile | undefined {
    return this.profiles.find((profile) => includesName([profile.name], name));
  }

  exceedsGeofenceLimit(profile: Profile): boolean {
    const otherProfiles = this.profiles.filter(({ id }) => id !== profile.id);
    return usesGeofence(profile) && otherProfiles.filter(usesGeofence).length >= MAX_GEOFENCE_COUNT;
  }

  /** An unsaved profile with no name, no conditions and the highest priority. */
  createDraft(): Profile {
    // The icon sets the profile's colour in the week chart.
    const usedIconIds = this.profiles.map(({ iconId }) => iconId);
    return {
      id: this.options.platform.secureRandom.createUuid(),
      name: '',
      iconId: PROFILE_ICON_IDS.find((iconId) => !usedIconIds.includes(iconId)) ?? 'work',
      priority: (this.profiles[0]?.priority ?? 0) + 1,
      isEnabled: true,
      weekdayMask: EVERY_DAY_MASK,
      timeRange: null,
      geofence: null,
      overrides: {
        muteMode: 'none',
        muteGroups: false,
        vibrationStrength: 'normal',
        appStates: {},
      },
    };
  }

  saveProfile(profile: Profile): void {
    this.options.profileSelector.invalidateSelection();
    this.records.put(profile);
  }

  deleteProfile(profileId: string): void {
    this.options.profileSelector.invalidateSelection();
    this.records.remove(profileId);
  }

  /** The indexes refer to `profiles`. Does nothing if one is out of range. */
  moveProfile(fromIndex: number, toIndex: number): void {
    const profiles = [...this.profiles];
    if (!profiles[fromIndex] || !profiles[toIndex]) return;
    profiles.splice(toIndex, 0, ...profiles.splice(fromIndex, 1));
    profiles.forEach((profile, index) => {
      const priority = profiles.length - index;
      if (profile.priority !== priority) this.saveProfile({ ...profile, priority });
    });
  }

  /** Activates a profile, or the default one for null, whatever its conditions are. */
  setManualOverride(profileId: string | null, endsAtMs: number | null = null): void {
    if (profileId !== null && !this.getProfile(profileId)) {
      throw new RangeError(`Profile does not exist: profileId=${profileId}`);
    }
    this.stored.update({ override: { profileId, endsAtMs } });
    this.reconcileOverride();
  }

  clearManualOverride(): void {
    this.stored.reset();
    this.reconcileOverride();
  }

  shiftOverride(offsetMs: number): void {
    const { override } = this.stored.get();
    if (!override?.endsAtMs) return;
    this.stored.update({ override: { ...override, endsAtMs: override.endsAtMs + offsetMs } });
    this.reconcileOverride();
  }

  reconcileOverride(): void {
    const { scheduler } = this.options;
    const { manualOverride } = this;
    if (!manualOverride) this.stored.reset();
    const endsAtMs = manualOverride?.endsAtMs ?? null;
    if (endsAtMs === null) scheduler.cancelDeadline(...OVERRIDE_DEADLINE);
    else scheduler.setDeadline(...OVERRIDE_DEADLINE, endsAtMs);
  }
}
