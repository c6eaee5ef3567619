import type { RawNotification } from '../platform/raw-notification';
import { describeNotification } from './describe-notification';
import { readContent } from './notification-content';
import { getSourceKey } from './source-key';

/** Finds the notification that caused an alert, provided that it still shows the same chat. */
export function findLiveSource(
  activeNotifications: readonly RawNotification[],
  sourceKey: string,
): RawNotification | undefined {
  return activeNotifications.find(
    (raw) =>
      sourceKey.startsWith(raw.key) &&
      getSourceKey(readContent(raw, describeNotification(raw)).notification) === sourceKey,
  );
}
