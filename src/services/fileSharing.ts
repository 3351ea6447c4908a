import type { PlatformAdapters } from '../platform/adapters';
import type { FileSystem } from '../platform/fileSystem';
import { attemptCleanup } from './attemptCleanup';
import { createId } from './createId';

export interface FileToShare {
  /** The file is moved away from this path, and removed whatever the outcome. */
  temporaryPath: string;
  /** The name that the receiving app shows. */
  fileName: string;
  mimeType: string;
}

/**
 * Holds the files that leave the app, and is emptied at every launch.
 * Android's share provider serves files from the internal cache only.
 */
export function getShareDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/share`;
}

/** A failed removal is not a failed share, and the next launch repeats it. */
async function attemptRemoval(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  await attemptCleanup(fileSystem.removePath(path));
}

/** Opens the share sheet. Resolves when the user shares or cancels, and rejects on any other outcome. */
export async function shareTemporaryFile(
  {
    fileSystem,
    shareSheet,
  }: Pick<PlatformAdapters, 'fileSystem' | 'shareSheet'>,
  { temporaryPath, fileName, mimeType }: FileToShare,
): Promise<void> {
  // One directory per share, so that a delayed removal never deletes a later file of the same name.
  const directory = `${getShareDirectory(fileSystem)}/${createId()}`;
  const sharedPath = `${directory}/${fileName}`;
  try {
    await fileSystem.createDirectory(directory);
    await fileSystem.moveFile(temporaryPath, sharedPath);
    await shareSheet.shareFile(sharedPath, mimeType);
  } catch (error) {
    await attemptRemoval(fileSystem, temporaryPath);
    await attemptRemoval(fileSystem, directory);
    throw error;
  }
  if (shareSheet.fileRetentionMilliseconds === 0) {
    await attemptRemoval(fileSystem, directory);
  } else {
    setTimeout(
      () => attemptRemoval(fileSystem, directory),
      shareSheet.fileRetentionMilliseconds,
    );
  }
}

export function removeSharedFiles(fileSystem: FileSystem): Promise<void> {
  return attemptRemoval(fileSystem, getShareDirectory(fileSystem));
}
