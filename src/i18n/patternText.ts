import { getMoodName, SEVERITIES } from '../domain/model';
import {
  isRatingItem,
  type ItemPattern,
  type PatternItem,
} from '../domain/pattern';
import type { Localization } from './localization';

const RATING_KEYS = ['1', '2', '3', '4', '5', '6'] as const;

/** The bare name, for a list that is already grouped by source. */
export function getItemName({ t }: Localization, item: PatternItem): string {
  return item === 'anger' ? t('common.moodKinds.anger') : t(`common.${item}`);
}

/** A name that tells a check-in item from the symptom of the same name. */
export function getQualifiedItemName(
  localization: Localization,
  item: PatternItem,
): string {
  const name = getItemName(localization, item);
  return isRatingItem(item)
    ? localization.t('pattern.checkInItemName', { name })
    : name;
}

/** Returns the name of each value of the item's scale, lowest first. */
export function listValueNames(
  { t }: Localization,
  item: PatternItem,
): string[] {
  if (isRatingItem(item)) {
    return RATING_KEYS.map(key => t(`common.ratings.${key}`));
  }
  const levelNames = SEVERITIES.map((severity, index) =>
    item === 'anger'
      ? t(`common.moods.${getMoodName({ kind: 'anger', level: index + 1 })}`)
      : t(`common.severities.${severity}`),
  );
  return [t('pattern.none'), ...levelNames];
}

/**
 * Returns the verdict as one sentence. Each item has its own sentence, because the verb
 * agrees with the item's gender and number. A pattern always has 2 or more scorable cycles.
 */
export function describeVerdict(
  { t }: Localization,
  { item, verdict, elevatedCount, scorableCount }: ItemPattern,
): string {
  return verdict === 'pattern'
    ? t(`pattern.elevated.${item}`, { elevatedCount, scorableCount })
    : t(`pattern.verdicts.${verdict}`);
}

/** Returns the counts that `describeVerdict` does not state. */
export function describeCounts(
  { t }: Localization,
  pattern: ItemPattern,
): string {
  const { elevatedCount, clearedCount, scorableCount } = pattern;
  switch (pattern.verdict) {
    case 'pattern':
      return t('pattern.clearedCycles', { clearedCount, elevatedCount });
    case 'noPattern':
      return t('pattern.elevatedCycles', { elevatedCount, scorableCount });
    case 'insufficientData':
      return t('pattern.missingCycles', { count: pattern.missingCycleCount });
  }
}
