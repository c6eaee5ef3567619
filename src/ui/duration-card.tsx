import { useFormatters } from '../i18n/formatters-context';
import { Card } from './card';
import { DiscreteSlider } from './discrete-slider';
import { type RangeControlProps, Stepper } from './stepper';

interface DurationCardProps extends Omit<RangeControlProps, 'valueText'> {
  /** The unit of `value`, `stops`, `min`, `max` and `step`. */
  unitMs: number;
  stops: readonly number[];
}

/** A slider over common durations, and a stepper for the values between and beyond them. */
export function DurationCard({ unitMs, stops, ...rangeProps }: DurationCardProps) {
  const { label, value, onChange } = rangeProps;
  const valueText = useFormatters().formatDuration(value * unitMs);

  return (
    <Card title={label} accessory={<Stepper {...rangeProps} valueText={valueText} />}>
      <DiscreteSlider
        isHeaderHidden
        hasStepper
        label={label}
        valueText={valueText}
        stops={stops}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
