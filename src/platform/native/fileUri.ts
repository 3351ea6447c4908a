const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Accepts both forms that libraries return: a `file://` URI and a bare path. */
export function toFilePath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}
