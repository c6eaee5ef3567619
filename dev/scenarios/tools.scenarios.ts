import { TILE_LABEL_KEYS, type ToolId } from '../../src/features/tools/tool-appearances';
import { SECOND_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { enableSampleTools, startSampleTimers } from '../samples/sample-tools';
import type { Scenario } from './scenario';

function createScenario(state: string, change?: Scenario['setUp']): Scenario {
  return {
    name: `tools-${state}`,
    route: '/tools',
    setUp: async (harness) => {
      await harness.pairBand();
      enableSampleTools(harness);
      await change?.(harness);
    },
  };
}

function createSheetScenario(toolId: ToolId, state: string, change?: Scenario['setUp']): Scenario {
  return {
    ...createScenario(`${toolId}-${state}`, change),
    getSteps: (t) => [{ press: t(TILE_LABEL_KEYS[toolId]) }],
  };
}

function createAlarmScreenScenario(state: string, modelId: Scenario['modelId']): Scenario {
  return {
    ...createScenario(`alarm-screen-${state}`),
    modelId,
    getSteps: (t) => [{ scrollTo: t('bandDetails.capability.alarmScreen') }],
  };
}

function createAlarmTestScenario(state: string, modelId: Scenario['modelId']): Scenario {
  return {
    ...createAlarmScreenScenario(state, modelId),
    getSteps: (t) => [
      { press: t('bandDetails.capability.alarmScreen') },
      { press: t('alertStyle.test.send') },
      { advanceMs: SECOND_MS },
      { scrollTo: t('alertStyle.test.send') },
    ],
  };
}

function moveBandAway({ band }: AppHarness): void {
  band.setInRange(false);
}

export const scenarios: Scenario[] = [
  { name: 'tools-defaults', route: '/tools', setUp: (harness) => harness.pairBand() },
  createScenario('filled'),
  createScenario('running', startSampleTimers),
  createScenario('anti-loss-ringing', async (harness) => {
    moveBandAway(harness);
    await harness.advanceClock(31 * SECOND_MS);
  }),
  createScenario('permission-needed', ({ platform }) =>
    platform.permissions.setGranted('postNotifications', false),
  ),
  {
    name: 'tools-unsupported',
    route: '/tools',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
  },
  createAlarmScreenScenario('off', 'smart-band-10'),
  createAlarmScreenScenario('unsupported', 'mi-band-5'),
  createAlarmTestScenario('tested', 'smart-band-10'),
  createAlarmTestScenario('refused', 'smart-band-8-active'),
  createSheetScenario('find', 'sheet'),
  createSheetScenario('find', 'active', ({ services }) => {
    services.findBandStore.startFindBand();
  }),
  createSheetScenario('find', 'band-offline', moveBandAway),
  createSheetScenario('find', 'unsupported', (harness) => harness.pairBand({ mode: 'relay' })),
  createSheetScenario('timer', 'sheet'),
  createSheetScenario('timer', 'running', startSampleTimers),
  createSheetScenario('countdown', 'sheet'),
  createSheetScenario('countdown', 'running', startSampleTimers),
  createSheetScenario('countdown', 'band-offline', moveBandAway),
  createSheetScenario('nap', 'sheet'),
];
