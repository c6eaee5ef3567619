import { fireEvent, screen } from 'expo-router/testing-library';

import { addSampleAlarms, fillAlarmSlots, setAlarmOnBand } from '../../dev/samples/sample-alarms';
import { MINUTE_MS } from '../../src/scheduler/durations';
import { createPairedContext, createTestContext } from '../create-test-context';
import { createReminderContext, listShownAlerts } from '../reminder-context';
import { advanceApp, renderApp } from '../render-app';

async function pressControl(context, role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp(context);
}

test('acceptance 6: adding a ninth alarm is blocked with the limit message', async () => {
  const context = await createPairedContext();
  fillAlarmSlots(context);
  await renderApp(context, '/alarms');

  await pressControl(context, 'button', 'Add alarm');

  expect(screen.getByText('Your band holds 8 alarms')).toBeOnTheScreen();
  expect(context.services.alarmStore.alarms).toHaveLength(8);
});

test('acceptance 7: a reminder for Mondays at 09:00 shows on the band and moves on a week', async () => {
  // A new reminder starts at the next full hour, which is 09:00 on this Sunday.
  const context = await createPairedContext({ startTime: '2027-01-17T08:30+01:00' });
  await renderApp(context, '/reminders');
  await pressControl(context, 'button', 'Add reminder');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Plan the week');
  await pressControl(context, 'radio', 'Weekly');
  await pressControl(context, 'checkbox', 'Sunday');
  await pressControl(context, 'checkbox', 'Monday');
  await pressControl(context, 'button', 'Save');

  await advanceApp(context, Date.parse('2027-01-18T09:01+01:00') - context.nowMs);

  expect(listShownAlerts(context)).toEqual(['2027-01-18T08:00Z Plan the week']);
  expect(context.services.reminderStore.nextOccurrence.dueAtMs).toBe(
    Date.parse('2027-01-25T09:00+01:00'),
  );
});

test('a reminder whose title is only spaces is refused beside the field', async () => {
  const context = createTestContext();
  await renderApp(context, '/reminder/new');

  fireEvent.changeText(screen.getByLabelText('Title'), '   ');
  await pressControl(context, 'button', 'Save');

  expect(screen.getByText('Give this reminder a title.')).toBeOnTheScreen();
});

test('Undo restores a deleted reminder', async () => {
  const context = await createReminderContext();
  await renderApp(context, '/reminder/stand-up');
  await pressControl(context, 'button', 'Delete');
  expect(context.services.reminderStore.nextOccurrence).toBeNull();

  await pressControl(context, 'button', 'Undo');

  expect(context.services.reminderStore.nextOccurrence.title).toBe('Stand-up');
});

test('Undo puts a deleted alarm back on the band', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  addSampleAlarms(context);
  await renderApp(context, '/alarms');
  await pressControl(context, 'button', 'Delete');
  expect(context.band.state.alarms.has(0)).toBe(false);

  await pressControl(context, 'button', 'Undo');

  expect(context.band.state.alarms.get(0)).toMatchObject({ hour: 6, minute: 45 });
});

test('a slot with no reported time is replaced after confirmation', async () => {
  const context = createTestContext({ modelId: 'mi-band-3' });
  setAlarmOnBand(context);
  await context.pairBand();
  await context.advanceClock(MINUTE_MS);
  await renderApp(context, '/alarms');

  await pressControl(context, 'button', /Alarm 1 is in use/);
  await pressControl(context, 'button', 'Replace');
  await pressControl(context, 'button', 'Done');
  await advanceApp(context, MINUTE_MS);

  expect([...context.band.state.alarms.values()]).toMatchObject([{ hour: 7, minute: 0 }]);
});
