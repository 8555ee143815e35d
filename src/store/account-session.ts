// The email address is in the library's storage and the token is in the keychain. A phone restored
// from a system backup has only the address, and an app reinstalled on iOS has only the token.

import type { AccountSession, Credentials } from '@/domain/sharing/account-session';
import type { Services } from '@/services/services';

const ACCOUNT_EMAIL_KEY = 'accountEmail';

type SessionStorages = Pick<Services, 'storage' | 'tokenStorage'>;

export async function readAccountSession({
  storage,
  tokenStorage,
}: SessionStorages): Promise<AccountSession> {
  const email = storage.getString(ACCOUNT_EMAIL_KEY);
  if (email === undefined) return { status: 'signedOut', email: null };
  const token = await tokenStorage.getToken();
  return token === null ? { status: 'expired', email } : { status: 'signedIn', email, token };
}

export async function writeCredentials(
  { storage, tokenStorage }: SessionStorages,
  { email, token }: Credentials,
): Promise<void> {
  // In this order, an interrupted write never pairs `email` with another account's token.
  await tokenStorage.removeToken();
  storage.set(ACCOUNT_EMAIL_KEY, email);
  await tokenStorage.setToken(token);
}

export async function removeCredentials({ storage, tokenStorage }: SessionStorages): Promise<void> {
  await tokenStorage.removeToken();
  storage.remove(ACCOUNT_EMAIL_KEY);
}
