import { useNavigation, useScrollToTop } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useScreenContentStyle } from '../../components/ScreenFrame';
import {
  ALL_ENTRIES,
  type JournalCriteria,
  type JournalFilter,
} from '../../domain/journal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { FilterChips } from './FilterChips';
import { JournalDayCard } from './JournalDayCard';
import { SearchField } from './SearchField';
import { useJournal } from './useJournal';

function EmptyJournal() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        icon={BookOpen}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
      >
        <Button
          icon={Plus}
          label={t('journal.empty.action')}
          onPress={() => navigation.navigate('MoodEditor')}
        />
      </EmptyState>
    </Card>
  );
}

function getNoResultsKey({ searchInput, filter }: JournalCriteria) {
  if (filter.type === 'all') {
    return 'searchMessage';
  }
  return searchInput.trim() === '' ? 'filterMessage' : 'bothMessage';
}

interface NoResultsProps {
  criteria: JournalCriteria;
  onReset(): void;
}

function NoResults({ criteria, onReset }: NoResultsProps) {
  const { t } = useTranslation();
  useAnnouncement(t('journal.noResults.title'));
  return (
    <Card>
      <EmptyState
        icon={SearchX}
        title={t('journal.noResults.title')}
        message={t(`journal.noResults.${getNoResultsKey(criteria)}`)}
      >
        <Button
          variant="secondary"
          label={t('journal.noResults.reset')}
          onPress={onReset}
        />
      </EmptyState>
    </Card>
  );
}

export function JournalList() {
  const contentStyle = useScreenContentStyle();
  const journal = useJournal();
  const { criteria, loadedCriteria, updateCriteria } = journal;
  const changeFilter = useCallback(
    (filter: JournalFilter) => updateCriteria({ filter }),
    [updateCriteria],
  );
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  if (!journal.hasEntries) {
    return (
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyJournal />
      </ScrollView>
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={journal.dates}
      keyExtractor={date => date}
      renderItem={({ item: date }) => (
        <JournalDayCard date={date} criteria={loadedCriteria} />
      )}
      ListHeaderComponent={
        <View style={styles.controls}>
          <SearchField
            value={criteria.searchInput}
            onChange={searchInput => updateCriteria({ searchInput })}
          />
          <FilterChips filter={criteria.filter} onChange={changeFilter} />
        </View>
      }
      ListEmptyComponent={
        <NoResults
          criteria={loadedCriteria}
          onReset={() => updateCriteria(ALL_ENTRIES)}
        />
      }
      onEndReached={journal.loadNextPage}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={7}
      // On Android, clipping the header would close the keyboard of its search field.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list's spacers ignore a gap, so the cards carry the spacing.
  content: { gap: 0 },
  controls: { gap: spacing.md, marginBottom: spacing.lg },
});
