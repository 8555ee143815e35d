import { StorageWriteError } from '@/services/storage/key-value-storage';
import { addBook, deleteBooks } from '@/store/actions/book-actions';
import { buildBook } from '@test/builders/book';
import { createTestStore } from '@test/create-test-store';
import { FakeFiles } from '@test/fakes/fake-files';

import { countMissingBooks, trackBookCount } from '../book-count-file';

const BOOKS = [buildBook({ id: 'emma' }), buildBook({ id: 'kim' })];

it('reports no loss without a count file', async () => {
  const { store } = createTestStore();

  expect(await countMissingBooks(store, new FakeFiles())).toBe(0);
});

it('reports every book when storage has been emptied', async () => {
  const files = new FakeFiles();
  trackBookCount(createTestStore({ books: BOOKS }).store, files, 0);

  expect(await countMissingBooks(createTestStore().store, files)).toBe(2);
});

it('reports no loss when the app is killed before it records a deletion', async () => {
  const { store } = createTestStore({ books: BOOKS });
  const files = new FakeFiles();
  trackBookCount(store, files, 0);
  jest.spyOn(files, 'writeText').mockReturnValue(new Promise(() => {}));

  deleteBooks(store, ['kim']);

  expect(await countMissingBooks(store, files)).toBe(0);
});

it('reports no loss when the app is killed during a bulk deletion', async () => {
  const { store } = createTestStore({ books: BOOKS });
  const files = new FakeFiles();
  trackBookCount(store, files, 0);
  // A killed process removes keys from storage, but never updates the state.
  jest.spyOn(store, 'setState').mockImplementation(() => {});

  deleteBooks(store, ['emma', 'kim']);

  expect(await countMissingBooks(createTestStore().store, files)).toBe(0);
});

it('fails a deletion as a storage write when the count file cannot be deleted', () => {
  const { store } = createTestStore({ books: BOOKS });
  const files = new FakeFiles();
  trackBookCount(store, files, 0);
  jest.spyOn(files, 'delete').mockImplementation(() => {
    throw new Error('Read-only file system');
  });

  expect(() => deleteBooks(store, ['kim'])).toThrow(StorageWriteError);
});

it('still reports a loss after a book is added', async () => {
  const { store } = createTestStore({ books: BOOKS });
  const files = new FakeFiles();
  trackBookCount(store, files, 1);

  addBook(store, { title: 'Stoner', status: 'tbr', source: 'manual' });

  expect(await countMissingBooks(store, files)).toBe(1);
});
