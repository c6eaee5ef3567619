import { buildNotification } from '../../../dev/fake-platform/notification-builders';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { collectDecisions, listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS } from '../../scheduler/durations';

const PACKAGE_ID = 'com.example.messages';
const KEY = '0|com.example.messages|7|null|10100';
const ALARM = { category: 'alarm', hasFullScreenIntent: true, title: 'Wecker', text: '06:30' };

let context;
let listener;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
  listener = context.platform.notificationListener;
});

async function postMessage(text) {
  postSampleMessage(context, { key: KEY, text });
  await context.advanceClock(6_000);
}

async function postNotice(fields) {
  listener.postNotification(buildNotification({ key: KEY, postTime: context.nowMs, ...fields }));
  await context.advanceClock(6_000);
}

async function removeNotification() {
  listener.removeNotification(KEY);
  await context.advanceClock();
}

describe('delivery', () => {
  test('a message reaches the band with the services alone', async () => {
    await postMessage('Hello');

    expect(listBandAlerts(context)).toEqual(['Maya: Hello']);
  });

  test('a message follows its stored rule after a restart', async () => {
    await postMessage('Hello');
    context.services.appRulesStore.updateRule(PACKAGE_ID, { hideText: true });
    await context.restartProcess();

    await postMessage('Secret');

    expect(listBandAlerts(context)).toEqual(['Maya: Hello', 'Maya: New message']);
  });

  test('the decision is emitted before its alert is enqueued', async () => {
    const { decisions, alertQueue } = context.services;
    const waitingStates = [];
    decisions.subscribe(({ alertId }) => waitingStates.push(alertQueue.isWaiting(alertId)));

    await postMessage('Hello');

    expect(waitingStates).toEqual([false]);
  });

  test('a relay notification does not re-enter the pipeline', async () => {
    context = await createPairedContext({ mode: 'relay' });
    const events = collectDecisions(context);

    await postMessage('Hello');

    expect(events.map((event) => event.notification.packageId)).toEqual([PACKAGE_ID]);
  });

  test('the minimum interval counts from the last alert, not from a muted message', async () => {
    await postMessage('Setup');
    context.services.appRulesStore.updateRule(PACKAGE_ID, { minIntervalSeconds: 10 });

    for (const text of ['One', 'Two', 'Three']) await postMessage(text);

    expect(listBandAlerts(context)).toEqual(['Maya: Setup', 'Maya: One', 'Maya: Three']);
  });

  test('a pause mutes messages until it ends', async () => {
    context.services.pauseStore.pauseAlerts(6_000);

    await postMessage('During');
    await postMessage('After');

    expect(listBandAlerts(context)).toEqual(['Maya: After']);
  });
});

describe('new apps', () => {
  test.each([
    { newAppDefault: 'messaging', category: 'email', expected: true },
    { newAppDefault: 'messaging', category: 'promo', expected: false },
    { newAppDefault: 'on', category: 'promo', expected: true },
    { newAppDefault: 'off', category: 'msg', expected: false },
  ])('default $newAppDefault sets a $category app to $expected', async (row) => {
    context.services.forwardingSettings.update({ newAppDefault: row.newAppDefault });

    await postNotice({ title: 'Title', category: row.category });

    expect(context.services.appRulesStore.getRule(PACKAGE_ID).isEnabled).toBe(row.expected);
  });

  test("an app's first message alerts although it first posted a backup notice", async () => {
    await postNotice({ title: 'Backup', progressMax: 100 });

    await postMessage('Hello');

    expect(listBandAlerts(context)).toEqual(['Maya: Hello']);
  });

  test('a message does not switch on an app that the owner switched off', async () => {
    await postNotice({ title: 'Backup' });
    context.services.appRulesStore.updateRule(PACKAGE_ID, { isEnabled: false });

    await postMessage('Hello');

    expect(listBandAlerts(context)).toEqual([]);
  });

  test('active notifications fill the apps list without alerting', async () => {
    context.platform.permissions.setGranted('notificationAccess', false);
    await postMessage('Hello');

    context.platform.permissions.setGranted('notificationAccess', true);
    await context.advanceClock(MINUTE_MS);

    expect(context.services.appRulesStore.getAllRules()).toMatchObject([{ label: 'Messages' }]);
    expect(listBandAlerts(context)).toEqual([]);
  });
});

