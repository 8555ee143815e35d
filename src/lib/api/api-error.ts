/**
 * - `timeout`: no response arrived within the request timeout.
 * - `unreachable`: the connection failed.
 * - `invalidResponse`: something other than the API responded, such as a captive portal or a proxy.
 * - `rejected`: the API responded with an error. Only this kind has `status` and `code`.
 */
export type ApiErrorKind = 'timeout' | 'unreachable' | 'invalidResponse' | 'rejected';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** The API's error code, such as `share_not_found`. */
  readonly code: string | undefined;

  constructor(kind: ApiErrorKind, message: string, rejection?: { status: number; code: string }) {
    super(message);
    this.kind = kind;
    this.status = rejection?.status;
    this.code = rejection?.code;
  }
}

export function hasApiErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
