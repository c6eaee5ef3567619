import { registerBackgroundTask } from './register-background-task';

test('the task that is registered with Android calls onRun', async () => {
  const executors = new Map();
  const taskManager = { defineTask: (name, executor) => executors.set(name, executor) };
  const backgroundTask = { registerTaskAsync: jest.fn(), BackgroundTaskResult: { Success: 1 } };
  const onRun = jest.fn();
  await registerBackgroundTask(taskManager, backgroundTask, onRun);
  const [taskName] = backgroundTask.registerTaskAsync.mock.lastCall;

  await executors.get(taskName)();

  expect(onRun).toHaveBeenCalledTimes(1);
});
