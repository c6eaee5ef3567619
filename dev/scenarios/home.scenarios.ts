import { listRequiredPermissions } from '../../src/features/home/required-permissions';
import { MINUTE_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { addSampleAlarms } from '../samples/sample-alarms';
import { addSampleDay } from '../samples/sample-history';
import { postSampleMessage } from '../samples/sample-notifications';
import { addSampleProfiles } from '../samples/sample-profiles';
import { addSampleReminders } from '../samples/sample-reminders';
import type { Scenario } from './scenario';

async function setUpTypicalDay(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  await addSampleDay(harness);
  addSampleProfiles(harness);
  addSampleReminders(harness);
  addSampleAlarms(harness);
}

function skipSetup({ services, platform }: AppHarness): void {
  services.onboardingStore.completeOnboarding();
  platform.permissions.grantedNames.clear();
  services.reconciler.reconcileState();
}

export const scenarios: Scenario[] = [
  { name: 'home-connected', route: '/', modelId: 'smart-band-7', setUp: setUpTypicalDay },
  {
    name: 'home-out-of-range',
    route: '/',
    modelId: 'smart-band-7',
    setUp: async (harness) => {
      await harness.pairBand();
      addSampleProfiles(harness);
      harness.band.setInRange(false);
      postSampleMessage(harness);
      postSampleMessage(harness, { senderName: 'Daniel' });
      harness.services.napStore.startNap();
      await harness.advanceClock(3.3 * MINUTE_MS);
      harness.platform.permissions.setGranted('notificationAccess', false);
    },
  },
  {
    name: 'home-connecting',
    route: '/',
    modelId: 'smart-band-9-active',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.setInRange(false);
      harness.services.bandConnection.reconnect();
    },
  },
  { name: 'home-unpaired', route: '/', setUp: skipSetup },
  {
    name: 'home-permissions-sheet',
    route: '/',
    setUp: skipSetup,
    getSteps: (t, { services }) => [
      { press: t('home.morePermissions', { count: listRequiredPermissions(services).length - 1 }) },
    ],
  },
  {
    name: 'home-bluetooth-off',
    route: '/',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.platform.bluetooth.setEnabled(false);
      await harness.advanceClock(MINUTE_MS);
    },
  },
  {
    name: 'home-wrong-key',
    route: '/',
    modelId: 'smart-band-10',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.authKey = new Uint8Array(16);
      harness.band.dropLink();
      await harness.advanceClock(MINUTE_MS);
    },
  },
  {
    name: 'home-low-battery',
    route: '/',
    modelId: 'mi-band-2',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.setBattery(9);
    },
  },
  { name: 'home-relay', route: '/', setUp: (harness) => harness.pairBand({ mode: 'relay' }) },
  {
    name: 'home-drawer',
    route: '/',
    setUp: (harness) => harness.pairBand(),
    getSteps: (t) => [{ press: t('common.openMenu') }],
  },
];
