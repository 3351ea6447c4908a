import {
  analyzePatterns,
  getOverallVerdict,
  rankPatterns,
  type ItemPattern,
  type PatternVerdict,
  type WindowValues,
} from './analysis';
import { hasLoggedDay } from './dailyValues';

export interface PatternOverview {
  verdict: PatternVerdict;
  /** The items to offer, most consistent first. Never empty. */
  patterns: [ItemPattern, ...ItemPattern[]];
}

/** Windows that precede every entry, such as imported periods, would only add empty rows. */
function dropLeadingUnloggedWindows(
  windows: readonly WindowValues[],
): readonly WindowValues[] {
  const firstIndex = windows.findIndex(({ dailyValues }) =>
    hasLoggedDay(dailyValues),
  );
  return firstIndex < 0 ? [] : windows.slice(firstIndex);
}

/** Summarizes complete `windows`. If no item occurred, it offers the one with the most scorable cycles. */
export function createPatternOverview(
  windows: readonly WindowValues[],
): PatternOverview {
  const allPatterns = analyzePatterns(dropLeadingUnloggedWindows(windows));
  const [firstPattern, ...otherPatterns] = rankPatterns(allPatterns);
  const mostScorablePattern = allPatterns.reduce((best, pattern) =>
    pattern.scorableCount > best.scorableCount ? pattern : best,
  );
  return {
    verdict: getOverallVerdict(allPatterns),
    patterns: [firstPattern ?? mostScorablePattern, ...otherPatterns],
  };
}
