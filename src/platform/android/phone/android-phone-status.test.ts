import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidPhoneStatus } from './android-phone-status';

test.each([
  { battery: { level: 15, scale: 100, plugType: 0 }, expected: { percent: 15, isCharging: false } },
  { battery: { level: 204, scale: 255, plugType: 4 }, expected: { percent: 80, isCharging: true } },
])('$battery is emitted as $expected', ({ battery, expected }) => {
  const runtime = new FakeNativeRuntime();
  const listener = jest.fn();
  new AndroidPhoneStatus({}, runtime).batteryChanges.subscribe(listener);

  runtime.emitEvent('batteryChanged', battery);

  expect(listener).toHaveBeenCalledWith(expected);
});
