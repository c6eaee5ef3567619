import type { Clock } from '../platform/clock';

type Timers = Pick<Clock, 'startTimer'>;

export function waitForDelay(clock: Timers, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(delayMs, resolve));
}

/** Settles like `task`, or rejects with `createError()` after `timeoutMs`. Does not cancel `task`. */
export function awaitWithTimeout<Result>(
  clock: Timers,
  task: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => reject(createError()));
    task.finally(cancelTimer).then(resolve, reject);
  });
}
