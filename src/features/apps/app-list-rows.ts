import type { AppRule } from '../../rules/app-rule';
import { normalizeText } from '../../rules/text-matching';

const COMBINING_MARKS = /[\u0300-\u036F]/g;

export type AppListRow =
  | { type: 'section'; key: 'enabledSection' | 'disabledSection'; appCount: number }
  /** `key` is the package id. */
  | { type: 'app'; key: string };

function toComparisonKey(text: string): string {
  return normalizeText(text).normalize('NFD').replace(COMBINING_MARKS, '');
}

/** The apps that match `query`, in alphabetical order: first those that are on, then the rest. */
export function buildAppListRows(rules: readonly AppRule[], query: string): AppListRow[] {
  const queryKey = toComparisonKey(query);
  const matchingRules = rules
    .map((rule) => ({ rule, labelKey: toComparisonKey(rule.label) }))
    .filter(({ labelKey }) => labelKey.includes(queryKey))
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
