import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SEVERITIES } from '../../domain/model';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import type { SharedSymptom } from './shareCardContent';

/** More chips than this make a long, ragged column, so symptoms are then grouped by severity. */
const MAX_CHIP_COUNT = 4;

const SEVERITIES_DESCENDING = [...SEVERITIES].reverse();

interface ShareCardSymptomsProps {
  symptoms: SharedSymptom[];
  zoom: number;
}

function SymptomChips({ symptoms, zoom }: ShareCardSymptomsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chipStyle = {
    flexShrink: 1,
    paddingHorizontal: spacing.sm * zoom,
    paddingVertical: 3 * zoom,
    borderRadius: spacing.md * zoom,
    backgroundColor: colors.accentSoft,
  };
  return (
    <View style={[styles.chips, { gap: 5 * zoom }]}>
      {symptoms.map(({ symptom, severity }) => (
        <View key={symptom} style={chipStyle}>
          <AppText variant="caption" weight="medium">
            {t(`share.card.symptom.${severity}`, {
              symptom: t(`common.symptoms.${symptom}`),
            })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function SeverityGroups({ symptoms, zoom }: ShareCardSymptomsProps) {
  const { t } = useTranslation();
  const groups = SEVERITIES_DESCENDING.map(severity => ({
    severity,
    names: symptoms
      .filter(entry => entry.severity === severity)
      .map(({ symptom }) => t(`common.symptoms.${symptom}`)),
  })).filter(({ names }) => names.length > 0);
  return (
    <View style={{ gap: 6 * zoom }}>
      {groups.map(({ severity, names }) => (
        <View key={severity}>
          <AppText variant="caption" weight="bold" color="accentStrong">
            {t(`common.severities.${severity}`)}
          </AppText>
          <AppText variant="caption" weight="medium">
            {names.join(t('common.listSeparator'))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ShareCardSymptoms(props: ShareCardSymptomsProps) {
  return props.symptoms.length > MAX_CHIP_COUNT ? (
    <SeverityGroups {...props} />
  ) : (
    <SymptomChips {...props} />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
});
