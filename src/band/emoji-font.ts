// Community fonts for Mi Band 4 and 5 hold this range of emoji in the Hangul block.
const FIRST_EMOJI_CODE_POINT = 0x1f300;
const LAST_EMOJI_CODE_POINT = 0x1f9e6;
const HANGUL_BLOCK_OFFSET = 0x14700;

export function isInCustomFont(codePoint: number): boolean {
  return codePoint >= FIRST_EMOJI_CODE_POINT && codePoint <= LAST_EMOJI_CODE_POINT;
}

export function mapEmojiToCustomFont(text: string): string {
  return mapCodePoints(text, (codePoint) =>
    isInCustomFont(codePoint) ? codePoint - HANGUL_BLOCK_OFFSET : codePoint,
  );
}

/** The inverse of `mapEmojiToCustomFont`: what a band with the font draws for `text`. */
export function mapCustomFontToEmoji(text: string): string {
  return mapCodePoints(text, (codePoint) =>
    isInCustomFont(codePoint + HANGUL_BLOCK_OFFSET) ? codePoint + HANGUL_BLOCK_OFFSET : codePoint,
  );
}

function mapCodePoints(text: string, mapCodePoint: (codePoint: number) => number): string {
  return Array.from(text, (character) =>
    String.fromCodePoint(mapCodePoint(character.codePointAt(0) ?? 0)),
  ).join('');
}
