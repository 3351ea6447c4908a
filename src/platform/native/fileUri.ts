const FILE_SCHEME = 'file://';

/** Decodes a `file://` URI into a path. A value that is already a path is returned unchanged. */
export function toFilePath(uriOrPath: string): string {
  return uriOrPath.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uriOrPath.slice(FILE_SCHEME.length))
    : uriOrPath;
}

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
