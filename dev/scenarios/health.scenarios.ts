import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { quarantineRecord, stopListener } from '../samples/sample-health';
import type { Scenario } from './scenario';

function defineScenario(name: string, injectFault?: Scenario['setUp']): Scenario {
  return {
    name,
    route: '/health-check',
    setUp: async (harness) => {
      await harness.pairBand();
      await injectFault?.(harness);
    },
  };
}

function defineTestScenario(name: string, elapsedMs: number, injectFault?: Scenario['setUp']) {
  return {
    ...defineScenario(name, injectFault),
    getSteps: (t) => [{ press: t('health.test.start') }, { advanceMs: elapsedMs }],
  } satisfies Scenario;
}

async function leaveRange(harness: AppHarness): Promise<void> {
  harness.band.setInRange(false);
  await harness.advanceClock(5 * MINUTE_MS);
}

async function suspendApp(harness: AppHarness): Promise<void> {
  await harness.restartProcess(5 * HOUR_MS + 20 * MINUTE_MS);
  await harness.advanceClock(5 * SECOND_MS);
}

export const scenarios: Scenario[] = [
  defineScenario('health-passed'),
  {
    name: 'health-permissions-needed',
    route: '/health-check',
    setUp: ({ platform, services }) => {
      platform.permissions.grantedNames.clear();
      services.reconciler.reconcileState();
    },
  },
  defineScenario('health-listener-stopped', stopListener),
  defineScenario('health-band-offline', leaveRange),
  {
    ...defineScenario('health-band-connecting', leaveRange),
    getSteps: (t) => [{ press: t('home.reconnect') }],
  },
  defineScenario('health-key-refused', async (harness) => {
    harness.band.authKey = new Uint8Array(16);
    harness.band.dropLink();
    await harness.advanceClock(MINUTE_MS);
  }),
  defineScenario('health-warnings', async (harness) => {
    await suspendApp(harness);
    await quarantineRecord(harness);
    await harness.advanceClock(5 * SECOND_MS);
  }),
  { ...defineScenario('health-home-banner', suspendApp), route: '/' },
  defineTestScenario('health-test-passed', 5 * SECOND_MS),
  defineTestScenario('health-test-running', 0, stopListener),
  defineTestScenario('health-test-failed', MINUTE_MS, stopListener),
];
