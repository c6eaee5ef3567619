import { z } from 'zod';

import { fallbackIconIdSchema } from '../band/alert-icons';
import { VIBRATION_PRESETS } from '../band/vibration-pattern';
import { alertStyleSchema, createAlertStyle } from './alert-style';

export const MAX_KEYWORD_COUNT = 50;
export const MAX_KEYWORD_LENGTH = 60;

export const DEFAULT_MESSAGE_STYLE = createAlertStyle('app', VIBRATION_PRESETS.triple);
const DEFAULT_NOTICE_STYLE = createAlertStyle('app', VIBRATION_PRESETS.short);

const MAX_INTERVAL_SECONDS = 3_600;

export const keywordsSchema = z
  .array(z.string().trim().min(1).max(MAX_KEYWORD_LENGTH))
  .max(MAX_KEYWORD_COUNT);

export const appRuleSchema = z.object({
  packageId: z.string().min(1),
  label: z.string(),
  isEnabled: z.boolean(),
  /** Until the owner changes the rule, the app's first message can still switch it on. */
  isCustomized: z.boolean(),
  style: alertStyleSchema,
  /** Set by the app's first chat message or e-mail, not by the owner. */
  fallbackIconId: fallbackIconIdSchema,
  muteKeywords: keywordsSchema,
  /** If not empty, a notification must contain one of these. */
  allowKeywords: keywordsSchema,
  muteGroups: z.boolean(),
  muteInDnd: z.boolean(),
  /** The band shows the sender but not the message. */
  hideText: z.boolean(),
  /** 0 means no minimum. */
  minIntervalSeconds: z.int().min(0).max(MAX_INTERVAL_SECONDS),
  /** Values of `ClassifiedNotification.chatName`. */
  mutedChats: z.array(z.string()),
  /** Chats that alert although group chats are muted. */
  allowedChats: z.array(z.string()),
});

export type AppRule = z.infer<typeof appRuleSchema>;

/** The default rule. A messaging app is one that posts messages, e-mail or calls. */
export function createAppRule(app: {
  packageId: string;
  label: string;
  isMessagingApp: boolean;
}): AppRule {
  return {
    packageId: app.packageId,
    label: app.label,
    isEnabled: app.isMessagingApp,
    isCustomized: false,
    style: app.isMessagingApp ? DEFAULT_MESSAGE_STYLE : DEFAULT_NOTICE_STYLE,
    fallbackIconId: 'app',
    muteKeywords: [],
    allowKeywords: [],
    muteGroups: false,
    muteInDnd: true,
    hideText: false,
    minIntervalSeconds: 0,
    mutedChats: [],
    allowedChats: [],
  };
}
