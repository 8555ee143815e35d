import { ApiError, type ApiErrorKind } from './api-error';

export interface ErrorDescription {
  title: string;
  message: string;
}

const DESCRIPTIONS_BY_KIND: Record<ApiErrorKind, ErrorDescription> = {
  timeout: {
    title: 'That took too long',
    message: 'Your signal may be weak. Try again in a moment.',
  },
  unreachable: { title: "Can't reach Foxleaf", message: 'Check your connection and try again.' },
  invalidResponse: {
    title: "Can't reach Foxleaf",
    message: "Something else answered. If you're on public Wi-Fi, it may want you to sign in.",
  },
  rejected: {
    title: "That didn't work",
    message: "Foxleaf's server couldn't do it. Try again in a moment.",
  },
};

const DESCRIPTIONS_BY_CODE: Partial<Record<string, ErrorDescription>> = {
  body_too_large: { title: "That's too much to send", message: 'Try sharing something smaller.' },
  image_too_large: { title: 'That image is too large', message: 'Try a smaller shape.' },
  not_share_owner: {
    title: "That link isn't yours",
    message: 'Sign in with the account that made it.',
  },
  rate_limited: { title: 'Too many tries', message: 'Wait a while, then try again.' },
  service_unavailable: {
    title: 'Foxleaf is unavailable',
    message: 'The trouble is at our end. Try again in a few minutes.',
  },
  share_limit_reached: {
    title: 'You have too many links',
    message: 'Stop sharing an old one under Profile, Account.',
  },
  unauthorized: { title: 'Please sign in again', message: 'Your sign-in has expired.' },
  upload_limit_reached: {
    title: 'You have too many image links',
    message: 'Delete an old one under Profile, Account.',
  },
};

const UNEXPECTED_ERROR_DESCRIPTION: ErrorDescription = {
  title: 'Something went wrong',
  message: 'Check that your phone has free space, then try again.',
};

/** Returns the reader-facing text for a failed request. */
export function describeApiError(error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_DESCRIPTION;
  return DESCRIPTIONS_BY_CODE[error.code ?? ''] ?? DESCRIPTIONS_BY_KIND[error.kind];
}
