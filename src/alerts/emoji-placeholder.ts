import anyAscii from 'any-ascii';
import { isEmojiPresentation, isExtendedPictographic } from 'unicode-segmenter/emoji';

const EMOJI_VARIATION_SELECTOR = '\uFE0F';

// Pictographs below this, such as the copyright sign, are text unless a variation selector follows.
const FIRST_SYMBOL_CODE_POINT = 0x2600;

// An emoticon is shorter than a name and reads the same in every language.
const EMOJI_BY_EMOTICON = {
  ':)': '🙂😊☺',
  ':D': '😀😃😄😁😆',
  ":'D": '😂🤣',
  ';)': '😉',
  ':(': '🙁☹😞😔',
  ":'(": '😢😭',
  ':P': '😛😜😝😋',
  ':*': '😘😗😙😚',
  ':O': '😮😯😲',
  '<3': '❤♥💕💖💗💙💚💛💜🧡',
};

const EMOTICONS = new Map(
  Object.entries(EMOJI_BY_EMOTICON).flatMap(([emoticon, emojiList]) =>
    Array.from(emojiList, (emoji) => [emoji, emoticon] as const),
  ),
);

export function isEmojiGrapheme(grapheme: string): boolean {
  const codePoint = grapheme.codePointAt(0) ?? 0;
  return (
    isEmojiPresentation(codePoint) ||
    grapheme.includes(EMOJI_VARIATION_SELECTOR) ||
    (codePoint >= FIRST_SYMBOL_CODE_POINT && isExtendedPictographic(codePoint))
  );
}

/** An emoticon such as `:)`, or a name in brackets such as `[birthday]`. */
export function getEmojiPlaceholder(emojiGrapheme: string): string {
  const [baseEmoji = ''] = emojiGrapheme;
  // any-ascii returns shortcodes such as `:partying_face:`, and nothing for an unknown emoji.
  const emojiName = anyAscii(emojiGrapheme).replace(/[:_]+/g, ' ').trim();
  return EMOTICONS.get(baseEmoji) ?? `[${emojiName || '?'}]`;
}
