import { CALL_TYPES } from '../../src/rules/call-settings';
import type { AppHarness } from '../app-harness';
import type { Scenario } from './scenario';

const pairBand = (harness: AppHarness) => harness.pairBand();

async function switchCallsOff(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  const { callSettings } = harness.services;
  for (const callType of CALL_TYPES) {
    callSettings.update({ [callType]: { ...callSettings.get()[callType], isEnabled: false } });
  }
}

export const scenarios: Scenario[] = [
  { name: 'calls-filled', route: '/calls', modelId: 'smart-band-7', setUp: pairBand },
  { name: 'calls-off', route: '/calls', setUp: switchCallsOff },
  { name: 'calls-relay', route: '/calls', setUp: (harness) => harness.pairBand({ mode: 'relay' }) },
  {
    name: 'calls-offline',
    route: '/calls',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.services.callSettings.update({ delaySeconds: 8 });
      harness.band.setInRange(false);
    },
  },
  {
    name: 'calls-permission',
    route: '/calls',
    setUp: async (harness) => {
      await harness.pairBand();
      harness.platform.permissions.setGranted('phone', false);
      harness.platform.permissions.setGranted('doNotDisturbAccess', false);
    },
  },
  { name: 'call-editor-incoming', route: '/calls/incoming', setUp: pairBand },
  { name: 'call-editor-missed', route: '/calls/missed', modelId: 'smart-band-7', setUp: pairBand },
  { name: 'call-editor-off', route: '/calls/voip', setUp: switchCallsOff },
  { name: 'call-editor-unpaired', route: '/calls/incoming' },
  { name: 'call-editor-not-found', route: '/calls/unknown' },
];
