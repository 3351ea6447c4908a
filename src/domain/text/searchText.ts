// This block holds the Latin, Greek and Cyrillic accents. Thai marks and
// Japanese dakuten lie outside it, and stay because they distinguish words.
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Folds case, accents and character width, so that search can compare substrings. */
export function toSearchText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .replace(COMBINING_ACCENTS, '')
      // Lower case first, then upper case, unifies both forms of sharp s and of sigma.
      .toLowerCase()
      .toUpperCase()
      // Keyboards differ in which form of these they type.
      .replace(/[‘’]/g, "'")
      .replaceAll('Œ', 'OE')
      .normalize('NFC')
  );
}
