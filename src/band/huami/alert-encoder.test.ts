import fc from 'fast-check';

import { encodeAlert, encodeTextAlert, joinAlertText } from './alert-encoder';

const PROPERTY_OPTIONS = { seed: 8 };
const strictDecoder = new TextDecoder('utf-8', { fatal: true });
const texts = fc.string({ unit: fc.constantFrom('\0', 'a', 'é', '漢', '😀'), size: 'medium' });

test('any text is encoded as three non-empty, terminated fields of valid UTF-8', () => {
  const property = fc.property(texts, texts, texts, (title, body, appName) => {
    const icon = { category: 'app', iconCode: 11 };

    const payload = encodeAlert({ title, body, appName }, icon, 'short-header');

    const fields = strictDecoder.decode(payload.subarray(3)).split('\0');
    expect(fields.map((field) => field !== '')).toEqual([true, true, true, false]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('text for a Mi Band 2 never exceeds 18 bytes', () => {
  const property = fc.property(texts, (text) => {
    const textBytes = encodeTextAlert('sms', text, 'icon-then-text').subarray(2);

    expect(textBytes.length).toBeLessThanOrEqual(18);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { title: 'Ana', body: 'see you at 5', expected: 'Ana: see you at 5' },
  { title: 'Bank', body: 'Code is 48210', expected: 'Bank Code is 48210' },
  { title: '', body: '482910', expected: '482910' },
  { title: 'Timer', body: '', expected: 'Timer' },
])('a Mi Band 2 shows "$title" and "$body" as "$expected"', ({ expected, ...text }) => {
  expect(joinAlertText(text, 'icon-then-text')).toBe(expected);
});
