import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/formatters-context';
import type { LocalTime } from '../scheduler/local-time';
import { ChoiceChips } from './chip';
import {
  getHourRange,
  type IntegerRange,
  MINUTE_RANGE,
  parseTimeUnit,
  parseTypedTime,
  toTypedTime,
  type TypedTime,
} from './parse-typed-time';
import { TextField } from './text-field';
import { SPACING, TEXT_STYLES } from './theme';

interface TypedTimeFieldsProps {
  initialTime: LocalTime;
  /** Receives null while a field is empty or out of range. */
  onChange: (time: LocalTime | null) => void;
}

export function TypedTimeFields({ initialTime, onChange }: TypedTimeFieldsProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatters();
  const [typedTime, setTypedTime] = useState(toTypedTime(initialTime, uses24HourClock));
  const updateTypedTime = (changes: Partial<TypedTime>) => {
    const nextTypedTime = { ...typedTime, ...changes };
    setTypedTime(nextTypedTime);
    onChange(parseTypedTime(nextTypedTime));
  };

  return (
    <>
      <View style={styles.fields}>
        <TimeUnitField
          autoFocus
          label={t('common.picker.hour')}
          range={getHourRange(typedTime.period)}
          value={typedTime.hourText}
          onChangeText={(hourText) => updateTypedTime({ hourText })}
        />
        <TimeUnitField
          label={t('common.picker.minute')}
          range={MINUTE_RANGE}
          value={typedTime.minuteText}
          onChangeText={(minuteText) => updateTypedTime({ minuteText })}
        />
      </View>
      {typedTime.period !== null && (
        <ChoiceChips<TypedTime['period']>
          label={t('common.picker.period')}
          options={[
            { value: 'am', label: t('common.picker.am') },
            { value: 'pm', label: t('common.picker.pm') },
          ]}
          value={typedTime.period}
          onChange={(period) => updateTypedTime({ period })}
        />
      )}
    </>
  );
}

interface TimeUnitFieldProps {
  label: string;
  range: IntegerRange;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

function TimeUnitField({ range, ...fieldProps }: TimeUnitFieldProps) {
  const { t } = useTranslation();
  const isValid = parseTimeUnit(fieldProps.value, range) !== null;

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        selectTextOnFocus
        keyboardType="number-pad"
        maxLength={2}
        maxFontSizeMultiplier={1.3}
        errorText={isValid ? undefined : t('common.picker.outOfRange', { ...range })}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.gap, paddingBottom: SPACING.smallGap },
  field: { width: 136 },
  input: { ...TEXT_STYLES.figure, textAlign: 'center' },
});
