import {FileSystem} from 'react-native-file-access';

/** Removes a file, or a directory with its contents. A missing `path` is not an error. */
export async function removeFile(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}
