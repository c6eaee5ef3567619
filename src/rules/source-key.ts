import type { ClassifiedNotification } from './classified-notification';
import { computeFingerprint } from './fingerprint';

/** Identifies a notification together with its chat, because some apps reuse one key for all. */
export function getSourceKey(notification: ClassifiedNotification): string {
  return `${notification.key}#${computeFingerprint(getChatId(notification))}`;
}

function getChatId(notification: ClassifiedNotification): string {
  const { isGroup, phoneNumber, title, body, appLabel, hasReplyAction } = notification;
  if (isGroup) return `group/${title}`;
  if (phoneNumber !== null) return phoneNumber;
  // Without a chat name, only the same text proves that the reply action has the same recipient.
  const isUnnamed = title === '' || title === appLabel;
  return hasReplyAction && isUnnamed ? body : title;
}
