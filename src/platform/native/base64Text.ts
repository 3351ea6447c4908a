// react-native-fs transfers file content as Base64. Its own UTF-8 conversion loops
// over each byte in JavaScript, which blocks Hermes for seconds on a large backup.
// These functions use only the engine's native built-ins. It has no TextDecoder.

declare function atob(base64: string): string;
declare function btoa(binaryText: string): string;

/** Throws a URIError if the bytes are not valid UTF-8. A byte order mark is kept. */
export function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

/** Throws a URIError if `text` has an unpaired surrogate. */
export function encodeBase64Text(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}
