import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getSeverityLevel,
  SEVERITIES,
  type Severity,
  type Symptom,
} from '../domain/model';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { SYMPTOM_ICONS } from './symptomIcons';
import { Touchable } from './Touchable';

const CHIP_COLORS = {
  none: { fill: 'surface', border: 'border', mark: 'textMuted', text: 'text' },
  mild: {
    fill: 'accentSoft',
    border: 'accentSoft',
    mark: 'accentStrong',
    text: 'text',
  },
  moderate: {
    fill: 'accentSoft',
    border: 'accent',
    mark: 'accentStrong',
    text: 'text',
  },
  severe: {
    fill: 'accent',
    border: 'accent',
    mark: 'textOnAccent',
    text: 'textOnAccent',
  },
} satisfies Record<Severity | 'none', Record<string, ColorName>>;

function SeverityBars({
  severity,
  color,
}: {
  severity: Severity;
  color: string;
}) {
  return (
    <View style={styles.bars}>
      {SEVERITIES.map((barSeverity, index) => (
        <View
          key={barSeverity}
          style={[
            styles.bar,
            {
              height: 6 + 4 * index,
              backgroundColor: color,
              opacity: index < getSeverityLevel(severity) ? 1 : 0.25,
            },
          ]}
        />
      ))}
    </View>
  );
}

interface SymptomChipProps {
  symptom: Symptom;
  severity: Severity | null;
  onStep(symptom: Symptom): void;
  onClear(symptom: Symptom): void;
}

export const SymptomChip = memo(function SymptomTile({
  symptom,
  severity,
  onStep,
  onClear,
}: SymptomChipProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { fill, border, mark, text } = CHIP_COLORS[severity ?? 'none'];
  const SymptomIcon = SYMPTOM_ICONS[symptom];
  const name = t(`common.symptoms.${symptom}`);
  const severityName = severity
    ? t(`common.severities.${severity}`)
    : t('entries.symptoms.notLogged');
  return (
    <Touchable
      aria-label={t('common.labelWithValue', {
        label: name,
        value: severityName,
      })}
      accessibilityHint={t('entries.symptoms.chipHint')}
      onPress={() => onStep(symptom)}
      onLongPress={severity ? () => onClear(symptom) : undefined}
      style={[
        styles.chip,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      <SymptomIcon size={18} color={colors[mark]} />
      {severity && <SeverityBars severity={severity} color={colors[mark]} />}
      <AppText
        variant="caption"
        weight={severity ? 'semibold' : 'medium'}
        color={text}
        style={styles.name}
      >
        {name}
      </AppText>
      {severity && (
        <AppText variant="caption" color={text}>
          {severityName}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    minHeight: 72,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  name: { marginTop: 'auto', paddingTop: 2 },
  bars: {
    position: 'absolute',
    top: spacing.sm + 2,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
  },
  bar: { width: 4, borderRadius: 2 },
});
