import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/scheduler/durations';
import { toLocalDateTime } from '../../../src/scheduler/local-time';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup, ChoiceChips } from '../../../src/ui/chip';
import { Text } from '../../../src/ui/text';
import type { PanelProps, PanelSection } from '../panel-section';

const DURATIONS_MS = [MINUTE_MS / 2, MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, DAY_MS];
const JUMPS_MS = [-DAY_MS, -HOUR_MS, HOUR_MS, DAY_MS];

const TIME_ZONE_OPTIONS = [
  { value: 'America/New_York', label: 'New York' },
  { value: 'Europe/Berlin', label: 'Berlin' },
  { value: 'Asia/Kolkata', label: 'Kolkata' },
  { value: 'Australia/Lord_Howe', label: 'Lord Howe' },
];

function ClockSection({ harness }: PanelProps) {
  const { clock } = harness.platform;
  const { formatters } = harness.services.localization;

  return (
    <>
      <Card title={formatters.formatDate(toLocalDateTime(harness.nowMs, clock))}>
        <Text variant="figure">{formatters.formatTime(harness.nowMs)}</Text>
        <ChoiceChips
          label="Time zone"
          options={TIME_ZONE_OPTIONS}
          value={clock.getTimeZoneId()}
          onChange={(timeZoneId) => clock.setTimeZone(timeZoneId)}
        />
      </Card>
      <Card title="Let time pass">
        <ChipGroup>
          {DURATIONS_MS.map((durationMs) => (
            <Chip
              key={durationMs}
              icon="fast-forward"
              label={formatters.formatDuration(durationMs)}
              onPress={() => void harness.advanceClock(durationMs)}
            />
          ))}
        </ChipGroup>
      </Card>
      <Card title="Set the phone's clock">
        <ChipGroup>
          {JUMPS_MS.map((jumpMs) => (
            <Chip
              key={jumpMs}
              label={`${jumpMs < 0 ? '−' : '+'}${formatters.formatDuration(Math.abs(jumpMs))}`}
              onPress={() => clock.setSystemTime(harness.nowMs + jumpMs)}
            />
          ))}
        </ChipGroup>
      </Card>
    </>
  );
}

export const section: PanelSection = {
  title: 'Clock',
  icon: 'clock-outline',
  sortIndex: 40,
  Component: ClockSection,
};
