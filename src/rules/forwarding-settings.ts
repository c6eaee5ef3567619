import { z } from 'zod';

import type { ValueDefinition } from '../storage/record-definition';
import { keywordsSchema } from './app-rule';

const forwardingSettingsSchema = z.object({
  /** `messaging` switches on the apps that post messages, e-mail or calls. */
  newAppDefault: z.enum(['messaging', 'on', 'off']),
  skipWhilePhoneInUse: z.boolean(),
  /** A notification that is dismissed on the phone is removed from the band. */
  dismissOnBand: z.boolean(),
  /** An alert that is dismissed on the band is removed from the phone. */
  dismissOnPhone: z.boolean(),
  /** A chat message that contains one of these names as a whole word ignores mutes. */
  ownerNames: keywordsSchema,
  forwardNavigation: z.boolean(),
  forwardAssistant: z.boolean(),
  mirrorClockAlarms: z.boolean(),
  /** A mirrored alarm rings on the band's own alarm screen, instead of as repeated vibrations. */
  usesAlarmScreen: z.boolean().default(false),
});

export type ForwardingSettings = z.infer<typeof forwardingSettingsSchema>;

export const FORWARDING_SETTINGS: ValueDefinition<ForwardingSettings> = {
  name: 'forwarding-settings',
  schema: forwardingSettingsSchema,
  defaultValue: {
    newAppDefault: 'messaging',
    skipWhilePhoneInUse: false,
    dismissOnBand: true,
    dismissOnPhone: false,
    ownerNames: [],
    forwardNavigation: true,
    forwardAssistant: true,
    mirrorClockAlarms: true,
    usesAlarmScreen: false,
  },
};
