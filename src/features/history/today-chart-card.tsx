import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { type Tone, useTheme } from '../../ui/theme';
import type { HistoryItem } from './entry-status';
import { countByHour, countByStatus, type StatusCounts } from './history-statistics';

const CHART_HEIGHT = 72;
const EMPTY_BAR_HEIGHT = 3;

// Keeps the first few notifications of a day from filling the chart's height.
const MIN_SCALE_COUNT = 6;

interface TodayChartCardProps {
  todayItems: readonly HistoryItem[];
  isRelayMode: boolean;
}

function sumCounts({ sent, muted, failed }: StatusCounts): number {
  return sent + muted + failed;
}

/** Today's totals, above one stacked bar for each hour. */
export function TodayChartCard({ todayItems, isRelayMode }: TodayChartCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const totals = countByStatus(todayItems);
  const hourlyCounts = countByHour(todayItems, formatters.clock);
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...hourlyCounts.map(sumCounts));
  const axisLabels = formatters.uses24HourClock
    ? ['00', '06', '12', '18', '24']
    : [0, 12, 0].map((hour) => formatters.formatTimeOfDay({ hour, minute: 0 }));

  return (
    <Card>
      <View style={styles.totals}>
        <Total
          count={totals.sent}
          label={t(isRelayMode ? 'history.relayedToday' : 'history.sentToday', {
            count: totals.sent,
          })}
          tone="primary"
        />
        <Total
          count={totals.muted}
          label={t('history.silenced', { count: totals.muted })}
          tone="neutral"
        />
        {totals.failed > 0 && (
          <Total
            count={totals.failed}
            label={t('history.failed', { count: totals.failed })}
            tone="red"
          />
        )}
      </View>
      <View aria-hidden style={styles.bars}>
        {hourlyCounts.map((counts, hour) => (
          <HourBar key={hour} counts={counts} scaleCount={scaleCount} />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {axisLabels.map((label, index) => (
          <Text key={index} variant="caption" tone="neutral" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

function Total({ count, label, tone }: { count: number; label: string; tone: Tone }) {
  return (
    <View accessible>
      <Text variant="figure" tone={tone}>
        {count}
      </Text>
      <Text variant="caption" tone="neutral">
        {label}
      </Text>
    </View>
  );
}

function HourBar({ counts, scaleCount }: { counts: StatusCounts; scaleCount: number }) {
  const { colors, tones } = useTheme();
  const fraction = sumCounts(counts) / scaleCount;
  const height = EMPTY_BAR_HEIGHT + fraction * (CHART_HEIGHT - EMPTY_BAR_HEIGHT);

  return (
    <View style={[styles.bar, { height, backgroundColor: colors.raised }]}>
      <View style={{ flex: counts.muted, backgroundColor: colors.mutedText, opacity: 0.3 }} />
      <View style={{ flex: counts.failed, backgroundColor: tones.red.foreground }} />
      <View style={{ flex: counts.sent, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 28 },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  bar: { flex: 1, borderRadius: 4, overflow: 'hidden' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -4 },
});
