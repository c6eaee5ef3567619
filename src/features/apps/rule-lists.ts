import { cleanText } from '../../alerts/clean-text';
import { type AppRule, MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '../../rules/app-rule';
import { includesName } from '../../rules/text-matching';

export const RULE_LIST_NAMES = [
  'muteKeywords',
  'allowKeywords',
  'mutedChats',
  'allowedChats',
] as const satisfies (keyof AppRule)[];

export type RuleListName = (typeof RULE_LIST_NAMES)[number];

// The Latin, Arabic, ideographic and full-width commas, and line breaks.
const KEYWORD_SEPARATOR = /[,\u060C\u3001\uFF0C\n]/;

/** Adds the comma-separated keywords of `inputText`, without blanks and duplicates. */
export function addKeywords(
  keywords: readonly string[],
  inputText: string,
): { keywords: string[] } | { errorCode: 'tooLong' | 'tooMany' } {
  const mergedKeywords = [...keywords];
  for (const keyword of cleanText(inputText).split(KEYWORD_SEPARATOR).map(cleanText)) {
    if (keyword.length > MAX_KEYWORD_LENGTH) return { errorCode: 'tooLong' };
    if (keyword !== '' && !includesName(mergedKeywords, keyword)) mergedKeywords.push(keyword);
  }
  return mergedKeywords.length > MAX_KEYWORD_COUNT
    ? { errorCode: 'tooMany' }
    : { keywords: mergedKeywords };
}
