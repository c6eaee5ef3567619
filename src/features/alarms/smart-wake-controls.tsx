import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { ToggleRow } from '../../ui/row';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { type Alarm, MAX_SMART_WINDOW_MINUTES } from './alarm';

interface SmartWakeControlsProps {
  alarm: Alarm;
  ringMs: number;
  hasBandSmartWake: boolean;
  onChange: (changes: Partial<Alarm>) => void;
}

export function SmartWakeControls(props: SmartWakeControlsProps) {
  const { alarm, ringMs, hasBandSmartWake, onChange } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasWindow = alarm.smartWindowMinutes > 0;
  const startTime = formatters.formatTime(ringMs - alarm.smartWindowMinutes * MINUTE_MS);
  const endTime = formatters.formatTime(ringMs);

  return (
    <View>
      {!(hasBandSmartWake && alarm.usesBandSmartWake) && (
        <>
          <Slider
            label={t('alarms.smartWake.label')}
            valueText={
              hasWindow ? t('alarms.smartWake.window', { startTime, endTime }) : t('alarms.off')
            }
            value={alarm.smartWindowMinutes}
            min={0}
            max={MAX_SMART_WINDOW_MINUTES}
            step={5}
            onChange={(smartWindowMinutes) => onChange({ smartWindowMinutes })}
          />
          {hasWindow && (
            <Text variant="caption" tone="neutral">
              {t('alarms.smartWake.explanation', { time: endTime })}
            </Text>
          )}
        </>
      )}
      {hasBandSmartWake && (
        <View style={styles.fullWidthRow}>
          <ToggleRow
            title={t('alarms.smartWake.useBand')}
            subtitle={t('alarms.smartWake.useBandCaption')}
            isOn={alarm.usesBandSmartWake}
            onChange={(usesBandSmartWake) => onChange({ usesBandSmartWake })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidthRow: { marginHorizontal: -SPACING.screenMargin, marginBottom: -SPACING.smallGap },
});
