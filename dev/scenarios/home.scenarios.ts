import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'home-relay', route: '/', setUp: (harness) => harness.pairBand({ mode: 'relay' }) },
  {
    name: 'home-drawer',
    route: '/',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
    getSteps: (t) => [{ press: t('common.openMenu') }],
  },
];
