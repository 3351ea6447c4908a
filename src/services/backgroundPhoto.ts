import type { PlatformAdapters } from '../platform/adapters';
import type { FileSystem } from '../platform/fileSystem';
import type { PhotoRequest, PhotoResult } from '../platform/photoPicker';
import { attemptCleanup } from './attemptCleanup';
import { createId } from './createId';

/** Stored paths are relative, because the iOS container path changes between app updates. */
const PHOTO_DIRECTORY = 'backgrounds';

function toAbsolutePath(fileSystem: FileSystem, relativePath: string): string {
  return `${fileSystem.privateDirectory}/${relativePath}`;
}

async function copyToPrivateDirectory(
  fileSystem: FileSystem,
  sourcePath: string,
): Promise<string> {
  // `Image` caches by URI, so each photo needs a new name.
  const relativePath = `${PHOTO_DIRECTORY}/${createId()}.jpg`;
  await fileSystem.createDirectory(toAbsolutePath(fileSystem, PHOTO_DIRECTORY));
  await fileSystem.copyFile(
    sourcePath,
    toAbsolutePath(fileSystem, relativePath),
  );
  return relativePath;
}

/** Picks and crops a photo. The `path` of a picked result is relative to the private directory. */
export async function importBackgroundPhoto(
  {
    fileSystem,
    photoPicker,
  }: Pick<PlatformAdapters, 'fileSystem' | 'photoPicker'>,
  request: PhotoRequest,
): Promise<PhotoResult> {
  const result = await photoPicker.pickPhoto(request);
  if (result.status !== 'picked') {
    return result;
  }
  try {
    return {
      status: 'picked',
      path: await copyToPrivateDirectory(fileSystem, result.path),
    };
  } finally {
    await attemptCleanup(fileSystem.removePath(result.path));
    await attemptCleanup(photoPicker.removeTemporaryFiles());
  }
}

/** Returns the URI that `Image` loads, or null if the file does not exist. */
export async function findBackgroundPhotoUri(
  fileSystem: FileSystem,
  relativePath: string,
): Promise<string | null> {
  const path = toAbsolutePath(fileSystem, relativePath);
  return (await fileSystem.hasFile(path)) ? fileSystem.getFileUri(path) : null;
}

/** Removes every stored photo except the one at `currentPath`. Null removes them all. */
export async function removeUnusedBackgroundPhotos(
  fileSystem: FileSystem,
  currentPath: string | null,
): Promise<void> {
  const paths = await fileSystem.listFiles(
    toAbsolutePath(fileSystem, PHOTO_DIRECTORY),
  );
  // The listing may spell the directory differently: iOS resolves /var to /private/var.
  const unusedPaths = paths.filter(
    path => currentPath === null || !path.endsWith(`/${currentPath}`),
  );
  await Promise.all(unusedPaths.map(path => fileSystem.removePath(path)));
}
