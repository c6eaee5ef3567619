// Far more than any alert shows. It bounds the cost of a notification with a huge body.
const MAX_INPUT_LENGTH = 4_096;

// Joiners (U+200C, U+200D) stay: emoji sequences and Persian spelling depend on them.
const INVISIBLE_CHARACTERS =
  /[\u0000-\u0008\u000E-\u001F\u007F-\u0084\u0086-\u009F\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFC]|\u034F/g;
// Newsletters pad their preview with joiners between spaces, where they join nothing.
const PADDING_JOINERS = /(^|\s)[\u200C\u200D]+/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const WHITESPACE_RUN = /[\s\u0085]{2,}|[^\S ]|\u0085/g;
const LINE_BREAK = /[\n\r\u0085\u2028\u2029]/;

/** Removes control characters, directional marks and unpaired surrogates, and collapses spacing. */
export function cleanText(text: string): string {
  return text
    .slice(0, MAX_INPUT_LENGTH)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PADDING_JOINERS, '$1')
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .replace(WHITESPACE_RUN, (match) => (LINE_BREAK.test(match) ? '\n' : ' '))
    .trim();
}

/** The result of `cleanText` on one line. */
export function cleanLine(text: string): string {
  return cleanText(text).replaceAll('\n', ' ');
}
