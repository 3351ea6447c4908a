import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import {
  WINDOW_DAY_COUNT,
  type ItemPattern,
  type PatternItem,
} from '../../domain/pattern';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import {
  describeCounts,
  describeVerdict,
  getQualifiedItemName,
} from '../../i18n/patternText';
import { spacing } from '../../theme';
import { DayAverageChart } from './DayAverageChart';

interface SummaryCardProps {
  pattern: ItemPattern;
  items: readonly PatternItem[];
  onSelectItem(item: PatternItem): void;
}

export function SummaryCard({
  pattern,
  items,
  onSelectItem,
}: SummaryCardProps) {
  const localization = useLocalization();
  const { t } = localization;
  const verdict = describeVerdict(localization, pattern);
  useAnnouncement(verdict);
  const cycleCount = pattern.cycles.length;
  const unscorableCount = cycleCount - pattern.scorableCount;
  const hasValues = pattern.knownDayCount > 0;

  // The chips come before the sentence, so that they stay in place when its length changes.
  return (
    <Card>
      {cycleCount > 0 && (
        <>
          <AppText variant="overline" color="textMuted">
            {t('pattern.lastCycles', { count: cycleCount })}
          </AppText>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('pattern.itemSelector')}
            showsHorizontalScrollIndicator={false}
            style={styles.chipScroller}
            contentContainerStyle={styles.chips}
          >
            {items.map(item => (
              <View key={item}>
                <Chip
                  label={getQualifiedItemName(localization, item)}
                  isSelected={item === pattern.item}
                  onPress={() => onSelectItem(item)}
                />
              </View>
            ))}
          </ScrollView>
        </>
      )}
      <View style={styles.sentences}>
        <AppText role="heading" variant="title">
          {verdict}
        </AppText>
        <AppText color="textMuted">
          {describeCounts(localization, pattern)}
        </AppText>
        {pattern.verdict !== 'insufficientData' && unscorableCount > 0 && (
          <AppText color="textMuted">
            {t('pattern.unscorableCycles', { count: unscorableCount })}
          </AppText>
        )}
      </View>
      {hasValues && (
        <>
          <DayAverageChart pattern={pattern} />
          <AppText variant="footnote" color="textMuted">
            {t('pattern.knownDays', {
              count: pattern.knownDayCount,
              totalCount: cycleCount * WINDOW_DAY_COUNT,
            })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const CHIP_HIT_SLOP = 6;

const styles = StyleSheet.create({
  // A scroll view clips touches, so it includes the chips' hit slop.
  chipScroller: {
    marginHorizontal: -spacing.lg,
    marginVertical: -CHIP_HIT_SLOP,
  },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: CHIP_HIT_SLOP,
  },
  sentences: { gap: spacing.xs },
});
