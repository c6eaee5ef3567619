import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'band-details-empty', route: '/band' },
  { name: 'band-details-direct', route: '/band', setUp: (harness) => harness.pairBand() },
  {
    name: 'band-details-shared-link',
    route: '/band',
    modelId: 'mi-band-6',
    setUp: (harness) => harness.pairBand({ hasAuthKey: false }),
  },
  {
    name: 'band-details-relay',
    route: '/band',
    modelId: 'smart-band-9',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
  },
  {
    name: 'band-details-offline',
    route: '/band',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.setInRange(false);
    },
  },
  {
    name: 'band-details-wrong-key',
    route: '/band',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.authKey = new Uint8Array(16);
      harness.band.dropLink();
      await harness.advanceClock(300_000);
    },
  },
  {
    name: 'band-details-forget',
    route: '/band',
    setUp: (harness) => harness.pairBand(),
    getSteps: (t) => [{ press: t('bandDetails.forget.action') }],
  },
];
