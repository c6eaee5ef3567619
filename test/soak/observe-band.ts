import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';

// The longest that any transport waits for an acknowledgement before it closes the link.
const CONFIRMATION_TIMEOUT_MS = 31 * SECOND_MS;

/**
 * Whether the phone can have missed the confirmation of `receipt`: it was the last call, or the
 * last other alert, before its link or process died, and that happened within the timeout.
 */
export function wasUnconfirmed(receipt) {
  const { closedAtMs, lastReceiptsByKind } = receipt.session;
  const isLast = lastReceiptsByKind.get(receipt.kind) === receipt;
  return isLast && closedAtMs - receipt.receivedAtMs <= CONFIRMATION_TIMEOUT_MS;
}

function createSession(link) {
  return { link, closedAtMs: Infinity, lastReceiptsByKind: new Map() };
}

/** Passes each alert that the band receives to `onReceipt`, and empties the simulator's log. */
export function observeBand(phone, onReceipt) {
  const { band, report } = phone;
  let session = createSession(band.link);
  // A Mi Band 2 receives an icon first, and the simulator adds the text to the same object later.
  let alertWithoutText = null;
  let syncedAtMs = 0;

  function reportAlert({ kind, title, body }) {
    const receivedAtMs = phone.elapsedMs;
    const isTimeChangePending = phone.getFaultFreeMs(['clock']) < receivedAtMs - syncedAtMs;
    const receipt = { kind, text: `${title} ${body}`, receivedAtMs, session, isTimeChangePending };
    session.lastReceiptsByKind.set(kind, receipt);
    onReceipt(receipt);
  }

  function closeSession() {
    session.closedAtMs = phone.elapsedMs;
    session.link = null;
    session = createSession(null);
  }

  phone.terminations.subscribe(closeSession);
  phone.steps.subscribe(() => {
    if (alertWithoutText?.title) {
      reportAlert(alertWithoutText);
      alertWithoutText = null;
    }
    for (const alert of band.state.receivedAlerts.splice(0)) {
      if (alert.kind !== 'notification' || alert.title !== '') {
        reportAlert(alert);
        continue;
      }
      if (alertWithoutText) report.addCount('Exceptions: icon shown, link lost before its text');
      alertWithoutText = alert;
    }
    if (session.link && !session.link.isOpen) closeSession();
    if (band.isConnected) session.link = band.link;
    if (band.isConnected && phone.getFaultFreeMs() > MINUTE_MS) syncedAtMs = phone.elapsedMs;
  });
}
