import anyAscii from 'any-ascii';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isInCustomFont, mapEmojiToCustomFont } from '../band/emoji-font';
import { getEmojiPlaceholder, isEmojiGrapheme } from './emoji-placeholder';
import { findScript, type TextScript } from './text-scripts';

const ASCII_TEXT = /^[\n -~]*$/;

export interface BandFont {
  scripts: readonly TextScript[];
  emojiSupport: 'builtIn' | 'customFont' | 'none';
}

/** Replaces each grapheme that `font` lacks, and leaves the others unchanged. */
export function convertToFont(text: string, font: BandFont): string {
  if (ASCII_TEXT.test(text)) return text;
  const graphemes = splitGraphemes(text.normalize('NFC'));
  return Array.from(graphemes, (grapheme) => convertGrapheme(grapheme, font)).join('');
}

function convertGrapheme(grapheme: string, font: BandFont): string {
  if (ASCII_TEXT.test(grapheme)) return grapheme;
  const codePoint = grapheme.codePointAt(0) ?? 0;
  if (!isEmojiGrapheme(grapheme)) {
    return font.scripts.includes(findScript(codePoint)) ? grapheme : anyAscii(grapheme);
  }
  if (font.emojiSupport === 'builtIn') return grapheme;
  // The custom font has single code points only, so skin tones and joined parts are dropped.
  return font.emojiSupport === 'customFont' && isInCustomFont(codePoint)
    ? mapEmojiToCustomFont(String.fromCodePoint(codePoint))
    : getEmojiPlaceholder(grapheme);
}
