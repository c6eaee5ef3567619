import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import type { LocalTime } from '../../scheduler/local-time';
import { parseTimeOfDay, serializeTimeOfDay } from '../../scheduler/time-of-day';
import { Card } from '../../ui/card';
import { PickerFieldGroup, TimeField } from '../../ui/picker-fields';
import { Slider } from '../../ui/slider';
import { Stepper } from '../../ui/stepper';
import { Switch } from '../../ui/switch';
import { INTERVAL_MINUTES_RANGE, type IntervalRule } from './reminder';

/** The slider's stops. The stepper reaches every value between them. */
const COMMON_INTERVALS_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 360, 480, 720];
const DEFAULT_ACTIVE_HOURS = { startTime: '09:00', endTime: '18:00' };

interface IntervalCardProps {
  rule: IntervalRule;
  onChange: (rule: IntervalRule) => void;
}

export function IntervalCard({ rule, onChange }: IntervalCardProps) {
  const { t } = useTranslation();
  const label = t('reminders.editor.interval');
  const valueText = useFormatters().formatDuration(rule.intervalMinutes * MINUTE_MS);
  const changeInterval = (intervalMinutes = rule.intervalMinutes) =>
    onChange({ ...rule, intervalMinutes });

  return (
    <Card
      title={label}
      accessory={
        <Stepper
          label={label}
          valueText={valueText}
          value={rule.intervalMinutes}
          {...INTERVAL_MINUTES_RANGE}
          onChange={changeInterval}
        />
      }
    >
      <Slider
        isHeaderHidden
        label={label}
        valueText={valueText}
        value={COMMON_INTERVALS_MINUTES.findIndex((minutes) => minutes >= rule.intervalMinutes)}
        min={0}
        max={COMMON_INTERVALS_MINUTES.length - 1}
        onChange={(index) => changeInterval(COMMON_INTERVALS_MINUTES[index])}
      />
    </Card>
  );
}

export function ActiveHoursCard(props: IntervalCardProps & { hasError: boolean }) {
  const { rule, onChange, hasError } = props;
  const { t } = useTranslation();
  const { activeHours } = rule;
  const label = t('reminders.editor.activeHours');
  const toggleHours = (isOn: boolean) =>
    onChange({ ...rule, activeHours: isOn ? DEFAULT_ACTIVE_HOURS : null });
  const changeTime = (field: 'startTime' | 'endTime', time: LocalTime) =>
    onChange({
      ...rule,
      activeHours: activeHours && { ...activeHours, [field]: serializeTimeOfDay(time) },
    });

  return (
    <Card
      title={label}
      accessory={<Switch label={label} isOn={activeHours !== null} onChange={toggleHours} />}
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
    </Card>
  );
}
