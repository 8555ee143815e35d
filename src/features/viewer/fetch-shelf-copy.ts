import type { ShelfCopy } from '@/domain/sharing/saved-shelf';
import type { ApiClient } from '@/lib/api/api-client';
import { ApiError, hasApiErrorCode } from '@/lib/api/api-error';

/** Only the API's own 404 gives a revoked copy. Any other failure rejects, which keeps the cache. */
export async function fetchShelfCopy(
  api: ApiClient,
  code: string,
  previousCopy: ShelfCopy | undefined,
): Promise<ShelfCopy> {
  const cachedCopy = previousCopy?.isRevoked ? undefined : previousCopy;
  try {
    const result = await api.getSharedSnapshot(code, cachedCopy?.etag);
    const checkedAt = new Date().toISOString();
    if (result.isModified) {
      return { isRevoked: false, books: result.snapshot.books, etag: result.etag, checkedAt };
    }
    if (cachedCopy) return { ...cachedCopy, checkedAt };
    throw new ApiError('invalidResponse', 'Response has status 304, but the request had no ETag');
  } catch (error) {
    if (hasApiErrorCode(error, 'share_not_found')) return { isRevoked: true };
    throw error;
  }
}
