import { parseAuthKey } from './auth-key';

const EXPECTED_KEY = new Uint8Array(16).fill(0xa5);

test.each([
  { name: 'lower case', text: 'a5'.repeat(16) },
  { name: 'upper case', text: 'A5'.repeat(16) },
  { name: 'a 0x prefix', text: `0x${'a5'.repeat(16)}` },
  { name: 'a 0X prefix after a space', text: ` 0X${'a5'.repeat(16)}` },
  { name: 'spaces between bytes', text: 'a5 '.repeat(16) },
  { name: 'line ends', text: `${'a5'.repeat(8)}\r\n`.repeat(2) },
  { name: 'invisible characters', text: `\u200e${'a5'.repeat(16)}\u00a0\u200b` },
])('parseAuthKey accepts $name', ({ text }) => {
  expect(parseAuthKey(text)).toEqual({ authKey: EXPECTED_KEY });
});

test.each([
  { name: 'blank text', text: ' \n', expected: { code: 'empty' } },
  { name: '31 digits', text: 'a'.repeat(31), expected: { code: 'length' } },
  { name: '33 digits', text: 'a'.repeat(33), expected: { code: 'length' } },
  {
    name: 'the letter O',
    text: `O${'a'.repeat(31)}`,
    expected: { code: 'character', character: 'O' },
  },
  { name: 'an emoji', text: 'a5🔑', expected: { code: 'character', character: '🔑' } },
])('parseAuthKey names the cause for $name', ({ text, expected }) => {
  expect(parseAuthKey(text)).toEqual({ error: expected });
});
