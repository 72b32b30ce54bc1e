import type {KeyValueStorage} from '../../src/services/keyValueStorage';
import {nativeTimers} from './nativeTimers';

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  readDelayMs = 0;
  canRead = true;
  isFull = false;

  async getMany(keys: string[]) {
    if (this.readDelayMs > 0) {
      await new Promise<void>(resolve =>
        nativeTimers.setTimeout(resolve, this.readDelayMs),
      );
    }
    if (!this.canRead) {
      throw new Error('Storage read failed');
    }
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('Storage is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.entries.delete(key));
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }
}
