import { hex } from '@scure/base';
import fc from 'fast-check';

import { decodeMessage } from './decode-message';
import { encodeFields } from './protobuf';

const PROPERTY_OPTIONS = { seed: 95, numRuns: 6_000 };

test('decodeMessage does not throw on arbitrary bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), (bytes) => {
    expect(() => decodeMessage(bytes)).not.toThrow();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('decodeMessage does not throw on an arbitrary payload in a valid envelope', () => {
  const services = fc.constantFrom(1, 2, 4, 7, 17, 18, 22);
  const property = fc.property(
    services,
    fc.nat(79),
    fc.uint8Array(),
    (service, command, payload) => {
      const bytes = encodeFields({ 1: service, 2: command, [service + 2]: payload });

      expect(() => decodeMessage(bytes)).not.toThrow();
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { name: 'findPhone', bytes: '08021011' },
  { name: 'mediaKey', bytes: '08121002' },
  { name: 'battery', bytes: '08021001' },
])('decodeMessage returns null for $name without a payload', ({ bytes }) => {
  expect(decodeMessage(hex.decode(bytes))).toBeNull();
});

test('decodeMessage returns null for a truncated message', () => {
  expect(decodeMessage(hex.decode('08021001220812060a04084c'))).toBeNull();
});

test('decodeMessage returns null for a pattern list without assignments', () => {
  const bytes = encodeFields({ 1: 2, 2: 46, 4: { 38: { 3: { 1: 1, 2: 'Waltz', 4: 1 } } } });

  expect(decodeMessage(bytes)).toBeNull();
});

test('decodeMessage reads repeat mode 4 as Monday to Friday', () => {
  const bytes = encodeFields({ 1: 17, 2: 0, 19: { 1: { 1: { 1: 1, 2: { 3: 4 } } } } });

  expect(decodeMessage(bytes).alarms).toMatchObject([{ weekdayMask: 31 }]);
});
