import { createTestPlatform } from '../../test/create-test-context';
import { Database } from '../storage/database';
import { Localization } from './localization';

function createLocalization(localeSettings = {}) {
  const platform = createTestPlatform();
  Object.assign(platform.phoneInfo.localeSettings, localeSettings);
  const localization = new Localization(new Database(platform.keyValueStorage), platform);
  return { localization, platform };
}

test.each([
  { languageTags: ['de-AT'], expected: 'de' },
  { languageTags: ['nl-NL', 'pt-BR'], expected: 'pt' },
  { languageTags: ['zh-Hans-CN'], expected: 'zh' },
  { languageTags: ['nl-NL'], expected: 'en' },
])('a phone set to $languageTags gets $expected', ({ languageTags, expected }) => {
  expect(createLocalization({ languageTags }).localization.languageCode).toBe(expected);
});

test('background text follows a change of language at once', () => {
  const { localization } = createLocalization();
  const { t } = localization;

  localization.setPreferredLanguage('de');

  expect(t('common.today')).toBe('Heute');
});

test('only the active language is loaded', () => {
  const { localization } = createLocalization({ languageTags: ['fr-FR'] });

  expect(Object.keys(localization.i18n.store.data)).toEqual(['fr']);
});

test('Arabic mirrors the layout', () => {
  const { platform } = createLocalization({ languageTags: ['ar-EG'] });

  expect(platform.layoutDirection.isRightToLeft).toBe(true);
});

test.each([
  { uses24HourClock: true, expected: /^17:05$/ },
  { uses24HourClock: false, expected: /^5:05\sPM$/ },
])('times follow uses24HourClock=$uses24HourClock', ({ uses24HourClock, expected }) => {
  const { localization } = createLocalization({ languageTags: ['en-US'], uses24HourClock });

  expect(localization.formatters.formatTimeOfDay({ hour: 17, minute: 5 })).toMatch(expected);
});

test("weekdays are listed from the phone's first day of the week", () => {
  const { localization } = createLocalization({ firstWeekdayIndex: 6 });

  expect(localization.formatters.formatWeekdayMask(0b100_0001)).toBe('Sun, Mon');
});

test.each([
  { durationMs: 0, expected: '0 s' },
  { durationMs: 90_000, expected: '1 min 30 s' },
  { durationMs: 73_260_000, expected: '20 h 21 min' },
])('formatDuration writes $durationMs ms as $expected', ({ durationMs, expected }) => {
  expect(createLocalization().localization.formatters.formatDuration(durationMs)).toBe(expected);
});
