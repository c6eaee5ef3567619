import { memo } from 'react';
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

/** The enabled switch, the days, and the hours with a preview of the week. */
export function ScheduleFields({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation();
  const enabledField = useController({ control, name: 'isEnabled' }).field;
  const daysField = useController({ control, name: 'weekdayMask' }).field;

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
      <HoursCard control={control} />
    </>
  );
}

function HoursCard({ control }: { control: ProfileFormControl }) {
  const { t } = useTranslation();
  const { value: timeRange, onChange } = useController({ control, name: 'timeRange' }).field;
  const [iconId, weekdayMask] = useWatch({ control, name: ['iconId', 'weekdayMask'] });
  const title = t('profiles.editor.hours');
  const toggleHours = (isOn: boolean) => onChange(isOn ? DEFAULT_TIME_RANGE : null);
  const toggle = <Switch label={title} isOn={timeRange !== null} onChange={toggleHours} />;
  if (!timeRange) return <Card title={title} accessory={toggle} />;

  const isValid = profileSchema.shape.timeRange.safeParse(timeRange).success;
  const endsNextDay = timeRange.endTime < timeRange.startTime;

  return (
    <Card title={title} accessory={toggle}>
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
    </Card>
  );
}

const WeekPreview = memo(function WeekPreview(
  profile: Pick<Profile, 'iconId' | 'weekdayMask' | 'timeRange'>,
) {
  return <WeekChart segments={listWeekSegments([profile])} />;
});
