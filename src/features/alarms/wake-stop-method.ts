import type { BandConnection } from '../../band/band-connection';

type WakeStopMethod = 'phone' | 'dismiss' | 'button' | 'music' | 'findPhone';

/** The simplest input that the paired band reports, for stopping a wake-up. */
export function getWakeStopMethod(bandConnection: BandConnection): WakeStopMethod {
  if (bandConnection.band?.mode !== 'direct') return 'phone';
  if (bandConnection.hasCapability('alertRemoval')) return 'dismiss';
  if (bandConnection.hasCapability('button')) return 'button';
  if (bandConnection.hasCapability('musicKeys')) return 'music';
  return bandConnection.hasCapability('findPhone') ? 'findPhone' : 'phone';
}
