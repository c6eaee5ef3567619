const IDENTIFIER = /^[\w-]{1,64}$/;

/** Returns `value` if it is a class name or an error code, which cannot hold a URL or a sentence. */
export function filterIdentifier(value: unknown): string | null {
  return typeof value === 'string' && IDENTIFIER.test(value) ? value : null;
}
