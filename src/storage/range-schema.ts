import { z } from 'zod';

/** An integer from `min` through `max`. A slider takes the same range object. */
export function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.int().min(min).max(max);
}
