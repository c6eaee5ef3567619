const FIRST_CODE_POINT = 0xa002;
const UNKNOWN_GLYPH = '.';

/** The band's font, one glyph per code point. */
const GLYPHS = Array.from(
  '😍😘😂😊😎😉💋👍🤣💕😀😄😭🥺.🙏🥰🤔🔥..😩😔😁👌😏😅🤍💔😌😢💙💜.🎶😳💖🙌💯🙈.' +
    '😋😑😴😪😜😛😝😞😕💗👏😐👉💛💞💪🌹💀😱💘🤟😡📷🌸😈👈🎉💁🙊💚😫😤..💓🌚👇..' +
    '😇👊👑😓😻🔴😥🤩😚.😷👋💥.🤭🌟🥱💩🚀',
);

/** Returns `text` as the band's screen draws it. */
export function renderBandText(text: string): string {
  return text.replace(
    /[\ua002-\ua064]/g,
    (character) => GLYPHS[character.charCodeAt(0) - FIRST_CODE_POINT] ?? UNKNOWN_GLYPH,
  );
}
