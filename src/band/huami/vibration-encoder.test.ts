import { hex } from '@scure/base';

import { expandVibration } from '../vibration-pattern';
import { encodePulseSteps } from './vibration-encoder';

test('equal pulses share one pulse command per repetition', () => {
  const pulses = expandVibration([200, 150, 200, 150, 200], 2);

  expect(encodePulseSteps(pulses, 'pulse-command')).toEqual([
    { bytes: hex.decode('ffc800960003'), durationMs: 1_500 },
    { bytes: hex.decode('ffc800960003'), durationMs: 1_500 },
  ]);
});

test('a pulse of 0 ms does not start the motor through the alert level', () => {
  const steps = encodePulseSteps([{ onMs: 0, offMs: 600 }], 'alert-level');

  expect(steps.map(({ bytes }) => hex.encode(bytes))).toEqual(['00', '00']);
});
