import { addKeywords } from './rule-lists';

test('input is split at commas and line breaks, and trimmed', () => {
  expect(addKeywords([], ' sale ,, free gift\r\npromo，offer ')).toEqual({
    keywords: ['sale', 'free gift', 'promo', 'offer'],
  });
});

test('a keyword that differs only in letter case is not added again', () => {
  expect(addKeywords(['sale'], 'SALE')).toEqual({ keywords: ['sale'] });
});

test('a keyword of 61 characters is refused', () => {
  expect(addKeywords([], 'a'.repeat(61))).toEqual({ errorCode: 'tooLong' });
});

test('the 51st keyword is refused', () => {
  const keywords = Array.from({ length: 50 }, (_, index) => `word${index}`);

  expect(addKeywords(keywords, 'another')).toEqual({ errorCode: 'tooMany' });
});
