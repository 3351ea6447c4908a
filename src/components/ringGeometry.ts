import type { PhaseSegment } from '../domain/cycle';

/** The ring is drawn in a square view box of this size, and scaled to its `size`. */
export const VIEW_BOX_SIZE = 220;
export const RING_CENTER = VIEW_BOX_SIZE / 2;
export const RING_RADIUS = 97;
export const STROKE_WIDTH = 12;

const SEGMENT_GAP = 4;
/** The turns by which each end of an arc is shortened, to leave room for its round cap and the gap. */
const ARC_INSET =
  (STROKE_WIDTH + SEGMENT_GAP) / 2 / (2 * Math.PI * RING_RADIUS);
/** Not every renderer draws the caps of a zero-length path. */
const MIN_ARC_TURNS = 0.0005;

/** `turns` runs clockwise from 0 at the top to 1. */
export function getRingPoint(turns: number): { x: number; y: number } {
  const angle = 2 * Math.PI * turns;
  return {
    x: RING_CENTER + RING_RADIUS * Math.sin(angle),
    y: RING_CENTER - RING_RADIUS * Math.cos(angle),
  };
}

/** Returns the SVG path of `segment` on a ring of `totalDayCount` days. */
export function getSegmentPath(
  { firstCycleDay, dayCount }: PhaseSegment,
  totalDayCount: number,
): string {
  const middle = (firstCycleDay - 1 + dayCount / 2) / totalDayCount;
  const turns = Math.max(
    dayCount / totalDayCount - 2 * ARC_INSET,
    MIN_ARC_TURNS,
  );
  const start = getRingPoint(middle - turns / 2);
  const end = getRingPoint(middle + turns / 2);
  const largeArcFlag = turns > 0.5 ? 1 : 0;
  return `M ${start.x} ${start.y} A ${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
