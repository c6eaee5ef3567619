import { reaction, transaction } from 'mobx';
import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { Database } from '../../storage/database';
import type { ValueDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';
import { getEntryStatus, type HistoryItem } from './entry-status';
import { type HistoryEntry, removeMessageText } from './history-entry';
import { HistoryLog } from './history-log';
import { HistoryRecorder } from './history-recorder';

export const HISTORY_SETTINGS: ValueDefinition<{ keepsMessageText: boolean }> = {
  name: 'history-settings',
  schema: z.object({ keepsMessageText: z.boolean() }),
  defaultValue: { keepsMessageText: true },
};

/** What happened to each notification and alert of the last 7 days. */
export class HistoryStore {
  readonly recorder: HistoryRecorder;
  private readonly log: HistoryLog;
  private readonly settings: RecordValue<{ keepsMessageText: boolean }>;
  private readonly textState: RecordValue<{ mayContainText: boolean }>;

  constructor(
    database: Database,
    platform: Pick<PlatformAdapters, 'clock' | 'secureRandom'>,
    private readonly alertQueue: AlertQueue,
  ) {
    this.log = new HistoryLog(database, platform.clock);
    this.recorder = new HistoryRecorder(this.log, platform, this);
    this.settings = database.openValue(HISTORY_SETTINGS);
    this.textState = database.openValue({
      name: 'history-text-state',
      schema: z.object({ mayContainText: z.boolean() }),
      defaultValue: { mayContainText: true },
    });
    reaction(
      () => this.keepsMessageText,
      () => this.applyRetention(),
    );
  }

  /** Observable. */
  get keepsMessageText(): boolean {
    return this.settings.get().keepsMessageText;
  }

  /** False also removes the text of the stored entries. */
  setKeepsMessageText(keepsMessageText: boolean): void {
    this.settings.update({ keepsMessageText });
  }

  /** Observable. Newest first. Reads only the entries from `startMs` on. */
  listItems(startMs = -Infinity): HistoryItem[] {
    return this.log
      .listEntries(startMs)
      .filter((entry) => entry.occurredAt >= startMs)
      .sort((left, right) => right.occurredAt - left.occurredAt)
      .map((entry) => this.createItem(entry));
  }

  clearHistory(): void {
    transaction(() => this.log.removeAllEntries());
  }

  /** Removes expired entries, and finishes a removal of text that a kill interrupted. */
  applyRetention(): void {
    transaction(() => {
      this.log.removeExpiredEntries();
      if (this.textState.get().mayContainText === this.keepsMessageText) return;
      if (!this.keepsMessageText) this.log.rewriteEntries(removeMessageText);
      this.textState.update({ mayContainText: this.keepsMessageText });
    });
  }

  private createItem(entry: HistoryEntry): HistoryItem {
    return { entry, status: getEntryStatus(entry, this.alertQueue) };
  }
}
