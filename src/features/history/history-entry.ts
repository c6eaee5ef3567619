import { z } from 'zod';

import type { DeliveryOutcome } from '../../alerts/queued-alert';
import { outboundAlertSchema } from '../../band/outbound-alert';
import { alertDecisionSchema } from '../../rules/alert-decision';
import { getCallType } from '../../rules/call-settings';
import { classifiedNotificationSchema } from '../../rules/classified-notification';
import { ACTION_FAILURE_CAUSES } from './history-event';

const DELIVERY_OUTCOMES = [
  'sent',
  'relayed',
  'summarized',
  'dismissed',
  'expired',
  'failed',
] as const satisfies DeliveryOutcome[];

const baseEntrySchema = z.object({
  /** Also the id of the entry's alert, if it has one. */
  id: z.string(),
  /** The time of the latest occurrence, in epoch milliseconds. */
  occurredAt: z.number(),
  occurrenceCount: z.int().min(1),
  /** Null until the alert leaves the queue. */
  outcome: z.enum(DELIVERY_OUTCOMES).nullable(),
});

export const historyEntrySchema = z.discriminatedUnion('type', [
  baseEntrySchema.extend({
    type: z.literal('notification'),
    notification: classifiedNotificationSchema,
    decision: alertDecisionSchema,
  }),
  // An alert that no rule decided on, such as a reminder, a timer or a test.
  baseEntrySchema.extend({
    type: z.literal('alert'),
    kind: outboundAlertSchema.shape.kind.exclude(['wakePulse', 'callEnded']),
    title: z.string(),
    body: z.string(),
  }),
  baseEntrySchema.extend({
    type: z.literal('reminderMissed'),
    title: z.string(),
    scheduledAt: z.number(),
  }),
  baseEntrySchema.extend({ type: z.literal('reminderFiredOnBand'), title: z.string() }),
  baseEntrySchema.extend({
    type: z.literal('actionFinished'),
    title: z.string(),
    failureCause: z.enum(ACTION_FAILURE_CAUSES).nullable(),
    httpStatus: z.number().nullable(),
  }),
]);

export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type NotificationEntry = Extract<HistoryEntry, { type: 'notification' }>;

/** Keeps the app and the name of the chat or caller. Any other title may be a subject line. */
export function removeMessageText(entry: HistoryEntry): HistoryEntry {
  if (entry.type === 'alert') return { ...entry, title: '', body: '' };
  if (entry.type !== 'notification') return entry;
  const { notification } = entry;
  const title = getCallType(notification) ? notification.title : (notification.chatName ?? '');
  return { ...entry, notification: { ...notification, title, body: '' } };
}
