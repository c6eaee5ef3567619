import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DatePickerModal, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { useFormatters } from '../i18n/formatters-context';
import type { LocalDate, LocalTime } from '../scheduler/local-time';

interface PickerProps<Value> {
  isVisible: boolean;
  title: string;
  value: Value;
  /** Called before `onClose`. */
  onConfirm: (value: Value) => void;
  onClose: () => void;
}

/** The picker library reads its labels from a registry that is keyed by locale. */
function usePickerLocale(title: string): string {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const getUnavailableText = () => t('common.picker.unavailable');
  registerTranslation(locale, {
    save: t('common.done'),
    selectSingle: title,
    selectMultiple: title,
    selectRange: title,
    notAccordingToDateFormat: (pattern) => t('common.picker.wrongFormat', { pattern }),
    mustBeHigherThan: getUnavailableText,
    mustBeLowerThan: getUnavailableText,
    mustBeBetween: getUnavailableText,
    dateIsDisabled: getUnavailableText(),
    previous: t('common.picker.previous'),
    next: t('common.picker.next'),
    typeInDate: t('common.picker.typeDate'),
    pickDateFromCalendar: t('common.picker.pickDate'),
    close: t('common.close'),
    hour: t('common.picker.hour'),
    minute: t('common.picker.minute'),
  });
  return locale;
}

export function TimePicker(props: PickerProps<LocalTime>) {
  const { isVisible, title, value, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { uses24HourClock } = useFormatters();
  const locale = usePickerLocale(title);
  if (!isVisible) return null;

  return (
    // The hour is left of the minute, and the dial runs clockwise, in every language.
    <View style={{ position: 'absolute', direction: 'ltr' }}>
      <TimePickerModal
        visible
        locale={locale}
        label={title}
        cancelLabel={t('common.cancel')}
        confirmLabel={t('common.done')}
        use24HourClock={uses24HourClock}
        hours={value.hour}
        minutes={value.minute}
        onDismiss={onClose}
        onConfirm={({ hours, minutes }) => {
          onConfirm({ hour: hours % 24, minute: minutes });
          onClose();
        }}
      />
    </View>
  );
}

export function DatePicker(props: PickerProps<LocalDate>) {
  const { isVisible, title, value, onConfirm, onClose } = props;
  const { weekdayIndexes } = useFormatters();
  const locale = usePickerLocale(title);
  if (!isVisible) return null;

  return (
    <DatePickerModal
      visible
      mode="single"
      locale={locale}
      label={title}
      startWeekOnMonday={weekdayIndexes[0] === 0}
      date={new Date(value.year, value.month - 1, value.day)}
      onDismiss={onClose}
      onConfirm={({ date }) => {
        if (date) {
          onConfirm({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
        }
        onClose();
      }}
    />
  );
}
