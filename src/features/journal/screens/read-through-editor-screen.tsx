import type { ReactNode } from 'react';

import { useBook } from '@/hooks/use-book';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import type { ScreenProps } from '@/types/navigation';

import { ReadThroughSheet } from '../components/read-through-sheet';

export function ReadThroughEditorScreen({ route }: ScreenProps<'ReadThroughEditor'>): ReactNode {
  const { bookId, readThroughId } = route.params;
  const book = useBook(bookId);
  const readThrough = book?.readThroughs.find(({ id }) => id === readThroughId);
  useCloseWhenDeleted(readThrough);
  if (book === undefined || readThrough === undefined) return null;
  return <ReadThroughSheet book={book} readThrough={readThrough} />;
}
