import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/formatters-context';
import type { LocalDate, LocalTime } from '../scheduler/local-time';
import { DatePicker, TimePicker } from './date-time-pickers';
import { Text } from './text';
import { RADII, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

interface PickerFieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

function FieldTile(props: { label: string; valueText: string; onPress: () => void }) {
  const backgroundColor = useTheme().colors.raised;

  return (
    <Touchable onPress={props.onPress} style={[styles.tile, { backgroundColor }]}>
      <Text variant="caption" tone="neutral">
        {props.label}
      </Text>
      <Text variant="screenTitle">{props.valueText}</Text>
    </Touchable>
  );
}

export function TimeField({ label, value, onChange }: PickerFieldProps<LocalTime>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = useFormatters().formatTimeOfDay(value);
  const pickerProps = { isVisible: isOpen, title: label, onClose: () => setIsOpen(false) };

  return (
    <>
      <FieldTile label={label} valueText={valueText} onPress={() => setIsOpen(true)} />
      <TimePicker {...pickerProps} value={value} onConfirm={onChange} />
    </>
  );
}

export function DateField({ label, value, onChange }: PickerFieldProps<LocalDate>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = useFormatters().formatDate(value);
  const pickerProps = { isVisible: isOpen, title: label, onClose: () => setIsOpen(false) };

  return (
    <>
      <FieldTile label={label} valueText={valueText} onPress={() => setIsOpen(true)} />
      <DatePicker {...pickerProps} value={value} onConfirm={onChange} />
    </>
  );
}

/** Lays picker fields out side by side, with their shared error below. */
export function PickerFieldGroup(props: { errorText?: string; children: ReactNode }) {
  return (
    <>
      <View style={styles.group}>{props.children}</View>
      {props.errorText !== undefined && (
        <Text variant="caption" tone="red" aria-live="polite">
          {props.errorText}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: RADII.field,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
