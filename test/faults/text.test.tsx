import fc from 'fast-check';
import Papa from 'papaparse';
import { readDiary } from '../../src/database/diaryTables';
import { serializeBackup } from '../../src/domain/backup/backupFormat';
import { sanitizeText } from '../../src/domain/text';
import { loadImportText } from '../../src/services/backup/loadImport';
import { createMoodEntry } from '../support/createEntries';
import { createDiary } from '../../dev/scenarios/createDiary';
import { createTestAdapters } from '../support/createTestAdapters';
import { launchStore } from '../support/launchStore';
import {
  enterText,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';

const TODAY = '2027-03-21';

/** `stored` defaults to `typed`. `query` matches the note. */
const NOTES = [
  { name: 'emoji', typed: 'Tired 😴 in 🇯🇵 👍🏽', query: '😴' },
  { name: 'ZWJ sequences', typed: '👩‍👩‍👧‍👦 and 🏳️‍🌈', query: '👩‍👩‍👧‍👦' },
  { name: 'combining marks', typed: 'Cafe\u0301 เหนื่อย Z̷̢̈a̶͑l̸g', query: 'café' },
  { name: 'NUL', typed: 'be\0fore', stored: 'before', query: 'e\0f' },
  {
    name: 'lone surrogates',
    typed: 'a\ud83db\ude00c',
    stored: 'a\ufffdb\ufffdc',
    query: '\ud83db',
  },
  { name: '500 letters', typed: 'W'.repeat(500), query: 'w'.repeat(500) },
  { name: '500 emoji', typed: '😀'.repeat(500), query: '😀😀' },
  {
    name: 'a lone surrogate as character 500',
    typed: `${'x'.repeat(499)}\ud83d`,
    stored: `${'x'.repeat(499)}\ufffd`,
    query: 'xx',
  },
];

async function launchWithNote(note) {
  const adapters = await createTestAdapters();
  const state = (await launchStore(adapters)).getState();
  const draft = { kind: 'anger', level: 1, date: TODAY, time: '08:00', note };
  state.saveMoodEntry(draft, null);
  return state;
}

async function exportText({ adapters, exportDiary }, format) {
  await exportDiary(format);
  return adapters.documentPicker.savedFiles.at(-1).text;
}

async function restoreNote(backupText) {
  const adapters = await createTestAdapters();
  const { database, restoreBackup } = (await launchStore(adapters)).getState();
  restoreBackup(await loadImportText(backupText, adapters.clock));
  return readDiary(database).moodEntries[0].note;
}

describe.each(NOTES)(
  'a note with $name',
  ({ typed, stored = typed, query }) => {
    test('is shown and found in the journal after a restart', async () => {
      const { restartApp } = await renderApp();
      await pressControls(/^Angry,/, 'Add note');
      await enterText('Note', typed);
      await pressControls('Save');
      await restartApp();

      await pressControls('Calendar', 'Journal');
      await enterText('Search notes', query);
      expect(screen.getByText(stored)).toBeOnTheScreen();
    });

    test('is restored from a backup', async () => {
      const backupText = await exportText(await launchWithNote(typed), 'json');
      expect(await restoreNote(backupText)).toBe(stored);
    });

    test('is exported to a spreadsheet', async () => {
      const csvText = await exportText(await launchWithNote(typed), 'csv');
      expect(Papa.parse(csvText).data[1].at(-1)).toBe(stored);
    });
  },
);

test('a lone surrogate in an edited backup is replaced', async () => {
  const moodEntries = [createMoodEntry({ note: 'a\ud83d' })];
  const backupText = serializeBackup(createDiary({ moodEntries }), TODAY);
  expect(await restoreNote(backupText)).toBe('a\ufffd');
});

test('any sequence of UTF-16 code units is read back as its sanitized form', async () => {
  const { database, saveDayNote } = await launchWithNote('');
  const codeUnit = fc.oneof(
    fc.constantFrom(0, 0x20, 0x200d, 0xd83d, 0xde00, 0xfeff),
    fc.integer({ min: 0, max: 0xffff }),
  );
  fc.assert(
    fc.property(fc.array(codeUnit), codeUnits => {
      const text = String.fromCharCode(...codeUnits);
      saveDayNote(TODAY, text);
      const [note] = database.dayNotes.listAll();
      expect(note?.text ?? '').toBe(sanitizeText(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
