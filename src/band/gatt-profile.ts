export const DEFAULT_MTU = 23;
export const PREFERRED_MTU = 247;

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

/** `shortUuid` is four lower-case hex digits. */
export function createStandardUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** `shortUuid` is four lower-case hex digits. */
export function createHuamiUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-3512-2118-0009af100700`;
}

/** The number of bytes that one write without response can carry. */
export function getWriteSize(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
}
