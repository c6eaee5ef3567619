import { hex } from '@scure/base';

import {
  ByteReader,
  encodeCString,
  encodeUint16,
  encodeUint32,
  joinBytes,
  parseBytes,
} from './bytes';

test('joinBytes writes integers little-endian', () => {
  const bytes = joinBytes(0x01, encodeUint16(0x0302), encodeUint32(0xf7060504));

  expect(hex.encode(bytes)).toBe('010203040506f7');
});

test("joinBytes writes negative integers in two's complement", () => {
  expect(hex.encode(joinBytes(-20, encodeUint16(-3600)))).toBe('ecf0f1');
});

test('encodeCString removes U+0000 and appends one terminator', () => {
  expect(hex.encode(encodeCString('a\0é'))).toBe('61c3a900');
});

test('ByteReader reads consecutive fields from a view into a larger buffer', () => {
  const reader = new ByteReader(hex.decode('ee01ec0203040506f768690099').subarray(1));

  expect([
    reader.readUint8(),
    reader.readInt8(),
    reader.readUint16(),
    reader.readUint32(),
    reader.readCString(),
    reader.remainingByteCount,
  ]).toEqual([0x01, -20, 0x0302, 0xf7060504, 'hi', 1]);
});

test.each([
  { field: 'integer', readFields: (reader) => reader.readUint32() },
  { field: 'string', readFields: (reader) => reader.readCString() },
  { field: 'byte array', readFields: (reader) => reader.readBytes(4) },
])('parseBytes returns undefined for a truncated $field', ({ readFields }) => {
  expect(parseBytes(hex.decode('616263'), readFields)).toBeUndefined();
});
