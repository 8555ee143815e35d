// The fixtures are what version 1 wrote. When one of these tests fails, add a migration.

import { createBackup, validateBackup } from '@/domain/backup/backup';
import { unpackArchive } from '@/domain/backup/backup-archive';
import { MemoryStorage } from '@dev/stand-ins/memory-storage';
import { createTestId, NOW } from '@test/builders/change-context';
import { readFixtureBytes, readFixtureText } from '@test/read-fixture';

import { createLibraryStore } from '../library-store';

const VALUE_BY_KEY = JSON.parse(readFixtureText('versions/storage-1.json'));
const { shelves, series, goals, badges, pendingIsbns, preferences } = VALUE_BY_KEY;
const EXPECTED_RECORDS = { shelves, series, goals, badges, pendingIsbns, preferences };
const EXPECTED_BOOKS = Object.keys(VALUE_BY_KEY)
  .filter((key) => key.startsWith('book:'))
  .map((key) => VALUE_BY_KEY[key]);

function openStorageFixture() {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(VALUE_BY_KEY)) storage.set(key, JSON.stringify(value));
  return createLibraryStore(storage, createTestId).getState();
}

describe('storage version 1', () => {
  it('opens with every record', () => {
    const { timer, entitlement, shareLinks, lastExportedAt } = VALUE_BY_KEY;

    expect(openStorageFixture()).toMatchObject({
      ...EXPECTED_RECORDS,
      timer,
      entitlement,
      shareLinks,
      lastExportedAt,
      books: EXPECTED_BOOKS,
      unreadableKeys: [],
    });
  });

  it('satisfies the current schemas', () => {
    expect(() => validateBackup(createBackup(openStorageFixture(), NOW))).not.toThrow();
  });
});

describe('backup version 1', () => {
  it('opens with every record', () => {
    const { backup } = unpackArchive(readFixtureBytes('versions/backup-1.zip'));

    expect(backup).toMatchObject({ records: EXPECTED_RECORDS, books: EXPECTED_BOOKS });
  });

  it('opens with its cover', () => {
    const { covers } = unpackArchive(readFixtureBytes('versions/backup-1.zip'));

    expect(Object.keys(covers)).toEqual(['covers/salt-roads.jpg']);
  });
});
