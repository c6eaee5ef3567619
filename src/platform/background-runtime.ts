import type { Subscribable } from './emitter';

export type ReconcileTrigger = 'boot' | 'foreground' | 'background-task' | 'listener-state';

export type ReleaseWakeLock = () => void;

export interface WakeLocks {
  /** Each call holds its own lock, which the system releases after `timeoutMs` at the latest. */
  acquireWakeLock(tag: string, timeoutMs: number): ReleaseWakeLock;
}

export interface BackgroundRuntime extends WakeLocks {
  /** System events after which the app's state may be out of date. */
  readonly reconcileTriggers: Subscribable<ReconcileTrigger>;
  /** Native events wait in a queue until this is called, so call it after every subscription. */
  startEventDelivery(): void;
}

export async function runWithWakeLock<Result>(
  wakeLocks: WakeLocks,
  tag: string,
  timeoutMs: number,
  task: () => Promise<Result>,
): Promise<Result> {
  const releaseWakeLock = wakeLocks.acquireWakeLock(tag, timeoutMs);
  try {
    return await task();
  } finally {
    releaseWakeLock();
  }
}
