import type { AppHarness } from '../app-harness';
import { sendCommand } from '../samples/sample-commands';
import type { Scenario } from './scenario';

async function enableAutomation(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  const { settings } = harness.services.automationStore;
  settings.update({ areCommandsEnabled: true, areEventsEnabled: true });
}

const enabled = { route: '/automation', setUp: enableAutomation };

export const scenarios: Scenario[] = [
  { name: 'automation-off', route: '/automation', setUp: (harness) => harness.pairBand() },
  { name: 'automation-on', ...enabled },
  {
    name: 'automation-accepted',
    ...enabled,
    getSteps: (t, harness) => [
      { run: () => sendCommand(harness, { command: 'alert', text: t('automation.exampleText') }) },
    ],
  },
  {
    name: 'automation-error',
    ...enabled,
    getSteps: (_, harness) => [
      { run: () => sendCommand(harness, { command: 'countdown', seconds: 'five' }) },
    ],
  },
  {
    name: 'automation-new-token',
    ...enabled,
    getSteps: (t) => [{ press: t('automation.token.regenerate') }],
  },
  {
    name: 'automation-relay',
    route: '/automation',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
  },
];
