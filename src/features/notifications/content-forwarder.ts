import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { classifiedNotificationSchema } from '../../rules/classified-notification';
import { DUPLICATE_WINDOW_MS, keyStateSchema } from '../../rules/deduplicate-content';
import type { NotificationContent } from '../../rules/notification-content';
import { getSourceKey } from '../../rules/source-key';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { AlertDispatcher, DispatchItem } from './alert-dispatcher';
import type { DuplicateFilter } from './duplicate-filter';

const WINDOW_DEADLINE_KIND = 'duplicate-window';

const pendingPostSchema = z.object({
  id: z.string(),
  notifications: z.array(classifiedNotificationSchema),
  state: keyStateSchema,
});

type PendingPost = z.infer<typeof pendingPostSchema>;

interface ContentForwarderOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>;
  database: Database;
  scheduler: Scheduler;
  alertQueue: AlertQueue;
  alertDispatcher: AlertDispatcher;
  duplicateFilter: DuplicateFilter;
}

/**
 * Passes each new item to the rules once: immediately, or when its key's duplicate window ends. A
 * post is the first record to be written and the last to be removed, so a kill at any later write
 * neither loses nor repeats it.
 */
export class ContentForwarder {
  private readonly pendingPosts: RecordCollection<PendingPost>;

  constructor(private readonly options: ContentForwarderOptions) {
    this.pendingPosts = options.database.openCollection({
      name: 'pending-posts',
      schema: pendingPostSchema,
      getId: (post) => post.id,
    });
    options.scheduler.registerHandler(WINDOW_DEADLINE_KIND, ({ key }) => this.flushPosts(key));
  }

  forwardContent(content: NotificationContent): void {
    const { platform, alertDispatcher, duplicateFilter } = this.options;
    const { notification } = content;
    const result = duplicateFilter.checkContent(content);
    if (result.type !== 'new') {
      duplicateFilter.saveResult(notification.packageId, result);
      alertDispatcher.reportDrop(notification, result.type);
      return;
    }
    const { notifications, state } = result;
    this.pendingPosts.put({ id: platform.secureRandom.createUuid(), notifications, state });
    duplicateFilter.saveResult(notification.packageId, result);
    this.scheduleFlush(state.key, state.dueAtMs);
  }

  /** Continues with the posts that an earlier process left. */
  resumePendingPosts(): void {
    const states = this.pendingPosts.getAll().map((post) => post.state);
    for (const state of states) this.options.duplicateFilter.restoreState(state);
    for (const { key, dueAtMs } of states) this.scheduleFlush(key, dueAtMs);
  }

  /** Ends the duplicate window of a removed notification. Returns the number of items it held. */
  dropHeldItems(key: string): number {
    const itemCount = this.listPosts(key).flatMap((post) => post.notifications).length;
    this.flushPosts(key);
    return itemCount;
  }

  private listPosts(key: string): PendingPost[] {
    return this.pendingPosts
      .getAll()
      .filter((post) => post.state.key === key)
      .sort((left, right) => left.state.revision - right.state.revision);
  }

  private scheduleFlush(key: string, dueAtMs: number): void {
    const { platform, scheduler } = this.options;
    const delayMs = dueAtMs - platform.clock.getNowMs();
    // A longer delay means that the system time was set back.
    if (delayMs <= 0 || delayMs > DUPLICATE_WINDOW_MS) this.flushPosts(key);
    else scheduler.setDeadline(WINDOW_DEADLINE_KIND, key, dueAtMs);
  }

  private flushPosts(key: string): void {
    const { scheduler, alertQueue, alertDispatcher, duplicateFilter } = this.options;
    const posts = this.listPosts(key);
    const isRemoved = typeof duplicateFilter.getState(key)?.removedAtMs === 'number';

    for (const items of groupItemsByChat(posts)) {
      if (items.some((item) => alertQueue.isWaiting(item.id))) continue;
      if (isRemoved) {
        for (const item of items)
          alertDispatcher.reportDrop(item.notification, 'endedEarly', item.id);
      } else {
        alertDispatcher.dispatchItems(items);
      }
    }
    // An alert has the id of its oldest item, so the oldest post is removed last.
    for (const post of posts.reverse()) this.pendingPosts.remove(post.id);
    scheduler.cancelDeadline(WINDOW_DEADLINE_KIND, key);
  }
}

function groupItemsByChat(posts: readonly PendingPost[]): DispatchItem[][] {
  const itemsBySourceKey = new Map<string, DispatchItem[]>();
  for (const post of posts) {
    for (const [index, notification] of post.notifications.entries()) {
      const sourceKey = getSourceKey(notification);
      const items = itemsBySourceKey.get(sourceKey) ?? [];
      items.push({ id: `${post.id}-${index}`, notification });
      itemsBySourceKey.set(sourceKey, items);
    }
  }
  return [...itemsBySourceKey.values()];
}
