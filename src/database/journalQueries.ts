import type { LocalDate } from '../domain/date';
import type { JournalCriteria, JournalDay } from '../domain/journal';
import { ENTRY_TABLE_NAMES, type EntryTableName } from '../domain/model';
import { sanitizeText, toSearchText } from '../domain/text';
import type { SqlConnection, SqlValue } from '../platform/sqlDriver';

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** The rows to show, by table. A table without a condition shows none. */
type TableConditions = Partial<Record<EntryTableName, Condition>>;

const ANY_ROW: Condition = { sql: 'TRUE', parameters: [] };

function joinConditions(separator: string, conditions: Condition[]): Condition {
  return {
    sql: conditions.map(({ sql }) => sql).join(separator),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** instr() has no wildcards, unlike LIKE. The first term selects the partial index of notes. */
function matchNote(searchText: string): Condition {
  return searchText === ''
    ? ANY_ROW
    : {
        sql: "searchText <> '' AND instr(searchText, ?) > 0",
        parameters: [searchText],
      };
}

/** Returns the conditions of the rows that put a date in the journal, and of all rows shown for it. */
function createConditions({ searchInput, filter }: JournalCriteria): {
  listed: TableConditions;
  shown: TableConditions;
} {
  const searchText = toSearchText(sanitizeText(searchInput));
  const note = matchNote(searchText);
  const isSearching = searchText !== '';

  if (filter.type === 'mood') {
    const kind = { sql: 'kind = ?', parameters: [filter.kind] };
    const listed = { moodEntries: joinConditions(' AND ', [kind, note]) };
    return { listed, shown: listed };
  }
  if (filter.type === 'all') {
    const rowWithoutNote = isSearching ? undefined : ANY_ROW;
    const listed = {
      moodEntries: note,
      dayNotes: note,
      symptomEntries: rowWithoutNote,
      symptomFreeDays: rowWithoutNote,
      checkInRatings: rowWithoutNote,
    };
    return { listed, shown: listed };
  }

  const symptomEntries = { sql: 'symptom = ?', parameters: [filter.symptom] };
  if (!isSearching) {
    return { listed: { symptomEntries }, shown: { symptomEntries } };
  }
  // A symptom has no note, so the search covers the notes of the days that have it.
  const noteOnSymptomDay = joinConditions(' AND ', [
    note,
    {
      sql: 'EXISTS (SELECT 1 FROM symptomEntries WHERE symptom = ? AND date = entry.date)',
      parameters: [filter.symptom],
    },
  ]);
  const listed = { moodEntries: noteOnSymptomDay, dayNotes: noteOnSymptomDay };
  return { listed, shown: { ...listed, symptomEntries } };
}

export function createJournalQueries(connection: SqlConnection) {
  return {
    /** Returns the newest `limit` dates that have a matching entry, newest first. */
    listDates(criteria: JournalCriteria, limit: number): LocalDate[] {
      const { listed } = createConditions(criteria);
      const selects = ENTRY_TABLE_NAMES.flatMap(table => {
        const condition = listed[table];
        return condition
          ? {
              ...condition,
              sql: `SELECT DISTINCT date FROM ${table} AS entry WHERE ${condition.sql}`,
            }
          : [];
      });
      // SQLite merges the date indexes and stops at the limit.
      const { sql, parameters } = joinConditions(' UNION ', selects);
      return connection
        .execute(`${sql} ORDER BY date DESC LIMIT ?`, [...parameters, limit])
        .map(row => row.date as LocalDate);
    },

    readDay(date: LocalDate, criteria: JournalCriteria): JournalDay {
      const { shown } = createConditions(criteria);
      function selectRows<Row>(
        table: EntryTableName,
        columns: string,
        orderBy: string,
      ): Row[] {
        const condition = shown[table];
        if (!condition) {
          return [];
        }
        return connection.execute(
          `SELECT ${columns} FROM ${table} AS entry WHERE date = ? AND ${condition.sql} ORDER BY ${orderBy}`,
          [date, ...condition.parameters],
        ) as Row[];
      }
      const [dayNote] = selectRows<{ text: string }>(
        'dayNotes',
        'text',
        'date',
      );
      return {
        moodEntries: selectRows(
          'moodEntries',
          'id, kind, level, note, recordedAt, date, utcOffsetMinutes, updatedAt, origin',
          'recordedAt DESC, rowid DESC',
        ),
        symptomEntries: selectRows(
          'symptomEntries',
          'symptom, severity',
          "severity = 'severe' DESC, severity = 'moderate' DESC, symptom",
        ),
        dayNote: dayNote?.text ?? null,
        isSymptomFree: selectRows('symptomFreeDays', 'date', 'date').length > 0,
        ratingCount: selectRows('checkInRatings', 'item', 'item').length,
      };
    },
  };
}
