import type { TimeZone } from '../../platform/clock';
import { toLocalDateTime } from '../../scheduler/local-time';
import { type HistoryItem, STATUS_GROUPS, type StatusGroup } from './entry-status';
import type { NotificationEntry } from './history-entry';

export type StatusCounts = Record<StatusGroup, number>;

export function countByStatus(items: readonly HistoryItem[]): StatusCounts {
  const counts = { sent: 0, muted: 0, failed: 0 };
  for (const { status } of items) {
    const group = STATUS_GROUPS[status];
    if (group) counts[group] += 1;
  }
  return counts;
}

/** 24 counts, one for each local hour. */
export function countByHour(items: readonly HistoryItem[], timeZone: TimeZone): StatusCounts[] {
  const itemsByHour = Array.from({ length: 24 }, (): HistoryItem[] => []);
  for (const item of items) {
    itemsByHour[toLocalDateTime(item.entry.occurredAt, timeZone).hour]?.push(item);
  }
  return itemsByHour.map(countByStatus);
}

/** The notifications that reached the owner's rules: no duplicates, summaries or progress bars. */
export function selectEvaluatedEntries(items: readonly HistoryItem[]): NotificationEntry[] {
  return items.flatMap(({ entry, status }) =>
    entry.type === 'notification' && status !== 'skipped' ? [entry] : [],
  );
}

export function countByPackageId(items: readonly HistoryItem[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { notification } of selectEvaluatedEntries(items)) {
    counts.set(notification.packageId, (counts.get(notification.packageId) ?? 0) + 1);
  }
  return counts;
}
