import fc from 'fast-check';

import { createBackup } from '@/domain/backup/backup';
import { unpackArchive } from '@/domain/backup/backup-archive';
import { listCoverPaths } from '@/domain/books/cover-path';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { createLibraryStore } from '@/store/library-store';
import { loadLibrary } from '@/store/load-library';
import { createSampleLibrary } from '@dev/sample-library/sample-library';
import { bookArbitrary } from '@test/arbitraries/library';
import { buildArchive } from '@test/builders/backup';
import { buildBook } from '@test/builders/book';
import { createTestId, NOW } from '@test/builders/change-context';
import { buildEntitlement } from '@test/builders/entitlement';
import { buildRunningTimer } from '@test/builders/reading';
import { createTestStore } from '@test/create-test-store';
import { FakeFiles } from '@test/fakes/fake-files';

import { createArchive } from '../create-archive';
import { listLocalBackups, readLocalBackup } from '../local-backups';
import {
  hasPendingRestore,
  IncompleteRestoreError,
  restoreArchive,
  resumeRestore,
} from '../restore-archive';

const CURRENT_LIBRARY = { books: [buildBook({ title: 'Emma' }), buildBook({ title: 'Kim' })] };
const ARCHIVE = buildArchive(
  { books: [buildBook({ coverUri: 'covers/a.jpg' }), buildBook({ title: 'Stoner' })] },
  { 'covers/a.jpg': new Uint8Array([1, 2, 3]) },
);

function readStoredBackup(storage: KeyValueStorage) {
  return createBackup(loadLibrary(storage), NOW);
}

it('restores any library, with its covers, on a phone that has other books', async () => {
  const sampleRecords = createSampleLibrary(NOW);
  const booksArbitrary = fc.array(bookArbitrary, { maxLength: 5 });
  const property = fc.asyncProperty(booksArbitrary, booksArbitrary, async (books, otherBooks) => {
    const sourceDevice = {
      ...createTestStore({ ...sampleRecords, books }),
      files: new FakeFiles(),
    };
    const targetDevice = { ...createTestStore({ books: otherBooks }), files: new FakeFiles() };
    const coverPaths = listCoverPaths(books);
    await Promise.all(coverPaths.map((path) => sourceDevice.files.writeText(path, path)));

    const bytes = await createArchive(sourceDevice.store.getState(), sourceDevice.files);
    await restoreArchive(targetDevice.store, targetDevice.files, unpackArchive(bytes));

    expect(loadLibrary(targetDevice.storage)).toEqual(loadLibrary(sourceDevice.storage));
    expect(await Promise.all(coverPaths.map((path) => targetDevice.files.readText(path)))).toEqual(
      coverPaths,
    );
  });

  await fc.assert(property, { seed: 3, numRuns: 50 });
});

it("keeps this phone's timer instead of the one that ran during the backup", async () => {
  const book = buildBook({ status: 'reading' });
  const archive = buildArchive({ books: [book], timer: buildRunningTimer(book, 600) });
  const timer = buildRunningTimer(book, 5);
  const { store, storage } = createTestStore({ books: [book], timer });

  await restoreArchive(store, new FakeFiles(), archive);

  expect(loadLibrary(storage).timer).toEqual(timer);
});

it("keeps this phone's entitlement", async () => {
  const entitlement = buildEntitlement();
  const { store, storage } = createTestStore({ entitlement });

  await restoreArchive(store, new FakeFiles(), ARCHIVE);

  expect(loadLibrary(storage).entitlement).toEqual(entitlement);
});

// The copy of the current library, the cover, and the pending restore.
it.each([0, 1, 2])('changes nothing when file write %i fails', async (writeIndex) => {
  const { store, storage } = createTestStore(CURRENT_LIBRARY);
  const files = new FakeFiles();
  files.failAfterWrites(writeIndex);

  await expect(restoreArchive(store, files, ARCHIVE)).rejects.toThrow('No space left');

  expect(readStoredBackup(storage)).toEqual(buildArchive(CURRENT_LIBRARY).backup);
  expect(hasPendingRestore(files)).toBe(false);
});

// The merged series and shelves, two new books, two removals, and then each record.
const STORAGE_WRITE_COUNT = 6 + Object.keys(ARCHIVE.backup.records).length;

describe.each([...Array(STORAGE_WRITE_COUNT).keys()])(
  'when storage write %i fails',
  (writeIndex) => {
    async function restoreWithFailure() {
      const { store, storage } = createTestStore(CURRENT_LIBRARY);
      const files = new FakeFiles();
      storage.failAfterWrites(writeIndex);
      await expect(restoreArchive(store, files, ARCHIVE)).rejects.toThrow(IncompleteRestoreError);
      storage.failAfterWrites(Infinity);
      return { storage, files };
    }

    it('has a copy of the whole earlier library', async () => {
      const { files } = await restoreWithFailure();

      const copy = await readLocalBackup(files, listLocalBackups(files, 'before-restore')[0]!);

      expect(copy).toEqual({
        ...buildArchive(CURRENT_LIBRARY).backup,
        createdAt: expect.any(String),
      });
    });

    it('completes the restore at the next launch', async () => {
      const { storage, files } = await restoreWithFailure();

      await resumeRestore(createLibraryStore(storage, createTestId), files);

      expect(readStoredBackup(storage)).toEqual(ARCHIVE.backup);
      expect(hasPendingRestore(files)).toBe(false);
    });
  },
);
