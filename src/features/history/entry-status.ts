import type { DeliveryOutcome } from '../../alerts/queued-alert';
import { type AlertDecision, findBlockingStep, STEP_STAGES } from '../../rules/alert-decision';
import type { HistoryEntry } from './history-entry';

export type DeliveryStatus =
  | DeliveryOutcome
  | 'waiting'
  /** The process died before the alert was queued, or its queue record was damaged. */
  | 'interrupted';

export type EntryStatus =
  | DeliveryStatus
  /** One of the owner's settings blocked it. */
  | 'muted'
  /** It is not worth an alert under any setting, like a progress bar or a duplicate. */
  | 'skipped'
  | 'missed'
  | 'completed';

export type StatusGroup = 'sent' | 'muted' | 'failed';

/** The filter that lists each status. A status without one appears only in the full list. */
export const STATUS_GROUPS: Record<EntryStatus, StatusGroup | null> = {
  sent: 'sent',
  relayed: 'sent',
  summarized: 'sent',
  muted: 'muted',
  skipped: 'muted',
  dismissed: 'muted',
  expired: 'failed',
  failed: 'failed',
  interrupted: 'failed',
  missed: 'failed',
  waiting: null,
  completed: null,
};

export interface HistoryItem {
  entry: HistoryEntry;
  status: EntryStatus;
}

/** `waiting` is never stored: it is derived from the queue, so it cannot outlive the alert. */
export function getEntryStatus(
  entry: HistoryEntry,
  alertQueue: { isWaiting(alertId: string): boolean },
): EntryStatus {
  if (entry.type === 'reminderMissed') return 'missed';
  if (entry.type === 'reminderFiredOnBand') return 'sent';
  if (entry.type === 'actionFinished') return entry.failureCause ? 'failed' : 'completed';
  if (entry.type === 'notification' && !entry.decision.isAllowed) {
    return isSkipped(entry.decision) ? 'skipped' : 'muted';
  }
  if (entry.outcome) return entry.outcome;
  return alertQueue.isWaiting(entry.id) ? 'waiting' : 'interrupted';
}

function isSkipped(decision: AlertDecision): boolean {
  const code = findBlockingStep(decision)?.code;
  const stage = code && STEP_STAGES[code];
  return stage === 'structure' || stage === 'duplicate' || code === 'relayCall';
}
