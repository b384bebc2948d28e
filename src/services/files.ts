/** The app's temporary directory: exports, backups, and copies of picked files. */
export interface TemporaryFiles {
  /** Returns an absolute path for `fileName` at which no content exists. SQLite can `VACUUM INTO` it. */
  createPath(fileName: string): Promise<string>;
  appendText(path: string, text: string): Promise<void>;
  getSizeBytes(path: string): Promise<number>;
  /** A missing file is not an error. */
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the provider does not report it. */
  sizeBytes: number | null;
  /** Copies the file into `TemporaryFiles`, and returns an absolute path that SQLite can `ATTACH`. */
  copyToTemporaryPath(): Promise<string>;
}

export interface PickedPhoto {
  /** The value to append to a `FormData`. */
  formPart: Blob;
  sizeBytes: number | null;
}

/** The system's share sheet and pickers. A picker resolves null when the runner cancels. */
export interface FileDialogs {
  shareFile(path: string, mimeType: string): Promise<'shared' | 'cancelled'>;
  pickFile(): Promise<PickedFile | null>;
  /** Resolves a JPEG or PNG. */
  pickPhoto(): Promise<PickedPhoto | null>;
}
