import { strToU8 } from 'fflate';

import { LogKeyScanner } from './log-key-scanner';

const KEY = '0123456789abcdef0123456789abcdef';
const OTHER_KEY = 'ffffffffffffffffffffffffffffffff';

function scanLog(text: string, chunkSize = 1024) {
  const bytes = strToU8(text);
  const scanner = new LogKeyScanner();
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    scanner.scanChunk(bytes.subarray(offset, offset + chunkSize));
  }
  scanner.finishFile();
  return scanner.authKeyHex;
}

const CASES = [
  { name: 'a JSON field', log: `{"encryptKey":"${KEY}"}`, expected: KEY },
  { name: 'escaped JSON', log: `"{\\"encryptKey\\": \\"${KEY}\\"}"`, expected: KEY },
  { name: 'an assignment that fills the file', log: `token=${KEY}`, expected: KEY },
  { name: 'upper case with 0x', log: `AUTHKEY = 0x${KEY.toUpperCase()}\r\n`, expected: KEY },
  { name: 'a field after multibyte text', log: `设备信息：encryptKey=${KEY}，`, expected: KEY },
  {
    name: 'the last of two keys',
    log: `encryptKey=${OTHER_KEY}\nencryptKey=${KEY}`,
    expected: KEY,
  },
  {
    name: 'encryptKey before a later token',
    log: `encryptKey=${KEY} token=${OTHER_KEY}`,
    expected: KEY,
  },
  { name: 'a longer field name', log: `serviceToken=${KEY} ${'.'.repeat(99)}`, expected: null },
  { name: 'a value of 33 digits', log: `token=${KEY}0`, expected: null },
  { name: 'a value of 31 digits', log: `token=${KEY.slice(1)}`, expected: null },
];

test.each(CASES)('the scanner returns $expected for $name', ({ log, expected }) => {
  expect(scanLog(log)).toBe(expected);
});

test.each(CASES)('the result for $name is the same at every chunk size', ({ log, expected }) => {
  const results = Array.from(log, (_, index) => scanLog(log, index + 1));

  expect(new Set(results)).toEqual(new Set([expected]));
});
