import { z } from 'zod';

import type { TimeZone } from '../../platform/clock';
import type { Reminder } from './reminder';
import { findFollowingOccurrence, getOccurrenceId, type Occurrence } from './schedule-entry';

export const UPCOMING_OCCURRENCE_COUNT = 10;

export const upcomingOccurrenceSchema = z.object({
  occurrenceId: z.string(),
  title: z.string(),
  dueAtMs: z.number(),
});

export type UpcomingOccurrence = z.infer<typeof upcomingOccurrenceSchema>;

/** Merges the pending occurrences and their repetitions into one list of the nearest. */
export function listUpcomingOccurrences(
  pendingOccurrences: readonly { reminder: Reminder; occurrence: Occurrence }[],
  timeZone: TimeZone,
): UpcomingOccurrence[] {
  const candidates = [...pendingOccurrences];
  const upcoming: UpcomingOccurrence[] = [];
  while (upcoming.length < UPCOMING_OCCURRENCE_COUNT) {
    candidates.sort((left, right) => left.occurrence.dueAtMs - right.occurrence.dueAtMs);
    const nearest = candidates.shift();
    if (!nearest) break;
    const { reminder, occurrence } = nearest;
    const occurrenceId = getOccurrenceId(reminder, occurrence);
    upcoming.push({ occurrenceId, title: reminder.title, dueAtMs: occurrence.dueAtMs });
    const following = findFollowingOccurrence(reminder, occurrence, timeZone);
    if (following) candidates.push({ reminder, occurrence: following });
  }
  return upcoming;
}
