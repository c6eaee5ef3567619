import { findUnknownPlaceholder, insertPlaceholder } from './template-editing';

test.each([
  { template: '', expected: '{app}' },
  { template: '{title}:', expected: '{title}: {app}' },
  { template: '{title} (', expected: '{title} ({app}' },
])('insertPlaceholder appends to "$template"', ({ template, expected }) => {
  expect(insertPlaceholder(template, 'app')).toBe(expected);
});

test('insertPlaceholder replaces the selection', () => {
  expect(insertPlaceholder('{title}: {body}', 'app', { start: 0, end: 7 })).toBe('{app}: {body}');
});

test.each([
  { template: '{ Title }: {BODY}', expected: undefined },
  { template: '{title}: {text}', expected: '{text}' },
])('findUnknownPlaceholder returns $expected for "$template"', ({ template, expected }) => {
  expect(findUnknownPlaceholder(template)).toBe(expected);
});
