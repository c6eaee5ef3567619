import { convertToFont } from './convert-to-font';

test.each([
  { text: 'Hi 🙂', expected: 'Hi :)' },
  { text: '❤️', expected: '<3' },
  { text: '🥳', expected: '[partying face]' },
  { text: '👍🏽', expected: '[thumbsup]' },
  { text: '👨‍👩‍👧', expected: '[man woman girl]' },
  { text: '🇩🇪', expected: '[DE]' },
  { text: '1️⃣', expected: '[1]' },
])('a font without emoji gets $expected for $text', ({ text, expected }) => {
  expect(convertToFont(text, { scripts: [], emojiSupport: 'none' })).toBe(expected);
});

test('the copyright sign is text, not an emoji', () => {
  expect(convertToFont('©', { scripts: ['accentedLatin'], emojiSupport: 'none' })).toBe('©');
});

test('a font with built-in emoji keeps an emoji sequence', () => {
  expect(convertToFont('👨‍👩‍👧', { scripts: [], emojiSupport: 'builtIn' })).toBe('👨‍👩‍👧');
});

test('the custom font gets the base emoji in the Hangul block', () => {
  expect(convertToFont('👍🏽', { scripts: [], emojiSupport: 'customFont' })).toBe('\uAD4D');
});

test('an emoji outside the custom font gets a placeholder', () => {
  expect(convertToFont('❤️', { scripts: [], emojiSupport: 'customFont' })).toBe('<3');
});

test('only the scripts that the font lacks are transliterated', () => {
  const text = convertToFont('Вера, Αθήνα', { scripts: ['cyrillic'], emojiSupport: 'none' });

  expect(text).toBe('Вера, Athina');
});

test('a decomposed accent gives the same text as a precomposed one', () => {
  const text = convertToFont('Cafe\u0301', { scripts: ['accentedLatin'], emojiSupport: 'none' });

  expect(text).toBe('Caf\u00E9');
});
