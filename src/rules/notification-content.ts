import { z } from 'zod';

import { NOTIFICATION_FLAGS, type RawNotification } from '../platform/raw-notification';
import {
  type ClassifiedNotification,
  classifiedNotificationSchema,
} from './classified-notification';
import { readText } from './describe-notification';
import { readConversation } from './read-conversation';

const MAX_LINE_COUNT = 25;

const contentItemSchema = z.object({
  notification: classifiedNotificationSchema,
  /** The text without the sender's name, which an app may replace in a later post. */
  text: z.string(),
  /** 0 if the app gave none. */
  timestamp: z.number(),
});

/** A notification as a list of the items that can each alert once. */
export const notificationContentSchema = z.object({
  /** Describes the notification as a whole, or the newest message of a conversation. */
  notification: classifiedNotificationSchema,
  layout: z.enum(['conversation', 'lines', 'plain']),
  items: z.array(contentItemSchema),
  isAlertOnce: z.boolean(),
});

export type ContentItem = z.infer<typeof contentItemSchema>;
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export function readContent(
  raw: RawNotification,
  notification: ClassifiedNotification,
): NotificationContent {
  const isAlertOnce = (raw.flags & NOTIFICATION_FLAGS.onlyAlertOnce) !== 0;
  if (raw.messages.length > 0) {
    const { latestNotification, unreadMessages: items } = readConversation(raw, notification);
    return { notification: latestNotification, layout: 'conversation', items, isAlertOnce };
  }

  const lines = raw.textLines.slice(0, MAX_LINE_COUNT).map(readText).filter(Boolean);
  if (lines.length > 0) {
    const items = lines.map((line) => ({
      notification: { ...notification, body: line },
      text: line,
      timestamp: raw.when,
    }));
    return { notification, layout: 'lines', items, isAlertOnce };
  }

  const { kind, title, body } = notification;
  const text = kind === 'message' && body ? body : `${title}\n${body}`.trim();
  const items = text ? [{ notification, text, timestamp: raw.when }] : [];
  return { notification, layout: 'plain', items, isAlertOnce };
}
