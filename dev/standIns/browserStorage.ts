import type {KeyValueStorage} from '../../src/services/keyValueStorage';

export class BrowserStorage implements KeyValueStorage {
  isFull = false;

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(key)]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('Storage is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => localStorage.removeItem(key));
  }

  async getAllKeys() {
    return Object.keys(localStorage);
  }
}
