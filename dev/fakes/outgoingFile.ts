import { getFileName, type FakeDisk } from './fakeDisk';

/** A copy of a file at the moment it left the app. */
export interface OutgoingFile {
  path: string;
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** In tests, a captured PNG holds the view's text and a PDF holds its HTML. */
  text: string;
}

export function readOutgoingFile(
  disk: FakeDisk,
  path: string,
  mimeType: string,
): OutgoingFile {
  return {
    path,
    name: getFileName(path),
    mimeType,
    bytes: disk.readBytes(path),
    text: disk.readText(path),
  };
}
