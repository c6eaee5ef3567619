/** `Name: value`, where the name is an HTTP token. */
export const HEADER_LINE_PATTERN = /^([\w!#$%&*+.^|~-]+)\s*:\s*(.*)$/;

/** `name=value`, or `name:value` as Tasker writes it. */
export const EXTRA_LINE_PATTERN = /^([^\s:="{]+)\s*[:=]\s*(.*)$/;

/** Returns the trimmed lines that are not blank. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** Skips the lines that do not match `linePattern`, which the action's schema refuses. */
export function parseEntries(text: string, linePattern: RegExp): [name: string, value: string][] {
  return splitLines(text)
    .map((line) => linePattern.exec(line))
    .filter((match) => match !== null)
    .map(([, name = '', value = '']) => [name, value]);
}
