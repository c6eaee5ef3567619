import { z } from 'zod';

/** One message, call or notice as the rules see it. Its text is cleaned and bounded in length. */
export const classifiedNotificationSchema = z.object({
  key: z.string(),
  packageId: z.string(),
  appLabel: z.string(),
  kind: z.enum([
    'message',
    'email',
    'other',
    'call',
    'missedCall',
    'navigation',
    'assistant',
    'alarm',
  ]),
  title: z.string(),
  /** In a group chat it starts with the sender's name. */
  body: z.string(),
  senderName: z.string().nullable(),
  /** As the source gave it, in any format. */
  phoneNumber: z.string().nullable(),
  /** The group's or the other person's name; null unless `kind` is `message`. */
  chatName: z.string().nullable(),
  isGroup: z.boolean(),
  /** True for a call or missed call of the phone's dialer. */
  isCellular: z.boolean(),
  hasReplyAction: z.boolean(),
  /** `allowed` means that do-not-disturb is on and lets this notification through. */
  dndState: z.enum(['off', 'suppressed', 'allowed']),
  postedAt: z.number(),
});

export type ClassifiedNotification = z.infer<typeof classifiedNotificationSchema>;
export type NotificationKind = ClassifiedNotification['kind'];

const MESSAGING_KINDS: readonly NotificationKind[] = ['message', 'email', 'call', 'missedCall'];

export function isMessagingKind(kind: NotificationKind): boolean {
  return MESSAGING_KINDS.includes(kind);
}

/** The title to show in place of hidden text. `title` itself can hold part of the message. */
export function getRedactedTitle({
  chatName,
  senderName,
  appLabel,
}: ClassifiedNotification): string {
  return chatName ?? senderName ?? appLabel;
}
