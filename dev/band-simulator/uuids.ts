export function toStandardUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export function toHuamiUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-3512-2118-0009af100700`;
}
