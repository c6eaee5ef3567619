import type { AlertQueue } from '../../alerts/alert-queue';
import type { DeliveredAlerts } from '../../alerts/delivered-alerts';
import type { BandConnection } from '../../band/band-connection';
import type { Translate } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import { findReplyAction } from '../../rules/describe-notification';
import { findLiveSource } from '../../rules/find-live-source';

interface ReplySenderOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog' | 'notificationListener'>;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  deliveredAlerts: DeliveredAlerts;
  t: Translate;
}

/** Sends each reply from the band to its chat, or shows on the band that this is not possible. */
export function startReplySender(options: ReplySenderOptions): void {
  const { platform, alertQueue, bandConnection, t } = options;
  bandConnection.events.subscribe((event) => {
    if (event.type !== 'reply') return;
    runBackgroundTask(platform, 'send-reply', async () => {
      const isSent = await sendReply(options, event).catch((error: unknown) => {
        platform.errorLog.logError('send-reply', error);
        return false;
      });
      if (isSent) return;
      alertQueue.enqueueAlert({
        kind: 'status',
        iconId: 'warning',
        title: t('quickReplies.unavailable'),
        body: t('quickReplies.unavailableBody'),
      });
    });
  });
}

async function sendReply(
  { platform: { notificationListener }, deliveredAlerts }: ReplySenderOptions,
  { notificationId, text }: { notificationId: number; text: string },
): Promise<boolean> {
  const sourceKey = deliveredAlerts.findAlert(notificationId)?.sourceKey;
  if (!sourceKey) return false;
  const source = findLiveSource(await notificationListener.getActiveNotifications(), sourceKey);
  const action = source && findReplyAction(source);
  if (!action) return false;
  const reference = { source: action.source, index: action.index };
  return notificationListener.sendReply(source.key, reference, text);
}
