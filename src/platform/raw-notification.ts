import { z } from 'zod';

/** Bits of `Notification.flags`. */
export const NOTIFICATION_FLAGS = {
  ongoing: 2,
  insistent: 4,
  onlyAlertOnce: 8,
  foregroundService: 64,
  localOnly: 256,
  groupSummary: 512,
} as const;

const nullableText = z.string().nullable();

const personSchema = z.object({ name: nullableText, uri: nullableText, key: nullableText });

const messageSchema = z.object({
  text: nullableText,
  timestamp: z.number(),
  /** Null for the phone's own user. */
  sender: personSchema.nullable(),
});

const actionSchema = z.object({
  source: z.enum(['standard', 'wearable']),
  index: z.int(),
  title: nullableText,
  semanticAction: z.int(),
  remoteInputs: z.array(z.object({ resultKey: z.string(), allowFreeFormInput: z.boolean() })),
});

/** A posted notification as Android reports it. The listener sends every field. */
export const rawNotificationSchema = z.object({
  key: z.string(),
  packageId: z.string(),
  appLabel: nullableText,
  postTime: z.number(),
  when: z.number(),
  /** False for a work profile. */
  isCurrentUser: z.boolean(),
  flags: z.int(),
  /** Android's visual grouping, unrelated to group chats. */
  groupKey: nullableText,
  /** Which notifications of the group make a sound: 0 all, 1 the summary, 2 the children. */
  groupAlertBehavior: z.int(),
  category: nullableText,
  channelId: nullableText,
  channelName: nullableText,
  /** 0 none, 1 min, 2 low, 3 default, 4 high. */
  importance: z.int(),
  matchesInterruptionFilter: z.boolean(),
  isSuspended: z.boolean(),
  /** 0 unknown, 1 do-not-disturb off, 2 priority only, 3 none, 4 alarms only. */
  interruptionFilter: z.int(),
  title: nullableText,
  text: nullableText,
  subText: nullableText,
  bigText: nullableText,
  textLines: z.array(z.string()),
  tickerText: nullableText,
  /** A class name such as `android.app.Notification$MessagingStyle`. */
  template: nullableText,
  progress: z.int(),
  progressMax: z.int(),
  isProgressIndeterminate: z.boolean(),
  shortCriticalText: nullableText,
  conversationTitle: nullableText,
  isGroupConversation: z.boolean().nullable(),
  /** Oldest first. */
  messages: z.array(messageSchema),
  messagingUser: personSchema.nullable(),
  people: z.array(personSchema),
  callPerson: personSchema.nullable(),
  /** 0 unknown, 1 incoming, 2 ongoing, 3 screening. */
  callType: z.int(),
  hasDeclineIntent: z.boolean(),
  hasFullScreenIntent: z.boolean(),
  hasMediaSession: z.boolean(),
  actions: z.array(actionSchema),
});

export type RawNotification = z.infer<typeof rawNotificationSchema>;
export type RawNotificationAction = z.infer<typeof actionSchema>;
