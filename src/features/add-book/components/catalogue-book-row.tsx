import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { formatSeriesPosition } from '@/domain/series/series';
import { formatCount } from '@/domain/text/format-number';
import type { CatalogueBook } from '@/lib/api/api-types';

interface CatalogueBookRowProps {
  book: CatalogueBook;
  trailing: ReactNode;
}

export function CatalogueBookRow({ book, trailing }: CatalogueBookRowProps): ReactNode {
  return (
    <BookRow
      book={{ ...book, coverUri: book.coverUrl }}
      detail={describeBook(book)}
      trailing={trailing}
    />
  );
}

function describeBook({ seriesName, seriesNumber, pageCount }: CatalogueBook): string | undefined {
  if (seriesName === null) return pageCount === null ? undefined : formatCount(pageCount, 'page');
  return formatSeriesPosition(seriesName, seriesNumber);
}
