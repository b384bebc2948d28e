import type {PickedFile, TemporaryFiles} from '../../src/services/files';

interface MemoryTemporaryFiles {
  temporaryFiles: TemporaryFiles;
  readFile(path: string): Uint8Array;
  writeFile(path: string, bytes: Uint8Array): void;
  createPickedFile(name: string, bytes: Uint8Array): PickedFile;
}

export function createMemoryTemporaryFiles(): MemoryTemporaryFiles {
  const bytesByPath = new Map<string, Uint8Array>();

  function readFile(path: string): Uint8Array {
    const bytes = bytesByPath.get(path);
    if (!bytes) {
      throw new Error(`no temporary file at ${path}`);
    }
    return bytes;
  }

  const temporaryFiles: TemporaryFiles = {
    async createPath(fileName) {
      const path = `/temporary/${fileName}`;
      bytesByPath.delete(path);
      return path;
    },
    async appendText(path, text) {
      const existingBytes = bytesByPath.get(path) ?? new Uint8Array();
      const appendedBytes = new TextEncoder().encode(text);
      const bytes = new Uint8Array(existingBytes.length + appendedBytes.length);
      bytes.set(existingBytes);
      bytes.set(appendedBytes, existingBytes.length);
      bytesByPath.set(path, bytes);
    },
    getSizeBytes: async path => readFile(path).length,
    async remove(path) {
      bytesByPath.delete(path);
    },
    removeAll: async () => bytesByPath.clear(),
  };

  return {
    temporaryFiles,
    readFile,
    writeFile: (path, bytes) => bytesByPath.set(path, bytes),
    createPickedFile: (name, bytes) => ({
      name,
      sizeBytes: bytes.length,
      async copyToTemporaryPath() {
        const path = await temporaryFiles.createPath(`picked/${name}`);
        bytesByPath.set(path, bytes);
        return path;
      },
    }),
  };
}
