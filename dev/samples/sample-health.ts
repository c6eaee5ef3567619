import { OUTAGE_GRACE_PERIOD_MS } from '../../src/features/health/outage-monitor';
import { APP_RULES } from '../../src/features/notifications/app-rules-store';
import type { AppHarness } from '../app-harness';

/** Unbinds the notification listener for good, and waits until that counts as an outage. */
export async function stopListener(harness: AppHarness): Promise<void> {
  const { backgroundRuntime, notificationListener } = harness.platform;
  notificationListener.isServiceBound = false;
  notificationListener.recoveryMethod = null;
  backgroundRuntime.reconcileTriggers.emit('listener-state');
  await harness.advanceClock(OUTAGE_GRACE_PERIOD_MS);
}

/** Stores an app rule that is not JSON, and reads it. */
export async function quarantineRecord(harness: AppHarness): Promise<void> {
  harness.platform.keyValueStorage.openStore(APP_RULES.name).setString('com.example.damaged', '{');
  await harness.restartProcess();
  harness.services.appRulesStore.getAllRules();
  await harness.advanceClock();
}
