import { includesAllTerms, splitSearchTerms, toSearchText } from './search-terms';

test.each([
  { text: 'Émile Dunn', query: 'emile', expected: true },
  { text: 'Émile Dunn', query: '  DUNN  émi ', expected: true },
  { text: 'Işık', query: 'isik', expected: true },
  { text: 'O’Brien', query: "o'b", expected: true },
  { text: 'Émile Dunn', query: '', expected: true },
  { text: 'Émile Dunn', query: 'emile crane', expected: false },
])('searching "$text" for "$query" gives $expected', ({ text, query, expected }) => {
  expect(includesAllTerms(toSearchText(text), splitSearchTerms(query))).toBe(expected);
});
