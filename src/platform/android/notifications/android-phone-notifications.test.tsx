import { DeviceEventEmitter } from 'react-native';

import { FakeNativeRuntime } from '../../../../test/android/fake-native-runtime';
import { loadNotifyKit, notifyKitModule } from '../../../../test/android/load-notify-kit';
import { AndroidPhoneNotifications } from './android-phone-notifications';

const phoneNotifications = new AndroidPhoneNotifications(loadNotifyKit(), new FakeNativeRuntime());

async function showNotification(overrides = {}) {
  await phoneNotifications.showNotification({
    id: 'relay-1',
    channelId: 'relay',
    channelName: 'Band alerts',
    title: 'Maya',
    body: 'Lunch?',
    ...overrides,
  });
  const [channel] = notifyKitModule.createChannel.mock.lastCall;
  const [notification] = notifyKitModule.displayNotification.mock.lastCall;
  return { channel, notification };
}

test('markup in the title and body stays text', async () => {
  const { notification } = await showNotification({ title: '<b>A&B</b>', body: '1 < 2\n&amp;' });

  expect(notification).toMatchObject({
    title: '&lt;b&gt;A&amp;B&lt;/b&gt;',
    body: '1 &lt; 2<br>&amp;amp;',
  });
});

test.each(['relay', 'ringing', 'health-check'])('the %s channel is silent', async (channelId) => {
  const { channel } = await showNotification({ channelId });

  expect([channel.sound, channel.vibration]).toEqual([undefined, false]);
});

test('the status channel has the default sound', async () => {
  const { channel } = await showNotification({ channelId: 'status' });

  expect(channel.sound).toBe('default');
});

test('a relay notification has no property for which a forwarding app skips it', async () => {
  expect(await showNotification()).toMatchObject({
    channel: { importance: 3 },
    notification: { android: { ongoing: false, localOnly: false, groupSummary: false } },
  });
});

test('a relay notification is private on the lock screen', async () => {
  const { notification } = await showNotification();

  expect(notification.android.visibility).toBe(0);
});

test('timeoutMs reaches Android as a duration', async () => {
  const { notification } = await showNotification({ timeoutMs: 30_000 });

  expect(notification.android.timeoutAfter).toBe(30_000);
});

test('an action does not open the app', async () => {
  const { notification } = await showNotification({ actions: [{ id: 'stop', label: 'Stop' }] });

  expect(notification.android.actions).toEqual([{ title: 'Stop', pressAction: { id: 'stop' } }]);
});

test.each([
  { eventName: 'PRESS', type: 1, expected: [] },
  { eventName: 'ACTION_PRESS', type: 2, expected: [{ notificationId: 'ring', actionId: 'stop' }] },
])('actionPresses emits $expected for $eventName', ({ type, expected }) => {
  const presses = [];
  phoneNotifications.actionPresses.subscribe((press) => presses.push(press));
  const detail = { notification: { id: 'ring' }, pressAction: { id: 'stop' } };

  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail });

  expect(presses).toEqual(expected);
});
