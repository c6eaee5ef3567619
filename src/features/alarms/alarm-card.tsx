import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { SECOND_MS } from '../../scheduler/durations';
import { parseTimeOfDay, serializeTimeOfDay } from '../../scheduler/time-of-day';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { TimePicker } from '../../ui/date-time-pickers';
import { Icon } from '../../ui/icon';
import { useSnackbar } from '../../ui/snackbar';
import { StatusPill } from '../../ui/status-pill';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useNowMs } from '../../ui/use-now';
import { WeekdayPicker } from '../../ui/weekday-picker';
import { type Alarm, findNextRingMs } from './alarm';
import type { AlarmStore } from './alarm-store';
import { describeNextRing } from './describe-next-ring';
import { SmartWakeControls } from './smart-wake-controls';
import { TimeFigure } from './time-figure';

interface AlarmCardProps {
  alarm: Alarm;
  alarmStore: AlarmStore;
  bandConnection: BandConnection;
  isExpanded: boolean;
  onExpand: () => void;
  /** Asks to overwrite the other alarm that the band holds in this alarm's slot. */
  onRequestOverwrite: () => void;
}

export const AlarmCard = observer(function AlarmCard(props: AlarmCardProps) {
  const { alarm, alarmStore, bandConnection } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const ringMs = findNextRingMs(alarm, useNowMs(10 * SECOND_MS), formatters.clock);
  const isSupported = bandConnection.hasCapability('alarms');
  const isExpanded = props.isExpanded && isSupported;
  const isMissingOnBand =
    !alarmStore.isSlotSynced(alarm.slotIndex) && alarmStore.syncStatus !== 'syncing';
  const time = formatters.formatTimeOfDay(parseTimeOfDay(alarm.time));
  const updateAlarm = (changes: Partial<Alarm>) => alarmStore.updateAlarm(alarm.slotIndex, changes);

  return (
    <Card>
      <View style={styles.line}>
        <Touchable
          accessibilityHint={isExpanded ? t('alarms.changeTime', { time }) : undefined}
          aria-expanded={isExpanded}
          disabled={!isSupported}
          onPress={() => (isExpanded ? setIsPickerOpen(true) : props.onExpand())}
          style={styles.summary}
        >
          <View style={styles.line}>
            <TimeFigure timeText={time} tone={alarm.isEnabled ? undefined : 'neutral'} />
            <Icon
              name={isExpanded ? 'pencil-outline' : 'chevron-down'}
              size={20}
              color={colors.mutedText}
            />
          </View>
          <Text variant="caption" tone="neutral">
            {isExpanded && alarm.isEnabled
              ? describeNextRing(ringMs, formatters, t)
              : formatters.formatWeekdayMask(alarm.weekdayMask)}
          </Text>
        </Touchable>
        <Switch
          label={t('alarms.switchLabel', { time })}
          isOn={alarm.isEnabled}
          isDisabled={!isSupported && !alarm.isEnabled}
          onChange={(isEnabled) => updateAlarm({ isEnabled })}
        />
      </View>
      {isMissingOnBand && (
        <View style={styles.line}>
          <StatusPill
            label={t(alarm.isEnabled ? 'alarms.notOnBand' : 'alarms.changeNotOnBand')}
            tone="amber"
            hasDot
          />
        </View>
      )}
      {isSupported && alarmStore.isSlotForeign(alarm.slotIndex) && (
        <Button
          label={t('alarms.unreadable.makeRoom')}
          variant="tonal"
          isCompact
          onPress={props.onRequestOverwrite}
        />
      )}
      {isExpanded && (
        <>
          <WeekdayPicker
            weekdayMask={alarm.weekdayMask}
            onChange={(weekdayMask) => updateAlarm({ weekdayMask })}
          />
          <SmartWakeControls
            alarm={alarm}
            ringMs={ringMs}
            hasBandSmartWake={bandConnection.hasCapability('smartWake')}
            onChange={updateAlarm}
          />
          <AlarmActions alarm={alarm} alarmStore={alarmStore} />
        </>
      )}
      <TimePicker
        isVisible={isPickerOpen}
        title={t('alarms.pickTime')}
        value={parseTimeOfDay(alarm.time)}
        onConfirm={(value) => updateAlarm({ time: serializeTimeOfDay(value), isEnabled: true })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
});

function AlarmActions({ alarm, alarmStore }: Pick<AlarmCardProps, 'alarm' | 'alarmStore'>) {
  const { t } = useTranslation();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const buttonProps = { variant: 'text', isCompact: true, style: styles.action } as const;
  const deleteAlarm = () => {
    alarmStore.deleteAlarm(alarm.slotIndex);
    showSnackbar(t('alarms.deleted'), { onUndo: () => alarmStore.addAlarm(alarm) });
  };

  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label={t('common.learnMore')}
        onPress={() => router.navigate('/help/smart-wake')}
      />
      <Button
        {...buttonProps}
        label={t('common.delete')}
        icon="delete-outline"
        tone="red"
        onPress={deleteAlarm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  summary: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -SPACING.smallGap,
    marginTop: -4,
  },
  action: { paddingHorizontal: SPACING.smallGap },
});
