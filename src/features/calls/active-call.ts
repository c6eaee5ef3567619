import { z } from 'zod';

import { classifiedNotificationSchema } from '../../rules/classified-notification';

/** An incoming call, from its first report until every source of it has ended. */
export const activeCallSchema = z.object({
  id: z.string(),
  notification: classifiedNotificationSchema,
  /** Null while no ringing notification reports this call. */
  notificationKey: z.string().nullable(),
  /** Whether the phone state reports this call as ringing. */
  hasPhoneState: z.boolean(),
  /** False while the caller's number or name can still arrive. */
  isCallerResolved: z.boolean(),
  startedAtMs: z.number(),
  status: z.enum(['waiting', 'ringing', 'muted', 'stopped', 'rejected']),
});

export type ActiveCall = z.infer<typeof activeCallSchema>;

export function isStopped({ status }: ActiveCall): boolean {
  return status === 'stopped' || status === 'rejected';
}
