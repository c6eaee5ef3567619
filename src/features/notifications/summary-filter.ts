import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import type { RawNotification } from '../../platform/raw-notification';
import { isGroupSummary, isSilent } from '../../rules/classify-notification';
import { DUPLICATE_WINDOW_MS } from '../../rules/deduplicate-content';
import {
  type NotificationContent,
  notificationContentSchema,
} from '../../rules/notification-content';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { AlertDispatcher } from './alert-dispatcher';
import type { ContentForwarder } from './content-forwarder';

const SUMMARY_DEADLINE_KIND = 'group-summary';
const CHILD_TIMEOUT_MS = 1_500;
const MAX_CHILD_COUNT = 256;
const MAX_HELD_POST_COUNT = 16;

const heldSummarySchema = z.object({
  groupKey: z.string(),
  /** Its posts, oldest first. In an app without children, each can be another message. */
  contents: z.array(notificationContentSchema),
});

interface GroupChild {
  groupKey: string;
  removedAtMs: number | null;
}

interface SummaryFilterOptions {
  platform: { clock: Clock };
  database: Database;
  scheduler: Scheduler;
  alertDispatcher: AlertDispatcher;
  contentForwarder: ContentForwarder;
}

function getGroupKey(raw: RawNotification): string {
  return raw.groupKey ?? raw.packageId;
}

/**
 * A group summary repeats its children, and can arrive before them. Some apps post nothing but a
 * summary, so it is held briefly and forwarded if no child follows.
 */
export class SummaryFilter {
  private readonly heldSummaries: RecordCollection<z.infer<typeof heldSummarySchema>>;
  /** By notification key, least recently posted first. */
  private readonly children = new Map<string, GroupChild>();

  constructor(private readonly options: SummaryFilterOptions) {
    this.heldSummaries = options.database.openCollection({
      name: 'held-summaries',
      schema: heldSummarySchema,
      getId: (summary) => summary.groupKey,
    });
    options.scheduler.registerHandler(SUMMARY_DEADLINE_KIND, ({ key }) => this.releaseSummary(key));
  }

  holdSummary(raw: RawNotification, content: NotificationContent): void {
    const { platform, scheduler, alertDispatcher } = this.options;
    const groupKey = getGroupKey(raw);
    if (this.hasChild(raw)) {
      alertDispatcher.reportDrop(content.notification, 'summary');
      return;
    }
    const heldContents = this.heldSummaries.get(groupKey)?.contents ?? [];
    const dueAtMs =
      scheduler.getDueAtMs(SUMMARY_DEADLINE_KIND, groupKey) ??
      platform.clock.getNowMs() + CHILD_TIMEOUT_MS;
    scheduler.setDeadline(SUMMARY_DEADLINE_KIND, groupKey, dueAtMs);
    const contents = [...heldContents, content];
    this.heldSummaries.put({ groupKey, contents });
    if (contents.length >= MAX_HELD_POST_COUNT) this.releaseSummary(groupKey);
  }

  /** Does nothing unless `raw` is a child. A silent child leaves the alert to its summary. */
  trackChild(raw: RawNotification): void {
    if (isGroupSummary(raw) || isSilent(raw)) return;
    const groupKey = getGroupKey(raw);
    this.children.delete(raw.key);
    this.children.set(raw.key, { groupKey, removedAtMs: null });
    const [oldestKey] = this.children.keys();
    if (oldestKey && this.children.size > MAX_CHILD_COUNT) this.children.delete(oldestKey);
    this.dropSummary(groupKey, 'summary');
  }

  handleRemoval(key: string): void {
    const child = this.children.get(key);
    if (child) child.removedAtMs = this.options.platform.clock.getNowMs();
    const summary = this.heldSummaries
      .getAll()
      .find((held) => held.contents.some(({ notification }) => notification.key === key));
    if (summary) this.dropSummary(summary.groupKey, 'endedEarly');
  }

  /** An app also updates its summary as it removes a child, which is no new content. */
  private hasChild(summary: RawNotification): boolean {
    const groupKey = getGroupKey(summary);
    const createdAtMs = summary.when || summary.postTime;
    return [...this.children.values()].some(
      (child) =>
        child.groupKey === groupKey &&
        createdAtMs < (child.removedAtMs ?? Infinity) + DUPLICATE_WINDOW_MS,
    );
  }

  private releaseSummary(groupKey: string): void {
    const summary = this.heldSummaries.get(groupKey);
    if (!summary) return;
    for (const content of summary.contents) this.options.contentForwarder.forwardContent(content);
    this.heldSummaries.remove(groupKey);
  }

  private dropSummary(groupKey: string, code: 'summary' | 'endedEarly'): void {
    const summary = this.heldSummaries.get(groupKey);
    if (!summary) return;
    this.heldSummaries.remove(groupKey);
    this.options.scheduler.cancelDeadline(SUMMARY_DEADLINE_KIND, groupKey);
    for (const { notification } of summary.contents) {
      this.options.alertDispatcher.reportDrop(notification, code);
    }
  }
}
