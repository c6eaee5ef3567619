import { FakeKeyValueStorage } from '../../../../dev/fake-platform/fake-key-value-storage';
import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidRinger } from './android-ringer';

const LOUD_RING = { maxDurationMs: 60_000, volume: 'maximum' };

function createContext() {
  let alarmVolume = 2;
  const nativeModule = {
    getAlarmVolume: () => alarmVolume,
    getMaxAlarmVolume: () => 7,
    setAlarmVolume: (volume) => (alarmVolume = volume),
    startPlayback: jest.fn(),
    stopPlayback: jest.fn(),
  };
  const store = new FakeKeyValueStorage().openStore('ringer');
  const runtime = new FakeNativeRuntime();
  const createRinger = () => new AndroidRinger(nativeModule, store, runtime);
  return { ringer: createRinger(), createRinger, nativeModule, runtime };
}

test.each([
  { volume: 'current', expected: 2 },
  { volume: 'maximum', expected: 7 },
])('volume $volume rings at index $expected', ({ volume, expected }) => {
  const { ringer, nativeModule } = createContext();

  ringer.startRinging({ maxDurationMs: 60_000, volume });

  expect(nativeModule.getAlarmVolume()).toBe(expected);
});

test.each([
  { cause: 'stopRinging', endRing: ({ ringer }) => ringer.stopRinging() },
  { cause: 'the timeout', endRing: ({ runtime }) => runtime.emitEvent('playbackTimedOut') },
  { cause: 'a process restart', endRing: ({ createRinger }) => createRinger() },
])('$cause restores the alarm volume', ({ endRing }) => {
  const context = createContext();
  context.ringer.startRinging(LOUD_RING);

  endRing(context);

  expect(context.nativeModule.getAlarmVolume()).toBe(2);
});

test("a second ring does not save the raised volume as the owner's", () => {
  const { ringer, nativeModule } = createContext();

  ringer.startRinging(LOUD_RING);
  ringer.startRinging(LOUD_RING);
  ringer.stopRinging();

  expect(nativeModule.getAlarmVolume()).toBe(2);
});
