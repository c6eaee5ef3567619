import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseTimeOfDay, serializeTimeOfDay } from '../../scheduler/time-of-day';
import { Card } from '../../ui/card';
import { PickerFieldGroup, TimeField } from '../../ui/picker-fields';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { type Profile, profileSchema } from './profile';
import type { ProfileFormControl } from './profile-form';
import { WeekChart } from './week-chart';
import { listWeekSegments } from './week-schedule';

const DEFAULT_TIME_RANGE = { startTime: '09:00', endTime: '17:00' };

/** The enabled switch, the days with a preview of the week, and the hours. */
export function ScheduleFields({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation();
  const enabledField = useController({ control, name: 'isEnabled' }).field;
  const daysField = useController({ control, name: 'weekdayMask' }).field;
  const hoursField = useController({ control, name: 'timeRange' }).field;
  const iconId = useWatch({ control, name: 'iconId' });
  const weekdayMask = daysField.value;
  const timeRange = hoursField.value;
  const isRangeValid = profileSchema.shape.timeRange.safeParse(timeRange).success;
  const segments = useMemo(
    () => listWeekSegments([{ iconId, weekdayMask, timeRange }]),
    [iconId, weekdayMask, timeRange],
  );

  return (
    <>
      <RowGroup>
        <ToggleRow
          title={t('profiles.editor.enabled')}
          subtitle={t(`profiles.editor.${enabledField.value ? 'enabled' : 'disabled'}Caption`)}
          isOn={enabledField.value}
          onChange={enabledField.onChange}
        />
      </RowGroup>
      <Card title={t('profiles.editor.days')}>
        <WeekdayPicker weekdayMask={weekdayMask} onChange={daysField.onChange} />
        {!profileSchema.shape.weekdayMask.safeParse(weekdayMask).success && (
          <Text variant="caption" tone="red" aria-live="polite">
            {t('profiles.editor.daysError')}
          </Text>
        )}
        <WeekChart segments={isRangeValid ? segments : []} />
      </Card>
      <HoursCard timeRange={timeRange} isValid={isRangeValid} onChange={hoursField.onChange} />
    </>
  );
}

interface HoursCardProps {
  timeRange: Profile['timeRange'];
  isValid: boolean;
  onChange: (timeRange: Profile['timeRange']) => void;
}

function HoursCard({ timeRange, isValid, onChange }: HoursCardProps) {
  const { t } = useTranslation();
  const label = t('profiles.editor.hours');
  const toggleHours = (isOn: boolean) => onChange(isOn ? DEFAULT_TIME_RANGE : null);
  const endsNextDay = timeRange !== null && timeRange.endTime < timeRange.startTime;

  return (
    <Card
      title={label}
      accessory={<Switch label={label} isOn={timeRange !== null} onChange={toggleHours} />}
    >
      {timeRange && (
        <PickerFieldGroup errorText={isValid ? undefined : t('profiles.editor.hoursError')}>
          <TimeField
            label={t('profiles.editor.from')}
            value={parseTimeOfDay(timeRange.startTime)}
            onChange={(time) => onChange({ ...timeRange, startTime: serializeTimeOfDay(time) })}
          />
          <TimeField
            label={t(endsNextDay ? 'profiles.editor.untilNextDay' : 'profiles.editor.until')}
            value={parseTimeOfDay(timeRange.endTime)}
            onChange={(time) => onChange({ ...timeRange, endTime: serializeTimeOfDay(time) })}
          />
        </PickerFieldGroup>
      )}
    </Card>
  );
}
