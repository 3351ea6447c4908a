import { getMean } from '../mean';
import type { Mood, MoodKind } from '../model';

/** The mean level over the entries of `kind`, to one decimal place with halves rounded up. Null without any. */
export function getAverageLevel(
  moods: readonly Mood[],
  kind: MoodKind,
): number | null {
  // Scaling each level first keeps an exact half exact.
  const tenths = moods
    .filter(mood => mood.kind === kind)
    .map(({ level }) => 10 * level);
  return tenths.length === 0 ? null : Math.round(getMean(tenths)) / 10;
}
