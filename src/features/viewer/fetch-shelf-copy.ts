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
  // A 304 response has no body, so a copy without `updatedAt` is downloaded again.
  const etag = cachedCopy?.updatedAt === undefined ? undefined : cachedCopy.etag;
  try {
    const result = await api.getSharedSnapshot(code, etag);
    const checkedAt = new Date().toISOString();
    if (result.isModified) {
      const { books, updatedAt } = result.snapshot;
      return { isRevoked: false, books, etag: result.etag, updatedAt, checkedAt };
    }
    if (cachedCopy) return { ...cachedCopy, checkedAt };
    throw new ApiError('invalidResponse', 'Response has status 304, but the request had no ETag');
  } catch (error) {
    if (hasApiErrorCode(error, 'share_not_found')) return { isRevoked: true };
    throw error;
  }
}
