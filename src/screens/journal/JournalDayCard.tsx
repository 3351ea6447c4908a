import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { MoodEntryRow } from '../../components/MoodEntryRow';
import { DividedList } from '../../components/RowGroup';
import type { Database } from '../../database/database';
import type { LocalDate } from '../../domain/date';
import type { JournalCriteria } from '../../domain/journal';
import { ENTRY_TABLE_NAMES } from '../../domain/model';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import { spacing } from '../../theme';
import {
  CheckInSummaryRow,
  DayHeaderRow,
  DayNoteRow,
  SymptomFreeRow,
  SymptomRow,
} from './journalRows';

interface JournalDayCardProps {
  date: LocalDate;
  criteria: JournalCriteria;
}

export const JournalDayCard = memo(
  ({ date, criteria }: JournalDayCardProps) => {
    const navigation = useNavigation();
    const readDay = useCallback(
      (database: Database) => database.journal.readDay(date, criteria),
      [criteria, date],
    );
    const { moodEntries, symptomEntries, dayNote, isSymptomFree, ratingCount } =
      useDiaryQuery(ENTRY_TABLE_NAMES, readDay);
    const openDay = () => navigation.navigate('DayDetail', { date });

    return (
      <Card style={styles.card}>
        <DayHeaderRow date={date} onPress={openDay} />
        <DividedList>
          {moodEntries.map(entry => (
            <MoodEntryRow
              key={entry.id}
              entry={entry}
              onPress={() =>
                navigation.navigate('MoodEditor', { entryId: entry.id })
              }
            />
          ))}
          {dayNote !== null && (
            <DayNoteRow
              text={dayNote}
              // The match may be anywhere in the note.
              isExpanded={criteria.searchInput !== ''}
              onPress={() => navigation.navigate('DayNoteEditor', { date })}
            />
          )}
          {ratingCount > 0 && (
            <CheckInSummaryRow
              ratingCount={ratingCount}
              onPress={() => navigation.navigate('CheckIn', { date })}
            />
          )}
          {isSymptomFree && <SymptomFreeRow onPress={openDay} />}
          {symptomEntries.length > 0 && (
            <SymptomRow entries={symptomEntries} onPress={openDay} />
          )}
        </DividedList>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.md, paddingVertical: spacing.sm },
});
