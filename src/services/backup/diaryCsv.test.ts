import Papa from 'papaparse';
import { getLocalePreferences } from '../../../dev/fakes/fakeDeviceLocale';
import { createDiary } from '../../../dev/scenarios/createDiary';
import { readFixture } from '../../../test/support/readFixture';
import { loadLocalization } from '../../i18n/localization';
import { createDiaryCsv } from './diaryCsv';

async function createCsv(diary, locale = 'en-US') {
  return createDiaryCsv(
    diary,
    await loadLocalization(diary.settings, getLocalePreferences(locale)),
  );
}

async function exportNote(text) {
  const csv = await createCsv(
    createDiary({ dayNotes: [{ date: '2027-03-01', text, updatedAt: 0 }] }),
  );
  return Papa.parse(csv, { header: true }).data[0].Note;
}

test('every record is one row, oldest first', async () => {
  const { data } = Papa.parse(
    await createCsv(JSON.parse(readFixture('backup-v1.json'))),
  );
  expect(data.map(row => row.slice(0, 6).join('|'))).toEqual([
    'Date|End date|Time|Type|Name|Level',
    '2026-09-01|2026-12-01||Tracking paused||',
    '2027-01-01|2027-01-05||Period||',
    '2027-02-01|||Treatment|Magnesium|',
    '2027-02-15||12:00|Anger|Angry|2',
    '2027-02-19|2027-02-23||Period||',
    '2027-03-10||00:30|Happiness|Elated|5',
    '2027-03-10|||No symptoms||',
    '2027-03-18|||Daily check-in|Irritability|5',
    '2027-03-19|||Period||',
    '2027-03-19|||Symptom|Cramps|3',
    '2027-03-19|||Day note||',
  ]);
});

test('the file starts with a byte order mark', async () => {
  expect((await createCsv(createDiary()))[0]).toBe('\uFEFF');
});

test('a locale with a decimal comma gets semicolons', async () => {
  expect(
    Papa.parse(await createCsv(createDiary(), 'de-DE'), { delimiter: ';' })
      .data[0],
  ).toHaveLength(7);
});

test('a note keeps its script, quotes, separators and line breaks', async () => {
  const text = '散歩, "ดีมาก"; e\u0301 👩‍🔬\n좋아요';
  expect(await exportNote(text)).toBe(text);
});

test.each(['=1+1', '+49 30', '- tired\n- sore', '@home'])(
  'the note %j stays text',
  async text => {
    expect(await exportNote(text)).toBe(`'${text}`);
  },
);
