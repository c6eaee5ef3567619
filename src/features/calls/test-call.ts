import type { AlertQueue } from '../../alerts/alert-queue';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { CallAlerts } from './call-alerts';

/** The `sourceKey` of a `call` alert that no real call will end. */
export const TEST_CALL_SOURCE_KEY = 'test-call';

const END_DEADLINE = ['test-call', 'end'] as const;
const RINGING_DURATION_MS = 5 * SECOND_MS;

interface TestCallOptions {
  platform: Pick<PlatformAdapters, 'clock'>;
  scheduler: Scheduler;
  alertQueue: AlertQueue;
  callAlerts: CallAlerts;
}

/** Ends each test call RINGING_DURATION_MS after its delivery, also if the process dies first. */
export function startTestCallTimeout(options: TestCallOptions): void {
  const { platform, scheduler, alertQueue, callAlerts } = options;
  scheduler.registerHandler(END_DEADLINE[0], () =>
    callAlerts.closeCallScreen(TEST_CALL_SOURCE_KEY),
  );
  alertQueue.outcomes.subscribe(({ alert, outcome }) => {
    // A `failed` write may still have reached the band.
    const wasNeverSent = outcome === 'expired' || outcome === 'dismissed';
    if (alert.sourceKey !== TEST_CALL_SOURCE_KEY || wasNeverSent) return;
    scheduler.setDeadline(...END_DEADLINE, platform.clock.getNowMs() + RINGING_DURATION_MS);
  });
}
