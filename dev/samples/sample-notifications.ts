import type { AppHarness } from '../app-harness';
import { buildChatNotification } from '../fake-platform/notification-builders';

/** Posts a chat message now. By default it is from Maya, in the Messages app. */
export function postSampleMessage(
  harness: AppHarness,
  fields: Partial<Parameters<typeof buildChatNotification>[0]> = {},
): void {
  const notification = buildChatNotification({ postTime: harness.nowMs, ...fields });
  harness.platform.notificationListener.postNotification(notification);
}
