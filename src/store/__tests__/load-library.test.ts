import { MemoryStorage } from '@dev/stand-ins/memory-storage';
import { buildBook } from '@test/builders/book';
import { createTestStore } from '@test/create-test-store';

import { writeRecord } from '../library-writes';

function createStoreWithValue(key: string, value: string) {
  const storage = new MemoryStorage();
  storage.set(key, value);
  return createTestStore({ books: [buildBook()] }, storage);
}

describe.each(['{"id":"1","tit', 'null', '{"id":"1"}'])('the unreadable book %s', (value) => {
  it('is skipped and reported', () => {
    const { store } = createStoreWithValue('book:1', value);

    expect(store.getState()).toMatchObject({
      books: [{ title: 'Salt Roads' }],
      unreadableKeys: ['book:1'],
    });
  });

  it('stays in storage', () => {
    const { storage } = createStoreWithValue('book:1', value);

    expect(storage.getString('book:1')).toBe(value);
  });
});

it.each(['moods', 'quoteCards', 'sortIndexByShelfId'])('reports a book without %s', (field) => {
  const value = JSON.stringify({ ...buildBook({ id: '1' }), [field]: undefined });

  const { store } = createStoreWithValue('book:1', value);

  expect(store.getState().unreadableKeys).toEqual(['book:1']);
});

it('preserves an unreadable record before its key is overwritten', () => {
  const { store, storage } = createStoreWithValue('goals', '[{"id":');

  writeRecord(store, 'goals', []);

  expect(storage.getString('unreadable:goals')).toBe('[{"id":');
});
