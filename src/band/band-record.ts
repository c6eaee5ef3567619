import { z } from 'zod';

import { BAND_MODEL_IDS } from './band-models';

export const bandSchema = z.object({
  id: z.string(),
  /** Null for a band that was set up in relay mode without Bluetooth. */
  macAddress: z.string().nullable(),
  name: z.string(),
  modelId: z.enum(BAND_MODEL_IDS),
  mode: z.enum(['direct', 'relay']),
  /** The auth key's name in secure storage. Null in direct mode means a shared link. */
  authKeyRef: z.string().nullable(),
  firmwareVersion: z.string().nullable(),
  hardwareVersion: z.string().nullable(),
  /** The number by which Zepp OS files name the band's NFC or regional edition, if it is known. */
  sourceId: z.int().nullable().default(null),
  /** The last time at which the link was known to be up, in epoch milliseconds. */
  lastConnectedAt: z.number(),
  batteryPercent: z.int().min(0).max(100).nullable(),
  isCharging: z.boolean(),
  isDisconnectedByUser: z.boolean(),
  /** Values that the adapter keeps between connections, such as the handshake that worked. */
  adapterState: z.record(z.string(), z.string()),
});

export type Band = z.infer<typeof bandSchema>;
export type ConnectionMode = Band['mode'];

export function isSharedLink(band: Pick<Band, 'mode' | 'authKeyRef'>): boolean {
  return band.mode === 'direct' && band.authKeyRef === null;
}
