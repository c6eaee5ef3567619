import { expandVibration } from '../../band/vibration-pattern';

/** The on and off durations that the band plays for `pattern` and `repeatCount`. */
export function repeatPattern(pattern: readonly number[], repeatCount: number): number[] {
  return expandVibration(pattern, repeatCount)
    .flatMap(({ onMs, offMs }) => [onMs, offMs])
    .slice(0, -1);
}
