import type { AppRule } from '../../rules/app-rule';
import { includesAllTerms, splitSearchTerms, toSearchText } from '../../rules/search-terms';

export type AppListRow =
  | { type: 'section'; key: 'enabledSection' | 'disabledSection'; appCount: number }
  /** `key` is the package id. */
  | { type: 'app'; key: string };

/** The apps that match `query`, in alphabetical order: first those that are on, then the rest. */
export function buildAppListRows(rules: readonly AppRule[], query: string): AppListRow[] {
  const terms = splitSearchTerms(query);
  const matchingRules = rules
    .map((rule) => ({ rule, labelKey: toSearchText(rule.label) }))
    .filter(({ labelKey }) => includesAllTerms(labelKey, terms))
    .sort((left, right) => (left.labelKey < right.labelKey ? -1 : 1))
    .map(({ rule }) => rule);

  return [true, false].flatMap((isEnabled): AppListRow[] => {
    const appRows = matchingRules
      .filter((rule) => rule.isEnabled === isEnabled)
      .map((rule): AppListRow => ({ type: 'app', key: rule.packageId }));
    if (appRows.length === 0) return [];
    const key = isEnabled ? 'enabledSection' : 'disabledSection';
    return [{ type: 'section', key, appCount: appRows.length }, ...appRows];
  });
}
