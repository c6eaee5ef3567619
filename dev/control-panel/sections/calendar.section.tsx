import { Fragment } from 'react';

import { ALARM_SLOT_INDEXES } from '../../../src/features/alarms/alarm';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/scheduler/durations';
import { toEpochDay, toLocalDateTime } from '../../../src/scheduler/local-time';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import { Text } from '../../../src/ui/text';
import { createFakeTimeZone } from '../../fake-platform/fake-time-zone';
import { setAlarmOnBand } from '../../samples/sample-alarms';
import type { PanelProps, PanelSection } from '../panel-section';

function CalendarEventsCard({ harness }: PanelProps) {
  const { calendars, clock } = harness.platform;
  const { formatters } = harness.services.localization;
  const addMeeting = (delayMs: number) => {
    const startMs = Math.ceil((harness.nowMs + delayMs) / MINUTE_MS) * MINUTE_MS;
    calendars.addEvent({ title: 'Team meeting', calendarId: 'work', startMs });
  };
  const addBirthday = () => {
    const startMs = (toEpochDay(toLocalDateTime(harness.nowMs, clock)) + 1) * DAY_MS;
    calendars.addEvent({ title: 'Birthday', isAllDay: true, startMs });
  };

  return (
    <Card title="The phone's calendar">
      <ChipGroup>
        <Chip icon="plus" label="Meeting in 15 min" onPress={() => addMeeting(15 * MINUTE_MS)} />
        <Chip icon="plus" label="Meeting in 2 h" onPress={() => addMeeting(2 * HOUR_MS)} />
        <Chip icon="plus" label="All day tomorrow" onPress={addBirthday} />
      </ChipGroup>
      {calendars.occurrences.map((event) => {
        const { eventId, calendarId, title, startMs, isAllDay, isDeclined, isCancelled } = event;
        const startText = isAllDay
          ? formatters.formatDate(toLocalDateTime(startMs, createFakeTimeZone('UTC')))
          : formatters.formatDayAndTime(startMs);
        const laterStartMs = startMs + (isAllDay ? DAY_MS : HOUR_MS);
        return (
          <Fragment key={`${eventId}/${startMs}`}>
            <Text variant="label">{`${title} · ${startText} · ${calendarId}`}</Text>
            <ChipGroup>
              <Chip
                label="Postpone"
                onPress={() => calendars.updateEvent(eventId, { startMs: laterStartMs })}
              />
              <Chip
                label="Declined"
                selectionRole="checkbox"
                isSelected={isDeclined}
                onPress={() => calendars.updateEvent(eventId, { isDeclined: !isDeclined })}
              />
              <Chip
                label="Cancelled"
                selectionRole="checkbox"
                isSelected={isCancelled}
                onPress={() => calendars.updateEvent(eventId, { isCancelled: !isCancelled })}
              />
              <Chip label="Delete" onPress={() => calendars.deleteEvent(eventId)} />
            </ChipGroup>
          </Fragment>
        );
      })}
    </Card>
  );
}

function BandAlarmsCard({ harness }: PanelProps) {
  const { band } = harness;
  const { formatters } = harness.services.localization;
  const freeSlotIndex = ALARM_SLOT_INDEXES.find((index) => !band.state.alarms.has(index));
  const deleteAlarm = (slotIndex: number) => {
    band.state.alarms.delete(slotIndex);
    band.performInput({ type: 'reportAlarmEdit' });
  };

  return (
    <Card title="Alarms on the band">
      <ChipGroup>
        <Chip
          icon="plus"
          label="Set one on the band"
          isDisabled={freeSlotIndex === undefined}
          onPress={() => setAlarmOnBand(harness, { slotIndex: freeSlotIndex })}
        />
      </ChipGroup>
      {[...band.state.alarms.values()].map((alarm) => {
        const { slotIndex, hour, weekdayMask, isEnabled } = alarm;
        const days = formatters.formatWeekdayMask(weekdayMask);
        return (
          <Fragment key={slotIndex}>
            <Text variant="label">{`Slot ${slotIndex} · ${formatters.formatTimeOfDay(alarm)} · ${days}`}</Text>
            <ChipGroup>
              <Chip
                label="Enabled"
                selectionRole="checkbox"
                isSelected={isEnabled}
                onPress={() => setAlarmOnBand(harness, { slotIndex, isEnabled: !isEnabled })}
              />
              <Chip
                label="1 h later"
                onPress={() => setAlarmOnBand(harness, { slotIndex, hour: (hour + 1) % 24 })}
              />
              <Chip label="Delete" onPress={() => deleteAlarm(slotIndex)} />
            </ChipGroup>
          </Fragment>
        );
      })}
    </Card>
  );
}

function CalendarSection({ harness }: PanelProps) {
  const { formatters } = harness.services.localization;
  const reminders = [...harness.band.state.reminders.values()];

  return (
    <>
      <CalendarEventsCard harness={harness} />
      <BandAlarmsCard harness={harness} />
      {reminders.length > 0 && (
        <Card title="Reminders on the band">
          {reminders.map(({ slotIndex, scheduledAt, title }) => (
            <Text key={slotIndex} variant="caption">
              {`Slot ${slotIndex} · ${formatters.formatDayAndTime(scheduledAt)} · ${title}`}
            </Text>
          ))}
        </Card>
      )}
    </>
  );
}

export const section: PanelSection = {
  title: 'Calendar',
  icon: 'calendar-outline',
  sortIndex: 50,
  Component: CalendarSection,
};
