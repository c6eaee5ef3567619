import { buildNotification } from '../../../dev/fake-platform/notification-builders';
import { CALL_NOTIFICATION_KEY, postCallNotification } from '../../../dev/samples/sample-calls';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { createPairedContext } from '../../../test/create-test-context';
import { NOTIFICATION_FLAGS } from '../../platform/raw-notification';
import { DAY_MS, MINUTE_MS } from '../../scheduler/durations';

function listStatuses(context) {
  return context.services.historyStore.listItems().map((item) => item.status);
}

function readStoredEntries(context) {
  return [...context.platform.keyValueStorage.stores.get('history-entries').values()].join();
}

function postNotification(context, fields) {
  const notification = buildNotification({ postTime: context.nowMs, ...fields });
  context.platform.notificationListener.postNotification(notification);
}

test.each([
  { mode: 'direct', expected: 'sent' },
  { mode: 'relay', expected: 'relayed' },
])(
  'a message delivered in $mode mode is one entry with status $expected',
  async ({ mode, expected }) => {
    const context = await createPairedContext({ mode });

    postSampleMessage(context);
    await context.advanceClock(5_000);

    expect(listStatuses(context)).toEqual([expected]);
  },
);

test('a message for an offline band is waiting until it expires', async () => {
  const context = await createPairedContext();
  context.band.setInRange(false);

  postSampleMessage(context);
  await context.advanceClock(9 * MINUTE_MS);
  expect(listStatuses(context)).toEqual(['waiting']);

  await context.advanceClock(2 * MINUTE_MS);
  expect(listStatuses(context)).toEqual(['expired']);
});

test('an entry whose alert is missing from the queue is interrupted, not waiting', async () => {
  const context = await createPairedContext();
  context.band.setInRange(false);
  postSampleMessage(context);
  await context.advanceClock();

  context.platform.keyValueStorage.stores.get('alert-queue').clear();
  await context.restartProcess();

  expect(listStatuses(context)).toEqual(['interrupted']);
});

test.each(Array.from({ length: 14 }, (_, index) => index + 1))(
  'a message is one sent entry after a kill at write %i',
  async (writeIndex) => {
    const context = await createPairedContext();
    context.platform.keyValueStorage.remainingWritesBeforeKill = writeIndex;
    postSampleMessage(context);
    await context.advanceClock();

    context.platform.keyValueStorage.remainingWritesBeforeKill = null;
    await context.restartProcess();
    await context.advanceClock(MINUTE_MS);

    expect(listStatuses(context).filter((status) => status !== 'skipped')).toEqual(['sent']);
  },
);

test('repeated drops of one progress notification are one entry', async () => {
  const context = await createPairedContext();

  for (const progress of [10, 50, 90]) {
    postNotification(context, { title: 'holiday.zip', progress, progressMax: 100 });
    await context.advanceClock(10_000);
  }

  expect(context.services.historyStore.listItems()).toMatchObject([
    { status: 'skipped', entry: { occurrenceCount: 3 } },
  ]);
});

test('a call and its ending are one entry', async () => {
  const context = await createPairedContext();

  postCallNotification(context);
  await context.advanceClock(5_000);
  context.platform.notificationListener.removeNotification(CALL_NOTIFICATION_KEY);
  await context.advanceClock(5_000);

  expect(listStatuses(context)).toEqual(['sent']);
});

test('an alarm that rings for a minute is one entry', async () => {
  const context = await createPairedContext();
  const flags = NOTIFICATION_FLAGS.ongoing;

  postNotification(context, {
    category: 'alarm',
    title: 'Alarm',
    hasFullScreenIntent: true,
    flags,
  });
  await context.advanceClock(MINUTE_MS);

  expect(listStatuses(context)).toEqual(['sent']);
});

test('an alert without a decision gets its own entry', async () => {
  const context = await createPairedContext();

  context.services.alertQueue.enqueueAlert({ kind: 'reminder', title: 'Stand-up' });
  await context.advanceClock(5_000);

  expect(context.services.historyStore.listItems()).toMatchObject([
    { status: 'sent', entry: { kind: 'reminder', title: 'Stand-up' } },
  ]);
});

test('a missed reminder that is reported again after a restart is one entry', async () => {
  const context = await createPairedContext();
  const event = { type: 'reminderMissed', id: 'a', title: 'Pills', scheduledAt: 0, missedCount: 1 };

  context.services.historyEvents.emit(event);
  await context.restartProcess();
  context.services.historyEvents.emit(event);

  expect(listStatuses(context)).toEqual(['missed']);
});

test('a failed action stays failed after its result alert is sent', async () => {
  const context = await createPairedContext();
  const result = { title: 'Garage', failureCause: 'timeout', httpStatus: null };

  context.services.historyEvents.emit({ type: 'actionFinished', alertId: 'result', ...result });
  context.services.alertQueue.enqueueAlert({ id: 'result', kind: 'status', title: 'Failed' });
  await context.advanceClock(5_000);

  expect(listStatuses(context)).toEqual(['failed']);
});

test('start-up removes the entries that expired while the process was dead', async () => {
  const context = await createPairedContext();
  context.services.alertQueue.enqueueAlert({ kind: 'reminder', title: 'Stand-up' });
  await context.advanceClock(5_000);

  await context.restartProcess(7 * DAY_MS);

  expect(readStoredEntries(context)).toBe('');
});

test('clearHistory removes every stored entry', async () => {
  const context = await createPairedContext();
  postSampleMessage(context);
  await context.advanceClock(5_000);

  context.services.historyStore.clearHistory();

  expect(readStoredEntries(context)).toBe('');
});

describe('with keepsMessageText off', () => {
  test('a new entry keeps the chat name but not the text', async () => {
    const context = await createPairedContext();
    context.services.historyStore.setKeepsMessageText(false);

    postSampleMessage(context, { senderName: 'Maya', text: 'secret' });
    await context.advanceClock(5_000);

    expect(readStoredEntries(context)).toContain('Maya');
    expect(readStoredEntries(context)).not.toContain('secret');
  });

  test('a message that has only a title is stored without it', async () => {
    const context = await createPairedContext();
    context.services.historyStore.setKeepsMessageText(false);

    postNotification(context, { category: 'msg', title: 'secret' });

    expect(readStoredEntries(context)).not.toContain('secret');
  });

  test('the title and text of a stored entry are removed', async () => {
    const context = await createPairedContext();
    postNotification(context, { title: 'secret title', text: 'secret body' });
    expect(readStoredEntries(context)).toContain('secret');

    context.services.historyStore.setKeepsMessageText(false);

    expect(readStoredEntries(context)).not.toContain('secret');
  });

  test('a removal that a kill interrupted is finished at start-up', async () => {
    const context = await createPairedContext();
    postSampleMessage(context, { text: 'secret' });
    await context.advanceClock(5_000);

    context.platform.keyValueStorage.remainingWritesBeforeKill = 1;
    context.services.historyStore.setKeepsMessageText(false);
    expect(readStoredEntries(context)).toContain('secret');
    await context.restartProcess();

    expect(readStoredEntries(context)).not.toContain('secret');
  });
});
