import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  describeEachPlatform,
  describePlatform,
} from '../../../test/support/platforms';
import { createFileSystem } from './fileSystem';

jest.mock('react-native-fs', () => ({}));

const DIRECTORIES = {
  ios: {
    TemporaryDirectoryPath: '/tmp',
    ExternalCachesDirectoryPath: undefined,
    ExternalDirectoryPath: null,
  },
  android: {
    TemporaryDirectoryPath: '/cache',
    ExternalCachesDirectoryPath: '/external/cache',
    ExternalDirectoryPath: '/external/files',
  },
};

/** Models the library: a missing path rejects, and only iOS refuses to overwrite. */
function setUpFileSystem(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  const findPaths = path =>
    [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));
  const requirePaths = path => {
    if (findPaths(path).length === 0) {
      throw new Error(`ENOENT: ${path}`);
    }
    return findPaths(path);
  };
  const copyFile = async (sourcePath, destinationPath) => {
    requirePaths(sourcePath);
    if (Platform.OS === 'ios' && files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    files.set(destinationPath, files.get(sourcePath));
  };
  Object.assign(RNFS, DIRECTORIES[Platform.OS], {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    mkdir: jest.fn(async () => {}),
    exists: async path => findPaths(path).length > 0,
    readDir: async directory => requirePaths(directory).map(path => ({ path })),
    unlink: async path => requirePaths(path).forEach(key => files.delete(key)),
    stat: async path => ({ size: files.get(path).length }),
    readFile: async (path, encoding) =>
      Buffer.from(files.get(path)).toString(encoding),
    writeFile: async (path, content, encoding) =>
      files.set(path, Buffer.from(content, encoding).toString()),
    copyFile,
    moveFile: async (sourcePath, destinationPath) => {
      await copyFile(sourcePath, destinationPath);
      files.delete(sourcePath);
    },
  });
  return { ...createFileSystem(), readFiles: () => Object.fromEntries(files) };
}

describeEachPlatform(() => {
  test('excludes the private directory from backup', async () => {
    await setUpFileSystem().createPrivateDirectory();
    expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/private', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('reads the text that it wrote', async () => {
    const { writeTextFile, readTextFile } = setUpFileSystem();
    await writeTextFile('/cache/a', '日記');
    expect(await readTextFile('/cache/a')).toBe('日記');
  });

  test('returns the size of a file', async () => {
    const { getFileSize } = setUpFileSystem({ '/cache/a': 'four' });
    expect(await getFileSize('/cache/a')).toBe(4);
  });

  test('lists no files for a missing directory', async () => {
    expect(await setUpFileSystem().listFiles('/cache/share')).toEqual([]);
  });

  test('resolves when asked to remove a missing path', async () => {
    await expect(setUpFileSystem().removePath('/a')).resolves.toBeUndefined();
  });

  test('copies over an existing file', async () => {
    const { copyFile, readFiles } = setUpFileSystem({
      '/a': 'new',
      '/b': 'old',
    });
    await copyFile('/a', '/b');
    expect(readFiles()).toEqual({ '/a': 'new', '/b': 'new' });
  });

  test('moves over an existing file', async () => {
    const { moveFile, readFiles } = setUpFileSystem({
      '/a': 'new',
      '/b': 'old',
    });
    await moveFile('/a', '/b');
    expect(readFiles()).toEqual({ '/b': 'new' });
  });

  test('keeps the destination when the source is missing', async () => {
    const { moveFile, readFiles } = setUpFileSystem({ '/b': 'old' });
    await expect(moveFile('/a', '/b')).rejects.toThrow('ENOENT');
    expect(readFiles()).toEqual({ '/b': 'old' });
  });

  test('keeps the private directory when it clears the caches', async () => {
    const { clearCaches, readFiles } = setUpFileSystem({
      '/cache/share/card.png': '',
      '/documents/private/diary': 'rows',
    });
    await clearCaches();
    expect(readFiles()).toEqual({ '/documents/private/diary': 'rows' });
  });
});

describePlatform('ios', () => {
  test('skips the cache entries that belong to the system', async () => {
    const systemFiles = { '/cache/Snapshots': '', '/tmp/com.apple.dyld': '' };
    const { clearCaches, readFiles } = setUpFileSystem(systemFiles);
    await clearCaches();
    expect(readFiles()).toEqual(systemFiles);
  });

  test('clears the temporary directory', async () => {
    const { clearCaches, readFiles } = setUpFileSystem({ '/tmp/a.pdf': '' });
    await clearCaches();
    expect(readFiles()).toEqual({});
  });
});

describePlatform('android', () => {
  test('clears the external directories of the app', async () => {
    const { clearCaches, readFiles } = setUpFileSystem({
      '/external/cache/card.png': '',
      '/external/files/Pictures/crop.jpg': '',
    });
    await clearCaches();
    expect(readFiles()).toEqual({});
  });

  test('clears the internal cache while external storage is unmounted', async () => {
    const { clearCaches, readFiles } = setUpFileSystem({ '/cache/a': '' });
    RNFS.ExternalCachesDirectoryPath = null;
    RNFS.ExternalDirectoryPath = null;
    await clearCaches();
    expect(readFiles()).toEqual({});
  });
});
