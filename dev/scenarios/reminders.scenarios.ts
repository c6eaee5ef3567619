import type { AppHarness } from '../app-harness';
import {
  addManyReminders,
  addSampleCalendarEvents,
  addSampleReminders,
  buildReminder,
} from '../samples/sample-reminders';
import type { Scenario } from './scenario';

const LONG_TITLE =
  'Take the blue recycling bin out to the street, and ask the neighbours about the spare key';

async function setUpReminders(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  addSampleReminders(harness);
  addSampleCalendarEvents(harness);
}

function createListScenario(state: string, change?: (harness: AppHarness) => void): Scenario {
  return {
    name: `reminders-${state}`,
    route: '/reminders',
    setUp: async (harness) => {
      change?.(harness);
      await setUpReminders(harness);
    },
  };
}

const openCalendarSheet: Scenario['getSteps'] = (t) => [
  { press: t('reminders.calendar.offCaption') },
];

export const scenarios: Scenario[] = [
  { name: 'reminders-empty', route: '/reminders' },
  createListScenario('filled'),
  createListScenario('long', (harness) => {
    addManyReminders(harness, 10_000);
    harness.services.reminderStore.saveReminder(buildReminder({ title: LONG_TITLE }));
  }),
  createListScenario('permission-needed', ({ platform }) => {
    platform.permissions.setGranted('calendar', false);
    platform.permissions.setGranted('exactAlarms', false);
  }),
  {
    ...createListScenario('band-offline'),
    getSteps: (_, { band }) => [{ run: () => band.setInRange(false) }],
  },
  { name: 'reminders-unpaired', route: '/reminders', setUp: addSampleReminders },
  createListScenario('calendar-error', ({ platform }) => {
    platform.calendars.providerState = 'failing';
  }),
  {
    name: 'reminders-calendar-sheet',
    route: '/reminders',
    getSteps: (t) => [{ press: t('reminders.calendar.offCaption') }, { press: 'Personal' }],
  },
  {
    name: 'reminders-calendar-loading',
    route: '/reminders',
    setUp: ({ platform }) => {
      platform.calendars.providerState = 'unresponsive';
    },
    getSteps: openCalendarSheet,
  },
  {
    name: 'reminders-calendar-empty',
    route: '/reminders',
    setUp: ({ platform }) => {
      platform.calendars.calendars = [];
    },
    getSteps: openCalendarSheet,
  },
  { name: 'reminder-editor-new', route: '/reminder/new' },
  { name: 'reminder-editor-weekly', route: '/reminder/stand-up', setUp: addSampleReminders },
  { name: 'reminder-editor-monthly', route: '/reminder/pay-the-rent', setUp: addSampleReminders },
  { name: 'reminder-editor-interval', route: '/reminder/drink-water', setUp: addSampleReminders },
  {
    name: 'reminder-editor-error',
    route: '/reminder/collect-the-parcel',
    setUp: addSampleReminders,
    getSteps: (t) => [{ fill: t('reminders.editor.title'), text: '' }, { press: t('common.save') }],
  },
  {
    name: 'reminder-editor-date-picker',
    route: '/reminder/new',
    getSteps: (t) => [{ press: t('reminders.editor.date') }],
  },
  { name: 'reminder-editor-not-found', route: '/reminder/unknown' },
];
