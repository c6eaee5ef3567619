import { vibrationPatternSchema } from '../../band/vibration-pattern';
import { buildTappedPattern } from './tapped-pattern';

test('each tap becomes a pulse and the time between taps a gap', () => {
  const pattern = buildTappedPattern([
    { pressedAtMs: 1_000, releasedAtMs: 1_150 },
    { pressedAtMs: 1_400, releasedAtMs: 2_000 },
  ]);

  expect(pattern).toEqual([150, 250, 600]);
});

test('a tap shorter than 100 ms becomes a pulse of 100 ms', () => {
  expect(buildTappedPattern([{ pressedAtMs: 0, releasedAtMs: 20 }])).toEqual([100]);
});

test('too many, too long and fractional taps still give a valid pattern', () => {
  const taps = Array.from({ length: 15 }, (_, index) => ({
    pressedAtMs: index * 60_000,
    releasedAtMs: index * 60_000 + index * 1_000.5,
  }));

  expect(vibrationPatternSchema.safeParse(buildTappedPattern(taps)).success).toBe(true);
});
