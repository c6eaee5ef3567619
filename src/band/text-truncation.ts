import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { encodeUtf8 } from './bytes';

export function getUtf8Length(text: string): number {
  return encodeUtf8(text).length;
}

/** Keeps the leading graphemes that fit in `maxLength` UTF-16 code units. */
export function truncateToLength(text: string, maxLength: number): string {
  return truncateGraphemes(text, maxLength, (segment) => segment.length);
}

/** Keeps the leading graphemes that fit in `maxByteCount` bytes of UTF-8. */
export function truncateToBytes(text: string, maxByteCount: number): string {
  return truncateGraphemes(text, maxByteCount, getUtf8Length);
}

function truncateGraphemes(
  text: string,
  maxSize: number,
  measureSize: (segment: string) => number,
): string {
  if (measureSize(text) <= maxSize) return text;
  let size = 0;
  let endIndex = 0;
  for (const grapheme of splitGraphemes(text)) {
    size += measureSize(grapheme);
    if (size > maxSize) break;
    endIndex += grapheme.length;
  }
  return text.slice(0, endIndex);
}
