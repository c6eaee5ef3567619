import { BandError } from '../band-error';
import { substituteEmoji } from './messages/emoji';
import { encodeGetCannedReplies, encodeSetCannedReplies } from './messages/notification-messages';
import type { XiaomiConnection } from './xiaomi-connection';

/** Stores as many of `replies` as the band holds. The protocol cannot store an empty list. */
export async function syncQuickReplies(
  connection: XiaomiConnection,
  replies: readonly string[],
): Promise<void> {
  if (replies.length === 0) return;
  const stored = await connection.sendRequest(encodeGetCannedReplies(), 'cannedReplies');
  if (stored.maxCount === 0) throw new BandError('unsupported-operation', 'Reply maxCount is 0');
  const expectedReplies = replies.slice(0, stored.maxCount).map(substituteEmoji);
  const isUnchanged =
    stored.replies.length === expectedReplies.length &&
    stored.replies.every((reply, index) => reply === expectedReplies[index]);
  if (isUnchanged) return;
  await connection.sendCommand(encodeSetCannedReplies(expectedReplies, stored.maxCount));
}
