import type { Scenario } from './scenario';

const route = '/band-text';

export const scenarios: Scenario[] = [
  { name: 'band-text-default', route, setUp: (harness) => harness.pairBand() },
  {
    name: 'band-text-emoji-font',
    route,
    setUp: (harness) => harness.pairBand(),
    getSteps: (t) => [
      { press: t('bandText.emoji.fontSwitch') },
      { press: t('bandText.scripts.names.hebrew') },
      { press: t('bandText.direction.switch') },
      { press: t('alertStyle.test.send') },
      { advanceMs: 5_000 },
    ],
  },
  {
    name: 'band-text-truncated',
    route,
    modelId: 'mi-band-2',
    setUp: (harness) => harness.pairBand(),
  },
  {
    name: 'band-text-relay',
    route,
    modelId: 'smart-band-8',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
  },
  { name: 'band-text-unpaired', route },
];
