import type { ComponentProps } from 'react';

import { Slider } from './slider';

interface DiscreteSliderProps extends Omit<ComponentProps<typeof Slider>, 'min' | 'max' | 'step'> {
  /** The selectable values, in ascending order. They are evenly spaced along the track. */
  stops: readonly number[];
}

/** A `value` between two stops is drawn at the lower one. */
export function DiscreteSlider({ stops, value, onChange, ...sliderProps }: DiscreteSliderProps) {
  const stopIndex = stops.findLastIndex((stop) => stop <= value);

  return (
    <Slider
      {...sliderProps}
      value={Math.max(0, stopIndex)}
      min={0}
      max={stops.length - 1}
      onChange={(index) => onChange(stops[index] ?? value)}
    />
  );
}
