import type { Translate } from '../../i18n/localization';
import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import type { EntryStatus } from './entry-status';
import type { HistoryEntry } from './history-entry';

export const STATUS_TONES: Record<EntryStatus, Tone> = {
  sent: 'primary',
  relayed: 'primary',
  summarized: 'primary',
  completed: 'primary',
  waiting: 'amber',
  muted: 'neutral',
  skipped: 'neutral',
  dismissed: 'neutral',
  expired: 'red',
  failed: 'red',
  interrupted: 'red',
  missed: 'red',
};

const SOURCE_BADGES = {
  group: { icon: 'account-group-outline', tone: 'neutral' },
  message: { icon: 'message-text-outline', tone: 'blue' },
  call: { icon: 'phone-outline', tone: 'primary' },
  missedCall: { icon: 'phone-missed-outline', tone: 'red' },
  navigation: { icon: 'navigation-variant-outline', tone: 'blue' },
  alarm: { icon: 'alarm', tone: 'violet' },
  reminder: { icon: 'bell-ring-outline', tone: 'amber' },
  status: { icon: 'watch-vibrate', tone: 'primary' },
  action: { icon: 'gesture-tap', tone: 'violet' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

interface EntryDescription {
  title: string;
  body: string;
  /** The app's name, or the kind of entry. */
  source: string;
  /** Null where the app's own icon is shown. */
  badge: { icon: IconName; tone: Tone } | null;
}

export function describeEntry(entry: HistoryEntry, t: Translate): EntryDescription {
  const sourceName = getSourceName(entry);
  const badge = sourceName && SOURCE_BADGES[sourceName];
  const sourceLabel = sourceName ? t(`history.sources.${sourceName}`) : '';
  if (entry.type === 'notification') {
    const { title, body, chatName, appLabel } = entry.notification;
    return { title: (chatName ?? title) || appLabel, body, source: sourceLabel || appLabel, badge };
  }
  const body = entry.type === 'alert' ? entry.body : '';
  return { title: entry.title || sourceLabel, body, source: sourceLabel, badge };
}

function getSourceName(entry: HistoryEntry): keyof typeof SOURCE_BADGES | null {
  if (entry.type === 'alert') return entry.kind;
  if (entry.type === 'actionFinished') return 'action';
  if (entry.type !== 'notification') return 'reminder';
  const { kind, isGroup } = entry.notification;
  if (kind === 'call' || kind === 'missedCall') return kind;
  return isGroup ? 'group' : null;
}
