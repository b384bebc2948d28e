import type {KeyValueStore, SecureStore} from '../../../src/services/storage';

/** A separate part of the browser's storage: one for each scenario, and one for real sign-ins. */
export class StorageScope {
  readonly keyValueStore: KeyValueStore = {
    getItem: async key => this.readItem(`settings/${key}`),
    setItem: async (key, value) => this.writeItem(`settings/${key}`, value),
    getAllKeys: async () => this.listKeys('settings/'),
    removeMany: async keys => keys.forEach(key => this.removeItem(`settings/${key}`)),
  };

  readonly secureStore: SecureStore = {
    read: async () => this.readItem('secret'),
    write: async value => this.writeItem('secret', value),
    clear: async () => this.removeItem('secret'),
  };

  constructor(private readonly name: string) {}

  readItem(key: string): string | null {
    return localStorage.getItem(this.getFullKey(key));
  }

  writeItem(key: string, value: string): void {
    localStorage.setItem(this.getFullKey(key), value);
  }

  async readFile(fileName: string): Promise<Uint8Array> {
    const file = await (await this.getFileHandle(fileName)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  }

  /** Atomic: the browser swaps the content in when the stream closes. */
  async writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    const stream = await (await this.getFileHandle(fileName)).createWritable();
    await stream.write(bytes as Uint8Array<ArrayBuffer>);
    await stream.close();
  }

  async clear(): Promise<void> {
    this.listKeys('').forEach(key => this.removeItem(key));
    // `removeEntry` rejects for a missing directory.
    await this.getDirectoryHandle();
    await (await navigator.storage.getDirectory()).removeEntry(this.name, {recursive: true});
  }

  private removeItem(key: string): void {
    localStorage.removeItem(this.getFullKey(key));
  }

  private listKeys(prefix: string): string[] {
    const fullPrefix = this.getFullKey(prefix);
    return Object.keys(localStorage)
      .filter(key => key.startsWith(fullPrefix))
      .map(key => key.slice(fullPrefix.length));
  }

  private getFullKey(key: string): string {
    return `instep/${this.name}/${key}`;
  }

  private async getDirectoryHandle(): Promise<FileSystemDirectoryHandle> {
    return (await navigator.storage.getDirectory()).getDirectoryHandle(this.name, {create: true});
  }

  private async getFileHandle(fileName: string): Promise<FileSystemFileHandle> {
    return (await this.getDirectoryHandle()).getFileHandle(fileName, {create: true});
  }
}
