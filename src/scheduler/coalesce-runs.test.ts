import { setImmediate } from 'node:timers/promises';

import { coalesceRuns } from './coalesce-runs';

test('calls made during a run share one further run', async () => {
  const task = jest.fn(() => setImmediate().then(() => setImmediate()));
  const runTask = coalesceRuns(task);
  const firstRun = runTask();
  await setImmediate();

  await Promise.all([firstRun, runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a rejected run does not block the next one', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue(undefined);
  const runTask = coalesceRuns(task);
  await expect(runTask()).rejects.toThrow('failed');

  await expect(runTask()).resolves.toBeUndefined();
});
