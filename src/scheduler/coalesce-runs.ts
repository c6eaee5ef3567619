import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task`, never concurrently. All calls made during one run share a
 * single further run, so each call resolves after a run that started later than the call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return () =>
    (queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    }));
}
