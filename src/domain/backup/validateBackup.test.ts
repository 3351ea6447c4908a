import { readFixture } from '../../../test/support/readFixture';
import { addDays } from '../date';
import { BACKUP_VERSION } from './backupFormat';
import { validateBackup } from './validateBackup';

function createFile(edit) {
  const file = JSON.parse(readFixture('backup-v1.json'));
  edit(file);
  return file;
}

test('a newer version is refused before its contents are read', async () => {
  await expect(
    validateBackup({ version: BACKUP_VERSION + 1 }),
  ).rejects.toMatchObject({ code: 'newerVersion' });
});

test.each([
  ['a missing table', 'dayNotes', file => delete file.dayNotes],
  [
    '31 February',
    'dayNotes.0.date',
    file => (file.dayNotes[0].date = '2027-02-31'),
  ],
  ['anger level 4', 'moodEntries.0', file => (file.moodEntries[0].level = 4)],
  [
    'a note of 501 characters',
    'moodEntries.0.note',
    file => (file.moodEntries[0].note = 'a'.repeat(501)),
  ],
  [
    'NUL in a note',
    'dayNotes.0.text',
    file => (file.dayNotes[0].text = 'a\0b'),
  ],
  [
    'a repeated id',
    'moodEntries.1',
    file => (file.moodEntries[1].id = file.moodEntries[0].id),
  ],
  [
    'a repeated date and symptom',
    'symptomEntries.1',
    file =>
      file.symptomEntries.push({ ...file.symptomEntries[0], id: 'other' }),
  ],
  [
    'an open period before another',
    'periods.0',
    file => (file.periods[0].endDate = null),
  ],
  [
    'a treatment that ends before it starts',
    'treatments.0',
    file => (file.treatments[0].endDate = '2020-01-01'),
  ],
  [
    'two open pauses',
    'trackingPauses.1',
    file =>
      (file.trackingPauses = ['a', 'b'].map(id => ({
        id,
        startDate: '2026-01-01',
        endDate: null,
      }))),
  ],
  [
    '21 reminders',
    'reminders.20',
    file =>
      (file.reminders = Array.from({ length: 21 }, (_, index) => ({
        ...file.reminders[0],
        id: `r${index}`,
      }))),
  ],
  [
    'an unknown theme color',
    'settings.themeColor',
    file => (file.settings.themeColor = 'plaid'),
  ],
])('%s is refused at %s', async (_, path, edit) => {
  await expect(validateBackup(createFile(edit))).rejects.toMatchObject({
    problem: { code: 'invalidBackup', path },
  });
});

test('text limits count code points', async () => {
  const note = '🌿'.repeat(500);
  const { records } = await validateBackup(
    createFile(file => (file.moodEntries[0].note = note)),
  );
  expect(records.moodEntries[0].note).toBe(note);
});

test('device state that was added to the file is dropped', async () => {
  const { settings, records } = await validateBackup(
    createFile(file => {
      file.settings.appLockEnabled = true;
      file.reminders[0].notificationId = 'stale';
    }),
  );
  expect(settings).not.toHaveProperty('appLockEnabled');
  expect(records.reminders[0].notificationId).toBeNull();
});

test('progress rises in steps to 1', async () => {
  const symptomFreeDays = Array.from({ length: 5000 }, (_, index) => ({
    date: addDays('2000-01-01', index),
  }));
  const fractions = [];
  await validateBackup(
    createFile(file => Object.assign(file, { symptomFreeDays })),
    fraction => {
      fractions.push(fraction);
    },
  );
  expect(fractions.some(fraction => fraction > 0.3 && fraction < 0.9)).toBe(
    true,
  );
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});
