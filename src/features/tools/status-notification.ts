import type { Translate } from '../../i18n/localization';
import type { PhoneNotification } from '../../platform/phone-notifications';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';

/** Posts a notification with the phone's default sound. */
export function showStatusNotification(
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog' | 'phoneNotifications'>,
  t: Translate,
  content: Omit<PhoneNotification, 'channelId' | 'channelName'>,
): void {
  runBackgroundTask(platform, 'status-notification', () =>
    platform.phoneNotifications.showNotification({
      ...content,
      channelId: 'status',
      channelName: t('tools.statusChannelName'),
    }),
  );
}
