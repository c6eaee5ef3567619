import { runWithWakeLock } from './background-runtime';
import { runDetached } from './error-log';
import type { PlatformAdapters } from './platform-adapters';

const WAKE_LOCK_MS = 30_000;

/** Starts the asynchronous part of an event handler under a wake lock, and logs its failure. */
export function runBackgroundTask(
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog'>,
  operationName: string,
  task: () => Promise<unknown>,
): void {
  const result = runWithWakeLock(platform.backgroundRuntime, operationName, WAKE_LOCK_MS, task);
  runDetached(platform.errorLog, operationName, result);
}
