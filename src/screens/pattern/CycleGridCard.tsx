import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChartLegend, Swatch } from '../../components/ChartLegend';
import { Divider } from '../../components/Divider';
import type { Treatment } from '../../domain/model';
import {
  getOverlapSpan,
  getValueScale,
  type ItemPattern,
} from '../../domain/pattern';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { useTreatments } from '../../hooks/useTreatments';
import { listValueNames } from '../../i18n/patternText';
import { describeTreatmentDates } from '../../i18n/treatmentText';
import { blendColors, spacing } from '../../theme';
import {
  CycleGridRow,
  ElevatedMark,
  TreatmentMark,
  useCellMargins,
} from './CycleGridRow';
import { DayAxis } from './DayAxis';
import { UnknownDayDot } from './UnknownDayDot';

const MIN_VALUE_OPACITY = 0.34;

function TreatmentLine({ treatment }: { treatment: Treatment }) {
  const dates = describeTreatmentDates(useLocalization(), treatment);
  return (
    <View accessible style={styles.treatment}>
      <TreatmentMark style={styles.treatmentKey} />
      <View style={styles.treatmentTexts}>
        <AppText variant="footnote" weight="medium">
          {treatment.name}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {dates}
        </AppText>
      </View>
    </View>
  );
}

export function CycleGridCard({ pattern }: { pattern: ItemPattern }) {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const cellMargins = useCellMargins();
  const treatments = useTreatments().filter(treatment =>
    pattern.cycles.some(({ range }) => getOverlapSpan(range, treatment)),
  );

  const { minValue, maxValue } = getValueScale(pattern.item);
  const opacityStep = (1 - MIN_VALUE_OPACITY) / (maxValue - minValue - 1);
  const valueKeys = listValueNames(localization, pattern.item).map(
    (label, index) => ({
      label,
      color:
        index === 0
          ? colors.border
          : blendColors(
              colors.pms,
              colors.surface,
              MIN_VALUE_OPACITY + (index - 1) * opacityStep,
            ),
    }),
  );

  return (
    <Card title={t('pattern.grid.title')}>
      <View>
        {[...pattern.cycles].reverse().map(cycle => (
          <CycleGridRow
            key={cycle.period.startDate}
            cycle={cycle}
            treatments={treatments}
            getValueColor={value => valueKeys[value - minValue]!.color}
          />
        ))}
        <View style={[cellMargins, styles.axis]}>
          <DayAxis pattern={pattern} labels="premenstrual" />
        </View>
      </View>
      <ChartLegend
        entries={[
          { label: t('pattern.notLogged'), mark: <UnknownDayDot /> },
          ...valueKeys.map(({ label, color }) => ({
            label,
            mark: <Swatch color={color} />,
          })),
          { label: t('pattern.grid.elevated'), mark: <ElevatedMark /> },
        ]}
      />
      <AppText variant="footnote" color="textMuted">
        {t('pattern.grid.method')}
      </AppText>
      {treatments.length > 0 && <Divider />}
      {treatments.map(treatment => (
        <TreatmentLine key={treatment.id} treatment={treatment} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { marginTop: -spacing.sm },
  treatment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  treatmentKey: { width: spacing.lg },
  treatmentTexts: { flex: 1 },
});
