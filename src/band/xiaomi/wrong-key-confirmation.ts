import type { BandAdapterContext } from '../band-adapter';
import { BandError, toBandError } from '../band-error';

const MISMATCH_COUNT_KEY = 'proofMismatchCount';
const MISMATCH_COUNT_FOR_WRONG_KEY = 3;

/**
 * `wrong-key` stops every reconnection, but a correct key also fails when the challenge is corrupt
 * or answers the official app's nonce. So a key that has worked must fail on consecutive links.
 */
export async function runWithWrongKeyConfirmation(
  { state, cachedFirmwareVersion }: Pick<BandAdapterContext, 'state' | 'cachedFirmwareVersion'>,
  authenticate: () => Promise<void>,
): Promise<void> {
  const previousCount = Number(state.getValue(MISMATCH_COUNT_KEY)) || 0;
  try {
    await authenticate();
  } catch (error) {
    const hasConnectedBefore = cachedFirmwareVersion !== null;
    if (toBandError(error).code !== 'wrong-key' || !hasConnectedBefore) throw error;
    const mismatchCount = previousCount + 1;
    if (mismatchCount >= MISMATCH_COUNT_FOR_WRONG_KEY) throw error;
    state.setValue(MISMATCH_COUNT_KEY, String(mismatchCount));
    const message = `bandProof mismatch: mismatchCount=${mismatchCount}`;
    throw new BandError('authentication-failed', message, { cause: error });
  }
  if (previousCount > 0) state.setValue(MISMATCH_COUNT_KEY, '0');
}