test.each(['rebind', 'restart'])('an unbound listener is recovered by a %s', async (method) => {
  listener.isServiceBound = false;
  listener.recoveryMethod = method;

  context.services.reconciler.reconcileState();
  await context.advanceClock(10_000);

  expect(listener.isConnected()).toBe(true);
});

describe('dismissal', () => {
  test.each([
    { dismissOnBand: true, expectedCount: 0 },
    { dismissOnBand: false, expectedCount: 1 },
  ])('dismissOnBand=$dismissOnBand leaves $expectedCount on the band', async (row) => {
    context.services.forwardingSettings.update({ dismissOnBand: row.dismissOnBand });
    await postMessage('Hello');

    await removeNotification();

    expect(context.band.state.listedAlerts).toHaveLength(row.expectedCount);
  });

  test.each([
    { dismissOnPhone: true, isActive: false },
    { dismissOnPhone: false, isActive: true },
  ])('dismissOnPhone=$dismissOnPhone leaves the notification active: $isActive', async (row) => {
    context.services.forwardingSettings.update({ dismissOnPhone: row.dismissOnPhone });
    await postMessage('Hello');

    const [{ notificationId }] = context.band.state.listedAlerts;
    context.band.performInput({ type: 'dismissAlert', notificationId });
    await context.advanceClock();

    expect(listener.activeNotifications.has(KEY)).toBe(row.isActive);
  });

  test('a queued message that was dismissed is not sent on reconnection', async () => {
    context.band.setInRange(false);
    await postMessage('Hello');

    await removeNotification();
    context.band.setInRange(true);
    await context.advanceClock(MINUTE_MS);

    expect(listBandAlerts(context)).toEqual([]);
  });

  test('a queued message whose notification is recreated is sent on reconnection', async () => {
    context.band.setInRange(false);
    await postMessage('Hello');
    const notification = listener.activeNotifications.get(KEY);

    await removeNotification();
    listener.postNotification(notification);
    context.band.setInRange(true);
    await context.advanceClock(MINUTE_MS);

    expect(listBandAlerts(context)).toEqual(['Maya: Hello']);
  });
});

describe('navigation, assistant and clock', () => {
  test('an instruction alerts when it appears and once near the turn', async () => {
    for (const title of ['900 m', '400 m', '90 m', '110 m', '40 m']) {
      await postNotice({ category: 'navigation', title, text: 'Links abbiegen' });
    }

    expect(listBandAlerts(context)).toEqual(['900 m: Links abbiegen', '90 m: Links abbiegen']);
  });

  test("the assistant's reminder alerts, and its news do not", async () => {
    const packageId = 'com.google.android.googlequicksearchbox';

    await postNotice({ packageId, title: 'Sport', text: '2:1' });
    await postNotice({ packageId, category: 'reminder', title: 'Oven', text: 'Now' });

    expect(listBandAlerts(context)).toEqual(['Oven: Now']);
  });

  test('a ringing alarm still vibrates the band after a minute', async () => {
    await postNotice(ALARM);

    await context.advanceClock(MINUTE_MS);

    const { startedAtMs } = context.band.state.playedPulses.at(-1);
    expect(context.nowMs - startedAtMs).toBeLessThan(10_000);
  });

  test('a stopped alarm no longer vibrates the band', async () => {
    await postNotice(ALARM);
    const pulseCount = context.band.state.playedPulses.length;

    await removeNotification();
    await context.advanceClock(MINUTE_MS);

    expect(context.band.state.playedPulses).toHaveLength(pulseCount);
  });

  test('an alarm that stopped while the process was dead no longer vibrates the band', async () => {
    await postNotice(ALARM);
    const pulseCount = context.band.state.playedPulses.length;

    listener.activeNotifications.clear();
    await context.restartProcess(MINUTE_MS);
    await context.advanceClock(MINUTE_MS);

    expect(context.band.state.playedPulses).toHaveLength(pulseCount);
  });
});
