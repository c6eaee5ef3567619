import type { z } from 'zod';

import type { CollectionDefinition } from '../storage/record-definition';
import { queuedAlertSchema } from './queued-alert';

// More than any band keeps in its notification list.
const SLOT_COUNT = 128;

const deliveredAlertSchema = queuedAlertSchema.pick({
  notificationId: true,
  kind: true,
  iconId: true,
  packageId: true,
  sourceKey: true,
});

export type DeliveredAlert = z.infer<typeof deliveredAlertSchema>;

export function getSlotId(notificationId: number): string {
  return String(notificationId % SLOT_COUNT);
}

export const DELIVERED_ALERTS: CollectionDefinition<DeliveredAlert> = {
  name: 'delivered-alerts',
  schema: deliveredAlertSchema,
  getId: (alert) => getSlotId(alert.notificationId),
};
