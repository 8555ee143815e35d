import type { BadgeCode } from '@/constants/badges';
import type { Badge, BadgeFinish } from '@/domain/badges/badge';
import { findNewBadgeCodes } from '@/domain/badges/find-new-badge-codes';
import type { LocalDate } from '@/domain/local-date';
import { StorageWriteError } from '@/services/storage/key-value-storage';

import type { LibraryStore } from '../library-store';
import { writeRecord } from '../library-writes';

/** Stores and returns the newly earned badges. `changedDates` are the dates of changed sessions. */
export function awardBadges(
  store: LibraryStore,
  changedDates: readonly LocalDate[] = [],
): BadgeCode[] {
  const { badges, activity } = store.getState();
  const codes = findNewBadgeCodes(badges, activity, changedDates);
  if (codes.length === 0) return [];

  const earnedAt = new Date().toISOString();
  const newBadges = codes.map((code): Badge => ({ code, earnedAt, finish: 'standard' }));
  try {
    writeRecord(store, 'badges', [...badges, ...newBadges]);
    return codes;
  } catch (error) {
    // The book is already saved, so reporting a failure would make the reader enter it twice.
    // The next change that meets the target awards the badge.
    if (error instanceof StorageWriteError) return [];
    throw error;
  }
}

export function removeBadges(store: LibraryStore, codes: readonly BadgeCode[]): void {
  if (codes.length === 0) return;
  const remainingBadges = store.getState().badges.filter((badge) => !codes.includes(badge.code));
  writeRecord(store, 'badges', remainingBadges);
}

export function setBadgeFinish(store: LibraryStore, code: BadgeCode, finish: BadgeFinish): void {
  const { badges } = store.getState();
  const nextBadges = badges.map((badge) => (badge.code === code ? { ...badge, finish } : badge));
  writeRecord(store, 'badges', nextBadges);
}
