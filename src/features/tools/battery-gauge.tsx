import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhoneStatus } from '../../platform/phone-status';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADII, type Tone, useTheme } from '../../ui/theme';

const MARKER_ICON_SIZE = 18;

interface BatteryGaugeProps {
  phoneStatus: PhoneStatus;
  markers: readonly { percent: number; tone: Tone }[];
}

/** The first item of a RowGroup: the phone's battery, with a bell at each level that alerts. */
export function BatteryGauge({ phoneStatus, markers }: BatteryGaugeProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const levelPercent = useSyncExternalStore(
    (onChange) => phoneStatus.batteryChanges.subscribe(onChange),
    () => phoneStatus.getBatteryStatus().percent,
  );
  const level = <Text variant="screenTitle">{t('common.percent', { value: levelPercent })}</Text>;

  return (
    <Card title={t('tools.phoneBattery.title')} accessory={level} style={styles.card}>
      <View aria-hidden style={styles.battery}>
        <View style={[styles.body, { borderColor: colors.mutedText }]}>
          <View style={styles.track}>
            <View
              style={[
                styles.level,
                { width: `${levelPercent}%`, backgroundColor: tones.primary.container },
              ]}
            />
            {markers.map(({ percent, tone }) => (
              <View key={tone} style={[styles.marker, { start: `${percent}%` }]}>
                <Icon name="bell" size={MARKER_ICON_SIZE} color={tones[tone].foreground} />
                <View style={[styles.markerLine, { backgroundColor: tones[tone].foreground }]} />
              </View>
            ))}
          </View>
        </View>
        <View style={[styles.terminal, { backgroundColor: colors.mutedText }]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.row },
  battery: { flexDirection: 'row', alignItems: 'center', gap: 3, paddingTop: MARKER_ICON_SIZE },
  body: { flex: 1, borderWidth: 2, borderRadius: RADII.field, padding: 4 },
  track: { height: 36, flexDirection: 'row' },
  level: { borderRadius: 10 },
  marker: {
    position: 'absolute',
    top: -MARKER_ICON_SIZE - 8,
    bottom: 0,
    width: MARKER_ICON_SIZE,
    marginStart: -MARKER_ICON_SIZE / 2,
    alignItems: 'center',
    gap: 8,
  },
  markerLine: { flex: 1, width: 3, borderRadius: 2 },
  terminal: { width: 5, height: 18, borderTopEndRadius: 4, borderBottomEndRadius: 4 },
});
