import { cleanLine } from '../alerts/clean-text';

// Chinese, Japanese, Korean and Thai join a name to the text around it.
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;
const WORD_CHARACTER = /[0-9a-z\u00C0-\u05FF\u0620-\u06D3\u0900-\u0963\u1E00-\u1FFF]/;

// The Turkish dot on an i and the Greek accent each exist in only one letter case.
const CASE_DEPENDENT_MARK = /(i)\u0307|([α-ω])\u0301/g;

/** The form in which names and keywords are compared: without case, spacing or width variants. */
export function normalizeText(text: string): string {
  // The conversion to upper case maps ß to SS, and the dotless ı to I.
  const lowerCaseText = cleanLine(text).normalize('NFKD').toUpperCase().toLowerCase();
  return lowerCaseText.replace(CASE_DEPENDENT_MARK, '$1$2').replaceAll('ς', 'σ').normalize('NFC');
}

/** Returns the first of `keywords` that occurs anywhere in `text`. */
export function findKeyword(text: string, keywords: readonly string[]): string | undefined {
  if (keywords.length === 0) return undefined;
  const normalizedText = normalizeText(text);
  return keywords.find((keyword) => normalizedText.includes(normalizeText(keyword)));
}

/** Returns the first of `words` that occurs in `text` and is not part of a longer word. */
export function findWholeWord(text: string, words: readonly string[]): string | undefined {
  return words.find((word) => containsWholeWord(normalizeText(text), normalizeText(word)));
}

export function includesName(names: readonly string[], name: string | null): boolean {
  return name !== null && names.some((entry) => normalizeText(entry) === normalizeText(name));
}

function containsWholeWord(text: string, word: string): boolean {
  if (word === '') return false;
  if (UNSPACED_SCRIPT.test(word)) return text.includes(word);
  for (let index = text.indexOf(word); index >= 0; index = text.indexOf(word, index + 1)) {
    const adjacentCharacters = text.charAt(index - 1) + text.charAt(index + word.length);
    if (!WORD_CHARACTER.test(adjacentCharacters)) return true;
  }
  return false;
}
