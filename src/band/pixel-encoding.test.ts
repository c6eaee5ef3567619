import { hex } from '@scure/base';

import { encodeRgb565 } from './pixel-encoding';

test.each([
  { argb: 'ffff0000', expected: '00f8' },
  { argb: 'ff00ff00', expected: 'e007' },
  { argb: 'ff0000ff', expected: '1f00' },
  { argb: '00ffffff', expected: '0000' },
  { argb: '80ffffff', expected: '1084' },
])('encodeRgb565 converts $argb to $expected', ({ argb, expected }) => {
  expect(hex.encode(encodeRgb565(hex.decode(argb)))).toBe(expected);
});
