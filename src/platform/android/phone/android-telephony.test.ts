import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidTelephony } from './android-telephony';

const CALL_STATE_RINGING = 1;
const CALL_STATE_OFFHOOK = 2;

function createContext({ callState = CALL_STATE_RINGING, isGranted = true } = {}) {
  const nativeModule = {
    getCallState: () => callState,
    endCall: jest.fn(() => true),
    setRingerMode: jest.fn(),
  };
  const runtime = new FakeNativeRuntime();
  const telephony = new AndroidTelephony(nativeModule, { isGranted: () => isGranted }, runtime);
  return { telephony, nativeModule, runtime };
}

test('rejectRingingCall ends a ringing call', () => {
  expect(createContext().telephony.rejectRingingCall()).toBe(true);
});

test('rejectRingingCall does not hang up an answered call', () => {
  const { telephony, nativeModule } = createContext({ callState: CALL_STATE_OFFHOOK });

  telephony.rejectRingingCall();

  expect(nativeModule.endCall).not.toHaveBeenCalled();
});

test('getCallState is idle without the phone permission', () => {
  expect(createContext({ isGranted: false }).telephony.getCallState()).toBe('idle');
});

test('setRingerMode returns false without do-not-disturb access', () => {
  expect(createContext({ isGranted: false }).telephony.setRingerMode('silent')).toBe(false);
});

test("setRingerMode passes Android's constant", () => {
  const { telephony, nativeModule } = createContext();

  telephony.setRingerMode('normal');

  expect(nativeModule.setRingerMode).toHaveBeenCalledWith(2);
});

test('a phone-state broadcast becomes a call state change', () => {
  const { telephony, runtime } = createContext();
  const listener = jest.fn();
  telephony.callStateChanges.subscribe(listener);

  runtime.emitEvent('callStateChanged', { state: 'RINGING', phoneNumber: '' });

  expect(listener).toHaveBeenCalledWith({ state: 'ringing', phoneNumber: '' });
});
