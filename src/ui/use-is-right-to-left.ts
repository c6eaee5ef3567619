import { useFormatters } from '../i18n/formatters-context';
import { findLanguageCode, isRightToLeftLanguage } from '../i18n/languages';

export function useIsRightToLeft(): boolean {
  return isRightToLeftLanguage(findLanguageCode(useFormatters().locale) ?? 'en');
}
