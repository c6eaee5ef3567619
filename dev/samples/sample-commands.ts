import type { AppHarness } from '../app-harness';

/** Sends a command with the app's current token, unless `extras` holds another one. */
export function sendCommand(harness: AppHarness, extras: Record<string, string>): void {
  const token = harness.services.automationStore.token ?? '';
  harness.platform.broadcasts.deliverCommand({ token, ...extras });
}
