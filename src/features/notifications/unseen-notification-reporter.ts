import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import { computeFingerprint } from '../../rules/fingerprint';
import type { NotificationContent } from '../../rules/notification-content';
import { SECOND_MS } from '../../scheduler/durations';
import { waitForDelay } from '../../scheduler/timers';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import type { AlertDispatcher } from './alert-dispatcher';
import type { DuplicateFilter } from './duplicate-filter';

// A notification can be listed as active before its event has left the native queue.
const EVENT_DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;

interface UnseenNotificationReporterOptions {
  platform: { clock: Clock };
  database: Database;
  alertDispatcher: AlertDispatcher;
  duplicateFilter: DuplicateFilter;
}

function getPostId({ notification }: NotificationContent): number {
  return computeFingerprint(notification.key, notification.postedAt);
}

/**
 * Lists in History the notifications that were posted while the process was dead or the listener
 * unbound. They never alert, because they can be hours old.
 */
export class UnseenNotificationReporter {
  /** The posts that were active at the previous check. Null before the first check. */
  private readonly checkedPosts: RecordValue<{ postIds: number[] | null }>;

  constructor(private readonly options: UnseenNotificationReporterOptions) {
    this.checkedPosts = options.database.openValue({
      name: 'checked-posts',
      schema: z.object({ postIds: z.array(z.number()).nullable() }),
      defaultValue: { postIds: null },
    });
  }

  async checkActiveContents(contents: readonly NotificationContent[]): Promise<void> {
    const { platform, duplicateFilter } = this.options;
    const postIds = contents.map(getPostId);
    // Posts from before the owner first granted access were not missed.
    const checkedIds = new Set(this.checkedPosts.get().postIds ?? postIds);
    const unseenContents = contents
      .filter((content) => !checkedIds.has(getPostId(content)))
      .filter((content) => duplicateFilter.checkContent(content).type === 'new');
    if (unseenContents.length > 0) await waitForDelay(platform.clock, EVENT_DELIVERY_TIMEOUT_MS);
    for (const content of unseenContents) this.reportContent(content);
    this.checkedPosts.update({ postIds });
  }

  /** Does not mark `content` as seen, so an event that arrives later still alerts. */
  private reportContent(content: NotificationContent): void {
    const { alertDispatcher, duplicateFilter } = this.options;
    const result = duplicateFilter.checkContent(content);
    if (result.type !== 'new') return;
    for (const [index, notification] of result.notifications.entries()) {
      alertDispatcher.reportUnseenItem({
        id: `unseen/${getPostId(content)}/${index}`,
        notification,
      });
    }
  }
}
