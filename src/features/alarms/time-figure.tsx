import { Text } from '../../ui/text';
import { TEXT_STYLES, type Tone } from '../../ui/theme';

const HOUR_AND_MINUTE_PATTERN = /(\d+\D\d+)/;
// On Android, a nested text's line height applies to its whole line.
const DAY_PERIOD_STYLE = { lineHeight: TEXT_STYLES.figure.lineHeight };

/** A large time of day. The day period of a 12-hour time is smaller, so that it fits on the line. */
export function TimeFigure({ timeText, tone }: { timeText: string; tone?: Tone }) {
  const [prefix, digits, suffix] = timeText.split(HOUR_AND_MINUTE_PATTERN);
  const renderDayPeriod = (text?: string) =>
    text ? (
      <Text variant="screenTitle" tone={tone} style={DAY_PERIOD_STYLE}>
        {text}
      </Text>
    ) : null;

  return (
    <Text variant="figure" tone={tone} style={{ flexShrink: 1 }}>
      {renderDayPeriod(prefix)}
      {digits}
      {renderDayPeriod(suffix)}
    </Text>
  );
}
