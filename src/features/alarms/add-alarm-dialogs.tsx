import { useTranslation } from 'react-i18next';

import { ALARM_SLOT_COUNT } from '../../band/band-adapter';
import type { LocalTime } from '../../scheduler/local-time';
import { serializeTimeOfDay } from '../../scheduler/time-of-day';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TimePicker } from '../../ui/date-time-pickers';
import { ConfirmSheet, Sheet } from '../../ui/sheet';
import { useSnackbar } from '../../ui/snackbar';
import type { AlarmStore } from './alarm-store';

const DEFAULT_TIME = { hour: 7, minute: 0 };

/** `slotIndex` names the slot on the band that is to be overwritten. */
export type AddAlarmStep =
  | { type: 'limit' }
  | { type: 'confirmOverwrite'; slotIndex: number }
  | { type: 'pickTime'; slotIndex: number | null };

export function getFirstAddStep(alarmStore: AlarmStore): AddAlarmStep {
  if (alarmStore.freeSlotIndexes.length > 0) return { type: 'pickTime', slotIndex: null };
  const slotIndex = alarmStore.unreadableSlotIndexes.at(-1);
  return slotIndex === undefined ? { type: 'limit' } : { type: 'confirmOverwrite', slotIndex };
}

interface AddAlarmDialogsProps {
  alarmStore: AlarmStore;
  step: AddAlarmStep;
  onChangeStep: (step: AddAlarmStep | null) => void;
  onAdded: (slotIndex: number) => void;
}

export function AddAlarmDialogs({ alarmStore, step, onChangeStep, onAdded }: AddAlarmDialogsProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const closeDialog = () => onChangeStep(null);
  const limitTitle = t('alarms.limitTitle', { slotCount: ALARM_SLOT_COUNT });

  const confirmOverwrite = (slotIndex: number) => {
    const blockedAlarm = alarmStore.getAlarm(slotIndex);
    if (blockedAlarm) alarmStore.overwriteSlot(slotIndex, blockedAlarm);
    onChangeStep(blockedAlarm ? null : { type: 'pickTime', slotIndex });
  };
  const addAlarm = (time: LocalTime, overwrittenSlotIndex: number | null) => {
    const fields = { time: serializeTimeOfDay(time) };
    if (overwrittenSlotIndex !== null) alarmStore.overwriteSlot(overwrittenSlotIndex, fields);
    const slotIndex = overwrittenSlotIndex ?? alarmStore.addAlarm(fields);
    // An alarm set on the band may have taken the last slot while the picker was open.
    if (slotIndex === null) showSnackbar(limitTitle);
    else onAdded(slotIndex);
  };

  switch (step.type) {
    case 'limit':
      return (
        <Sheet
          isVisible
          title={limitTitle}
          onClose={closeDialog}
          footer={<Button label={t('common.done')} onPress={closeDialog} />}
        >
          <Banner tone="amber" icon="alarm-multiple" message={t('alarms.limitMessage')} />
        </Sheet>
      );
    case 'confirmOverwrite':
      return (
        <ConfirmSheet
          isVisible
          isDestructive
          title={t('alarms.unreadable.confirmTitle')}
          message={t('alarms.unreadable.confirmMessage', { number: step.slotIndex + 1 })}
          confirmLabel={t('alarms.unreadable.replace')}
          onConfirm={() => confirmOverwrite(step.slotIndex)}
          onClose={closeDialog}
        />
      );
    case 'pickTime':
      return (
        <TimePicker
          isVisible
          title={t('alarms.pickTime')}
          value={DEFAULT_TIME}
          onConfirm={(time) => addAlarm(time, step.slotIndex)}
          onClose={closeDialog}
        />
      );
  }
}
