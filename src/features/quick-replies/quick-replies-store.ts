import { Mutex } from 'async-mutex';
import { makeObservable, observable, reaction, runInAction } from 'mobx';
import { z } from 'zod';

import { cleanLine } from '../../alerts/clean-text';
import type { BandConnection } from '../../band/band-connection';
import type { BandSync } from '../../band/band-sync';
import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { runBackgroundTask } from '../../platform/run-background-task';
import type { Database } from '../../storage/database';
import type { ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';

export const MAX_REPLY_COUNT = 16;
export const MAX_REPLY_LENGTH = 60;

const DEFAULT_REPLY_IDS = ['ok', 'yes', 'no', 'onMyWay', 'callLater', 'thanks'] as const;

export const replyTextSchema = z.string().overwrite(cleanLine).min(1).max(MAX_REPLY_LENGTH);

const quickReplySchema = z.object({ id: z.string().min(1), text: replyTextSchema });

const quickRepliesSchema = z.object({
  /** In display order. Null until the first edit, which means the defaults in the app's language. */
  replies: z.array(quickReplySchema).max(MAX_REPLY_COUNT).nullable(),
});

export type QuickReply = z.infer<typeof quickReplySchema>;

export const QUICK_REPLIES: ValueDefinition<z.infer<typeof quickRepliesSchema>> = {
  name: 'quick-replies',
  schema: quickRepliesSchema,
  defaultValue: { replies: null },
};

interface QuickRepliesStoreOptions {
  platform: Pick<PlatformAdapters, 'backgroundRuntime' | 'errorLog' | 'secureRandom'>;
  database: Database;
  bandConnection: BandConnection;
  bandSync: BandSync;
  localization: Localization;
}

/** The owner's canned replies, which are written to the band whenever they change. */
export class QuickRepliesStore {
  /** The result of the latest write to a connected band. */
  syncState: 'syncing' | 'synced' | 'failed' = 'syncing';
  private readonly settings: RecordValue<z.infer<typeof quickRepliesSchema>>;
  private readonly syncMutex = new Mutex();

  constructor(private readonly options: QuickRepliesStoreOptions) {
    this.settings = options.database.openValue(QUICK_REPLIES);
    makeObservable(this, { syncState: observable });
    options.bandSync.addSyncStep('quick-replies', () => this.syncReplies());
    reaction(
      () => JSON.stringify(this.replies),
      () => this.startSync(),
    );
  }

  /** Observable. */
  get replies(): QuickReply[] {
    const { t } = this.options.localization;
    return (
      this.settings.get().replies ??
      DEFAULT_REPLY_IDS.map((id) => ({ id, text: t(`quickReplies.defaults.${id}`) }))
    );
  }

  /** Observable. */
  get isFull(): boolean {
    return this.replies.length >= MAX_REPLY_COUNT;
  }

  /** Stores a new or changed reply at `index`. Throws a ZodError for invalid text or a full list. */
  saveReply({ id, text }: { id?: string; text: string }, index = this.replies.length): void {
    const replies = this.replies.filter((reply) => reply.id !== id);
    replies.splice(index, 0, { id: id ?? this.options.platform.secureRandom.createUuid(), text });
    this.settings.update({ replies });
  }

  removeReply(id: string): void {
    this.settings.update({ replies: this.replies.filter((reply) => reply.id !== id) });
  }

  moveReply(fromIndex: number, toIndex: number): void {
    const reply = this.replies[fromIndex];
    if (reply && toIndex >= 0) this.saveReply(reply, toIndex);
  }

  startSync(): void {
    runBackgroundTask(this.options.platform, 'quick-replies', () => this.syncReplies());
  }

  private syncReplies(): Promise<void> {
    const { bandConnection, bandSync } = this.options;
    return this.syncMutex.runExclusive(async () => {
      runInAction(() => (this.syncState = 'syncing'));
      if (!bandSync.availableAdapter || !bandConnection.hasCapability('quickReply')) return;
      const texts = this.replies.map((reply) => reply.text);
      const isSynced = await bandSync.runIfAvailable('quick-replies', (adapter) =>
        adapter.setQuickReplies(texts),
      );
      runInAction(() => (this.syncState = isSynced ? 'synced' : 'failed'));
    });
  }
}
