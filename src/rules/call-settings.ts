import { z } from 'zod';

import { VIBRATION_PRESETS } from '../band/vibration-pattern';
import type { ValueDefinition } from '../storage/record-definition';
import { alertStyleSchema, createAlertStyle } from './alert-style';
import type { ClassifiedNotification } from './classified-notification';

export const MAX_CALL_DELAY_SECONDS = 30;
export const CALL_TYPES = ['incoming', 'voip', 'missed'] as const;

const callRuleSchema = z.object({ isEnabled: z.boolean(), style: alertStyleSchema });

const callSettingsSchema = z.object({
  incoming: callRuleSchema,
  voip: callRuleSchema,
  missed: callRuleSchema,
  delaySeconds: z.int().min(0).max(MAX_CALL_DELAY_SECONDS),
  muteInDnd: z.boolean(),
  /** A second call from one caller within 3 minutes ignores mutes. */
  allowRepeatCallers: z.boolean(),
});

export type CallType = (typeof CALL_TYPES)[number];
export type CallSettings = z.infer<typeof callSettingsSchema>;

const RINGING_STYLE = {
  ...createAlertStyle('phone', VIBRATION_PRESETS.ring),
  textTemplate: '{title}',
};

export const CALL_SETTINGS: ValueDefinition<CallSettings> = {
  name: 'call-settings',
  schema: callSettingsSchema,
  defaultValue: {
    incoming: { isEnabled: true, style: RINGING_STYLE },
    voip: { isEnabled: true, style: RINGING_STYLE },
    missed: { isEnabled: true, style: createAlertStyle('missedCall', VIBRATION_PRESETS.double) },
    delaySeconds: 0,
    muteInDnd: true,
    allowRepeatCallers: false,
  },
};

/** Returns null if `notification` is not about a call. */
export function getCallType(notification: ClassifiedNotification): CallType | null {
  if (notification.kind === 'missedCall') return 'missed';
  if (notification.kind !== 'call') return null;
  return notification.isCellular ? 'incoming' : 'voip';
}
