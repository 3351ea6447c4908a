export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  /** Copies the document into the cache directory and returns the path. The caller removes the copy. */
  createLocalCopy(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Lets the user save a copy of the file at `path`, under the same name. */
  saveDocument(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}
