import { readFixture } from '../support/readFixture';
import { pressControls } from '../support/renderApp';

export const BACKUP_FILE = {
  name: 'backup',
  content: readFixture('backup-v1.json'),
};

export function throwError() {
  throw new Error('Injected failure');
}

export async function expectMoodCanBeLogged({ readDiary }) {
  await pressControls(/^Angry,/);
  expect((await readDiary()).moodEntries).toHaveLength(1);
}
