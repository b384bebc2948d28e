import type {KeyValueStore, SecureStore} from '../../src/services/storage';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.items.delete(key));
  }
}

export class MemorySecureStore implements SecureStore {
  private value: string | null = null;

  async read(): Promise<string | null> {
    return this.value;
  }

  async write(value: string): Promise<void> {
    this.value = value;
  }

  async clear(): Promise<void> {
    this.value = null;
  }
}
