/** Each language's name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  pt: 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pl: 'Polski',
  ru: 'Русский',
  tr: 'Türkçe',
  zh: '简体中文',
  ja: '日本語',
  ar: 'العربية',
} as const;

export type LanguageCode = keyof typeof LANGUAGE_NAMES;

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES) as LanguageCode[];

export function findLanguageCode(languageTag: string): LanguageCode | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split('-');
  return LANGUAGE_CODES.find((code) => code === primarySubtag);
}

/** The first of the phone's preferred languages that the app has, or English. */
export function selectLanguage(languageTags: readonly string[]): LanguageCode {
  return languageTags.map(findLanguageCode).find((code) => code !== undefined) ?? 'en';
}

export function isRightToLeftLanguage(languageCode: string): boolean {
  return languageCode === 'ar';
}
