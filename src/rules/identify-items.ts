import { computeFingerprint } from './fingerprint';
import type { ContentItem, NotificationContent } from './notification-content';

const LINE_SEPARATORS = /[\s:,\-–—•·|]/g;

interface IdentifiedItem extends ContentItem {
  fingerprint: number;
  appFingerprint: number;
}

/**
 * Under one key, an item is its text and timestamp; the sender is left out, since an app may first
 * show a number and then the name. Across keys, the sender and chat count too. Items that have no
 * timestamp of their own are the same only until the notification is removed.
 */
export function identifyItems(
  { layout, items }: NotificationContent,
  shownAtMs: number,
): IdentifiedItem[] {
  return items.map((item, index) => {
    const { text, notification } = item;
    const timestamp = item.timestamp || shownAtMs;
    const occurrenceIndex = items
      .slice(0, index)
      .filter((other) => other.text === text && other.timestamp === item.timestamp).length;
    // A key starts with the Android user, which separates a work profile from the personal one.
    const [userId = ''] = notification.key.split('|');
    const { title, body } = notification;
    return {
      ...item,
      fingerprint:
        layout === 'lines'
          ? computeLineFingerprint(text, shownAtMs, occurrenceIndex)
          : computeFingerprint(text, timestamp, occurrenceIndex),
      appFingerprint: computeFingerprint(userId, title, body, timestamp, occurrenceIndex),
    };
  });
}

function computeLineFingerprint(line: string, shownAtMs: number, occurrenceIndex: number): number {
  return computeFingerprint('line', line.replace(LINE_SEPARATORS, ''), shownAtMs, occurrenceIndex);
}

/** The lines by which an app may list this item once a second one joins the notification. */
export function listLineAliases({ notification }: ContentItem, shownAtMs: number): number[] {
  const [subject = ''] = notification.body.split('\n');
  const lines = [subject, notification.title + subject];
  return lines.map((line) => computeLineFingerprint(line, shownAtMs, 0));
}

/**
 * The part of `item` that an update leaves unchanged. A chat message keeps its sender and timestamp
 * when its attachment loads; any other item keeps its text when the app refreshes its timestamp.
 */
export function computeUpdateFingerprint(
  { layout, items }: NotificationContent,
  { notification, text, timestamp }: ContentItem,
): number {
  if (layout !== 'conversation' || timestamp === 0) return computeFingerprint(text);
  const simultaneousCount = items.filter((item) => item.timestamp === timestamp).length;
  return computeFingerprint(notification.senderName, timestamp, simultaneousCount);
}
