import { StyleSheet, View } from 'react-native';
import { getEntryTime } from '../domain/entries';
import { getMaxMoodLevel, getMoodName, type MoodEntry } from '../domain/model';
import { useLocalization } from '../hooks/useLocalization';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { MoodTile } from './MoodIcon';
import { Touchable } from './Touchable';

interface MoodEntryRowProps {
  entry: MoodEntry;
  onPress(): void;
}

export function MoodEntryRow({ entry, onPress }: MoodEntryRowProps) {
  const { t, formatTime } = useLocalization();
  const title = t('entries.moodWithLevel', {
    mood: t(`common.moods.${getMoodName(entry)}`),
    level: entry.level,
    maxLevel: getMaxMoodLevel(entry.kind),
  });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <MoodTile mood={entry} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {formatTime(getEntryTime(entry))}
          </AppText>
        </View>
        {entry.note !== '' && (
          <AppText variant="footnote" color="textMuted">
            {entry.note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1, justifyContent: 'center' },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
