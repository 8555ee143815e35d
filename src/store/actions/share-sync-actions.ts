import type { Credentials } from '@/domain/sharing/account-session';
import { isReadyToUpload, type ShareLink } from '@/domain/sharing/share-link';
import { buildSnapshot } from '@/domain/sharing/snapshot';
import type { ApiClient } from '@/lib/api/api-client';
import { hasApiErrorCode } from '@/lib/api/api-error';
import type { ShareSummary } from '@/lib/api/api-types';

import { recordShareUpload, removeShareLinks } from './share-link-actions';
import type { LibraryStore } from '../library-store';

/** The API as one signed-in account. */
export interface AccountClient extends Credentials {
  api: ApiClient;
}

/** Sends the account's pending revocations, then its pending snapshots. What fails stays pending. */
export async function syncShareLinks(
  store: LibraryStore,
  client: AccountClient,
  { isLibraryComplete }: { isLibraryComplete: boolean },
): Promise<void> {
  await sendPendingRevocations(store, client);
  const library = { ...store.getState(), isComplete: isLibraryComplete };
  const links = selectOwnLinks(store, client).filter((link) => isReadyToUpload(link, library));
  await waitForRequests(links.map((link) => uploadSnapshot(store, client, link)));
}

export async function sendPendingRevocations(
  store: LibraryStore,
  client: AccountClient,
): Promise<void> {
  const links = selectOwnLinks(store, client).filter((link) => link.revoked);
  await waitForRequests(links.map((link) => sendRevocation(store, client, link.code)));
}

/** `code` can belong to a link that another phone created. */
export async function sendRevocation(
  store: LibraryStore,
  { api, token }: AccountClient,
  code: string,
): Promise<void> {
  try {
    await api.revokeShare(token, code);
  } catch (error) {
    if (!hasApiErrorCode(error, 'share_not_found')) throw error;
  }
  removeShareLinks(store, (link) => link.code === code);
}

/** Lists the account's shares, and removes the local links that another phone has revoked. */
export async function fetchAccountShares(
  store: LibraryStore,
  client: AccountClient,
): Promise<ShareSummary[]> {
  // Read first, because the response can lack a link that is created during the request.
  const localCodes = selectOwnLinks(store, client).map((link) => link.code);
  const shares = await client.api.listShares(client.token);
  const revokedCodes = localCodes.filter((code) => !shares.some((share) => share.code === code));
  removeShareLinks(store, (link) => revokedCodes.includes(link.code));
  return shares;
}

async function uploadSnapshot(
  store: LibraryStore,
  { api, token }: AccountClient,
  { code, shelfIds, revision }: ShareLink,
): Promise<void> {
  try {
    const share = await api.updateShare(
      token,
      code,
      buildSnapshot(store.getState().books, shelfIds),
    );
    recordShareUpload(store, code, {
      uploadedRevision: revision,
      uploadedBookCount: share.bookCount,
    });
  } catch (error) {
    if (!hasApiErrorCode(error, 'share_not_found')) throw error;
    removeShareLinks(store, (link) => link.code === code);
  }
}

function selectOwnLinks(store: LibraryStore, { email }: AccountClient): ShareLink[] {
  return store.getState().shareLinks.filter((link) => link.ownerEmail === email);
}

/** Rejects only after every request has settled, so that the next sync cannot overtake one. */
async function waitForRequests(requests: Promise<void>[]): Promise<void> {
  await Promise.allSettled(requests);
  await Promise.all(requests);
}
