import type { KeyValueStorage, KeyValueStore } from '../../src/platform/key-value-storage';
import type { FakeProcess } from './fake-process';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly stores = new Map<string, Map<string, string>>();
  readCount = 0;
  writeCount = 0;
  /** The process dies in place of the write that follows this many more. Null never kills it. */
  remainingWritesBeforeKill: number | null = null;

  constructor(private readonly process: Pick<FakeProcess, 'isAlive'> = { isAlive: true }) {}

  openStore(name: string): KeyValueStore {
    const entries = this.stores.get(name) ?? new Map<string, string>();
    this.stores.set(name, entries);
    return {
      getString: (key) => {
        this.readCount += 1;
        return entries.get(key);
      },
      setString: (key, value) => this.performWrite(() => entries.set(key, value)),
      removeKey: (key) => this.performWrite(() => entries.delete(key)),
      getAllKeys: () => [...entries.keys()],
    };
  }

  private performWrite(write: () => void): void {
    if (this.remainingWritesBeforeKill === 0) {
      this.process.isAlive = false;
      this.remainingWritesBeforeKill = null;
    }
    if (!this.process.isAlive) return;
    if (this.remainingWritesBeforeKill !== null) this.remainingWritesBeforeKill -= 1;
    this.writeCount += 1;
    write();
  }
}
