import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidMediaControl } from './android-media-control';

const PAUSED_SESSION = { packageId: 'com.example.podcasts', playbackState: 2 };
const PLAYING_SESSION = {
  packageId: 'com.example.radio',
  title: 'Morning Show',
  artist: null,
  album: null,
  positionMs: 61_900,
  durationMs: -1,
  playbackState: 3,
};

function createContext({ sessions = [], isListenerConnected = true } = {}) {
  const dependencies = {
    controlModule: {
      listSessions: () => sessions,
      observeSessions: jest.fn(),
      sendKeyToSession: jest.fn(),
      sendKeyToSystem: jest.fn(),
      getVolume: () => 5,
      getMaxVolume: () => 15,
    },
    sessionModule: { startSession: jest.fn() },
    listenerModule: { isConnected: () => isListenerConnected, getComponentName: () => 'listener' },
    events: new FakeNativeRuntime(),
  };
  return { ...dependencies, mediaControl: new AndroidMediaControl(dependencies) };
}

test('getNowPlaying replaces the values that a player leaves unknown', () => {
  expect(createContext({ sessions: [PLAYING_SESSION] }).mediaControl.getNowPlaying()).toEqual({
    track: 'Morning Show',
    artist: '',
    album: '',
    isPlaying: true,
    positionSeconds: 61,
    durationSeconds: 0,
  });
});

test('a key goes to the playing session rather than a paused one', () => {
  const { mediaControl, controlModule } = createContext({
    sessions: [PAUSED_SESSION, PLAYING_SESSION],
  });

  mediaControl.sendMediaKey('next');

  expect(controlModule.sendKeyToSession).toHaveBeenCalledWith('com.example.radio', 87);
});

test('with no session, a key goes to the system', () => {
  const { mediaControl, controlModule } = createContext();

  mediaControl.sendMediaKey('playPause');

  expect(controlModule.sendKeyToSystem).toHaveBeenCalledWith(85);
});

test("a key does not go to the system while the app's own session could receive it", () => {
  const { mediaControl, controlModule } = createContext();
  mediaControl.startSession({ track: 'Actions', artist: '' });

  mediaControl.sendMediaKey('playPause');

  expect(controlModule.sendKeyToSystem).not.toHaveBeenCalled();
});

test.each([
  { keyCode: 88, expected: ['previous'] },
  { keyCode: 127, expected: ['playPause'] },
  { keyCode: 86, expected: [] },
])('keyCode $keyCode emits $expected', ({ keyCode, expected }) => {
  const { mediaControl, events } = createContext();
  const keys = [];
  mediaControl.sessionKeys.subscribe((key) => keys.push(key));

  events.emitEvent('mediaKeyReceived', { keyCode });

  expect(keys).toEqual(expected);
});

test.each([
  { isListenerConnected: true, expectedCallCount: 1 },
  { isListenerConnected: false, expectedCallCount: 0 },
])(
  'sessions are observed only if isListenerConnected: $isListenerConnected',
  ({ isListenerConnected, expectedCallCount }) => {
    const { controlModule, events } = createContext({ isListenerConnected });

    events.emitEvent('listenerStateChanged');

    expect(controlModule.observeSessions).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test("getVolumePercent scales the stream's volume index", () => {
  expect(createContext().mediaControl.getVolumePercent()).toBe(33);
});
