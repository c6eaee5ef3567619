import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  {
    name: 'picker-typed-time-invalid',
    route: '/alarms',
    setUp: async (harness) => {
      const { phoneInfo } = harness.platform;
      phoneInfo.localeSettings = { ...phoneInfo.localeSettings, uses24HourClock: false };
      harness.services.localization.refreshLocaleSettings();
      await harness.pairBand();
    },
    getSteps: (t) => [
      { press: t('alarms.add') },
      { press: t('common.picker.typeTime') },
      { fill: t('common.picker.minute'), text: '75' },
    ],
  },
];
