import { LANGUAGE_CODES } from './languages';
import { loadMessages } from './load-messages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Both i18next's `{{name}}` and a text template's `{name}`. */
function listPlaceholders(text) {
  return [...new Set(text.match(/\{+\w+\}+/g))].sort();
}

const englishMessages = new Map(flattenMessages(loadMessages('en')));

describe.each(LANGUAGE_CODES)('language %s', (languageCode) => {
  const pluralRules = new Intl.PluralRules(languageCode);
  let messages;

  /** A form that stands for exactly one number may spell that number out. */
  function isSingleNumberForm(key) {
    const category = PLURAL_SUFFIX.exec(key)?.[1];
    const counts = Array.from({ length: 200 }, (_, count) => count);
    return counts.filter((count) => pluralRules.select(count) === category).length === 1;
  }

  beforeAll(() => {
    messages = new Map(flattenMessages(loadMessages(languageCode)));
  });

  test('has exactly the English keys, with each of its own plural forms', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps every placeholder of the English text', () => {
    const mismatchedEntries = [...messages].filter(([key, text]) => {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      const optionalCount = isSingleNumberForm(key) ? ' {{count}}' : '';
      const expectedPlaceholders = listPlaceholders(englishText + optionalCount);
      return listPlaceholders(text + optionalCount).join() !== expectedPlaceholders.join();
    });

    expect(mismatchedEntries).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...messages].filter(([, text]) => text === '')).toEqual([]);
  });
});
