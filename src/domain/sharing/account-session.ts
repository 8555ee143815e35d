export interface Credentials {
  email: string;
  token: string;
}

/** `expired` means that the phone knows the account but has no valid token for it. */
export type AccountSession =
  | { status: 'loading' | 'signedOut'; email: null }
  | { status: 'expired'; email: string }
  | ({ status: 'signedIn' } & Credentials);
