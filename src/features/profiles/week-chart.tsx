import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { Text } from '../../ui/text';
import { SPACING, type Tone, useTheme } from '../../ui/theme';
import { useNowMs } from '../../ui/use-now';
import type { Profile } from './profile';
import { getProfileAppearance } from './profile-appearance';
import { DAY_MINUTES, toWeekMinute, type WeekSegment } from './week-schedule';

const TRACK_HEIGHT = 18;
const TRACK_GAP = 6;
const MAX_LABEL_SCALE = 1.3;
const AXIS_HOURS = [0, 6, 12, 18, 24];

type ChartSegment = WeekSegment<Pick<Profile, 'iconId'>>;

interface WeekChartProps {
  segments: readonly ChartSegment[];
  /** Drawn as outlines over `segments`. */
  conditionalSegments?: readonly ChartSegment[];
}

function toTrackPercent(minuteCount: number): DimensionValue {
  return `${(100 * minuteCount) / DAY_MINUTES}%`;
}

function isOnWeekday(weekMinute: number, weekdayIndex: number): boolean {
  return Math.floor(weekMinute / DAY_MINUTES) === weekdayIndex;
}

export function useOutlineStyle(tone: Tone) {
  const { foreground, container } = useTheme().tones[tone];
  return [styles.outline, { borderColor: foreground, backgroundColor: container }];
}

function SegmentBar({ segment, isOutlined }: { segment: ChartSegment; isOutlined: boolean }) {
  const { tone } = getProfileAppearance(segment.profile);
  const solidStyle = { backgroundColor: useTheme().tones[tone].foreground };
  const outlineStyle = useOutlineStyle(tone);
  const position = {
    start: toTrackPercent(segment.startMinute % DAY_MINUTES),
    width: toTrackPercent(segment.endMinute - segment.startMinute),
  };
  return <View style={[styles.bar, position, isOutlined ? outlineStyle : solidStyle]} />;
}

/** One track for each day, with a marker at the current time. The text beside it says the same. */
export function WeekChart({ segments, conditionalSegments = [] }: WeekChartProps) {
  const formatters = useFormatters();
  const { colors } = useTheme();
  const nowMinute = toWeekMinute(useNowMs(MINUTE_MS), formatters.clock);
  const markerStyle = {
    start: toTrackPercent(nowMinute % DAY_MINUTES),
    backgroundColor: colors.text,
    borderColor: colors.surface,
  };
  const formatHour = (hour: number) =>
    formatters.uses24HourClock ? String(hour).padStart(2, '0') : String(hour % 12 || 12);
  const renderBars = (bars: readonly ChartSegment[], weekdayIndex: number, isOutlined: boolean) =>
    bars
      .filter(({ profile, startMinute }) => profile && isOnWeekday(startMinute, weekdayIndex))
      .map((bar) => <SegmentBar key={bar.startMinute} segment={bar} isOutlined={isOutlined} />);

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.column}>
        {formatters.weekdayIndexes.map((weekdayIndex) => (
          <ChartLabel key={weekdayIndex} text={formatters.formatWeekday(weekdayIndex, 'short')} />
        ))}
      </View>
      <View style={[styles.column, styles.tracks]}>
        {formatters.weekdayIndexes.map((weekdayIndex) => (
          <View key={weekdayIndex} style={[styles.track, { backgroundColor: colors.raised }]}>
            {renderBars(segments, weekdayIndex, false)}
            {renderBars(conditionalSegments, weekdayIndex, true)}
            {isOnWeekday(nowMinute, weekdayIndex) && <View style={[styles.marker, markerStyle]} />}
          </View>
        ))}
        <View style={styles.axis}>
          {AXIS_HOURS.map((hour) => (
            <ChartLabel key={hour} text={formatHour(hour)} />
          ))}
        </View>
      </View>
    </View>
  );
}

function ChartLabel({ text }: { text: string }) {
  return (
    <View style={styles.label}>
      <Text variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.gap, paddingTop: 4 },
  column: { gap: TRACK_GAP },
  tracks: { flex: 1 },
  track: { height: TRACK_HEIGHT, borderRadius: 6 },
  label: {
    height: TRACK_HEIGHT + TRACK_GAP,
    marginVertical: -TRACK_GAP / 2,
    justifyContent: 'center',
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 3, borderRadius: 6 },
  outline: { borderWidth: 1.5, borderStyle: 'dashed' },
  marker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 8,
    marginStart: -4,
    borderWidth: 2,
    borderRadius: 4,
  },
});
