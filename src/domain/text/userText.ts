/** Counts code points, as SQLite's length() does. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL, at which the SQLite driver truncates text, and surrounding white space. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return countCodePoints(sanitizeText(text)) <= maxLength;
}
