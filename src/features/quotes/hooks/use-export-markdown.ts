import type { Book } from '@/domain/books/book';
import { getMainTitle } from '@/domain/books/book-labels';
import { formatMarkdown, hasQuotesOrNotes } from '@/domain/quotes/markdown';
import { showErrorToast, showInfoToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';

/** Returns a function that shares the quotes and notes of one book, or of all, as Markdown. */
export function useExportMarkdown(): (book?: Book) => void {
  const store = useLibraryStore();
  const { shareSheet } = useServices();

  return (book) => {
    const books = book ? [book] : store.getState().books;
    if (!books.some(hasQuotesOrNotes)) {
      showInfoToast('No quotes or notes to export yet');
      return;
    }
    const title = book ? getMainTitle(book.title) : 'Foxleaf quotes and notes';
    const name = `${title}.md`;
    shareSheet
      .shareFile({ name, mimeType: 'text/markdown', content: formatMarkdown(books) })
      .catch(() =>
        showErrorToast("The export didn't work", {
          message: 'Check that your phone has free space.',
        }),
      );
  };
}
