import { MINUTE_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { addSampleDay, setUpSampleDay } from '../samples/sample-history';
import { postSampleMessage } from '../samples/sample-notifications';
import type { Scenario } from './scenario';

const route = '/history';

async function setUpRelayDay(harness: AppHarness): Promise<void> {
  await harness.pairBand({ mode: 'relay' });
  await addSampleDay(harness);
}

async function setUpFailures(harness: AppHarness): Promise<void> {
  const { historyEvents } = harness.services;
  await setUpSampleDay(harness);
  harness.band.setInRange(false);
  postSampleMessage(harness, { senderName: 'Dad', text: 'Are you there?' });
  await harness.advanceClock(11 * MINUTE_MS);
  historyEvents.emit({
    type: 'reminderMissed',
    id: 'vitamins',
    title: 'Take vitamins',
    scheduledAt: harness.nowMs - 90 * MINUTE_MS,
    missedCount: 1,
  });
  historyEvents.emit({
    type: 'actionFinished',
    alertId: null,
    title: 'Open the garage',
    failureCause: 'timeout',
    httpStatus: null,
  });
  postSampleMessage(harness, { senderName: 'Sam', text: 'On my way' });
}

async function setUpFullHistory(harness: AppHarness): Promise<void> {
  const { decisions, historyStore } = harness.services;
  await setUpSampleDay(harness);
  const mutedItems = historyStore.listItems().filter(({ status }) => status === 'muted');
  for (let index = 0; index < 5_000; index += 1) {
    const entry = mutedItems[index % mutedItems.length]?.entry;
    if (entry?.type === 'notification')
      decisions.emit({ ...entry, id: `copy-${index}`, alertId: null });
  }
  postSampleMessage(harness, {
    groupName: 'Parents of the year six class at Riverside Primary School',
    text: 'A reminder that the permission slips are due on Friday. '.repeat(8),
  });
}

export const scenarios: Scenario[] = [
  { name: 'history-filled', route, setUp: setUpSampleDay },
  { name: 'history-empty', route, setUp: (harness) => harness.pairBand() },
  {
    name: 'history-permission-needed',
    route,
    setUp: ({ platform, services }) => {
      platform.permissions.grantedNames.delete('notificationAccess');
      services.reconciler.reconcileState();
    },
  },
  { name: 'history-band-offline', route, setUp: setUpFailures },
  { name: 'history-relay', route, setUp: setUpRelayDay },
  { name: 'history-very-long', route, setUp: setUpFullHistory },
  {
    name: 'history-search',
    route,
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: t('history.search') }, { fill: t('history.search'), text: 'hike' }],
  },
  {
    name: 'history-no-matches',
    route,
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: t('history.status.failed') }],
  },
  {
    name: 'history-why-muted',
    route,
    setUp: setUpSampleDay,
    getSteps: () => [{ press: 'Weekend hike' }],
  },
  { name: 'history-why-sent', route, setUp: setUpSampleDay, getSteps: () => [{ press: 'Maya' }] },
  {
    name: 'history-why-relayed',
    route,
    setUp: setUpRelayDay,
    getSteps: () => [{ press: 'Petra' }],
  },
  { name: 'history-why-failed', route, setUp: setUpFailures, getSteps: () => [{ press: 'Dad' }] },
  {
    name: 'pause-sheet',
    route: '/',
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: t('history.pause.title') }],
  },
  {
    name: 'pause-active',
    route: '/',
    setUp: async (harness) => {
      await setUpSampleDay(harness);
      harness.services.pauseStore.pauseAlerts(60 * MINUTE_MS);
    },
  },
  {
    name: 'history-fix-applied',
    route,
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: 'Weekend hike' }, { press: t('history.fixes.allowChat.label') }],
  },
];
