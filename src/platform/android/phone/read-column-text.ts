/** expo-calendar and expo-contacts type their text as `string`, but an empty column is null. */
export function readColumnText(text: string | null): string {
  return text ?? '';
}
