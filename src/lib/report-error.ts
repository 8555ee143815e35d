/**
 * Logs the cause of a failure that the reader sees only as a toast or a status.
 * `error` must not contain the reader's text, such as a title in a file name.
 */
export function reportError(error: unknown): void {
  console.warn(error);
}
