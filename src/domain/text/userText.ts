/** Counts code points, as SQLite's length() does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

const PAIRED_OR_LONE_SURROGATES =
  /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** A lone surrogate has no UTF-8 form: SQLite would store invalid bytes and read back longer text. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(PAIRED_OR_LONE_SURROGATES, match =>
    match.length === 2 ? match : '\ufffd',
  );
}

/** Removes NUL, at which the SQLite driver truncates text, and surrounding white space. */
export function sanitizeText(text: string): string {
  return replaceLoneSurrogates(text.replaceAll('\0', '')).trim();
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return countCodePoints(sanitizeText(text)) <= maxLength;
}
