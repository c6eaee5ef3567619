import { z } from 'zod';

import { SECOND_MS } from '../scheduler/durations';
import { type ClassifiedNotification, isMessagingKind } from './classified-notification';
import { computeUpdateFingerprint, identifyItems, listLineAliases } from './identify-items';
import type { ContentItem, NotificationContent } from './notification-content';
import { getSourceKey } from './source-key';

/** Updates to a notification within this time after its alert do not alert at once. */
export const DUPLICATE_WINDOW_MS = 5 * SECOND_MS;

// A conversation that is seen for the first time can include older messages as context.
const MAX_FIRST_BATCH_SPAN_MS = 30 * SECOND_MS;
const MAX_FINGERPRINT_COUNT = 64;
const MAX_SOURCE_KEY_COUNT = 8;

/** What is remembered about one notification key. It holds no text. */
export const keyStateSchema = z.object({
  key: z.string(),
  /** Increases with each post that has new content. */
  revision: z.int(),
  fingerprints: z.array(z.number()),
  /** The result of `computeUpdateFingerprint` for its latest new item. */
  updateFingerprint: z.number(),
  /** The `sourceKey` values of its recent alerts. */
  sourceKeys: z.array(z.string()),
  /** When it appeared on the phone, after its last removal. */
  shownAtMs: z.number(),
  /** When its latest content was, or will be, passed to the rules. */
  dueAtMs: z.number(),
  removedAtMs: z.number().nullable(),
});

export type KeyState = z.infer<typeof keyStateSchema>;

interface NewContent {
  type: 'new';
  /** Oldest first. They are due at `state.dueAtMs`. */
  notifications: ClassifiedNotification[];
  state: KeyState;
  appFingerprints: number[];
}

export type DeduplicationResult = NewContent | { type: 'duplicate' | 'update'; state?: KeyState };

interface SeenContent {
  state: KeyState | undefined;
  /** The app's recent items under any key. */
  appFingerprints: readonly number[];
}

/** Selects the items of `content` that have not been seen, and returns the state to remember. */
export function deduplicateContent(
  content: NotificationContent,
  { state, appFingerprints }: SeenContent,
  nowMs: number,
): DeduplicationResult {
  // Some apps update a notification by removing it and posting it again.
  const isShown = state && nowMs - (state.removedAtMs ?? nowMs) < DUPLICATE_WINDOW_MS;
  const shownAtMs = isShown ? state.shownAtMs : nowMs;
  const items = identifyItems(content, shownAtMs);
  const unseenItems = items.filter(
    (item) =>
      !state?.fingerprints.includes(item.fingerprint) &&
      !appFingerprints.includes(item.appFingerprint),
  );
  const latestItem = unseenItems.at(-1);
  if (!latestItem) {
    const isRecreated = state && state.removedAtMs !== null;
    return { type: 'duplicate', state: isRecreated ? { ...state, removedAtMs: null } : undefined };
  }

  const fingerprints = appendUnique(state?.fingerprints ?? [], MAX_FINGERPRINT_COUNT, [
    ...(content.layout === 'plain' ? listLineAliases(latestItem, shownAtMs) : []),
    ...items.map((item) => item.fingerprint),
  ]);
  if (isShown && unseenItems.length === 1 && isUpdate(content, latestItem, state, nowMs)) {
    return { type: 'update', state: { ...state, fingerprints, removedAtMs: null } };
  }

  const isFirstSeen = !isShown && unseenItems.length === items.length;
  const oldestTimestamp = isFirstSeen ? latestItem.timestamp - MAX_FIRST_BATCH_SPAN_MS : -Infinity;
  const notifications = unseenItems
    .filter((item) => item.timestamp > oldestTimestamp)
    .map((item) => item.notification);
  const sourceKeys = notifications.map(getSourceKey);
  const newAppFingerprints = items.map((item) => item.appFingerprint);
  return {
    type: 'new',
    notifications,
    appFingerprints: appendUnique(appFingerprints, MAX_FINGERPRINT_COUNT, newAppFingerprints),
    state: {
      key: content.notification.key,
      revision: (state?.revision ?? 0) + 1,
      fingerprints,
      updateFingerprint: computeUpdateFingerprint(content, latestItem),
      sourceKeys: appendUnique(state?.sourceKeys ?? [], MAX_SOURCE_KEY_COUNT, sourceKeys),
      shownAtMs,
      dueAtMs: getDueAtMs(state, nowMs),
      removedAtMs: null,
    },
  };
}

/** Moves `addedValues` to the end of `values`, and keeps the last `maxCount`. */
function appendUnique<Value>(
  values: readonly Value[],
  maxCount: number,
  addedValues: readonly Value[],
): Value[] {
  const retainedValues = values.filter((value) => !addedValues.includes(value));
  return [...retainedValues, ...new Set(addedValues)].slice(-maxCount);
}

function getDueAtMs(state: KeyState | undefined, nowMs: number): number {
  // The absolute value also ends a window after the system time was set back.
  if (!state || Math.abs(nowMs - state.dueAtMs) > DUPLICATE_WINDOW_MS) return nowMs;
  return nowMs < state.dueAtMs ? state.dueAtMs : state.dueAtMs + DUPLICATE_WINDOW_MS;
}

/** Whether the unseen `item` is only a newer version of the one that alerted last. */
function isUpdate(
  content: NotificationContent,
  item: ContentItem,
  state: KeyState,
  nowMs: number,
): boolean {
  const { layout, isAlertOnce, notification } = content;
  if (layout === 'lines') return false;
  const isInWindow = getDueAtMs(state, nowMs) > nowMs;
  const isSameItem = computeUpdateFingerprint(content, item) === state.updateFingerprint;
  if (layout === 'conversation') return isSameItem && isInWindow;
  // A person or a doorbell repeats a text. An equal sender, subject and preview is the same e-mail.
  if (isSameItem) return isInWindow || isAlertOnce || notification.kind === 'email';
  if (isInWindow) return notification.kind !== 'message';
  return isAlertOnce && !isMessagingKind(notification.kind);
}
