import type { LanguageCode } from './languages';
import { messages } from './locales/en';

const MESSAGE_LOADERS: Partial<Record<LanguageCode, () => object>> = {};

export function loadMessages(languageCode: LanguageCode): object {
  return MESSAGE_LOADERS[languageCode]?.() ?? messages;
}
