import { type DecisionEvent, STEP_STAGES } from './alert-decision';
import type { AppRule } from './app-rule';
import type { NotificationKind } from './classified-notification';
import { findException, listAppRuleMutes } from './evaluate-mutes';

type DecidedNotification = Pick<DecisionEvent, 'notification' | 'decision'>;

const FILTERED_KINDS: readonly NotificationKind[] = ['message', 'email', 'other'];

/**
 * Replays one app's stored notifications against the filters of `appRule`, as if the app were
 * switched on. `totalCount` excludes those that never reach the filters, such as duplicates.
 */
export function previewAppRule(
  entries: readonly DecidedNotification[],
  appRule: AppRule,
): { totalCount: number; mutedCount: number } {
  const filteredEntries = entries
    .filter(isSubjectToFilters)
    .sort((left, right) => left.notification.postedAt - right.notification.postedAt);
  let mutedCount = 0;
  let lastAlertAtMs = -Infinity;
  for (const entry of filteredEntries) {
    const { postedAt } = entry.notification;
    if (isMuted(entry, appRule, postedAt - lastAlertAtMs)) mutedCount += 1;
    else lastAlertAtMs = postedAt;
  }
  return { totalCount: filteredEntries.length, mutedCount };
}

function isSubjectToFilters({ notification, decision }: DecidedNotification): boolean {
  const stages = decision.steps.map((step) => STEP_STAGES[step.code]);
  const isDropped = stages.includes('structure') || stages.includes('duplicate');
  return FILTERED_KINDS.includes(notification.kind) && !isDropped;
}

function isMuted(
  { notification, decision }: DecidedNotification,
  appRule: AppRule,
  elapsedSinceAlertMs: number,
): boolean {
  if (decision.steps.some(({ code }) => code === 'vip' || code === 'mention')) return false;
  return listAppRuleMutes(notification, appRule, elapsedSinceAlertMs).some(
    ({ code }) => findException(code, notification, appRule) === null,
  );
}
