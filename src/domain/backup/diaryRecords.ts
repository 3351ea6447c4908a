import { getEarlierDate, getLaterDate, type DateRange } from '../date';
import {
  EMPTY_SUPPORT_PLAN,
  ENTRY_TABLE_NAMES,
  hasSupportPlan,
  type Diary,
} from '../model';

/** Everything that the user recorded, as opposed to configured. */
export type DiaryRecords = Omit<Diary, 'settings'>;
export type RecordTableName = keyof DiaryRecords;
export type RecordCounts = Record<RecordTableName, number>;

export const EMPTY_RECORDS: DiaryRecords = {
  periods: [],
  moodEntries: [],
  symptomEntries: [],
  symptomFreeDays: [],
  dayNotes: [],
  checkInRatings: [],
  treatments: [],
  trackingPauses: [],
  reminders: [],
  supportPlan: EMPTY_SUPPORT_PLAN,
};

export const RECORD_TABLE_NAMES = Object.keys(
  EMPTY_RECORDS,
) as RecordTableName[];

export function countRecords(records: DiaryRecords): RecordCounts {
  return Object.fromEntries(
    RECORD_TABLE_NAMES.map(name => [
      name,
      name === 'supportPlan'
        ? Number(hasSupportPlan(records[name]))
        : records[name].length,
    ]),
  ) as RecordCounts;
}

export function hasRecords(records: DiaryRecords): boolean {
  return Object.values(countRecords(records)).some(count => count > 0);
}

/** Returns the range from the first to the last logged day, or null if there is none. */
export function getRecordDateRange(records: DiaryRecords): DateRange | null {
  const dates = [
    ...records.periods.flatMap(({ startDate, endDate }) => [
      startDate,
      endDate ?? startDate,
    ]),
    ...ENTRY_TABLE_NAMES.flatMap(name =>
      records[name].map(entry => entry.date),
    ),
  ];
  return dates.length === 0
    ? null
    : {
        startDate: dates.reduce(getEarlierDate),
        endDate: dates.reduce(getLaterDate),
      };
}
