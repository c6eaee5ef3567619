import { crc32 } from 'node:zlib';

import { computeCrc16 } from '../../../dev/band-simulator/huami/crc16';
import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import { encodeUtf8 } from '../bytes';
import { computeFileCrc16, computeFileCrc32, updateCrc16, updateCrc32 } from './checksums';

const CHECK_INPUT = encodeUtf8('123456789');
const LONG_INPUT = Uint8Array.from({ length: 200_000 }, (_, offset) => offset % 251);

test('updateCrc16 gives the check value of CRC-16/CCITT-FALSE', () => {
  expect(updateCrc16(CHECK_INPUT)).toBe(0x29b1);
});

test('updateCrc32 gives the check value of CRC-32 as an unsigned integer', () => {
  expect(updateCrc32(CHECK_INPUT)).toBe(0xcbf43926);
});

test('computeFileCrc16 continues across chunks', async () => {
  const file = createMemoryFile('file.bin', LONG_INPUT);

  expect(await computeFileCrc16(file)).toBe(computeCrc16(LONG_INPUT));
});

test('computeFileCrc32 continues across chunks', async () => {
  expect(await computeFileCrc32(createMemoryFile('file.bin', LONG_INPUT))).toBe(crc32(LONG_INPUT));
});
