import { calculateProgress } from '@/domain/reading/progress';
import {
  createFormatEdit,
  createOwnershipEdit,
  createStatusEdit,
} from '@/domain/shelves/book-edits';
import { buildBook, buildSession } from '@test/builders/book';
import { createTestStore } from '@test/create-test-store';

import { editBooks, undoBulkChange } from '../actions/bulk-edit-actions';

it('never marks a wishlist book as owned', () => {
  const book = buildBook({ status: 'wishlist' });
  const { store } = createTestStore({ books: [book] });

  editBooks(store, [book.id], createOwnershipEdit(true));

  expect(store.getState().books[0].owned).toBe(false);
});

it('awards the badge that a bulk finish earns', () => {
  const book = buildBook({ status: 'reading' });
  const { store } = createTestStore({ books: [book] });

  editBooks(store, [book.id], createStatusEdit('finished'));

  expect(store.getState().badges).toHaveLength(1);
});

it('removes the badge of a bulk finish on undo', () => {
  const book = buildBook({ status: 'reading' });
  const { store } = createTestStore({ books: [book] });
  const change = editBooks(store, [book.id], createStatusEdit('finished'));

  undoBulkChange(store, change);

  expect(store.getState().badges).toEqual([]);
});

it('rejects an undo over a later change', () => {
  const book = buildBook();
  const { store } = createTestStore({ books: [book] });
  const change = editBooks(store, [book.id], createStatusEdit('reading'));
  editBooks(store, [book.id], createFormatEdit('ebook'));

  const isUndone = undoBulkChange(store, change);

  expect(isUndone).toBe(false);
  expect(store.getState().books).toMatchObject([{ status: 'reading', format: 'ebook' }]);
});

it('resumes an abandoned book from TBR at its last page', () => {
  const book = buildBook({ status: 'dnf', sessions: [buildSession({ endPage: 150 })] });
  const { store } = createTestStore({ books: [book] });
  editBooks(store, [book.id], createStatusEdit('tbr'));

  editBooks(store, [book.id], createStatusEdit('reading'));

  expect(calculateProgress(store.getState().books[0]).currentPage).toBe(150);
});
