import { getEarlierDate, type LocalDate } from '../domain/date';
import { ENTRY_TABLE_NAMES, TABLE_NAMES, type Diary } from '../domain/model';
import type { Database } from './database';

export function readDiary(database: Database): Diary {
  return {
    periods: database.periods.listAll(),
    trackingPauses: database.trackingPauses.listAll(),
    moodEntries: database.moodEntries.listAll(),
    symptomEntries: database.symptomEntries.listAll(),
    symptomFreeDays: database.symptomFreeDays.listAll(),
    dayNotes: database.dayNotes.listAll(),
    checkInRatings: database.checkInRatings.listAll(),
    treatments: database.treatments.listAll(),
    reminders: database.reminders.listAll(),
    supportPlan: database.supportPlan.read(),
    settings: database.settings.read(),
  };
}

/** Saves every record of `diary` on top of the existing rows. Call it inside a transaction. */
export function writeDiary(database: Database, diary: Diary): void {
  diary.periods.forEach(database.periods.save);
  diary.trackingPauses.forEach(database.trackingPauses.save);
  diary.moodEntries.forEach(database.moodEntries.save);
  diary.symptomEntries.forEach(database.symptomEntries.save);
  diary.symptomFreeDays.forEach(database.symptomFreeDays.save);
  diary.dayNotes.forEach(database.dayNotes.save);
  diary.checkInRatings.forEach(database.checkInRatings.save);
  diary.treatments.forEach(database.treatments.save);
  diary.reminders.forEach(database.reminders.save);
  database.supportPlan.save(diary.supportPlan);
  database.settings.save(diary.settings);
}

/** Empties every table. Call it inside a transaction. */
export function clearDiary(database: Database): void {
  TABLE_NAMES.forEach(tableName => database[tableName].removeAll());
}

/** Returns the date of the oldest entry of any kind, or null if there is none. */
export function getFirstEntryDate(database: Database): LocalDate | null {
  const dates = ENTRY_TABLE_NAMES.flatMap(
    name => database[name].getFirstDate() ?? [],
  );
  return dates.length === 0 ? null : dates.reduce(getEarlierDate);
}
