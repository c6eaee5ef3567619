import type { Translate } from '../../i18n/localization';
import type { TimeZone } from '../../platform/clock';
import { normalizeText } from '../../rules/text-matching';
import { getStartOfDayMs } from '../../scheduler/local-time';
import { describeEntry } from './describe-entry';
import { type HistoryItem, STATUS_GROUPS, type StatusGroup } from './entry-status';

export type HistoryListRow =
  | { type: 'day'; key: string; startOfDayMs: number }
  | { type: 'entry'; key: string; item: HistoryItem };

interface HistoryFilter {
  statusGroup: StatusGroup | null;
  query: string;
}

/** An item matches if it has every word of `query`, in any order and letter case. */
export function filterItems(
  items: readonly HistoryItem[],
  { statusGroup, query }: HistoryFilter,
  t: Translate,
): HistoryItem[] {
  const queryWords = normalizeText(query).split(' ').filter(Boolean);
  return items.filter(({ entry, status }) => {
    if (statusGroup !== null && STATUS_GROUPS[status] !== statusGroup) return false;
    if (queryWords.length === 0) return true;
    const { title, body, source } = describeEntry(entry, t);
    const appLabel = entry.type === 'notification' ? entry.notification.appLabel : '';
    const searchText = normalizeText(`${title} ${body} ${source} ${appLabel}`);
    return queryWords.every((word) => searchText.includes(word));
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
