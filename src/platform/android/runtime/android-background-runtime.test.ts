import { setImmediate as flushTasks } from 'node:timers/promises';

import { FakeErrorLog } from '../../../../dev/fake-platform/fake-error-log';
import { AndroidBackgroundRuntime } from './android-background-runtime';

function createContext() {
  const queue = [];
  const heldLockIds = new Set();
  let signalEvents = () => {};
  const nativeModule = {
    addListener: (_, listener) => (signalEvents = listener),
    drainEventsAsJson: jest.fn(() => JSON.stringify(queue.splice(0))),
    acquireWakeLock: jest.fn((lockId) => heldLockIds.add(lockId)),
    releaseWakeLock: (lockId) => heldLockIds.delete(lockId),
    yieldToEventLoop: async () => {},
  };
  const enqueueEvent = (type, payload = {}) => {
    queue.push({ type, payload });
    signalEvents();
  };
  const runtime = new AndroidBackgroundRuntime(nativeModule, new FakeErrorLog());
  return { runtime, nativeModule, heldLockIds, enqueueEvent };
}

test.each([
  { type: 'boot', expected: 'boot' },
  { type: 'foreground', expected: 'foreground' },
  { type: 'listenerStateChanged', expected: 'listener-state' },
])('a $type event queued before the start becomes the trigger $expected', ({ type, expected }) => {
  const { runtime, enqueueEvent } = createContext();
  const listener = jest.fn();
  enqueueEvent(type);
  runtime.reconcileTriggers.subscribe(listener);

  runtime.startEventDelivery();

  expect(listener.mock.calls).toEqual([[expected]]);
});

test("delivery acquires its wake lock before draining releases the queue's", () => {
  const { runtime, nativeModule } = createContext();

  runtime.startEventDelivery();

  expect(nativeModule.acquireWakeLock.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.drainEventsAsJson.mock.invocationCallOrder[0],
  );
});

test('no wake lock remains once the queue is empty', async () => {
  const { runtime, heldLockIds, enqueueEvent } = createContext();
  runtime.startEventDelivery();

  enqueueEvent('wakeAlarm');
  await flushTasks();

  expect(heldLockIds.size).toBe(0);
});

test('a listener that throws does not keep the event from other listeners', () => {
  const { runtime, enqueueEvent } = createContext();
  const listener = jest.fn();
  runtime.subscribe('wakeAlarm', () => {
    throw new Error('listener failed');
  });
  runtime.subscribe('wakeAlarm', listener);
  runtime.startEventDelivery();

  enqueueEvent('wakeAlarm');

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('when a call arrives during a burst of 1,000 notifications', () => {
  async function deliverBurst() {
    const { runtime, enqueueEvent } = createContext();
    const deliveredKeys = [];
    runtime.subscribe('notificationPosted', ({ key }) => deliveredKeys.push(key));
    for (let index = 0; index < 1000; index += 1) {
      enqueueEvent('notificationPosted', { key: `message-${index}`, category: 'msg' });
    }
    runtime.startEventDelivery();
    enqueueEvent('notificationPosted', { key: 'call', category: 'call' });
    await flushTasks();
    return deliveredKeys;
  }

  test('the call waits for one batch of 8', async () => {
    expect((await deliverBurst()).indexOf('call')).toBe(8);
  });

  test('every notification is delivered', async () => {
    expect(await deliverBurst()).toHaveLength(1001);
  });
});

test('runCallback holds a wake lock until the callback has finished', async () => {
  const { runtime, heldLockIds } = createContext();
  const lockCounts = [];

  runtime.runCallback('test', () => lockCounts.push(heldLockIds.size));
  await flushTasks();
  lockCounts.push(heldLockIds.size);

  expect(lockCounts).toEqual([1, 0]);
});
