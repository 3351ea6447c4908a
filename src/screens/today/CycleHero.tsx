import Droplet from 'lucide-react-native/icons/droplet';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { CycleRing } from '../../components/CycleRing';
import { PhaseBadge } from '../../components/PhaseBadge';
import { REQUIRED_PERIOD_COUNT, type CycleStatus } from '../../domain/cycle';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../hooks/useTheme';
import {
  getCountdownText,
  getCycleDayText,
  getPhaseText,
} from '../../i18n/cycleText';
import { SCREEN_PADDING, spacing } from '../../theme';

/** Of the safe area's height. It leaves room for both mood rows on a 390×844 screen. */
const RING_HEIGHT_RATIO = 0.287;
const MIN_RING_SIZE = 180;
const MAX_RING_SIZE = 280;
/** Below this size, times the font scale, the details move from the center to below the ring. */
const FULL_CENTER_RING_SIZE = 210;

interface StatusProps {
  status: CycleStatus;
}

function useRingSize(): number {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const baseSize = Math.max(safeHeight * RING_HEIGHT_RATIO, MIN_RING_SIZE);
  return Math.min(
    Math.round(baseSize * Math.max(fontScale, 1)),
    MAX_RING_SIZE,
    width - 2 * SCREEN_PADDING,
  );
}

function PeriodDrops({ periodCount }: { periodCount: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.drops}>
      {Array.from({ length: REQUIRED_PERIOD_COUNT }, (_, index) => (
        <Droplet
          key={index}
          size={17}
          color={index < periodCount ? colors.menstrual : colors.textMuted}
          fill={index < periodCount ? colors.menstrual : 'none'}
        />
      ))}
    </View>
  );
}

function Headline({ status, isCompact }: StatusProps & { isCompact: boolean }) {
  const localization = useLocalization();
  const { hasLargeText } = useTheme();
  const { headline, caption, sentence } = getCountdownText(
    status,
    localization,
  );
  const hasCountdownHeadline =
    status.phase !== 'menstrual' &&
    status.daysUntilPeriod !== null &&
    status.daysUntilPeriod > 0;
  if (hasCountdownHeadline) {
    return (
      <View>
        <AppText
          variant={isCompact ? 'display' : 'hero'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {headline}
        </AppText>
        <AppText variant="label" align="center">
          {caption}
        </AppText>
      </View>
    );
  }

  let title: string | null = sentence;
  if (status.phase === 'menstrual') {
    title = getCycleDayText(status, localization);
  } else if (hasReasonDetail(status)) {
    title = getPhaseText(status, localization);
  }
  return (
    <AppText
      variant={isCompact && !hasLargeText ? 'heading' : 'title'}
      align="center"
      numberOfLines={3}
      adjustsFontSizeToFit
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

/** A pause is the headline itself. Every other reason for no prediction is a detail under it. */
function hasReasonDetail({ noPredictionReason }: CycleStatus): boolean {
  return noPredictionReason !== null && noPredictionReason !== 'paused';
}

function Details({ status }: StatusProps) {
  const localization = useLocalization();
  // During a period the cycle day is the headline, and the countdown to the next one a detail.
  const isMenstrual = status.phase === 'menstrual';
  const lines = [
    (isMenstrual || hasReasonDetail(status)) &&
      getCountdownText(status, localization).sentence,
    !isMenstrual && getCycleDayText(status, localization),
  ].filter(line => typeof line === 'string');
  return (
    <View>
      {lines.map(line => (
        <AppText key={line} variant="footnote" color="textMuted" align="center">
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** The ring, with the phase, the countdown and the cycle day. */
export function CycleHero({ status }: StatusProps) {
  const size = useRingSize();
  const { hasLargeText, fontScale } = useTheme();
  const isCompact = size < FULL_CENTER_RING_SIZE * fontScale;
  const badge = status.phase !== 'unknown' && (
    <PhaseBadge phase={status.phase} />
  );
  return (
    <>
      <CycleRing status={status} size={size}>
        <View style={styles.center}>
          {!hasLargeText && badge}
          <Headline status={status} isCompact={isCompact} />
          {status.noPredictionReason === 'tooFewPeriods' && (
            <PeriodDrops periodCount={status.periodCount} />
          )}
          {!isCompact && <Details status={status} />}
        </View>
      </CycleRing>
      {hasLargeText && badge}
      {isCompact && <Details status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  center: { alignSelf: 'stretch', alignItems: 'center', gap: 6 },
  title: { maxWidth: '96%' },
  drops: { flexDirection: 'row', gap: spacing.xs },
});
