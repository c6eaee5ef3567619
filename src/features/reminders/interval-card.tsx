import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../scheduler/durations';
import type { LocalTime } from '../../scheduler/local-time';
import { parseTimeOfDay, serializeTimeOfDay } from '../../scheduler/time-of-day';
import { DurationCard } from '../../ui/duration-card';
import { PickerFieldGroup, TimeField } from '../../ui/picker-fields';
import { ToggleCard } from '../../ui/toggle-card';
import { INTERVAL_MINUTES_RANGE, type IntervalRule } from './reminder';

const COMMON_INTERVALS_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480, 720];
const DEFAULT_ACTIVE_HOURS = { startTime: '09:00', endTime: '18:00' };

interface IntervalCardProps {
  rule: IntervalRule;
  onChange: (rule: IntervalRule) => void;
}

export function IntervalCard({ rule, onChange }: IntervalCardProps) {
  const { t } = useTranslation();

  return (
    <DurationCard
      label={t('reminders.editor.interval')}
      unitMs={MINUTE_MS}
      stops={COMMON_INTERVALS_MINUTES}
      {...INTERVAL_MINUTES_RANGE}
      value={rule.intervalMinutes}
      onChange={(intervalMinutes) => onChange({ ...rule, intervalMinutes })}
    />
  );
}

export function ActiveHoursCard(props: IntervalCardProps & { hasError: boolean }) {
  const { rule, onChange, hasError } = props;
  const { t } = useTranslation();
  const { activeHours } = rule;

  const toggleHours = (isOn: boolean) =>
    onChange({ ...rule, activeHours: isOn ? DEFAULT_ACTIVE_HOURS : null });
  const changeTime = (field: 'startTime' | 'endTime', time: LocalTime) =>
    onChange({
      ...rule,
      activeHours: activeHours && { ...activeHours, [field]: serializeTimeOfDay(time) },
    });

  return (
    <ToggleCard
      icon="clock-outline"
      tone="amber"
      title={t('reminders.editor.activeHours')}
      isOn={activeHours !== null}
      onChange={toggleHours}
    >
      {activeHours && (
        <PickerFieldGroup errorText={hasError ? t('reminders.editor.activeHoursError') : undefined}>
          <TimeField
            label={t('reminders.editor.activeFrom')}
            value={parseTimeOfDay(activeHours.startTime)}
            onChange={(time) => changeTime('startTime', time)}
          />
          <TimeField
            label={t('reminders.editor.activeUntil')}
            value={parseTimeOfDay(activeHours.endTime)}
            onChange={(time) => changeTime('endTime', time)}
          />
        </PickerFieldGroup>
      )}
    </ToggleCard>
  );
}
