import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'reconcile-state';

// The wake alarm is the watchdog. This task only recovers from a phone that dropped that alarm.
const MINIMUM_INTERVAL_MINUTES = 180;

/** Call this while the bundle is evaluated, since the task may be what started the process. */
export function registerBackgroundTask(
  taskManager: Pick<typeof TaskManager, 'defineTask'>,
  backgroundTask: Pick<typeof BackgroundTask, 'registerTaskAsync' | 'BackgroundTaskResult'>,
  onRun: () => void,
): Promise<void> {
  taskManager.defineTask(TASK_NAME, () => {
    onRun();
    return Promise.resolve(backgroundTask.BackgroundTaskResult.Success);
  });
  return backgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
