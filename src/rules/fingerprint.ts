import { str as computeCrc32 } from 'crc-32';

import type { ClassifiedNotification } from './classified-notification';

/** An unsigned checksum that identifies content in storage without its text. */
export function computeFingerprint(...parts: readonly (string | number | null)[]): number {
  return computeCrc32(parts.join('\u0000')) >>> 0;
}

/** Identifies a notification together with its chat, because some apps reuse one key for all. */
export function getSourceKey({ key, isGroup, phoneNumber, title }: ClassifiedNotification): string {
  return `${key}#${computeFingerprint(isGroup ? title : (phoneNumber ?? title))}`;
}
