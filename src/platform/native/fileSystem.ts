import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../fileSystem';
import { decodeBase64Text, encodeBase64Text } from './base64Text';
import { toFileUri } from './fileUri';
import { PRIVATE_DIRECTORY_NAME } from './privateDirectory';

/** iOS creates these among the app's caches, and can deny their removal. */
const SYSTEM_CACHE_PATTERN = /\/(Snapshots|com\.apple\.[^/]+)$/;

async function listFiles(directory: string): Promise<string[]> {
  if (!(await RNFS.exists(directory))) {
    return [];
  }
  return (await RNFS.readDir(directory)).map(entry => entry.path);
}

async function removePath(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Android replaces an existing destination, and iOS rejects instead. */
async function prepareDestination(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  if (Platform.OS === 'ios' && (await RNFS.exists(sourcePath))) {
    await removePath(destinationPath);
  }
}

function listCacheDirectories(): string[] {
  if (Platform.OS === 'ios') {
    return [RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath];
  }
  // View captures can go to the external cache, and cropped photos go to the
  // external files directory. Both are null while external storage is unmounted.
  return [
    RNFS.CachesDirectoryPath,
    RNFS.ExternalCachesDirectoryPath,
    RNFS.ExternalDirectoryPath,
  ].filter(Boolean);
}

export function createFileSystem(): FileSystem {
  const privateDirectory = `${RNFS.DocumentDirectoryPath}/${PRIVATE_DIRECTORY_NAME}`;
  return {
    privateDirectory,
    cacheDirectory: RNFS.CachesDirectoryPath,
    // Android ignores the option: its manifest turns off backup.
    createPrivateDirectory: () =>
      RNFS.mkdir(privateDirectory, { NSURLIsExcludedFromBackupKey: true }),
    createDirectory: path => RNFS.mkdir(path),
    hasFile: path => RNFS.exists(path),
    listFiles,
    getFileSize: async path => (await RNFS.stat(path)).size,
    readTextFile: async path =>
      decodeBase64Text(await RNFS.readFile(path, 'base64')),
    writeTextFile: async (path, text) =>
      RNFS.writeFile(path, encodeBase64Text(text), 'base64'),
    async copyFile(sourcePath, destinationPath) {
      await prepareDestination(sourcePath, destinationPath);
      await RNFS.copyFile(sourcePath, destinationPath);
    },
    async moveFile(sourcePath, destinationPath) {
      await prepareDestination(sourcePath, destinationPath);
      await RNFS.moveFile(sourcePath, destinationPath);
    },
    removePath,
    async clearCaches() {
      const paths = await Promise.all(listCacheDirectories().map(listFiles));
      const appPaths = paths
        .flat()
        .filter(path => !SYSTEM_CACHE_PATTERN.test(path));
      await Promise.all(appPaths.map(removePath));
    },
    getFileUri: toFileUri,
  };
}
