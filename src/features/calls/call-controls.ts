import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import type { Translate } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { ActiveCall } from './active-call';
import type { CallAlerts } from './call-alerts';

const silencedRingerSchema = z.object({
  silence: z.object({ callId: z.string(), previousMode: z.enum(['vibrate', 'normal']) }).nullable(),
});

interface CallControlsOptions {
  platform: PlatformAdapters;
  database: Database;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  callAlerts: CallAlerts;
  t: Translate;
}

/** Rejects or silences the ringing call when the band asks for it. */
export class CallControls {
  private readonly silencedRinger: RecordValue<z.infer<typeof silencedRingerSchema>>;

  constructor(private readonly options: CallControlsOptions) {
    const { platform, database, bandConnection, callAlerts } = options;
    this.silencedRinger = database.openValue({
      name: 'silenced-ringer',
      schema: silencedRingerSchema,
      defaultValue: { silence: null },
    });
    callAlerts.endings.subscribe(() => this.restoreRingerMode());
    bandConnection.events.subscribe(({ type }) => {
      const call = callAlerts.listCalls().find(({ status }) => status === 'ringing');
      if (!call) return;
      if (type === 'callSilenced') this.silenceCall(call);
      if (type === 'callRejected') {
        runBackgroundTask(platform, 'reject-call', () => this.rejectCall(call));
      }
    });
  }

  /** Does nothing while the silenced call lasts. Keeps a mode that the owner has set meanwhile. */
  restoreRingerMode(): void {
    const { telephony } = this.options.platform;
    const { silence } = this.silencedRinger.get();
    const activeCalls = this.options.callAlerts.listCalls();
    if (!silence || activeCalls.some((call) => call.id === silence.callId)) return;
    if (telephony.getRingerMode() === 'silent') telephony.setRingerMode(silence.previousMode);
    this.silencedRinger.reset();
  }

  private silenceCall(call: ActiveCall): void {
    const { telephony } = this.options.platform;
    const previousMode = telephony.getRingerMode();
    if (previousMode !== 'silent') {
      // The mode is stored before it changes, so that the next process can restore it.
      this.silencedRinger.update({ silence: { callId: call.id, previousMode } });
      if (!telephony.setRingerMode('silent')) this.reportFailure('silenceFailed');
    }
    this.options.callAlerts.stopCall(call, 'stopped');
  }

  private async rejectCall(call: ActiveCall): Promise<void> {
    const { notificationListener, telephony } = this.options.platform;
    const { notification, notificationKey } = call;
    this.options.callAlerts.stopCall(call, 'rejected');
    if (notification.isCellular && telephony.rejectRingingCall()) return;
    if (notificationKey !== null && (await notificationListener.declineCall(notificationKey)))
      return;
    this.reportFailure('rejectFailed');
  }

  private reportFailure(failure: 'rejectFailed' | 'silenceFailed'): void {
    const { alertQueue, t } = this.options;
    alertQueue.enqueueAlert({
      kind: 'status',
      iconId: 'warning',
      title: t(`calls.alert.${failure}`),
      body: t('calls.alert.usePhone'),
    });
  }
}
