export const PLACEHOLDER_NAMES = ['app', 'title', 'body'] as const;

export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

export interface TextSelection {
  start: number;
  end: number;
}

/** Replaces `selection`, or appends, and adds a space after a preceding word or placeholder. */
export function insertPlaceholder(
  template: string,
  name: PlaceholderName,
  selection: TextSelection = { start: template.length, end: template.length },
): string {
  const prefix = template.slice(0, selection.start);
  const separator = /[^\s([]$/.test(prefix) ? ' ' : '';
  return `${prefix}${separator}{${name}}${template.slice(selection.end)}`;
}

/** The first text in braces that `formatAlert` leaves literal, such as a misspelt placeholder. */
export function findUnknownPlaceholder(template: string): string | undefined {
  return template.match(/\{[^{}]*\}/g)?.find((placeholder) => {
    const name = placeholder.slice(1, -1).trim().toLowerCase();
    return !PLACEHOLDER_NAMES.some((knownName) => knownName === name);
  });
}
