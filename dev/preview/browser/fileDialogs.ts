import type {FileDialogs} from '../../../src/services/files';
import type {MemoryStorage} from '../../standIns/sqliteInMemory';

function selectFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The share sheet becomes a download, and the pickers become file inputs. */
export function createBrowserFileDialogs(storage: MemoryStorage): FileDialogs {
  return {
    async shareFile(path, mimeType) {
      const blob = new Blob([storage.readTemporaryFile(path).slice()], {type: mimeType});
      const href = URL.createObjectURL(blob);
      Object.assign(document.createElement('a'), {href, download: path.split('/').pop()}).click();
      URL.revokeObjectURL(href);
      return 'shared';
    },
    async pickFile() {
      const file = await selectFile('');
      return file && storage.createPickedFile(file.name, new Uint8Array(await file.arrayBuffer()));
    },
    async pickPhoto() {
      const file = await selectFile('image/jpeg,image/png');
      return file && {formPart: file, sizeBytes: file.size};
    },
  };
}
