import { z } from 'zod';

import { alertIconIdSchema, fallbackIconIdSchema } from './alert-icons';
import { repeatCountSchema, vibrationPatternSchema } from './vibration-pattern';

/** In UTF-16 code units. */
export const MAX_TITLE_LENGTH = 32;
export const MAX_BODY_LENGTH = 256;

export const outboundAlertSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'message',
    /** Rings until a `callEnded` alert follows. `title` is the caller. */
    'call',
    'callEnded',
    'missedCall',
    'navigation',
    'alarm',
    'reminder',
    /** Vibration with no text. */
    'wakePulse',
    /** From this app: timer, battery, action result, test or summary. */
    'status',
  ]),
  /** The id by which the band refers to this alert, from 1 to 2^31 - 1. */
  notificationId: z.int().min(1),
  iconId: alertIconIdSchema,
  fallbackIconId: fallbackIconIdSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  body: z.string().max(MAX_BODY_LENGTH),
  /** Never empty. */
  appName: z.string().min(1),
  /** The source app, or null for an alert from this app. */
  packageId: z.string().nullable(),
  /** For a cellular call whose number is known. */
  phoneNumber: z.string().nullable(),
  canReply: z.boolean(),
  vibration: vibrationPatternSchema,
  repeatCount: repeatCountSchema,
  createdAt: z.number(),
});

export type OutboundAlert = z.infer<typeof outboundAlertSchema>;
export type AlertKind = OutboundAlert['kind'];

/** The values that an adapter needs to remove an alert that it sent. */
export type AlertReference = Pick<OutboundAlert, 'notificationId' | 'iconId' | 'packageId'>;
