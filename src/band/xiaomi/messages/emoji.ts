/** The band's font draws these emoji at consecutive code points from each start. */
const EMOJI_RANGES: readonly (readonly [startCodePoint: number, emoji: string])[] = [
  [0xa002, '😍😘😂😊😎😉💋👍🤣💕😀😄😭🥺'],
  [0xa011, '🙏🥰🤔🔥'],
  [0xa017, '😩😔😁👌😏😅🤍💔😌😢💙💜'],
  [0xa024, '🎶😳💖🙌💯🙈'],
  [0xa02b, '😋😑😴😪😜😛😝😞😕💗👏😐👉💛💞💪🌹💀😱💘🤟😡📷🌸😈👈🎉💁🙊💚😫😤'],
  [0xa04d, '💓🌚👇'],
  [0xa052, '😇👊👑😓😻🔴😥🤩😚'],
  [0xa05c, '😷👋💥'],
  [0xa060, '🤭🌟🥱💩🚀'],
];

const GLYPHS_BY_EMOJI = new Map(
  EMOJI_RANGES.flatMap(([startCodePoint, emojiText]) =>
    Array.from(
      emojiText,
      (emoji, index) => [emoji, String.fromCodePoint(startCodePoint + index)] as const,
    ),
  ),
);

const EMOJI_BY_GLYPH = new Map(Array.from(GLYPHS_BY_EMOJI, ([emoji, glyph]) => [glyph, emoji]));

function replaceCodePoints(text: string, replacements: ReadonlyMap<string, string>): string {
  return Array.from(text, (character) => replacements.get(character) ?? character).join('');
}

/** Replaces each emoji that the band's font has with its code point in that font. */
export function substituteEmoji(text: string): string {
  return replaceCodePoints(text, GLYPHS_BY_EMOJI);
}

/** Reverses `substituteEmoji` for a quick reply that the band sends back. */
export function restoreEmoji(text: string): string {
  return replaceCodePoints(text, EMOJI_BY_GLYPH);
}
