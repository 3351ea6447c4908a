import type { FileSystem } from '../../src/platform/fileSystem';
import {
  CACHE_DIRECTORY,
  getParentDirectory,
  PRIVATE_DIRECTORY,
  TEMPORARY_DIRECTORY,
  type FakeDisk,
} from './fakeDisk';

/** Rejects wherever either phone does. Inspect its files through `disk`. */
export function createFakeFileSystem(disk: FakeDisk): FileSystem {
  function assertWritable(path: string): void {
    if (disk.isFull) {
      throw new Error(`ENOSPC: no space left for "${path}"`);
    }
    if (!disk.hasPath(getParentDirectory(path))) {
      throw new Error(`ENOENT: the parent directory of "${path}" is missing`);
    }
  }

  return {
    privateDirectory: PRIVATE_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    createPrivateDirectory: async () => disk.createDirectory(PRIVATE_DIRECTORY),
    createDirectory: async path => disk.createDirectory(path),
    hasFile: async path => disk.hasPath(path),
    listFiles: async directory => disk.listEntries(directory),
    getFileSize: async path => disk.readBytes(path).length,
    readTextFile: async path =>
      new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
        disk.readBytes(path),
      ),
    async writeTextFile(path, text) {
      assertWritable(path);
      disk.writeFile(path, text);
    },
    async copyFile(sourcePath, destinationPath) {
      assertWritable(destinationPath);
      disk.writeFile(destinationPath, disk.readBytes(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      assertWritable(destinationPath);
      disk.setFile(destinationPath, disk.getFile(sourcePath));
      disk.removePath(sourcePath);
    },
    removePath: async path => disk.removePath(path),
    async clearCaches() {
      disk.removeContents(CACHE_DIRECTORY);
      disk.removeContents(TEMPORARY_DIRECTORY);
    },
    getFileUri: path => `file://${path}`,
  };
}
