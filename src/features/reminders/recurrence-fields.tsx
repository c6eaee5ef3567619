import { useTranslation } from 'react-i18next';

import { getWeekdayIndex } from '../../scheduler/local-time';
import { toggleWeekday } from '../../scheduler/weekdays';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { DateField, PickerFieldGroup, TimeField } from '../../ui/picker-fields';
import { Text } from '../../ui/text';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { ActiveHoursCard, IntervalCard } from './interval-card';
import type { Recurrence } from './recurrence';
import type { RepeatRule } from './reminder';

const REPEAT_TYPES = ['none', 'daily', 'weekly', 'monthly', 'interval'] as const;
const SHORTEST_MONTH_DAY_COUNT = 28;

interface RecurrenceFieldsProps extends Recurrence {
  isInPast: boolean;
  isRuleInvalid: boolean;
  onChangeScheduledAt: (scheduledAt: Recurrence['scheduledAt']) => void;
  onChangeRule: (repeatRule: RepeatRule) => void;
}

function createRule(type: RepeatRule['type'], scheduledAt: Recurrence['scheduledAt']): RepeatRule {
  if (type === 'weekly')
    return { type, weekdayMask: toggleWeekday(0, getWeekdayIndex(scheduledAt)) };
  if (type === 'interval') return { type, intervalMinutes: 60, activeHours: null };
  return { type };
}

export function RecurrenceFields(props: RecurrenceFieldsProps) {
  const { scheduledAt, repeatRule, isInPast, isRuleInvalid, onChangeRule } = props;
  const { t } = useTranslation();
  const { type } = repeatRule;
  const hasActiveHours = type === 'interval' && repeatRule.activeHours !== null;
  const changeStart = (changes: Partial<Recurrence['scheduledAt']>) =>
    props.onChangeScheduledAt({ ...scheduledAt, ...changes });
  const changeType = (nextType: RepeatRule['type']) => {
    if (nextType !== type) onChangeRule(createRule(nextType, scheduledAt));
  };

  return (
    <>
      <Card title={t('reminders.editor.when')}>
        <PickerFieldGroup errorText={isInPast ? t('reminders.editor.pastError') : undefined}>
          <DateField
            label={t(type === 'none' ? 'reminders.editor.date' : 'reminders.editor.startDate')}
            value={scheduledAt}
            onChange={changeStart}
          />
          {!hasActiveHours && (
            <TimeField
              label={t('reminders.editor.time')}
              value={scheduledAt}
              onChange={changeStart}
            />
          )}
        </PickerFieldGroup>
        <ChoiceChips
          label={t('reminders.editor.repeat')}
          options={REPEAT_TYPES.map((value) => ({
            value,
            label: t(`reminders.editor.repeatTypes.${value}`),
          }))}
          value={type}
          onChange={changeType}
        />
        {type === 'weekly' && (
          <WeekdayPicker
            weekdayMask={repeatRule.weekdayMask}
            onChange={(weekdayMask) => onChangeRule({ type, weekdayMask })}
          />
        )}
        {type === 'weekly' && isRuleInvalid && (
          <Text variant="caption" tone="red" aria-live="polite">
            {t('reminders.editor.weekdaysError')}
          </Text>
        )}
        {type === 'monthly' && scheduledAt.day > SHORTEST_MONTH_DAY_COUNT && (
          <Text variant="caption" tone="neutral">
            {t('reminders.editor.monthEndHint')}
          </Text>
        )}
      </Card>
      {type === 'interval' && (
        <>
          <IntervalCard rule={repeatRule} onChange={onChangeRule} />
          <ActiveHoursCard rule={repeatRule} hasError={isRuleInvalid} onChange={onChangeRule} />
        </>
      )}
    </>
  );
}
