/* eslint-disable @typescript-eslint/no-require-imports -- Only require loads a module both lazily and synchronously. */
import type { LanguageCode } from './languages';

interface LocaleModule {
  messages: object;
}

const LOCALE_LOADERS: Record<LanguageCode, () => LocaleModule> = {
  en: () => require('./locales/en') as LocaleModule,
  es: () => require('./locales/es') as LocaleModule,
  pt: () => require('./locales/pt') as LocaleModule,
  fr: () => require('./locales/fr') as LocaleModule,
  de: () => require('./locales/de') as LocaleModule,
  it: () => require('./locales/it') as LocaleModule,
  pl: () => require('./locales/pl') as LocaleModule,
  ru: () => require('./locales/ru') as LocaleModule,
  tr: () => require('./locales/tr') as LocaleModule,
  zh: () => require('./locales/zh') as LocaleModule,
  ja: () => require('./locales/ja') as LocaleModule,
  ar: () => require('./locales/ar') as LocaleModule,
};

export function loadMessages(languageCode: LanguageCode): object {
  return LOCALE_LOADERS[languageCode]().messages;
}
