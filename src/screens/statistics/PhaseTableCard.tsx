import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MOOD_KINDS, type MoodKind } from '../../domain/model';
import type { PhaseRow, PhaseTable } from '../../domain/statistics';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme';

const DOT_SIZE = 9;
const NO_VALUE = '–';

function useColumnStyles() {
  const { fontScale } = useTheme();
  return {
    anger: { width: 58 * fontScale },
    happiness: { width: 68 * fontScale },
  };
}

function ColumnHeadings() {
  const { t } = useTranslation();
  const columnStyles = useColumnStyles();
  return (
    <View aria-hidden style={styles.headings}>
      {MOOD_KINDS.map(kind => (
        <AppText
          key={kind}
          variant="caption"
          color="textMuted"
          align="right"
          style={columnStyles[kind]}
        >
          {t(`common.moodKinds.${kind}`)}
        </AppText>
      ))}
    </View>
  );
}

function PhaseTableRow({ row }: { row: PhaseRow }) {
  const { t, formatDecimal } = useLocalization();
  const { colors, hasLargeText } = useTheme();
  const columnStyles = useColumnStyles();
  const phaseName = t(`common.phases.${row.phase}`);
  const symptomNames = row.topSymptoms
    .map(symptom => t(`common.symptoms.${symptom}`))
    .join(t('common.listSeparator'));

  function formatAverage(kind: MoodKind, fallback: string): string {
    const average = kind === 'anger' ? row.averageAnger : row.averageHappiness;
    return average === null ? fallback : formatDecimal(average);
  }

  const noEntries = t('statistics.phases.noEntries');
  const summary = t('statistics.phases.summary', {
    phase: phaseName,
    anger: formatAverage('anger', noEntries),
    happiness: formatAverage('happiness', noEntries),
    symptoms: symptomNames || noEntries,
  });

  return (
    <View accessible role="group" aria-label={summary}>
      <Divider />
      <View style={styles.row}>
        <View style={styles.phaseLine}>
          <View style={[styles.dot, { backgroundColor: colors[row.phase] }]} />
          <AppText variant="label" style={styles.phaseName}>
            {phaseName}
          </AppText>
          {!hasLargeText &&
            MOOD_KINDS.map(kind => (
              <AppText
                key={kind}
                variant="label"
                align="right"
                style={columnStyles[kind]}
              >
                {formatAverage(kind, NO_VALUE)}
              </AppText>
            ))}
        </View>
        <View style={styles.details}>
          {hasLargeText &&
            MOOD_KINDS.map(kind => (
              <AppText key={kind} variant="footnote">
                {t('common.labelWithValue', {
                  label: t(`common.moodKinds.${kind}`),
                  value: formatAverage(kind, NO_VALUE),
                })}
              </AppText>
            ))}
          <AppText variant="footnote" color="textMuted">
            {symptomNames || NO_VALUE}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function Note({ children }: { children: string }) {
  return (
    <AppText variant="footnote" color="textMuted">
      {children}
    </AppText>
  );
}

/** `table` is null while tracking is paused. */
export function PhaseTableCard({ table }: { table: PhaseTable | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useTheme();
  const title = t('statistics.phases.title');

  if (table === null) {
    return (
      <Card title={title}>
        <Note>{t('statistics.phases.paused')}</Note>
      </Card>
    );
  }

  const hasRows = table.rows.length > 0;
  return (
    <Card
      title={title}
      accessory={hasRows && !hasLargeText && <ColumnHeadings />}
    >
      {hasRows && (
        <View>
          {table.rows.map(row => (
            <PhaseTableRow key={row.phase} row={row} />
          ))}
          <Divider />
        </View>
      )}
      {table.skippedEntries.map(({ reason, entryCount }) => (
        <Note key={reason}>
          {t(`statistics.skipped.${reason}`, { count: entryCount })}
        </Note>
      ))}
      {hasRows ? (
        <Note>{t('statistics.phases.method')}</Note>
      ) : (
        <Button
          variant="soft"
          label={t('statistics.phases.openPeriods')}
          onPress={() => navigation.navigate('Periods')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', marginLeft: 'auto' },
  row: { paddingVertical: 10, gap: 2 },
  phaseLine: { flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginRight: spacing.sm,
    borderRadius: radius.pill,
  },
  phaseName: { flex: 1 },
  details: { paddingLeft: DOT_SIZE + spacing.sm },
});
