import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { parseTimeOfDay } from '../../scheduler/time-of-day';
import { Row, RowGroup } from '../../ui/row';
import { Text } from '../../ui/text';
import { VibrationBars } from '../../ui/vibration-bars';
import type { WakeUpStore } from './wake-up-store';

const ILLUSTRATION_PATTERN = [100, 160, 220, 160, 380, 160, 600];

export const WakeUpRow = observer(function WakeUpRow(props: { wakeUpStore: WakeUpStore }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const { isEnabled, time, weekdayMask } = props.wakeUpStore.settings;
  const summary = t('alarms.wakeUp.summary', {
    time: formatters.formatTimeOfDay(parseTimeOfDay(time)),
    days: formatters.formatWeekdayMask(weekdayMask),
  });

  return (
    <RowGroup>
      <Row
        icon="weather-sunset-up"
        tone="amber"
        title={t('alarms.wakeUp.title')}
        subtitle={
          <View style={styles.subtitle}>
            <VibrationBars
              pattern={ILLUSTRATION_PATTERN}
              tone={isEnabled ? 'primary' : 'neutral'}
            />
            <Text variant="caption" tone="neutral">
              {isEnabled ? summary : t('alarms.off')}
            </Text>
          </View>
        }
        onPress={() => router.navigate('/wake-up')}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, paddingTop: 2 },
});
