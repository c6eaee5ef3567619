import type { ContactRule } from '../../rules/contact-rule';
import { includesAllTerms, splitSearchTerms, toSearchText } from '../../rules/search-terms';

export type ContactListItem =
  | { type: 'header'; id: 'vipSection' | 'otherSection'; contactCount: number }
  | { type: 'contact'; id: string; rule: ContactRule; isFirst: boolean; isLast: boolean };

/** The contacts whose name matches `query`: VIPs first, then the others, each sorted by name. */
export function listContactItems(
  rules: readonly ContactRule[],
  query: string,
  languageCode: string,
): ContactListItem[] {
  const collator = new Intl.Collator(languageCode);
  const terms = splitSearchTerms(query);
  const matchingRules = rules
    .filter((rule) => includesAllTerms(toSearchText(rule.displayName), terms))
    .sort((left, right) => collator.compare(left.displayName, right.displayName));
  const vipRules = matchingRules.filter((rule) => rule.isVip);
  const otherRules = matchingRules.filter((rule) => !rule.isVip);
  return [...listSection('vipSection', vipRules), ...listSection('otherSection', otherRules)];
}

function listSection(id: 'vipSection' | 'otherSection', rules: ContactRule[]): ContactListItem[] {
  if (rules.length === 0) return [];
  const contactItems = rules.map((rule, index): ContactListItem => ({
    type: 'contact',
    id: rule.contactId,
    rule,
    isFirst: index === 0,
    isLast: index === rules.length - 1,
  }));
  return [{ type: 'header', id, contactCount: rules.length }, ...contactItems];
}
