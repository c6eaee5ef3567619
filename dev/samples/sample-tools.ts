import { SECOND_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';

/** Switches on the alerts that are off by default. */
export function enableSampleTools({ services }: AppHarness): void {
  services.toolSettings.update({
    isAntiLossEnabled: true,
    isHighBatteryAlertEnabled: true,
    timerIntervalMinutes: 5,
  });
}

/** Starts the timer, a countdown and a nap, and lets them run for a little over two minutes. */
export async function startSampleTimers(harness: AppHarness): Promise<void> {
  const { timerStore, countdownStore, napStore } = harness.services;
  timerStore.startTimer();
  countdownStore.startCountdown();
  napStore.startNap();
  await harness.advanceClock(138 * SECOND_MS);
}
