import { z } from 'zod';

import type { Clock } from '../../platform/clock';
import {
  deduplicateContent,
  type DeduplicationResult,
  type KeyState,
  keyStateSchema,
} from '../../rules/deduplicate-content';
import { computeFingerprint } from '../../rules/fingerprint';
import type { NotificationContent } from '../../rules/notification-content';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';

// A hash table of fixed size bounds both the storage and the cost of one write.
const BUCKET_COUNT = 512;
const MAX_STATES_PER_BUCKET = 4;

const bucketSchema = z.object({ id: z.string(), states: z.array(keyStateSchema) });
const appContentSchema = z.object({ packageId: z.string(), fingerprints: z.array(z.number()) });

function getBucketId(key: string): string {
  return String(computeFingerprint(key) % BUCKET_COUNT);
}

/** Persists which content has been seen, as fingerprints per notification key and per app. */
export class DuplicateFilter {
  private readonly buckets: RecordCollection<z.infer<typeof bucketSchema>>;
  private readonly appContents: RecordCollection<z.infer<typeof appContentSchema>>;
  private snapshot = { activeKeys: new Set<string>(), takenAtMs: -Infinity };

  constructor(
    database: Database,
    private readonly clock: Clock,
  ) {
    this.buckets = database.openCollection({
      name: 'seen-notification-keys',
      schema: bucketSchema,
      getId: (bucket) => bucket.id,
    });
    this.appContents = database.openCollection({
      name: 'seen-app-content',
      schema: appContentSchema,
      getId: (appContent) => appContent.packageId,
    });
  }

  /** Stores nothing: pass the result to `saveResult`. */
  checkContent(content: NotificationContent): DeduplicationResult {
    const { key, packageId } = content.notification;
    const appFingerprints = this.appContents.get(packageId)?.fingerprints ?? [];
    const state = this.applySnapshot(this.getState(key));
    return deduplicateContent(content, { state, appFingerprints }, this.clock.getNowMs());
  }

  saveResult(packageId: string, result: DeduplicationResult): void {
    if (result.state) this.saveState(result.state);
    if (result.type === 'new') {
      this.appContents.put({ packageId, fingerprints: result.appFingerprints });
    }
  }

  /** Completes a `saveResult` call that the death of the process prevented. */
  restoreState(state: KeyState): void {
    if ((this.getState(state.key)?.revision ?? 0) < state.revision) this.saveState(state);
  }

  getState(key: string): KeyState | undefined {
    return this.buckets.get(getBucketId(key))?.states.find((state) => state.key === key);
  }

  markRemoved(key: string): void {
    const state = this.getState(key);
    if (state) this.saveState({ ...state, removedAtMs: this.clock.getNowMs() });
  }

  /** Lets the last `itemCount` items of `key` alert again, because they never reached the band. */
  markItemsUnseen(key: string, packageId: string, itemCount: number): void {
    const state = this.getState(key);
    if (!state) return;
    const fingerprints = state.fingerprints.slice(0, -itemCount);
    this.saveState({ ...state, fingerprints, updateFingerprint: 0 });
    this.appContents.remove(packageId);
  }

  /** Other keys count as removed, which covers removals while the listener was not bound. */
  setActiveKeys(activeKeys: readonly string[], takenAtMs: number): void {
    this.snapshot = { activeKeys: new Set(activeKeys), takenAtMs };
  }

  private applySnapshot(state: KeyState | undefined): KeyState | undefined {
    const { activeKeys, takenAtMs } = this.snapshot;
    if (!state || state.dueAtMs >= takenAtMs || activeKeys.has(state.key)) return state;
    return { ...state, removedAtMs: state.removedAtMs ?? state.dueAtMs };
  }

  private saveState(state: KeyState): void {
    const id = getBucketId(state.key);
    const otherStates = (this.buckets.get(id)?.states ?? []).filter(({ key }) => key !== state.key);
    if (otherStates.length >= MAX_STATES_PER_BUCKET) {
      // The oldest removed notification is evicted, or else the oldest.
      const removedIndex = otherStates.findIndex(({ removedAtMs }) => removedAtMs !== null);
      otherStates.splice(Math.max(removedIndex, 0), 1);
    }
    this.buckets.put({ id, states: [...otherStates, state] });
  }
}
