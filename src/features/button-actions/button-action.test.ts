import { buildHttpAction } from '../../../dev/samples/sample-bindings';
import { createTestContext } from '../../../test/create-test-context';
import { buttonActionSchema } from './button-action';
import { describeAction } from './describe-action';

const BROADCAST = { type: 'broadcast', name: '', intentAction: 'a.B', packageId: '', extras: '' };

function listErrors(action) {
  const { error } = buttonActionSchema.safeParse(action);
  return error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each([
  { url: '  https://hooks.example/a?b=c \n', expected: 'https://hooks.example/a?b=c' },
  { url: '\u200Ehttps://hooks.example/a\r\nb\u200B', expected: 'https://hooks.example/ab' },
  { url: 'https://hooks.example/a\u00ADb\u061C', expected: 'https://hooks.example/ab' },
  { url: 'Http://Garage:8123/Open', expected: 'Http://Garage:8123/Open' },
  { url: 'http://127.0.0.1/say?text=door open', expected: 'http://127.0.0.1/say?text=door open' },
])('the URL $url is stored as $expected', ({ url, expected }) => {
  expect(buttonActionSchema.parse(buildHttpAction({ url })).url).toBe(expected);
});

test.each([
  [{ url: '  ' }, 'url: required'],
  [{ url: 'garage.example/open' }, 'url: urlScheme'],
  [{ url: 'file:///notes.txt' }, 'url: urlScheme'],
  [{ url: 'https://https://garage.example' }, 'url: urlSyntax'],
  [{ url: 'http://garage door.example' }, 'url: urlSyntax'],
  [{ url: 'http://garage.example:99999' }, 'url: urlSyntax'],
  [{ url: 'http://admin:100%@garage.example' }, 'url: urlSyntax'],
  [{ headers: 'Bearer abc' }, 'headers: headerSyntax'],
  [{ headers: "-H 'Accept: text/plain'" }, 'headers: headerSyntax'],
  [{ headers: 'X-Room: “garage”' }, 'headers: headerCharacters'],
  [{ headers: 'Accept: a\naccept: b' }, 'headers: duplicateName'],
])('a web request with %j is refused with "%s"', (fields, expected) => {
  expect(listErrors(buildHttpAction(fields))).toEqual([expected]);
});

test('a body of more than 8,192 characters is refused', () => {
  expect(listErrors(buildHttpAction({ body: 'a'.repeat(8_193) }))).toEqual(['body: tooLong']);
});

test.each([
  [{ intentAction: ' ' }, 'intentAction: required'],
  [{ intentAction: 'band. TORCH' }, 'intentAction: whitespace'],
  [{ packageId: 'MacroDroid' }, 'packageId: packageSyntax'],
  [{ extras: 'state on' }, 'extras: extraSyntax'],
  [{ extras: '{"state": "on"}' }, 'extras: extraSyntax'],
])('a broadcast with %j is refused with "%s"', (fields, expected) => {
  expect(listErrors({ ...BROADCAST, ...fields })).toEqual([expected]);
});

test('the description of an unnamed web request holds only the host of its URL', () => {
  const { localization, profileStore } = createTestContext().services;
  const { t, formatters } = localization;
  const action = buildHttpAction({ name: '', url: 'https://me:pin@hooks.example/key?token=1' });

  expect(describeAction(action, { t, formatters, profileStore })).toBe(
    'Web request · hooks.example',
  );
});
