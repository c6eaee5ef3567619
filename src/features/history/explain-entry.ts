import type { Formatters } from '../../i18n/formatters';
import type { Translate } from '../../i18n/localization';
import { type DecisionStep, STEP_STAGES } from '../../rules/alert-decision';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import { toLocalDateTime } from '../../scheduler/local-time';
import { STATUS_TONES } from './describe-entry';
import type { DeliveryStatus, EntryStatus, HistoryItem } from './entry-status';
import type { NotificationEntry } from './history-entry';

interface ExplanationRow {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

const STEP_BADGES: Record<DecisionStep['result'], Pick<ExplanationRow, 'icon' | 'tone'>> = {
  passed: { icon: 'check', tone: 'primary' },
  blocked: { icon: 'bell-off-outline', tone: 'amber' },
  bypassed: { icon: 'minus', tone: 'neutral' },
};

const DELIVERY_ICONS: Record<DeliveryStatus, IconName> = {
  sent: 'watch-vibrate',
  relayed: 'share-outline',
  summarized: 'format-list-bulleted',
  waiting: 'clock-outline',
  dismissed: 'close',
  expired: 'bluetooth-off',
  failed: 'alert-circle-outline',
  interrupted: 'alert-circle-outline',
};

/** The steps that decided an entry and its delivery, in the owner's words. */
export function explainEntry(
  { entry, status }: HistoryItem,
  t: Translate,
  formatters: Formatters,
): ExplanationRow[] {
  const tone = STATUS_TONES[status];
  if (entry.type === 'reminderMissed') {
    const time = formatters.formatTime(entry.scheduledAt);
    const date = formatters.formatDate(toLocalDateTime(entry.scheduledAt, formatters.clock));
    const title = t('history.why.missedReminder.title');
    const subtitle = t('history.why.missedReminder.caption', { time, date });
    return [{ icon: 'clock-alert-outline', tone, title, subtitle }];
  }
  if (entry.type === 'reminderFiredOnBand') {
    const title = t('history.why.storedReminder.title');
    const subtitle = t('history.why.storedReminder.caption');
    return [{ icon: DELIVERY_ICONS.sent, tone, title, subtitle }];
  }
  if (entry.type === 'actionFinished') {
    const { failureCause, httpStatus } = entry;
    const detail = failureCause ?? (httpStatus === null ? null : 'http-status');
    const title = t(failureCause ? 'history.action.failed' : 'history.action.succeeded');
    const subtitle = detail ? t(`history.action.${detail}`, { httpStatus }) : undefined;
    return [{ icon: failureCause ? 'alert-circle-outline' : 'check', tone, title, subtitle }];
  }

  const rows = entry.type === 'notification' ? explainDecision(entry, t) : [];
  if (isDeliveryStatus(status)) {
    const title = t(`history.delivery.${status}.title`);
    const subtitle = t(`history.delivery.${status}.caption`);
    rows.push({ icon: DELIVERY_ICONS[status], tone, title, subtitle });
  }
  return rows;
}

function isDeliveryStatus(status: EntryStatus): status is DeliveryStatus {
  return status in DELIVERY_ICONS;
}

function explainDecision(
  { notification, decision }: NotificationEntry,
  t: Translate,
): ExplanationRow[] {
  const rows = decision.steps.map(({ code, result, detail }): ExplanationRow => {
    const values = { detail, app: notification.appLabel };
    const subtitle =
      result === 'bypassed'
        ? t('history.why.bypassed')
        : t(`history.steps.${code}.caption`, values);
    return { ...STEP_BADGES[result], title: t(`history.steps.${code}.title`, values), subtitle };
  });

  const firstMuteIndex = decision.steps.findIndex(({ code }) => STEP_STAGES[code] === 'mute');
  if (!decision.isAllowed && firstMuteIndex >= 0 && notification.senderName !== null) {
    const title = t('history.why.notVip.title');
    const subtitle = t('history.why.notVip.caption');
    rows.splice(firstMuteIndex, 0, { ...STEP_BADGES.bypassed, title, subtitle });
  }
  return rows;
}
