import type { AppHarness } from '../app-harness';
import type { Scenario } from './scenario';

async function setUpSettings(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  harness.services.forwardingSettings.update({ ownerNames: ['Sam', 'Samira'] });
}

const SETTINGS = { route: '/settings', modelId: 'smart-band-7', setUp: setUpSettings } as const;

export const scenarios: Scenario[] = [
  { ...SETTINGS, name: 'settings-filled' },
  {
    name: 'settings-unsupported',
    route: '/settings',
    setUp: async (harness) => {
      harness.platform.diagnostics.isAvailable = false;
      harness.platform.buildInfo.fullVersionUrl = null;
      await harness.restartProcess();
      await harness.pairBand();
    },
  },
  {
    ...SETTINGS,
    name: 'settings-language-sheet',
    getSteps: (t) => [{ press: t('settings.language.title') }],
  },
  {
    ...SETTINGS,
    name: 'settings-new-apps-sheet',
    getSteps: (t) => [{ press: t('settings.newApps.title') }],
  },
  {
    ...SETTINGS,
    name: 'settings-names-sheet',
    getSteps: (t) => [{ press: t('settings.names.title') }],
  },
  {
    ...SETTINGS,
    name: 'settings-remove-text-sheet',
    getSteps: (t) => [{ press: t('settings.keepText.title') }],
  },
  {
    ...SETTINGS,
    name: 'settings-clear-history-sheet',
    getSteps: (t) => [{ press: t('settings.clearHistory.action') }],
  },
  { name: 'route-not-found', route: '/no-such-page' },
  {
    name: 'route-render-error',
    route: '/backup',
    setUp: ({ services }) => {
      services.onboardingStore.completeOnboarding();
      services.backupStore.countRecords = () => {
        throw new Error('Simulated render error');
      };
    },
  },
];
