import { formatAlert } from './format-alert';

const VALUES = { app: 'Messages', title: 'Maya', body: 'Lunch?' };

test.each([
  { template: '{title}: {body}', expected: { title: 'Maya', body: 'Lunch?' } },
  { template: '{app}\r\n{title}: {body}', expected: { title: 'Messages', body: 'Maya: Lunch?' } },
  { template: '{body}', expected: { title: 'Messages', body: 'Lunch?' } },
  { template: ' { Title }: {BODY} ', expected: { title: 'Maya', body: 'Lunch?' } },
  { template: '{title}:{body}', expected: { title: 'Maya', body: 'Lunch?' } },
  { template: '{title}：{body}', expected: { title: 'Maya', body: 'Lunch?' } },
  { template: '', expected: { title: 'Maya', body: 'Lunch?' } },
])('formatAlert fills the template $template', ({ template, expected }) => {
  expect(formatAlert(template, VALUES)).toEqual(expected);
});

test.each(['Type {body} or {app}', 'It costs $& and $1'])(
  '%s stays literal in a message',
  (body) => {
    expect(formatAlert('{title}: {body}', { ...VALUES, body }).body).toBe(body);
  },
);

test.each([
  { kind: 'directional marks', body: '\u2068Zoë\u2069\u200E', expected: 'Zoë' },
  { kind: 'control characters', body: 'a\u0000b\u001Bc', expected: 'abc' },
  { kind: 'an unpaired surrogate', body: 'a\uD83Db', expected: 'ab' },
  { kind: 'repeated spacing', body: 'a \t b\r\n\r\nc', expected: 'a b\nc' },
])('formatAlert removes $kind', ({ body, expected }) => {
  expect(formatAlert('{body}', { ...VALUES, body }).body).toBe(expected);
});

test('formatAlert cuts the title before a grapheme that does not fit', () => {
  const title = `${'a'.repeat(30)}👨‍👩‍👧`;

  expect(formatAlert('{title}: {body}', { ...VALUES, title }).title).toBe('a'.repeat(30));
});

test('formatAlert cuts the body to 256 characters', () => {
  expect(formatAlert('{body}', { ...VALUES, body: 'x'.repeat(1e6) }).body).toHaveLength(256);
});
