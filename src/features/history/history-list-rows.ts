import type { Translate } from '../../i18n/localization';
import type { TimeZone } from '../../platform/clock';
import { includesAllTerms, splitSearchTerms, toSearchText } from '../../rules/search-terms';
import { getStartOfDayMs } from '../../scheduler/local-time';
import { describeEntry } from './describe-entry';
import { type HistoryItem, STATUS_GROUPS, type StatusGroup } from './entry-status';
import type { HistoryEntry } from './history-entry';

export type HistoryListRow =
  | { type: 'day'; key: string; startOfDayMs: number }
  | { type: 'entry'; key: string; item: HistoryItem };

interface HistoryFilter {
  statusGroup: StatusGroup | null;
  query: string;
}

// Each keystroke searches every entry. `t` is stored too, because it changes with the language.
const searchTextCache = new WeakMap<HistoryEntry, { t: Translate; searchText: string }>();

function getSearchText(entry: HistoryEntry, t: Translate): string {
  const cachedRecord = searchTextCache.get(entry);
  if (cachedRecord?.t === t) return cachedRecord.searchText;
  const { title, body, source } = describeEntry(entry, t);
  const appLabel = entry.type === 'notification' ? entry.notification.appLabel : '';
  const searchText = toSearchText(`${title} ${body} ${source} ${appLabel}`);
  searchTextCache.set(entry, { t, searchText });
  return searchText;
}

/** An item matches if it has every word of `query`, in any order and letter case. */
export function filterItems(
  items: readonly HistoryItem[],
  { statusGroup, query }: HistoryFilter,
  t: Translate,
): HistoryItem[] {
  const terms = splitSearchTerms(query);
  return items.filter(({ entry, status }) => {
    if (statusGroup !== null && STATUS_GROUPS[status] !== statusGroup) return false;
    return terms.length === 0 || includesAllTerms(getSearchText(entry, t), terms);
  });
}

/** Puts a heading before the items of each local day. `items` are ordered newest first. */
export function groupByDay(items: readonly HistoryItem[], timeZone: TimeZone): HistoryListRow[] {
  const rows: HistoryListRow[] = [];
  let startOfDayMs = Infinity;
  for (const item of items) {
    if (item.entry.occurredAt < startOfDayMs) {
      startOfDayMs = getStartOfDayMs(item.entry.occurredAt, timeZone);
      rows.push({ type: 'day', key: `day/${startOfDayMs}`, startOfDayMs });
    }
    rows.push({ type: 'entry', key: item.entry.id, item });
  }
  return rows;
}
