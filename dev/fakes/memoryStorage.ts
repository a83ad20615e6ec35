import type { KeyValueStorage } from "@/services/storage/keyValueStorage";

import type { StoredEntries } from "../data/storedEntries";

/** In-memory storage with fault injection and traffic counters. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  /** Each key set or removed uses one; at 0 every write rejects. */
  remainingWriteCount = Infinity;
  isReadFailing = false;
  callCount = 0;
  writtenLength = 0;

  constructor(entries: StoredEntries = {}) {
    this.entries = new Map(Object.entries(entries));
  }

  async getAllKeys(): Promise<string[]> {
    this.beginRead();
    return [...this.entries.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.beginRead();
    return this.entries.get(key) ?? null;
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.beginRead();
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.callCount += 1;
    this.consumeWrite(key);
    this.writtenLength += key.length + value.length;
    this.entries.set(key, value);
  }

  /** Not atomic, like AsyncStorage on iOS. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    this.callCount += 1;
    for (const key of keys) {
      this.consumeWrite(key);
      this.entries.delete(key);
    }
  }

  private beginRead(): void {
    this.callCount += 1;
    if (this.isReadFailing) throw new Error("Injected read failure");
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0)
      throw new Error(`Injected write failure for key "${key}"`);
    this.remainingWriteCount -= 1;
  }
}
