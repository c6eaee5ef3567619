import { MINUTE_MS, SECOND_MS } from '../scheduler/durations';
import type { BandErrorCode } from './band-error';
import { BAND_MODELS } from './band-models';
import type { Band } from './band-record';

const DIRECT_ATTEMPT_COUNT = 3;

// Shorter than the alert queue's expiry, so a waiting alert gets at least one attempt.
const MAX_RECONNECT_DELAY_MS = 5 * MINUTE_MS;

/** While alerts arrive, attempts are this far apart instead of following the backoff. */
export const EXPEDITED_RECONNECT_DELAY_MS = MINUTE_MS;

/** Only a new key resolves these. */
const KEY_ERROR_CODES: readonly BandErrorCode[] = ['wrong-key', 'key-required'];

/** These last until a system event or a return to the app, which both run `reconcileState`. */
const BLOCKING_ERROR_CODES: readonly BandErrorCode[] = [
  ...KEY_ERROR_CODES,
  'bluetooth-off',
  'permission-denied',
  'bond-failed',
  'official-app-missing',
  'notifications-blocked',
];

/**
 * A correct key also fails when the challenge is damaged or answers another app's handshake, so a
 * key that has worked counts as wrong only after this many refusals with no success between them.
 */
export const KEY_REFUSAL_LIMIT = 3;

export function isKeyError(errorCode: BandErrorCode | null): boolean {
  return errorCode !== null && KEY_ERROR_CODES.includes(errorCode);
}

/** Returns null if retrying after a delay cannot help. `failureCount` starts at 1. */
export function getReconnectDelayMs(errorCode: BandErrorCode, failureCount: number): number | null {
  if (BLOCKING_ERROR_CODES.includes(errorCode)) return null;
  // A quick retry would make the two apps take the link from each other in a loop.
  const initialDelayMs = errorCode === 'official-app-conflict' ? 30 * SECOND_MS : SECOND_MS;
  return Math.min(initialDelayMs * 2 ** (failureCount - 1), MAX_RECONNECT_DELAY_MS);
}

/** After a few direct attempts, a pending GATT request waits for the band with no wake lock. */
export function shouldAutoConnect(band: Band, failureCount: number): boolean {
  const isGatt = band.mode === 'direct' && BAND_MODELS[band.modelId].transport === 'gatt';
  return isGatt && failureCount >= DIRECT_ATTEMPT_COUNT;
}
