import { AndroidPhoneInfo } from './android-phone-info';

function createPhoneInfo({ firstWeekday = 2, simCountryCode = '' }) {
  const localization = {
    getCalendars: () => [{ firstWeekday, uses24hourClock: true }],
    getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  };
  return new AndroidPhoneInfo({}, localization, { getSimCountryCode: () => simCountryCode });
}

test.each([
  { dayName: 'Sunday', firstWeekday: 1, expected: 6 },
  { dayName: 'Monday', firstWeekday: 2, expected: 0 },
  { dayName: 'Saturday', firstWeekday: 7, expected: 5 },
])('$dayName has firstWeekdayIndex $expected', ({ firstWeekday, expected }) => {
  expect(createPhoneInfo({ firstWeekday }).getLocaleSettings().firstWeekdayIndex).toBe(expected);
});

test("getRegionCode prefers the SIM's region, in upper case", () => {
  expect(createPhoneInfo({ simCountryCode: 'de' }).getRegionCode()).toBe('DE');
});

test("getRegionCode uses the locale's region without a SIM", () => {
  expect(createPhoneInfo({ simCountryCode: '' }).getRegionCode()).toBe('GB');
});
