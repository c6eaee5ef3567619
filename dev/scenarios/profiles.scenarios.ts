import { PROFILE_ICON_IDS } from '../../src/features/profiles/profile';
import { HOUR_MS } from '../../src/scheduler/durations';
import { serializeTimeOfDay } from '../../src/scheduler/time-of-day';
import type { AppHarness } from '../app-harness';
import { getSampleApp } from '../samples/sample-apps';
import { addSampleAppRules } from '../samples/sample-history';
import { addProfile, addSampleProfiles, SAMPLE_PROFILES } from '../samples/sample-profiles';
import type { Scenario } from './scenario';

function createScenario(name: string, route: string, fields: Partial<Scenario> = {}): Scenario {
  return {
    name,
    route,
    ...fields,
    setUp: async (harness) => {
      await harness.pairBand();
      addSampleProfiles(harness);
      await fields.setUp?.(harness);
    },
  };
}

function addManyProfiles(harness: AppHarness): void {
  for (const [index, iconId] of [...PROFILE_ICON_IDS, ...PROFILE_ICON_IDS].entries()) {
    addProfile(harness, {
      name: `Late shift at the west clinic ${index + 1}`,
      iconId,
      isEnabled: index !== 9,
      weekdayMask: 1 << (index % 7),
      timeRange: {
        startTime: serializeTimeOfDay({ hour: 7 + index, minute: 15 }),
        endTime: serializeTimeOfDay({ hour: 11 + index, minute: 0 }),
      },
      geofence: index % 3 === 2 ? SAMPLE_PROFILES.gym.geofence : null,
      overrides: { muteGroups: true, vibrationStrength: 'soft' },
    });
  }
}

function addAppOverrides(harness: AppHarness): void {
  addSampleAppRules(harness);
  const appStates = {
    [getSampleApp('mail').packageId]: true,
    [getSampleApp('doorbell').packageId]: false,
  };
  addProfile(harness, { ...SAMPLE_PROFILES.work, overrides: { muteGroups: true, appStates } });
}

function refuseLocation({ platform }: AppHarness): void {
  platform.permissions.refusedNames.add('location');
  platform.permissions.setGranted('location', false);
}

const scrollToOverrides: Scenario['getSteps'] = (t) => [{ scrollTo: t('profiles.mutes.groups') }];

export const scenarios: Scenario[] = [
  { name: 'profiles-empty', route: '/profiles' },
  createScenario('profiles-filled', '/profiles'),
  createScenario('profiles-long', '/profiles', { setUp: addManyProfiles }),
  createScenario('profiles-permission-needed', '/profiles', { setUp: refuseLocation }),
  createScenario('profiles-manual-override', '/profiles', {
    setUp: ({ services, nowMs }) => services.profileStore.setManualOverride('gym', nowMs + HOUR_MS),
  }),
  createScenario('profile-switch-sheet', '/', {
    getSteps: () => [{ press: 'Work' }, { press: 'Sleep' }],
  }),
  { name: 'profile-editor-new', route: '/profiles/new' },
  createScenario('profile-editor-overnight', '/profiles/sleep'),
  createScenario('profile-editor-apps', '/profiles/work', {
    setUp: addAppOverrides,
    getSteps: scrollToOverrides,
  }),
  createScenario('profile-editor-app-sheet', '/profiles/sleep', {
    setUp: addSampleAppRules,
    getSteps: (t) => [{ press: t('profiles.apps.add') }],
  }),
  createScenario('profile-editor-geofence', '/profiles/gym', {
    getSteps: (t) => [
      { press: t('profiles.geofence.useCurrent') },
      { scrollTo: t('profiles.geofence.title') },
    ],
  }),
  createScenario('profile-editor-permission-needed', '/profiles/gym', { setUp: refuseLocation }),
  createScenario('profile-editor-error', '/profiles/new', {
    setUp: ({ platform }) => platform.geolocation.setPosition(null),
    getSteps: (t) => [
      { fill: t('profiles.editor.name'), text: 'Library' },
      { press: t('profiles.geofence.title') },
      { fill: t('profiles.geofence.coordinates'), text: 'https://maps.example.com/x7Kp2' },
      { press: t('common.save') },
    ],
  }),
  {
    name: 'profile-editor-unsupported',
    route: '/profiles/new',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
    getSteps: scrollToOverrides,
  },
  { name: 'profile-editor-not-found', route: '/profiles/deleted' },
];
