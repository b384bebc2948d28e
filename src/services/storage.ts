export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Array<Record<string, SqlValue>>;
}

export interface SqlConnection {
  /** Runs exactly one statement. Statements run in call order; BEGIN and COMMIT are ordinary statements. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface DatabaseFiles {
  /** Opens or creates the file, and sets no pragma. A file is open at most once at a time. */
  open(fileName: string): Promise<SqlConnection>;
  /** Removes a closed file with its journal. A missing file is not an error. */
  remove(fileName: string): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
}

/** One secret value in the Keychain or Keystore. A rejection does not mean that it is absent. */
export interface SecureStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}
