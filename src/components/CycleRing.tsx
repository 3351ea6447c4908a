import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type { CycleStatus } from '../domain/cycle';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../hooks/useTheme';
import { getCycleSummaryText } from '../i18n/cycleText';
import {
  getRingPoint,
  getSegmentPath,
  RING_CENTER,
  RING_RADIUS,
  STROKE_WIDTH,
  VIEW_BOX_SIZE,
} from './ringGeometry';

const DOT_COUNT = 28;
const INACTIVE_OPACITY = 0.42;
/** The share of the ring's size that is kept clear on each side of `children`. */
const CONTENT_INSET_RATIO = 0.14;

interface CycleRingProps {
  status: CycleStatus;
  size: number;
}

function PhaseArcs({ status }: Pick<CycleRingProps, 'status'>) {
  const { colors } = useTheme();
  const { phase, cycleDay, phaseSegments } = status;
  const dayCount = phaseSegments.reduce(
    (sum, segment) => sum + segment.dayCount,
    0,
  );
  const marker = getRingPoint(((cycleDay ?? 1) - 0.5) / dayCount);
  return (
    <>
      {phaseSegments.map(segment => (
        <Path
          key={segment.phase}
          d={getSegmentPath(segment, dayCount)}
          fill="none"
          stroke={colors[segment.phase]}
          strokeOpacity={segment.phase === phase ? 1 : INACTIVE_OPACITY}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
        />
      ))}
      {phase !== 'unknown' && (
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={10.5}
          fill={colors.surface}
          stroke={colors[phase]}
          strokeWidth={4.5}
        />
      )}
    </>
  );
}

/** Stands in for the arcs without a prediction. The days of a current period are colored. */
function DayDots({ status }: Pick<CycleRingProps, 'status'>) {
  const { colors } = useTheme();
  const periodDayCount =
    status.phase === 'menstrual' ? (status.cycleDay ?? 0) : 0;
  return Array.from({ length: DOT_COUNT }, (_, index) => {
    const { x, y } = getRingPoint(index / DOT_COUNT);
    const isPeriodDay = index < periodDayCount;
    return (
      <Circle
        key={index}
        cx={x}
        cy={y}
        r={isPeriodDay ? 6 : 4.5}
        fill={isPeriodDay ? colors.menstrual : colors.border}
      />
    );
  });
}

/** The current cycle as a ring, with `children` in its center. Screen readers get one summary. */
export function CycleRing({
  status,
  size,
  children,
}: PropsWithChildren<CycleRingProps>) {
  const localization = useLocalization();
  const { colors } = useTheme();
  const glowId = useId();
  return (
    <View
      accessible
      role="img"
      aria-label={getCycleSummaryText(status, localization)}
      style={{ width: size, height: size }}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      >
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.17} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={RING_CENTER}
          cy={RING_CENTER}
          r={RING_RADIUS}
          fill={`url(#${glowId})`}
        />
        {status.phaseSegments.length > 0 ? (
          <PhaseArcs status={status} />
        ) : (
          <DayDots status={status} />
        )}
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.content,
          { paddingHorizontal: size * CONTENT_INSET_RATIO },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
