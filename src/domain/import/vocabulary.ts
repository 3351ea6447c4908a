import { toSearchText } from '../text';
import type { Meaning } from './types';

/** Ignores case, spaces and punctuation: "Pain tender breasts" equals "pain.tenderBreasts". */
export function normalizeTerm(term: string): string {
  return toSearchText(term).replace(/[\s._-]/g, '');
}

/** Returns a lookup from another app's term to its meaning. */
export function createVocabulary(
  meaningsByTerm: Record<string, Meaning>,
): (term: string) => Meaning {
  const meanings = new Map(
    Object.entries(meaningsByTerm).map(([term, meaning]) => [
      normalizeTerm(term),
      meaning,
    ]),
  );
  return term => meanings.get(normalizeTerm(term)) ?? 'noEquivalent';
}
