import Papa from 'papaparse';
import type { LocalDate, LocalTime } from '../../domain/date';
import { getEntryTime } from '../../domain/entries';
import { getMoodName, getSeverityLevel, type Diary } from '../../domain/model';
import type { Localization } from '../../i18n/localization';

const COLUMNS = [
  'date',
  'endDate',
  'time',
  'type',
  'name',
  'level',
  'note',
] as const;

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern does not match text that has a line break. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

interface CsvRecord {
  date: LocalDate;
  endDate?: LocalDate | null;
  time?: LocalTime;
  type: string;
  name?: string;
  level?: number;
  note?: string;
}

function listCsvRecords(diary: Diary, t: Localization['t']): CsvRecord[] {
  return [
    ...diary.periods.map(({ startDate, endDate }) => ({
      date: startDate,
      endDate,
      type: t('backup.csv.types.period'),
    })),
    ...diary.trackingPauses.map(({ startDate, endDate }) => ({
      date: startDate,
      endDate,
      type: t('backup.csv.types.pause'),
    })),
    ...diary.treatments.map(({ startDate, endDate, name, dose }) => ({
      date: startDate,
      endDate,
      type: t('backup.csv.types.treatment'),
      name,
      note: dose,
    })),
    ...diary.moodEntries.map(entry => ({
      date: entry.date,
      time: getEntryTime(entry),
      type: t(`common.moodKinds.${entry.kind}`),
      name: t(`common.moods.${getMoodName(entry)}`),
      level: entry.level,
      note: entry.note,
    })),
    ...diary.symptomEntries.map(({ date, symptom, severity }) => ({
      date,
      type: t('backup.csv.types.symptom'),
      name: t(`common.symptoms.${symptom}`),
      level: getSeverityLevel(severity),
    })),
    ...diary.symptomFreeDays.map(({ date }) => ({
      date,
      type: t('backup.csv.types.noSymptoms'),
    })),
    ...diary.checkInRatings.map(({ date, item, rating }) => ({
      date,
      type: t('backup.csv.types.checkIn'),
      name: t(`common.checkInItems.${item}`),
      level: rating,
    })),
    ...diary.dayNotes.map(({ date, text }) => ({
      date,
      type: t('backup.csv.types.dayNote'),
      note: text,
    })),
  ];
}

/** One row per record, oldest first, labelled in the user's language. */
export function createDiaryCsv(
  diary: Diary,
  { t, formatDecimal }: Localization,
): string {
  const rows = listCsvRecords(diary, t)
    .sort(
      (first, second) =>
        Number(first.date > second.date) - Number(first.date < second.date),
    )
    .map(record => COLUMNS.map(column => record[column]));
  const header = COLUMNS.map(column => t(`backup.csv.columns.${column}`));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], {
      // Where the comma is the decimal separator, spreadsheets split columns at semicolons.
      delimiter: formatDecimal(0.5).includes(',') ? ';' : ',',
      quotes: true,
      escapeFormulae: FORMULA_START,
    })
  );
}
