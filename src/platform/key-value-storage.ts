export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  getAllKeys(): string[];
}

export interface KeyValueStorage {
  /** Opens an encrypted store. A single write is atomic; there are no transactions. */
  openStore(name: string): KeyValueStore;
}
