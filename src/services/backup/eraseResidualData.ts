import { DATABASE_FILE_NAME } from '../../database/database';
import type { FileSystem } from '../../platform/fileSystem';
import { withTimeout } from '../../platform/timeout';
import type { ServiceContext } from '../initializeApp';

/** Removes the photo, preserved databases and whatever else lies beside the open database. */
async function removePrivateFiles(fileSystem: FileSystem): Promise<void> {
  const paths = await fileSystem.listFiles(fileSystem.privateDirectory);
  const otherPaths = paths.filter(
    path => !path.includes(`/${DATABASE_FILE_NAME}`),
  );
  await Promise.all(otherPaths.map(path => fileSystem.removePath(path)));
}

/**
 * Removes what outlives the deleted rows. The steps are independent, so one that fails
 * or hangs does not stop the others. Resolves to whether all of them succeeded.
 */
export async function eraseResidualData({
  adapters,
  database,
}: ServiceContext): Promise<boolean> {
  const steps = [
    Promise.resolve().then(database.vacuum),
    removePrivateFiles(adapters.fileSystem),
    adapters.fileSystem.clearCaches(),
    adapters.notifier.cancelAllNotifications(),
    adapters.widgetHost.clearTimeline(),
    adapters.authenticator.removeSecret(),
  ];
  const results = await Promise.allSettled(
    steps.map(step => withTimeout(step)),
  );
  return results.every(result => result.status === 'fulfilled');
}
