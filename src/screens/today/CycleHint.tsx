import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import {
  MAX_CYCLE_LENGTH,
  type CycleStatus,
  type NoPredictionReason,
} from '../../domain/cycle';
import { addDays, type LocalDate } from '../../domain/date';
import { useAppStore } from '../../hooks/useAppStore';
import { useAttemptWrite } from '../../hooks/useAttemptWrite';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import { getPredictionNoteText } from '../../i18n/cycleText';
import type { Localization } from '../../i18n/localization';
import { radius, spacing } from '../../theme';
import { RecentPeriodsSheet } from './RecentPeriodsSheet';

interface HintLinkProps {
  label: string;
  onPress(): void;
}

function HintLink({ label, onPress }: HintLinkProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <View style={[styles.pill, { backgroundColor: colors.accentSoft }]}>
        <AppText
          variant="footnote"
          weight="semibold"
          color="accentStrong"
          align="center"
          style={styles.linkLabel}
        >
          {label}
        </AppText>
        <ChevronRight size={14} color={colors.accentStrong} />
      </View>
    </Touchable>
  );
}

function listNotes(
  status: CycleStatus,
  currentDate: LocalDate,
  localization: Localization,
): string[] {
  const { t, formatDate } = localization;
  const elapsedDays = (status.cycleDay ?? 1) - 1;
  return [
    getPredictionNoteText(status, currentDate, localization),
    status.phase === 'ovulation' && t('cycle.ovulationEstimate'),
    elapsedDays > MAX_CYCLE_LENGTH &&
      t('periods.today.lastLogged', {
        date: formatDate(addDays(currentDate, -elapsedDays), 'longDate'),
      }),
  ].filter(note => typeof note === 'string');
}

/** The lines under the ring: the likely range, or the next step toward a prediction. */
export function CycleHint({ status }: { status: CycleStatus }) {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const currentDate = useAppStore(state => state.currentDate);
  const resumeTracking = useAppStore(state => state.resumeTracking);
  const attemptWrite = useAttemptWrite();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const reviewLink = {
    label: t('periods.today.review'),
    onPress: () => navigation.navigate('Periods'),
  };
  const linksByReason: Record<NoPredictionReason, HintLinkProps> = {
    tooFewPeriods: {
      label:
        status.periodCount === 0
          ? t('periods.today.logFirst')
          : t('periods.today.logMore'),
      onPress: () => setIsSheetVisible(true),
    },
    irregularCycles: reviewLink,
    excludedCycles: reviewLink,
    noRecentPeriod: {
      label: t('periods.actions.add'),
      onPress: () => navigation.navigate('PeriodEditor'),
    },
    paused: {
      label: t('periods.actions.resume'),
      onPress: () => attemptWrite(resumeTracking),
    },
  };

  return (
    <View style={styles.hint}>
      {listNotes(status, currentDate, localization).map(note => (
        <AppText key={note} variant="footnote" color="textMuted" align="center">
          {note}
        </AppText>
      ))}
      {status.noPredictionReason && (
        <HintLink {...linksByReason[status.noPredictionReason]} />
      )}
      <RecentPeriodsSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'stretch', alignItems: 'center' },
  // The padding makes the touch target 44 points high, and the margin gives part of it back.
  link: { maxWidth: '100%', paddingVertical: 9, marginVertical: -6 },
  pill: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
  },
  linkLabel: { flexShrink: 1 },
});
