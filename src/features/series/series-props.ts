import type { Book } from '@/domain/books/book';
import type { Series } from '@/domain/series/series';

export interface SeriesProps {
  series: Series;
  seriesBooks: readonly Book[];
}
