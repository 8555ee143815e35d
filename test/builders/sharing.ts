import type { ShareLink } from '@/domain/sharing/share-link';
import type { SnapshotBook } from '@/domain/sharing/snapshot';

import { createTestId, NOW } from './change-context';
import { SALT_ROADS_ISBN } from '../sample-isbns';

export const OWNER_EMAIL = 'owner@example.com';

/** Builds an uploaded link to all books. */
export function buildShareLink(overrides: Partial<ShareLink> = {}): ShareLink {
  return {
    id: createTestId(),
    code: 'K7QM4XRD',
    url: 'https://foxleaf.example.com/s/K7QM4XRD',
    ownerEmail: OWNER_EMAIL,
    shelfIds: ['all'],
    createdAt: NOW.toISOString(),
    revoked: false,
    revision: 1,
    uploadedRevision: 1,
    uploadedBookCount: 1,
    ...overrides,
  };
}

export function buildSnapshotBook(overrides: Partial<SnapshotBook> = {}): SnapshotBook {
  return {
    title: 'Salt Roads',
    authors: ['N. Okoye'],
    isbn13: SALT_ROADS_ISBN,
    status: 'wishlist',
    ...overrides,
  };
}

/** Returns a well-formed sign-in code that differs from `mailedCode`. */
export function buildInvalidCode(mailedCode: string): string {
  return mailedCode === '000000' ? '000001' : '000000';
}
