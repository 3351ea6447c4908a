import { createTestAdapters } from '../../../test/support/createTestAdapters';
import { applyUtcOffset } from '../../domain/date';
import { loadImportText, readPickedDocument } from './loadImport';

const MEGABYTE = 1024 * 1024;

async function pickDocument(documentToPick) {
  const adapters = await createTestAdapters({ scenario: null });
  adapters.documentPicker.documentToPick = {
    name: 'a.csv',
    content: 'text',
    ...documentToPick,
  };
  const picked = await adapters.documentPicker.pickDocument();
  return {
    adapters,
    picked,
    readText: () => readPickedDocument(adapters.fileSystem, picked),
  };
}

test('a file over 50 MB is refused before it is copied', async () => {
  const { picked, readText } = await pickDocument({
    byteCount: 50 * MEGABYTE + 1,
  });
  jest.spyOn(picked, 'createLocalCopy');
  await expect(readText()).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(picked.createLocalCopy).not.toHaveBeenCalled();
});

test('an oversized file with no reported size is refused', async () => {
  const { readText } = await pickDocument({
    byteCount: null,
    content: new Uint8Array(51 * MEGABYTE),
  });
  await expect(readText()).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('a failure to clear the caches does not fail the read', async () => {
  const { adapters, readText } = await pickDocument({});
  jest
    .spyOn(adapters.fileSystem, 'clearCaches')
    .mockRejectedValue(new Error('EPERM'));
  expect(await readText()).toBe('text');
});

test('a backup may exceed 50 MB', async () => {
  const { readText } = await pickDocument({
    name: 'ebbnote-backup-2027-03-21 (1).json',
    byteCount: 200 * MEGABYTE,
  });
  expect(await readText()).toBe('text');
});

test('a backup over 250 MB is refused', async () => {
  const { readText } = await pickDocument({
    name: 'ebbnote-backup-2027-03-21.json',
    byteCount: 250 * MEGABYTE + 1,
  });
  await expect(readText()).rejects.toMatchObject({
    problem: { code: 'fileTooLarge', maxMegabytes: 250 },
  });
});

test.each([
  ['archive', { name: 'ClueData.ZIP' }],
  ['empty', { content: '' }],
  ['diaryCsv', { name: 'ebbnote-diary-2027-03-21.csv' }],
])('the name and size reveal the reason %s', async (reason, documentToPick) => {
  await expect(
    (await pickDocument(documentToPick)).readText(),
  ).rejects.toMatchObject({ problem: { reason } });
});

test.each([
  ['succeeds', 'text'],
  ['fails', Uint8Array.of(0xff)],
])('no copy remains after a read that %s', async (_, content) => {
  const { adapters, readText } = await pickDocument({ content });
  await Promise.allSettled([readText()]);
  expect(adapters.disk.listFilePaths()).toEqual([]);
});

test.each([
  ['at noon', '2026-07-01', '12:00'],
  ['now, if noon is still to come', '2027-03-21', '09:00'],
])('an imported mood is recorded %s', async (_, date, time) => {
  const { clock } = await createTestAdapters({
    scenario: null,
    now: '2027-03-21T09:00',
  });
  const { records } = await loadImportText(
    `date,bleeding.value,mood.angry\n${date},,true`,
    clock,
  );
  const [{ recordedAt, utcOffsetMinutes }] = records.moodEntries;
  expect(applyUtcOffset(recordedAt, utcOffsetMinutes)).toMatchObject({
    date,
    time,
  });
});
