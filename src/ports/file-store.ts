export interface FileReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  /** Appends all of `bytes`, or throws. */
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** The files under one of the app's own directories. Paths are relative to it, with `/` separators. */
export interface FileStore {
  /** The URI under which views and other ports read the file. It changes with app updates, so never store it. */
  getUri(path: string): string;
  /** Creates missing directories and replaces an existing file. A string is written as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): void;
  /** Moves a file that another port produced into the store, with the same rules as `writeFile`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  hasFile(path: string): boolean;
  readFile(path: string): Promise<Uint8Array>;
  /** For a file that is too large to hold in memory. The caller closes the reader. */
  openReader(path: string): FileReader;
  /** Starts an empty file, with the same rules as `writeFile`. The caller closes the writer. */
  openWriter(path: string): FileWriter;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): void;
  /** Deletes the directory with its contents. Does nothing if it does not exist. */
  deleteDirectory(path: string): void;
}
