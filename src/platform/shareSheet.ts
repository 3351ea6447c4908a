export interface ShareSheet {
  /** How long a shared file must exist after `shareFile` settles, for the receiving app to read it. */
  fileRetentionMilliseconds: number;
  /** Resolves whether the user shares or cancels, because Android does not tell them apart. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
