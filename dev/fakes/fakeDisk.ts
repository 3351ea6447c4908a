import { createEmitter } from './emitter';

export type FileContent = string | Uint8Array;

/** An open database replaces `getBytes`, so that its file is serialized only when it is read. */
export interface FakeFile {
  getBytes(): Uint8Array;
}

export type FakeDisk = ReturnType<typeof createFakeDisk>;

export const PRIVATE_DIRECTORY = '/app/Documents/private';
export const CACHE_DIRECTORY = '/app/Caches';
export const TEMPORARY_DIRECTORY = '/app/tmp';

export function toBytes(content: FileContent): Uint8Array {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : content;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * The storage under the fake file system and the sql.js driver. It is
 * synchronous, so that a test can inspect or corrupt a file in one line:
 * `adapters.disk.writeFile(DATABASE_PATH, 'not a database')`.
 */
export function createFakeDisk() {
  const files = new Map<string, FakeFile>();
  const directories = new Set([CACHE_DIRECTORY, TEMPORARY_DIRECTORY]);
  const changes = createEmitter();
  let temporaryFileCount = 0;

  function getFile(path: string): FakeFile {
    const file = files.get(path);
    if (!file) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return file;
  }

  function setFile(path: string, file: FakeFile): void {
    files.set(path, file);
    createDirectory(getParentDirectory(path));
    changes.emit();
  }

  function writeFile(path: string, content: FileContent): void {
    const bytes = toBytes(content);
    setFile(path, { getBytes: () => bytes });
  }

  function createDirectory(path: string): void {
    if (path && !directories.has(path)) {
      directories.add(path);
      createDirectory(getParentDirectory(path));
    }
  }

  function removeContents(directory: string): void {
    for (const paths of [files, directories]) {
      [...paths.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .forEach(path => paths.delete(path));
    }
    changes.emit();
  }

  return {
    /** While true, database writes and file writes fail as on a full disk. */
    isFull: false,
    getFile,
    setFile,
    /** Creates missing parent directories, unlike the file system adapter. */
    writeFile,
    createDirectory,
    removeContents,
    /** Writes a file under a new name, as native libraries do, and returns its path. */
    writeTemporaryFile(extension: string, content: FileContent): string {
      temporaryFileCount += 1;
      const path = `${TEMPORARY_DIRECTORY}/${temporaryFileCount}.${extension}`;
      writeFile(path, content);
      return path;
    },
    readBytes: (path: string) => getFile(path).getBytes(),
    readText: (path: string) =>
      new TextDecoder().decode(getFile(path).getBytes()),
    hasPath: (path: string) => files.has(path) || directories.has(path),
    /** Returns the path of every file under `directory`, at any depth. */
    listFilePaths: (directory = '') =>
      [...files.keys()].filter(path => path.startsWith(`${directory}/`)),
    listEntries: (directory: string) =>
      [...files.keys(), ...directories].filter(
        path => getParentDirectory(path) === directory,
      ),
    removePath(path: string): void {
      files.delete(path);
      directories.delete(path);
      removeContents(path);
    },
    subscribe: changes.subscribe,
    notifyChange: changes.emit,
  };
}
