import { normalizeText } from './text-matching';

// Combining accents, and Arabic vowel marks.
const DIACRITICS = /[\u0300-\u036F]|[\u064B-\u0655]/g;

/**
 * The form in which a search field compares text: without case or diacritics, and with the
 * typographic apostrophe mapped to its ASCII form.
 */
export function toSearchText(text: string): string {
  const plainText = normalizeText(text).normalize('NFD').replace(DIACRITICS, '');
  return plainText.replaceAll('’', "'");
}

/** The words of `query`, in the form of `toSearchText`. */
export function splitSearchTerms(query: string): string[] {
  return toSearchText(query).split(' ').filter(Boolean);
}

export function includesAllTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
