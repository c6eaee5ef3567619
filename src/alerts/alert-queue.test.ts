import { createPairedContext } from '../../test/create-test-context';
import { MINUTE_MS } from '../scheduler/durations';

async function createOfflineContext() {
  const context = await createPairedContext();
  context.band.setInRange(false);
  return context;
}

async function returnToRange(context) {
  context.band.setInRange(true);
  context.services.bandConnection.reconnect();
  await context.advanceClock(30_000);
}

function enqueueMessages(context, titles, fields = {}) {
  for (const title of titles) {
    context.services.alertQueue.enqueueAlert({
      kind: 'message',
      title,
      appName: 'Chat',
      ...fields,
    });
  }
}

function listReceivedTitles(context) {
  return context.band.state.receivedAlerts.map((alert) => alert.title);
}

function recordOutcomes(context) {
  const outcomes = [];
  context.services.alertQueue.outcomes.subscribe(({ outcome }) => outcomes.push(outcome));
  return outcomes;
}

test('three waiting alerts go out in order after a reconnection', async () => {
  const context = await createOfflineContext();
  enqueueMessages(context, ['A', 'B', 'C']);

  await returnToRange(context);

  expect(listReceivedTitles(context)).toEqual(['A', 'B', 'C']);
});

test('four waiting alerts become one summary', async () => {
  const context = await createOfflineContext();
  enqueueMessages(context, ['A', 'B', 'C', 'D']);

  await returnToRange(context);

  expect(context.band.state.receivedAlerts).toMatchObject([
    { title: '4 new alerts', body: 'Chat: 4' },
  ]);
});

test.each([{ isVip: true }, { kind: 'missedCall' }, { kind: 'reminder' }])(
  'an alert with %o stays out of the summary',
  async (fields) => {
    const context = await createOfflineContext();
    enqueueMessages(context, ['A', 'B', 'C', 'D']);
    enqueueMessages(context, ['Mum'], fields);

    await returnToRange(context);

    expect(listReceivedTitles(context)).toEqual(['4 new alerts', 'Mum']);
  },
);

test('a waiting alert survives process death', async () => {
  const context = await createOfflineContext();
  enqueueMessages(context, ['A']);

  await context.restartProcess(MINUTE_MS);
  await returnToRange(context);

  expect(listReceivedTitles(context)).toEqual(['A']);
});

test.each([
  { kind: 'message', lifetimeMs: 10 * MINUTE_MS },
  { kind: 'navigation', lifetimeMs: 15_000 },
  { kind: 'wakePulse', lifetimeMs: 15_000 },
])('a $kind alert expires after exactly $lifetimeMs ms', async ({ kind, lifetimeMs }) => {
  const context = await createOfflineContext();
  const outcomes = recordOutcomes(context);
  enqueueMessages(context, ['A'], { kind });

  await context.advanceClock(lifetimeMs - 1);
  expect(outcomes).toEqual([]);
  await context.advanceClock(1);
  expect(outcomes).toEqual(['expired']);
});

test('an alert whose source was dismissed is not sent', async () => {
  const context = await createOfflineContext();
  enqueueMessages(context, ['A'], { sourceKey: 'a' });
  enqueueMessages(context, ['B'], { sourceKey: 'b' });

  context.services.alertQueue.dropWaitingAlerts('a');
  await returnToRange(context);

  expect(listReceivedTitles(context)).toEqual(['B']);
});

test('a call that ended while the band was away does not ring', async () => {
  const context = await createOfflineContext();
  context.services.alertQueue.enqueueAlert({ kind: 'call', title: 'Mum' });
  context.services.alertQueue.enqueueAlert({ kind: 'callEnded' });

  await returnToRange(context);

  expect(context.band.state.receivedAlerts).toEqual([]);
});

test('a call goes out before earlier messages', async () => {
  const context = await createOfflineContext();
  enqueueMessages(context, ['A']);
  context.services.alertQueue.enqueueAlert({ kind: 'call', title: 'Mum' });

  await returnToRange(context);

  expect(listReceivedTitles(context)[0]).toBe('Mum');
});

test('a request with the id of a waiting alert is ignored', async () => {
  const context = await createOfflineContext();
  enqueueMessages(context, ['A', 'B'], { id: 'same' });

  await returnToRange(context);

  expect(listReceivedTitles(context)).toEqual(['A']);
});

test('an alert whose write timed out is sent once on the next session', async () => {
  const context = await createPairedContext();
  context.band.faults.isUnresponsive = true;
  enqueueMessages(context, ['A']);
  await context.advanceClock(5_000);

  context.band.faults.isUnresponsive = false;
  await context.advanceClock(30_000);

  expect(listReceivedTitles(context)).toEqual(['A']);
});

test('alerts wait while the link is reserved and go out afterwards', async () => {
  const context = await createPairedContext();

  const titlesDuringReservation = await context.services.bandSync.runExclusively(async () => {
    enqueueMessages(context, ['A']);
    await context.advanceClock(1_000);
    return listReceivedTitles(context);
  });
  await context.advanceClock();

  expect([titlesDuringReservation, listReceivedTitles(context)]).toEqual([[], ['A']]);
});

test('a waiting alert still expires after the clock is set back', async () => {
  const context = await createOfflineContext();
  const outcomes = recordOutcomes(context);
  enqueueMessages(context, ['A']);

  context.platform.clock.setSystemTime(context.nowMs - 120 * MINUTE_MS);
  await context.advanceClock(10 * MINUTE_MS);

  expect(outcomes).toEqual(['expired']);
});

test('notification ids continue after the counter record is damaged', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  enqueueMessages(context, ['A'], { sourceKey: 'chat' });
  await context.advanceClock(1_000);

  context.platform.keyValueStorage.stores.get('alert-counter').set('value', '{');
  await context.restartProcess();
  enqueueMessages(context, ['B']);
  await context.advanceClock(1_000);

  expect(context.band.state.receivedAlerts.map((alert) => alert.notificationId)).toEqual([1, 2]);
});

test('a new alert shortens the backoff of an RFCOMM band to one minute', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-10' });
  context.band.setInRange(false);
  await context.advanceClock(10 * MINUTE_MS);
  context.band.setInRange(true);

  enqueueMessages(context, ['A']);
  await context.advanceClock(MINUTE_MS);

  expect(listReceivedTitles(context)).toEqual(['A']);
});

test('a call that ended during its write does not ring after a restart', async () => {
  const context = await createPairedContext();
  context.band.faults.isUnresponsive = true;
  context.services.alertQueue.enqueueAlert({ kind: 'call', title: 'Mum' });
  await context.advanceClock();
  context.services.alertQueue.enqueueAlert({ kind: 'callEnded' });

  context.band.faults.isUnresponsive = false;
  await context.restartProcess();

  expect(listReceivedTitles(context)).toEqual([]);
});
