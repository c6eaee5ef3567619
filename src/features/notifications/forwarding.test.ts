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

  test.each([
    { category: 'email', title: 'Clinic', text: 'Results', expected: 'Clinic: New message' },
    { category: null, title: 'You paid $90', text: 'Pharmacy', expected: 'Messages: New message' },
    { category: 'msg', title: 'Code 4711', text: null, expected: 'Messages: New message' },
  ])('hideText shows the title "$title" as "$expected"', async ({ expected, ...fields }) => {
    await postMessage('Setup');
    context.services.appRulesStore.updateRule(PACKAGE_ID, { hideText: true });

    await postNotice(fields);

    expect(listBandAlerts(context).at(-1)).toBe(expected);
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

describe('navigation, assistant and clock', () => {
  test('an instruction alerts when it appears and once near the turn', async () => {
    for (const title of ['900 m', '400 m', '90 m', '110 m', '40 m']) {
      await postNotice({ category: 'navigation', title, text: 'Links abbiegen' });
    }

    expect(listBandAlerts(context)).toEqual(['900 m: Links abbiegen', '90 m: Links abbiegen']);
  });

  test.each([
    { category: 'reminder', expected: ['Oven: Now'] },
    { category: 'recommendation', expected: [] },
  ])("the assistant's $category gives the alerts $expected", async ({ category, expected }) => {
    const packageId = 'com.google.android.googlequicksearchbox';

    await postNotice({ packageId, category, title: 'Oven', text: 'Now' });

    expect(listBandAlerts(context)).toEqual(expected);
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
