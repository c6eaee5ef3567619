import { AndroidPermissions } from './android-permissions';

const removePrefix = (permission) => permission.replace('android.permission.', '');

function createContext({ apiLevel = 35, dialogResult = 'denied', grantedNames = [] } = {}) {
  const requestedNames = [];
  const startActivityAsync = jest.fn(async () => {});
  const permissions = new AndroidPermissions({
    statusModule: {
      hasPermission: (permission) => grantedNames.includes(removePrefix(permission)),
    },
    permissionsAndroid: {
      requestMultiple: async (requested) => {
        requestedNames.push(...requested.map(removePrefix));
        return Object.fromEntries(requested.map((permission) => [permission, dialogResult]));
      },
    },
    intentLauncher: { startActivityAsync },
    identity: { packageId: 'app.example', apiLevel, listenerComponentName: 'app.example/Listener' },
  });
  const getOpenedActions = () => startActivityAsync.mock.calls.map(([action]) => action);
  return { permissions, requestedNames, startActivityAsync, getOpenedActions };
}

test.each([
  ['bluetooth', 30, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  ['bluetooth', 31, ['BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN']],
  ['camera', 29, ['CAMERA', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
  ['camera', 30, ['CAMERA']],
  ['postNotifications', 32, []],
  ['postNotifications', 33, ['POST_NOTIFICATIONS']],
  ['phone', 35, ['READ_PHONE_STATE', 'ANSWER_PHONE_CALLS', 'READ_CALL_LOG']],
])('%s on API %i requests %j', async (name, apiLevel, expected) => {
  const { permissions, requestedNames } = createContext({ apiLevel });

  await permissions.requestPermission(name);

  expect(requestedNames).toEqual(expected);
});

test.each([
  ['notificationAccess', 29, 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS'],
  ['notificationAccess', 30, 'android.settings.NOTIFICATION_LISTENER_DETAIL_SETTINGS'],
  ['postNotifications', 32, 'android.settings.APP_NOTIFICATION_SETTINGS'],
  ['batteryExemption', 35, 'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'],
])('%s on API %i opens %s', async (name, apiLevel, expected) => {
  const { permissions, getOpenedActions } = createContext({ apiLevel });

  await permissions.requestPermission(name);

  expect(getOpenedActions()).toEqual([expected]);
});

test.each([
  { dialogResult: 'denied', expected: [] },
  { dialogResult: 'never_ask_again', expected: ['android.settings.APPLICATION_DETAILS_SETTINGS'] },
])('the dialog result $dialogResult opens $expected', async ({ dialogResult, expected }) => {
  const { permissions, getOpenedActions } = createContext({ dialogResult });

  await permissions.requestPermission('contacts');

  expect(getOpenedActions()).toEqual(expected);
});

test('App info opens in place of a settings page that the phone lacks', async () => {
  const { permissions, startActivityAsync, getOpenedActions } = createContext();
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found'));

  await permissions.requestPermission('overlay');

  expect(getOpenedActions().at(-1)).toBe('android.settings.APPLICATION_DETAILS_SETTINGS');
});

test('backgroundLocation stops at foreground location when that is refused', async () => {
  const { permissions, requestedNames } = createContext();

  await permissions.requestPermission('backgroundLocation');

  expect(requestedNames).toEqual(['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']);
});

test.each([
  { name: 'phone', grantedNames: ['READ_PHONE_STATE', 'ANSWER_PHONE_CALLS'], expected: true },
  { name: 'location', grantedNames: ['ACCESS_COARSE_LOCATION'], expected: false },
])('isGranted($name) is $expected with $grantedNames', ({ name, grantedNames, expected }) => {
  expect(createContext({ grantedNames }).permissions.isGranted(name)).toBe(expected);
});
