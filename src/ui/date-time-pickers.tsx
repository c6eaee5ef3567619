import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Calendar,
  en,
  registerTranslation,
  TimePicker as TimeDial,
} from 'react-native-paper-dates';

import { useFormatters } from '../i18n/formatters-context';
import type { LocalDate, LocalTime } from '../scheduler/local-time';
import { Button } from './button';
import { IconButton } from './icon-button';
import { Sheet } from './sheet';
import { RADII, SPACING, useTheme } from './theme';
import { TypedTimeFields } from './typed-time-fields';

const SELECTABLE_YEAR_RANGE = 20;
// The hour is left of the minute, and the dial runs clockwise, in every language.
const DIAL_STYLE = { direction: 'ltr', alignItems: 'center' } as const;

interface PickerProps<Value> {
  isVisible: boolean;
  title: string;
  value: Value;
  /** Called before `onClose`. */
  onConfirm: (value: Value) => void;
  onClose: () => void;
}

/** The picker library reads its labels from a registry that is keyed by locale. */
function usePickerLocale(): string {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  registerTranslation(locale, {
    // The other labels belong to components that the app does not use.
    ...en,
    previous: t('common.picker.previous'),
    next: t('common.picker.next'),
  });
  return locale;
}

export function TimePicker(props: PickerProps<LocalTime>) {
  return props.isVisible ? <TimeSheet {...props} /> : null;
}

export function DatePicker(props: PickerProps<LocalDate>) {
  return props.isVisible ? <DateSheet {...props} /> : null;
}

function TimeSheet(props: PickerProps<LocalTime>) {
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatters();
  const locale = usePickerLocale();
  const [time, setTime] = useState<LocalTime | null>(props.value);
  const validTime = time ?? props.value;
  const [focusedUnit, setFocusedUnit] = useState<'hours' | 'minutes'>('hours');
  const [isTyping, setIsTyping] = useState(false);
  const inputModeButton = (
    <IconButton
      icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
      label={t(isTyping ? 'common.picker.pickTime' : 'common.picker.typeTime')}
      onPress={() => {
        Keyboard.dismiss();
        setTime(validTime);
        setIsTyping(!isTyping);
      }}
    />
  );

  return (
    <PickerSheet {...props} value={time} accessory={inputModeButton}>
      <View style={DIAL_STYLE}>
        {isTyping ? (
          <TypedTimeFields initialTime={validTime} onChange={setTime} />
        ) : (
          <TimeDial
            locale={locale}
            use24HourClock={uses24HourClock}
            inputType="picker"
            focused={focusedUnit}
            hours={validTime.hour}
            minutes={validTime.minute}
            onFocusInput={setFocusedUnit}
            onChange={({ hours, minutes, focused }) => {
              setTime({ hour: hours % 24, minute: minutes });
              if (focused) setFocusedUnit(focused);
            }}
          />
        )}
      </View>
    </PickerSheet>
  );
}

function DateSheet(props: PickerProps<LocalDate>) {
  const { year, month, day } = props.value;
  const { weekdayIndexes } = useFormatters();
  const locale = usePickerLocale();
  const backgroundColor = useTheme().colors.surface;
  const [date, setDate] = useState(new Date(year, month - 1, day));
  const localDate = { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };

  return (
    <PickerSheet {...props} value={localDate}>
      <View testID="calendar" style={[styles.calendar, { backgroundColor }]}>
        <Calendar
          mode="single"
          locale={locale}
          startWeekOnMonday={weekdayIndexes[0] === 0}
          startYear={year - SELECTABLE_YEAR_RANGE}
          endYear={year + SELECTABLE_YEAR_RANGE}
          date={date}
          onChange={(selection) => setDate(selection.date ?? date)}
        />
      </View>
    </PickerSheet>
  );
}

interface PickerSheetProps<Value> extends Omit<PickerProps<Value>, 'value'> {
  /** Null while the input is invalid. */
  value: Value | null;
  accessory?: ReactNode;
  children: ReactNode;
}

function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  const { title, value, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const confirmValue = () => {
    if (value === null) return;
    onConfirm(value);
    onClose();
  };
  const footer = (
    <View style={styles.footer}>
      {props.accessory}
      <View style={styles.buttons}>
        <Button label={t('common.cancel')} variant="text" onPress={onClose} style={styles.button} />
        <Button
          label={t('common.done')}
          isDisabled={value === null}
          onPress={confirmValue}
          style={styles.button}
        />
      </View>
    </View>
  );

  return (
    <Sheet isVisible isScrollable={false} title={title} footer={footer} onClose={onClose}>
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: {
    // Fits a month that spans six weeks.
    height: 440,
    flexShrink: 1,
    marginHorizontal: SPACING.screenMargin,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.smallGap },
  buttons: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.smallGap,
  },
  button: { flexGrow: 1 },
});
