import { FakeErrorLog } from '../../../../dev/fake-platform/fake-error-log';
import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { AndroidGeolocation } from './android-geolocation';

function createContext() {
  const dependencies = {
    location: {
      Accuracy: { High: 4 },
      GeofencingEventType: { Enter: 1, Exit: 2 },
      getCurrentPositionAsync: jest.fn(),
      startGeofencingAsync: jest.fn(),
    },
    taskManager: {
      defineTask: jest.fn(),
      isTaskRegisteredAsync: jest.fn(),
      unregisterTaskAsync: jest.fn(),
    },
    runtime: new FakeNativeRuntime(),
    errorLog: new FakeErrorLog(),
  };
  const geolocation = new AndroidGeolocation(dependencies);
  const [taskName, runTask] = dependencies.taskManager.defineTask.mock.lastCall;
  return { ...dependencies, geolocation, taskName, runTask };
}

test.each([
  { eventType: 1, expected: true },
  { eventType: 2, expected: false },
])('eventType $eventType emits isInside $expected', async ({ eventType, expected }) => {
  const { geolocation, runTask } = createContext();
  const listener = jest.fn();
  geolocation.geofenceTransitions.subscribe(listener);

  await runTask({ data: { eventType, region: { identifier: 'work' } }, error: null });

  expect(listener).toHaveBeenCalledWith({ geofenceId: 'work', isInside: expected });
});

test('setGeofences registers the regions for the defined task', async () => {
  const { geolocation, location, taskName } = createContext();

  await geolocation.setGeofences([{ id: 'work', latitude: 52, longitude: 13, radiusMeters: 200 }]);

  expect(location.startGeofencingAsync).toHaveBeenCalledWith(taskName, [
    { identifier: 'work', latitude: 52, longitude: 13, radius: 200 },
  ]);
});

test.each([
  { isRegistered: true, expectedCallCount: 1 },
  { isRegistered: false, expectedCallCount: 0 },
])(
  'an empty list unregisters the task only if isRegistered: $isRegistered',
  async ({ isRegistered, expectedCallCount }) => {
    const { geolocation, taskManager } = createContext();
    taskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await geolocation.setGeofences([]);

    expect(taskManager.unregisterTaskAsync).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('getCurrentPosition resolves null when no position is available', async () => {
  const { geolocation, location } = createContext();
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await geolocation.getCurrentPosition()).toBeNull();
});
