import { type ReactNode, useMemo } from 'react';

import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/stack';
import { listKnownGenres } from '@/domain/book-entry/autocomplete';
import { MAX_TEXT_LENGTH } from '@/domain/book-entry/book-form';
import { useLibrary } from '@/providers/library-provider';

import { SuggestionList } from './suggestion-list';
import type { BookFieldProps } from '../../hooks/use-book-form';

export function GenreField({ control }: BookFieldProps): ReactNode {
  const books = useLibrary((state) => state.books);
  const genres = useMemo(() => listKnownGenres(books), [books]);
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="genre"
        label="Genre"
        autoCapitalize="words"
        maxLength={MAX_TEXT_LENGTH}
      />
      <SuggestionList control={control} name="genre" knownValues={genres} />
    </Column>
  );
}
