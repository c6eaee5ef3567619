import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseTimeOfDay, serializeTimeOfDay } from '../../scheduler/time-of-day';
import { Card } from '../../ui/card';
import { PickerFieldGroup, TimeField } from '../../ui/picker-fields';
import { RowGroup, ToggleRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { ToggleCard } from '../../ui/toggle-card';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { type Profile, profileSchema } from './profile';
import type { ProfileFormControl } from './profile-form';
import { WeekChart } from './week-chart';
import { listWeekSegments } from './week-schedule';

const DEFAULT_TIME_RANGE = { startTime: '09:00', endTime: '17:00' };

/** The enabled switch, the days, and the hours with a preview of the week. */
export function ScheduleFields({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation();
  const enabledField = useController({ control, name: 'isEnabled' }).field;
  const daysField = useController({ control, name: 'weekdayMask' }).field;
  const timeRangeField = useController({ control, name: 'timeRange' }).field;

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
        <WeekdayPicker weekdayMask={daysField.value} onChange={daysField.onChange} />
        {!profileSchema.shape.weekdayMask.safeParse(daysField.value).success && (
          <Text variant="caption" tone="red" aria-live="polite">
            {t('profiles.editor.daysError')}
          </Text>
        )}
      </Card>
      <ToggleCard
        icon="clock-outline"
        tone="amber"
        title={t('profiles.editor.hours')}
        isOn={timeRangeField.value !== null}
        onChange={(isOn) => timeRangeField.onChange(isOn ? DEFAULT_TIME_RANGE : null)}
      >
        <TimeRangeFields control={control} />
      </ToggleCard>
    </>
  );
}

function TimeRangeFields({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation();
  const { value: timeRange, onChange } = useController({ control, name: 'timeRange' }).field;
  const [iconId, weekdayMask] = useWatch({ control, name: ['iconId', 'weekdayMask'] });
  if (!timeRange) return null;

  const isValid = profileSchema.shape.timeRange.safeParse(timeRange).success;
  const endsNextDay = timeRange.endTime < timeRange.startTime;

  return (
    <>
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
      {isValid && <WeekPreview iconId={iconId} weekdayMask={weekdayMask} timeRange={timeRange} />}
    </>
  );
}

const WeekPreview = memo(function WeekPreview(
  profile: Pick<Profile, 'iconId' | 'weekdayMask' | 'timeRange'>,
) {
  return <WeekChart segments={listWeekSegments([profile])} />;
});
