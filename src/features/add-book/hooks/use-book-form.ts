import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import type { BookFields } from '@/domain/book-entry/book-fields';
import {
  type BookFormOutput,
  type BookFormValues,
  createBookFormSchema,
  toBookFormValues,
} from '@/domain/book-entry/book-form';

export interface BookFieldProps {
  control: Control<BookFormValues, unknown, BookFormOutput>;
}

/** The page count cannot be set below `loggedPage`. */
export function useBookForm(
  initialFields: BookFields,
  loggedPage = 0,
): UseFormReturn<BookFormValues, unknown, BookFormOutput> {
  return useForm({
    resolver: zodResolver(createBookFormSchema(loggedPage)),
    defaultValues: toBookFormValues(initialFields),
  });
}
