import {Dirs, FileSystem} from 'react-native-file-access';
import type {TemporaryFiles} from '../../services/files';
import {removeFile} from './removeFile';

// The share sheet's Android file provider exposes the cache directory only.
const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/temporary`;

export const temporaryFiles: TemporaryFiles = {
  async createPath(fileName) {
    // `mkdir` rejects on Android when the directory exists.
    if (!(await FileSystem.exists(TEMPORARY_DIRECTORY))) {
      await FileSystem.mkdir(TEMPORARY_DIRECTORY);
    }
    const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
    await removeFile(path);
    return path;
  },

  async appendText(path, text) {
    // `appendFile` rejects on iOS when the file is missing.
    if (await FileSystem.exists(path)) {
      await FileSystem.appendFile(path, text);
    } else {
      await FileSystem.writeFile(path, text);
    }
  },

  getSizeBytes: async path => (await FileSystem.stat(path)).size,
  remove: removeFile,
  removeAll: () => removeFile(TEMPORARY_DIRECTORY),
};
