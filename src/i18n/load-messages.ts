import type { LanguageCode } from './languages';

// Only require loads a module both lazily and synchronously.
const MESSAGE_LOADERS: Record<LanguageCode, () => object> = {
  en: () => require('./locales/en.json') as object,
  es: () => require('./locales/es.json') as object,
  pt: () => require('./locales/pt.json') as object,
  fr: () => require('./locales/fr.json') as object,
  de: () => require('./locales/de.json') as object,
  it: () => require('./locales/it.json') as object,
  pl: () => require('./locales/pl.json') as object,
  ru: () => require('./locales/ru.json') as object,
  tr: () => require('./locales/tr.json') as object,
  zh: () => require('./locales/zh.json') as object,
  ja: () => require('./locales/ja.json') as object,
  ar: () => require('./locales/ar.json') as object,
};

export function loadMessages(languageCode: LanguageCode): object {
  return MESSAGE_LOADERS[languageCode]();
}
