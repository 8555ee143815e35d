import type { ReactNode } from 'react';

import { BookRow, type BookRowProps } from '@/components/books/book-row';
import { formatSeriesPosition } from '@/domain/series/series';
import { formatCount } from '@/domain/text/format-number';
import type { CatalogueBook } from '@/lib/api/api-types';

interface CatalogueBookRowProps extends Pick<BookRowProps, 'accessory' | 'trailing'> {
  book: CatalogueBook;
}

export function CatalogueBookRow({ book, ...rowProps }: CatalogueBookRowProps): ReactNode {
  return (
    <BookRow
      book={{ ...book, coverUri: book.coverUrl }}
      detail={describeBook(book)}
      {...rowProps}
    />
  );
}

function describeBook({ seriesName, seriesNumber, pageCount }: CatalogueBook): string | undefined {
  if (seriesName === null) return pageCount === null ? undefined : formatCount(pageCount, 'page');
  return formatSeriesPosition(seriesName, seriesNumber);
}
