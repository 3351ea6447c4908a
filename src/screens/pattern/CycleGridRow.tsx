import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Treatment } from '../../domain/model';
import {
  getOverlapSpan,
  isElevated,
  type CycleResult,
  type WindowSummary,
} from '../../domain/pattern';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { dayStyles, getSpanStyle } from './dayLayout';
import { UnknownDayDot } from './UnknownDayDot';

const DATE_WIDTH = 58;
const MARK_SIZE = 14;

export function ElevatedMark() {
  const { colors } = useTheme();
  return <ArrowUp size={MARK_SIZE} strokeWidth={2.5} color={colors.pms} />;
}

export function TreatmentMark({ style }: { style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.treatment, { backgroundColor: colors.text }, style]} />
  );
}

/** The margins that align other content with the day cells. With large text, dates stand above the cells. */
export function useCellMargins() {
  const { fontScale, hasLargeText } = useTheme();
  return {
    marginLeft: hasLargeText ? 0 : DATE_WIDTH * fontScale,
    marginRight: MARK_SIZE + 2,
  };
}

interface CycleGridRowProps {
  cycle: CycleResult;
  treatments: readonly Treatment[];
  getValueColor(value: number): string;
}

export function CycleGridRow({
  cycle,
  treatments,
  getValueColor,
}: CycleGridRowProps) {
  const { t, formatDate, formatDecimal } = useLocalization();
  const { hasLargeText } = useTheme();
  const cellMargins = useCellMargins();
  const { period, range, values, classification } = cycle;

  const formatMean = ({ mean }: WindowSummary) =>
    mean === null ? t('pattern.notLogged') : formatDecimal(mean);
  const summary = t('pattern.grid.cycleSummary', {
    date: formatDate(period.startDate, 'longDate'),
    premenstrualMean: formatMean(cycle.premenstrual),
    postmenstrualMean: formatMean(cycle.postmenstrual),
    result: t(`pattern.classifications.${classification}`),
  });

  return (
    <View accessible role="img" aria-label={summary}>
      <AppText
        variant="caption"
        color="textMuted"
        style={!hasLargeText && styles.dateBesideCells}
      >
        {formatDate(period.startDate, 'shortDayMonth')}
      </AppText>
      <View style={[dayStyles.row, styles.cells, cellMargins]}>
        {values.map((value, dayIndex) => (
          <View
            key={dayIndex}
            style={[
              dayStyles.column,
              styles.cell,
              value !== null && { backgroundColor: getValueColor(value) },
            ]}
          >
            {value === null && <UnknownDayDot />}
          </View>
        ))}
        {treatments.map(treatment => {
          const span = getOverlapSpan(range, treatment);
          return (
            span && (
              <TreatmentMark
                key={treatment.id}
                style={[getSpanStyle(span), styles.treatmentUnderCells]}
              />
            )
          );
        })}
      </View>
      {isElevated(classification) && (
        <View style={styles.elevatedMark}>
          <ElevatedMark />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dateBesideCells: { position: 'absolute', top: 2 },
  cells: { paddingBottom: spacing.md },
  cell: {
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3.5,
  },
  treatment: { height: 2, borderRadius: 1 },
  treatmentUnderCells: { bottom: spacing.sm },
  elevatedMark: { position: 'absolute', right: 0, bottom: spacing.md + 3 },
});
