import { z } from 'zod';

import { alertStyleSchema } from './alert-style';

export const contactRuleSchema = z.object({
  contactId: z.string().min(1),
  displayName: z.string(),
  /** In E.164, or digits alone for a number that has no such form, such as a short code. */
  phoneNumbers: z.array(z.string()),
  isVip: z.boolean(),
  /** Null keeps the style of the call settings. */
  callStyle: alertStyleSchema.nullable(),
  /** Null keeps the style of the app's rule. */
  messageStyle: alertStyleSchema.nullable(),
});

export type ContactRule = z.infer<typeof contactRuleSchema>;
