import fc from 'fast-check';

import { ZEPP_OS_CODECS } from '../../../../test/vectors/zepp-os-codecs';
import { ALARM_CODEC } from './alarm-codec';
import { BATTERY_CODEC } from './battery-codec';
import { decodeMessage } from './service-codec';

// Small values are frequent, so that opcodes, counts and terminators are often valid.
const payloads = fc
  .array(fc.oneof(fc.nat(0x15), fc.nat(2), fc.nat(0xff)), { maxLength: 40, size: 'max' })
  .map((bytes) => Uint8Array.from(bytes));

test.each(ZEPP_OS_CODECS)(
  'the decoder of endpoint $endpoint never throws on arbitrary bytes',
  (codec) => {
    const property = fc.property(payloads, (payload) => {
      expect(() => decodeMessage(codec, payload)).not.toThrow();
    });
    fc.assert(property, { seed: 7, numRuns: 1000 });
  },
);

test('a battery report above 100 percent is dropped', () => {
  expect(decodeMessage(BATTERY_CODEC, Uint8Array.of(0x04, 0x0f, 101, 0))).toBeUndefined();
});

test('an alarm list with fewer records than its count is dropped', () => {
  const payload = Uint8Array.of(0x0a, 2, 0x04, 0, 6, 45, 0x1f, 0, 0, 0, 0, 0);

  expect(decodeMessage(ALARM_CODEC, payload)).toBeUndefined();
});
