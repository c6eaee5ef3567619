import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';
import { wasUnconfirmed } from './observe-band';

/** The longest reconnection backoff, and one attempt. */
export const RECOVERY_TIMEOUT_MS = 6 * MINUTE_MS;

const ALERT_LIFETIME_MS = 10 * MINUTE_MS;
const ICON_REQUEST_TIMEOUT_MS = 6 * SECOND_MS;
const FAILURE_STATUSES = ['expired', 'failed', 'missed'];

/** Returns the figure that `expectation` counts towards, or null if its alert vanished. */
export function classifyDelivery(expectation) {
  const { category, receipts, mergedReceipts } = expectation;
  const statuses = [...expectation.statusesByEntryId.values()];
  if (!expectation.isAllowed) return `${category}: muted by the rules`;
  if (receipts.length > 0) return `${category}: delivered`;
  if (mergedReceipts?.length > 0) return `${category}: merged, beyond the text limit`;
  if (statuses.includes('summarized')) return `${category}: covered by a summary`;
  if (statuses.includes('dismissed')) return `${category}: recorded as dismissed`;

  const isFailed = statuses.some((status) => FAILURE_STATUSES.includes(status));
  const isInterrupted =
    statuses.includes('interrupted') && (expectation.wasAppStopped || expectation.isDamaged);
  if (isFailed || isInterrupted) return `${category}: recorded as failed or missed`;

  if (expectation.isRelayedOutOfRange) return 'Exceptions: relayed while the band was out of range';
  if (expectation.mayLackIcon) return 'Exceptions: hidden after a corrupt icon request';
  if (statuses.length > 0) return null;
  if (expectation.isDamaged) return 'Exceptions: its only record was damaged';
  return expectation.isUnseen ? `Exceptions: ${category.toLowerCase()} the app never saw` : null;
}

/** Returns the figure that the latest receipt counts towards, or null if it is a fault. */
export function classifyRepetition({ category, receipts, isDamaged }, phone) {
  const [previous, latest] = receipts.slice(-2);
  const intervalMs = latest.receivedAtMs - previous.receivedAtMs;
  if (category === 'Wake-ups' && phone.getFaultFreeMs(['damage:wake-up-last-ring']) < intervalMs) {
    return 'Exceptions: wake-up twice, damaged record';
  }
  const nativeReceipt = [previous, latest].find(({ kind }) => kind === 'nativeReminder');
  if (!nativeReceipt) return wasUnconfirmed(previous) ? 'Repeats: unconfirmed alert' : null;
  if (nativeReceipt.isTimeChangePending) return 'Exceptions: stored reminder twice, time change';
  const wasUnpaired = phone.getFaultFreeMs(['unpaired']) <= ALERT_LIFETIME_MS;
  return isDamaged || wasUnpaired ? 'Exceptions: stored reminder twice, damaged record' : null;
}

/** Whether the workload or a fault explains that History has just recorded `status`. */
export function hasFailureCause(status, expectation, phone) {
  const isFaultRecent = phone.getFaultFreeMs() <= RECOVERY_TIMEOUT_MS;
  if (FAILURE_STATUSES.includes(status)) return isFaultRecent;
  if (status !== 'dismissed') return true;
  // A call also ends for the app when it loses the permission to follow it, or the clock jumps.
  const isCallLost =
    expectation.category === 'Calls' && phone.getFaultFreeMs(['permission', 'clock']) < MINUTE_MS;
  return expectation.endedAtMs !== null || isCallLost || expectation.isDamaged;
}

/** A Zepp OS band withholds a notification until its icon request is answered. */
export function mayHaveLostIconRequest(phone) {
  const isFrameCorrupt = phone.getFaultFreeMs(['corrupt-frame']) < ICON_REQUEST_TIMEOUT_MS;
  return phone.band.model.family === 'zepp-os' && isFrameCorrupt;
}
