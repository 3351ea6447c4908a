import { createUnknownFormatError } from './importError';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

export type FileContent =
  { syntax: 'json'; value: unknown } | { syntax: 'csv'; text: string };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createUnknownFormatError('truncated');
  }
}

/** Tells JSON from CSV by content, because pickers report unreliable names and types. */
export function parseFileContent(text: string): FileContent {
  // trim() also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw createUnknownFormatError('empty');
  }
  if (trimmedText.startsWith(ZIP_SIGNATURE)) {
    throw createUnknownFormatError('archive');
  }
  if (/^[[{]/.test(trimmedText)) {
    return { syntax: 'json', value: parseJson(trimmedText) };
  }
  if (text.includes('\0')) {
    throw createUnknownFormatError('unreadable');
  }
  return { syntax: 'csv', text };
}
