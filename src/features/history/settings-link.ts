import type { Translate } from '../../i18n/localization';
import { getCallType } from '../../rules/call-settings';
import type { HistoryEntry } from './history-entry';

/** The screen with the settings that decided `entry`, or null if there is none. */
export function findSettingsLink(
  entry: HistoryEntry,
  t: Translate,
): { label: string; path: string } | null {
  if (entry.type === 'actionFinished') {
    return { label: t('navigation.buttonActions'), path: '/button-actions' };
  }
  if (entry.type === 'reminderMissed' || (entry.type === 'alert' && entry.kind === 'reminder')) {
    return { label: t('navigation.reminders'), path: '/reminders' };
  }
  if (entry.type === 'alert') return null;

  const { notification, decision } = entry;
  const hasBlockedStep = (...codes: string[]) =>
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
