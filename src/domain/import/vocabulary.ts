import type { Meaning } from './types';

/** Returns a lookup from another app's term, in any letter case, to its meaning. */
export function createVocabulary(
  meaningsByTerm: Record<string, Meaning>,
): (term: string) => Meaning {
  const meanings = new Map(
    Object.entries(meaningsByTerm).map(([term, meaning]) => [
      term.toLowerCase(),
      meaning,
    ]),
  );
  return term => meanings.get(term.toLowerCase()) ?? 'noEquivalent';
}
