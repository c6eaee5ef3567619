import type { BandConnection } from '../../band/band-connection';
import type { BandErrorCode } from '../../band/band-error';

export type ConnectionStatus =
  | 'unpaired'
  | 'connected'
  | 'relay'
  | 'connecting'
  | 'authenticating'
  | 'disconnected'
  | 'outOfRange'
  | 'bluetoothOff'
  | 'needsAttention';

const RANGE_ERROR_CODES: readonly BandErrorCode[] = ['out-of-range', 'disconnected', 'timeout'];

/** The connection in the owner's terms. Its text is `home.status.<status>`. */
export function getConnectionStatus(
  connection: Pick<BandConnection, 'band' | 'state' | 'errorCode'>,
): ConnectionStatus {
  const { band, state, errorCode } = connection;
  if (!band) return 'unpaired';
  if (state === 'connected' && band.mode === 'relay') return 'relay';
  if (state !== 'disconnected' || errorCode === null) return state;
  if (errorCode === 'bluetooth-off') return 'bluetoothOff';
  return RANGE_ERROR_CODES.includes(errorCode) ? 'outOfRange' : 'needsAttention';
}
