import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { SYMPTOM_ICONS } from '../../components/symptomIcons';
import { Touchable } from '../../components/Touchable';
import { addDays, type LocalDate } from '../../domain/date';
import type { JournalDay } from '../../domain/journal';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { getCycleDayText } from '../../i18n/cycleText';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme';

const COLLAPSED_NOTE_LINE_COUNT = 5;

function useRelativeDayTitle(date: LocalDate): string {
  const { t } = useTranslation();
  const dayTitle = useDayTitle(date);
  const currentDate = useAppStore(state => state.currentDate);
  if (date === currentDate) {
    return t('journal.today');
  }
  return date === addDays(currentDate, -1) ? t('journal.yesterday') : dayTitle;
}

interface RowProps {
  onPress(): void;
}

export function DayHeaderRow({
  date,
  onPress,
}: RowProps & { date: LocalDate }) {
  const { colors } = useTheme();
  const localization = useLocalization();
  const title = useRelativeDayTitle(date);
  const cycleDayText = getCycleDayText(useCycleStatus(date), localization);
  return (
    <Touchable onPress={onPress} style={styles.header}>
      <View style={styles.fill}>
        <AppText variant="heading">{title}</AppText>
        {cycleDayText !== null && (
          <AppText variant="caption" color="textMuted">
            {cycleDayText}
          </AppText>
        )}
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

interface DayNoteRowProps extends RowProps {
  text: string;
  isExpanded: boolean;
}

export function DayNoteRow({ text, isExpanded, onPress }: DayNoteRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.note}>
      <IconTile
        icon={NotebookPen}
        color={colors.textMuted}
        backgroundColor={colors.surfaceMuted}
      />
      <View style={styles.fill}>
        <AppText variant="label">{t('entries.dayNote.title')}</AppText>
        <AppText
          variant="footnote"
          color="textMuted"
          numberOfLines={isExpanded ? undefined : COLLAPSED_NOTE_LINE_COUNT}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

interface SymptomRowProps extends RowProps {
  entries: JournalDay['symptomEntries'];
}

export function SymptomRow({ entries, onPress }: SymptomRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.symptoms}>
      {entries.map(({ symptom, severity }) => {
        const SymptomIcon = SYMPTOM_ICONS[symptom];
        const isSevere = severity === 'severe';
        return (
          <View
            key={symptom}
            style={[
              styles.tag,
              { backgroundColor: isSevere ? colors.accent : colors.accentSoft },
            ]}
          >
            <SymptomIcon
              size={14}
              color={isSevere ? colors.textOnAccent : colors.accentStrong}
            />
            <AppText
              variant="caption"
              weight="medium"
              color={isSevere ? 'textOnAccent' : 'text'}
              style={styles.tagLabel}
            >
              {t('common.labelWithValue', {
                label: t(`common.symptoms.${symptom}`),
                value: t(`common.severities.${severity}`),
              })}
            </AppText>
          </View>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  note: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  symptoms: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.tile,
  },
  tagLabel: { flexShrink: 1 },
});
