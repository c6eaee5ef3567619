import type { Translate } from '../../i18n/localization';
import type { StepCode } from '../../rules/alert-decision';
import { getCallType } from '../../rules/call-settings';
import { type HistoryItem, STATUS_GROUPS } from './entry-status';

/** The settings that decided an entry, the help for a failed one, or null if there is neither. */
export function findEntryLink(
  { entry, status }: HistoryItem,
  t: Translate,
): { label: string; path: string } | null {
  if (entry.type === 'actionFinished') {
    return { label: t('navigation.buttonActions'), path: '/button-actions' };
  }
  if (STATUS_GROUPS[status] === 'failed') {
    return { label: t('common.learnMore'), path: '/help/missing-alerts' };
  }
  if (entry.type === 'alert' && entry.kind !== 'reminder') return null;
  if (entry.type !== 'notification')
    return { label: t('navigation.reminders'), path: '/reminders' };

  const { notification, decision } = entry;
  const hasBlockedStep = (...codes: StepCode[]) =>
    decision.steps.some(({ code, result }) => result === 'blocked' && codes.includes(code));
  if (hasBlockedStep('profileAppOff', 'profileMute', 'profileGroup')) {
    return { label: t('navigation.profiles'), path: '/profiles' };
  }
  if (getCallType(notification)) return { label: t('navigation.calls'), path: '/calls' };
  if (['navigation', 'assistant', 'alarm'].includes(notification.kind)) {
    return { label: t('navigation.tools'), path: '/tools' };
  }
  const path = `/apps/${encodeURIComponent(notification.packageId)}`;
  return { label: t('history.links.rule'), path };
}
