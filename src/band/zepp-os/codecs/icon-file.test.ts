import { isSupportedIconRequest } from './icon-file';

test.each([
  { format: 0x08, width: 54, expected: true },
  { format: 0x05, width: 54, expected: false },
  { format: 0x08, width: 0, expected: false },
  { format: 0x08, width: 65_535, expected: false },
])('isSupportedIconRequest is $expected for format $format, width $width', (row) => {
  const request = { appId: 'org.example', format: row.format, width: row.width, height: 54 };

  expect(isSupportedIconRequest(request)).toBe(row.expected);
});
