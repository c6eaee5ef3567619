import type { BandConnection } from '../band/band-connection';
import type { BandSync } from '../band/band-sync';
import type { Database } from '../storage/database';
import type { RecordCollection } from '../storage/record-collection';
import type { AlertQueue } from './alert-queue';
import { DELIVERED_ALERTS, type DeliveredAlert, getSlotId } from './delivered-alert';
import { isCallAlert } from './queued-alert';

/** Maps the alerts on the band back to their sources, for replies and dismissal. Stores no text. */
export class DeliveredAlerts {
  private readonly alerts: RecordCollection<DeliveredAlert>;

  constructor(
    database: Database,
    alertQueue: AlertQueue,
    private readonly bandConnection: BandConnection,
    private readonly bandSync: BandSync,
  ) {
    this.alerts = database.openCollection(DELIVERED_ALERTS);
    alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      const isListedOnBand = !isCallAlert(alert) && alert.kind !== 'wakePulse';
      if (outcome === 'sent' && isListedOnBand && alert.sourceKey !== null) this.alerts.put(alert);
    });
  }

  findAlert(notificationId: number): DeliveredAlert | undefined {
    const alert = this.alerts.get(getSlotId(notificationId));
    return alert?.notificationId === notificationId ? alert : undefined;
  }

  /** Unlinks a source's alerts, so that a reply cannot reach a later source with the same key. */
  releaseSource(sourceKey: string): DeliveredAlert[] {
    const releasedAlerts = this.alerts.getAll().filter((alert) => alert.sourceKey === sourceKey);
    for (const alert of releasedAlerts) this.alerts.remove(getSlotId(alert.notificationId));
    return releasedAlerts;
  }

  /** Releases a source, and removes its alerts from a connected band that is able to. */
  async removeFromBand(sourceKey: string): Promise<void> {
    const releasedAlerts = this.releaseSource(sourceKey);
    if (!this.bandConnection.hasCapability('alertRemoval')) return;
    for (const alert of releasedAlerts) {
      await this.bandSync.runIfAvailable('remove-alert', (adapter) => adapter.removeAlert(alert));
    }
  }
}
