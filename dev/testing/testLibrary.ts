import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createDiskStorage, type DiskStorage} from '../standIns/sqliteOnDisk';
import type {RunLibrary} from '../../src/tasks/library/runLibrary';
import {openLibraryWithUser} from './storedRuns';

interface TestLibrary {
  library: RunLibrary;
  storage: DiskStorage;
  directory: string;
}

const cleanupCallbacks: Array<() => Promise<void> | void> = [];

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0).reverse()) {
    await callback();
  }
});

/** The directory is removed after the test. */
export function createTestDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'instep-test-'));
  cleanupCallbacks.push(() => rmSync(directory, {recursive: true}));
  return directory;
}

/** Opens a library with a user on real files, and closes it after the test. */
export async function openTestLibrary(directory = createTestDirectory()): Promise<TestLibrary> {
  const storage = createDiskStorage(directory);
  const library = await openLibraryWithUser(storage);
  cleanupCallbacks.push(library.close);
  return {library, storage, directory};
}
