import type { Mood, MoodKind } from '../model';

/** The mean level over the entries of `kind`, to one decimal place with halves rounded up. Null without any. */
export function getAverageLevel(
  moods: readonly Mood[],
  kind: MoodKind,
): number | null {
  const entries = moods.filter(mood => mood.kind === kind);
  const sum = entries.reduce((total, { level }) => total + level, 0);
  return entries.length === 0
    ? null
    : Math.round((10 * sum) / entries.length) / 10;
}
