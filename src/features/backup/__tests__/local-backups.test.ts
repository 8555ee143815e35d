import { DEFAULT_RECORDS } from '@/domain/library-records';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/local-date';
import { buildBook } from '@test/builders/book';
import { NOW } from '@test/builders/change-context';
import { FakeFiles } from '@test/fakes/fake-files';

import { listLocalBackups, saveDailyBackup } from '../local-backups';

/** Saves a library of each size in turn, `intervalMs` apart. */
async function saveBackups(files: FakeFiles, bookCounts: number[], intervalMs: number) {
  for (const bookCount of bookCounts) {
    const books = Array.from({ length: bookCount }, () => buildBook());
    await saveDailyBackup(files, { ...DEFAULT_RECORDS, books });
    jest.setSystemTime(Date.now() + intervalMs);
  }
}

function listBookCounts(files: FakeFiles) {
  return listLocalBackups(files).map(({ bookCount }) => bookCount);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it('keeps the last seven days', async () => {
  const files = new FakeFiles();

  await saveBackups(files, [1, 2, 3, 4, 5, 6, 7, 8, 9], MS_PER_DAY);

  expect(listBookCounts(files)).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

it('saves no copy of an empty library', async () => {
  const files = new FakeFiles();

  await saveBackups(files, [3, 0], MS_PER_DAY);

  expect(listBookCounts(files)).toEqual([3]);
});

it("replaces today's copy with a later one", async () => {
  const files = new FakeFiles();

  await saveBackups(files, [3, 4], MS_PER_MINUTE);

  expect(listBookCounts(files)).toEqual([4]);
});

it("keeps today's copy when books have been deleted since", async () => {
  const files = new FakeFiles();

  await saveBackups(files, [3, 1], MS_PER_MINUTE);

  expect(listBookCounts(files)).toEqual([3]);
});

it('deletes no copy when the new one cannot be written', async () => {
  const files = new FakeFiles();
  await saveBackups(files, [1, 2, 3, 4, 5, 6, 7], MS_PER_DAY);
  files.failAfterWrites(0);

  await expect(saveBackups(files, [8], MS_PER_DAY)).rejects.toThrow('No space left');

  expect(listBookCounts(files)).toEqual([7, 6, 5, 4, 3, 2, 1]);
});

it('replaces no copy with one that could not be restored', async () => {
  const files = new FakeFiles();
  await saveBackups(files, [1], MS_PER_MINUTE);
  const books = [buildBook(), buildBook({ addedAt: 'garbled' })];

  await expect(saveDailyBackup(files, { ...DEFAULT_RECORDS, books })).rejects.toMatchObject({
    code: 'corrupt',
  });

  expect(listBookCounts(files)).toEqual([1]);
});
