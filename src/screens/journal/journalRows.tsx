import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { Icon } from '../../components/icon';
import { IconTile } from '../../components/IconTile';
import { SYMPTOM_ICONS } from '../../components/symptomIcons';
import { Touchable } from '../../components/Touchable';
import { addDays, type LocalDate } from '../../domain/date';
import type { JournalDay } from '../../domain/journal';
import { CHECK_IN_ITEMS } from '../../domain/model';
import { useAppStore } from '../../hooks/useAppStore';
import { useCycleStatus } from '../../hooks/useCycleStatus';
import { useDayTitle } from '../../hooks/useDayTitle';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { getCycleDayText } from '../../i18n/cycleText';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme';

const COLLAPSED_NOTE_LINE_COUNT = 5;

function useRelativeDayTitle(date: LocalDate): string {
  const { t } = useLocalization();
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

interface EntryRowProps extends RowProps {
  icon: Icon;
  label: string;
  detail?: string;
  detailLineCount?: number;
}

function EntryRow({
  icon,
  label,
  detail,
  detailLineCount,
  onPress,
}: EntryRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.entry}>
      <IconTile
        icon={icon}
        color={colors.textMuted}
        backgroundColor={colors.surfaceMuted}
      />
      <View style={styles.entryText}>
        <AppText variant="label">{label}</AppText>
        {detail !== undefined && (
          <AppText
            variant="footnote"
            color="textMuted"
            testID="excerpt"
            numberOfLines={detailLineCount}
          >
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface DayNoteRowProps extends RowProps {
  text: string;
  isExpanded: boolean;
}

export function DayNoteRow({ text, isExpanded, onPress }: DayNoteRowProps) {
  const { t } = useLocalization();
  return (
    <EntryRow
      icon={NotebookPen}
      label={t('entries.dayNote.title')}
      detail={text}
      detailLineCount={isExpanded ? undefined : COLLAPSED_NOTE_LINE_COUNT}
      onPress={onPress}
    />
  );
}

export function CheckInSummaryRow({
  ratingCount,
  onPress,
}: RowProps & { ratingCount: number }) {
  const { t } = useLocalization();
  return (
    <EntryRow
      icon={ClipboardCheck}
      label={t('checkIn.title')}
      detail={t('checkIn.progress', {
        ratedCount: ratingCount,
        itemCount: CHECK_IN_ITEMS.length,
      })}
      onPress={onPress}
    />
  );
}

export function SymptomFreeRow({ onPress }: RowProps) {
  const { t } = useLocalization();
  return (
    <EntryRow
      icon={Sun}
      label={t('entries.symptoms.noneThatDay')}
      onPress={onPress}
    />
  );
}

interface SymptomRowProps extends RowProps {
  entries: JournalDay['symptomEntries'];
}

export function SymptomRow({ entries, onPress }: SymptomRowProps) {
  const { t } = useLocalization();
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
  entry: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  entryText: { flex: 1, justifyContent: 'center' },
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
