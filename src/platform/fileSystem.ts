/** Paths are absolute and have no `file://` scheme. Text is UTF-8. */
export interface FileSystem {
  /** Holds the database and the background photo. */
  privateDirectory: string;
  cacheDirectory: string;
  /** Creates the private directory if needed and excludes it from cloud backup. */
  createPrivateDirectory(): Promise<void>;
  createDirectory(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the entries of `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  readTextFile(path: string): Promise<string>;
  writeTextFile(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory and its contents. Resolves if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** Empties every cache and temporary directory that the app's libraries write to. */
  clearCaches(): Promise<void>;
  /** Returns the URI from which `Image` loads `path`. */
  getFileUri(path: string): string;
}
