import { z } from 'zod';

import { type AlertKind, outboundAlertSchema } from '../band/outbound-alert';
import { MINUTE_MS, SECOND_MS } from '../scheduler/durations';
import type { CollectionDefinition } from '../storage/record-definition';

export const queuedAlertSchema = outboundAlertSchema.extend({
  /** Identifies what caused the alert, such as a notification's key, for dismissal and replies. */
  sourceKey: z.string().nullable(),
  isVip: z.boolean(),
  /** How many messages of one chat the alert merges. */
  itemCount: z.int(),
  failureCount: z.int(),
});

export type QueuedAlert = z.infer<typeof queuedAlertSchema>;

export const QUEUED_ALERTS: CollectionDefinition<QueuedAlert> = {
  name: 'alert-queue',
  schema: queuedAlertSchema,
  getId: (alert) => alert.id,
};

export type AlertRequest = Pick<QueuedAlert, 'kind'> &
  Partial<Omit<QueuedAlert, 'notificationId' | 'createdAt' | 'failureCount'>>;

export type DeliveryOutcome =
  | 'sent'
  /** Passed to the official app. */
  | 'relayed'
  /** Covered by a summary that reached the band. */
  | 'summarized'
  /** Its source ended or was dismissed on the phone first. */
  | 'dismissed'
  /** The band stayed out of reach. */
  | 'expired'
  /** The band was connected but did not accept it. */
  | 'failed';

const DEFAULT_LIFETIME_MS = 10 * MINUTE_MS;

const LIFETIMES_MS: Partial<Record<AlertKind, number>> = {
  call: MINUTE_MS,
  navigation: 15 * SECOND_MS,
  wakePulse: 15 * SECOND_MS,
};

const TIME_CRITICAL_KINDS: readonly AlertKind[] = ['alarm', 'navigation', 'wakePulse'];

export function getExpiryMs(alert: QueuedAlert): number {
  return alert.createdAt + (LIFETIMES_MS[alert.kind] ?? DEFAULT_LIFETIME_MS);
}

/** False for `summarized`, because the band did not show the alert itself. */
export function isDelivered(outcome: DeliveryOutcome): boolean {
  return outcome === 'sent' || outcome === 'relayed';
}

export function isCallAlert(alert: Pick<QueuedAlert, 'kind'>): boolean {
  return alert.kind === 'call' || alert.kind === 'callEnded';
}

export function canSummarize(alert: QueuedAlert): boolean {
  return (alert.kind === 'message' || alert.kind === 'status') && !alert.isVip;
}

/** Time-critical alerts first, then in order of arrival. */
export function compareAlerts(left: QueuedAlert, right: QueuedAlert): number {
  const getPriority = (alert: QueuedAlert) => Number(TIME_CRITICAL_KINDS.includes(alert.kind));
  return getPriority(right) - getPriority(left) || left.notificationId - right.notificationId;
}
