/** The files under one of the app's own directories. Paths are relative to it, with `/` separators. */
export interface FileStore {
  /** The URI under which views and other ports read the file. It changes with app updates, so never store it. */
  getUri(path: string): string;
  /** Creates missing directories and replaces an existing file. A string is written as UTF-8. */
  writeFile(path: string, content: string | Uint8Array): void;
  /** Moves a file that another port produced into the store, with the same rules as `writeFile`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  readBase64(path: string): Promise<string>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): void;
  /** Deletes the directory with its contents. Does nothing if it does not exist. */
  deleteDirectory(path: string): void;
}
