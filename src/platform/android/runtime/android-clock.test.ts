import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidClock } from './android-clock';

function startTimer(delayMs) {
  const runtime = new FakeNativeRuntime();
  const nativeModule = { startTimer: jest.fn(), cancelTimer: jest.fn() };
  const callback = jest.fn();
  const cancelTimer = new AndroidClock(nativeModule, runtime).startTimer(delayMs, callback);
  const [timerId] = nativeModule.startTimer.mock.lastCall;
  return { runtime, nativeModule, callback, cancelTimer, timerId };
}

test("a timer event runs its timer's callback", () => {
  const { runtime, callback, timerId } = startTimer(5_000);

  runtime.emitEvent('timer', { timerId });

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer ignores an event that was already queued', () => {
  const { runtime, callback, cancelTimer, timerId } = startTimer(5_000);

  cancelTimer();
  runtime.emitEvent('timer', { timerId });

  expect(callback).not.toHaveBeenCalled();
});

test('cancelling a timer cancels the native timer, which holds a wake lock', () => {
  const { nativeModule, cancelTimer, timerId } = startTimer(5_000);

  cancelTimer();

  expect(nativeModule.cancelTimer).toHaveBeenCalledWith(timerId);
});

test('a negative delayMs becomes 0', () => {
  const { nativeModule, timerId } = startTimer(-20_000);

  expect(nativeModule.startTimer).toHaveBeenCalledWith(timerId, 0);
});

test('startTimer refuses a delayMs above five minutes', () => {
  expect(() => startTimer(300_001)).toThrow(RangeError);
});
