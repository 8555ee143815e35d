import { type ReactNode, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/chip-group';
import { suggestBorrowers } from '@/domain/books/loan-form';
import { listBorrowers, type LoanFields } from '@/domain/books/loans';
import { useLibrary } from '@/providers/library-provider';

/** Earlier borrowers that match the typed name. Pressing one fills the field. */
export function BorrowerSuggestions({ control }: { control: Control<LoanFields> }): ReactNode {
  const books = useLibrary((state) => state.books);
  const borrowers = useMemo(() => listBorrowers(books), [books]);
  const { field } = useController({ control, name: 'borrower' });
  const suggestions = suggestBorrowers(borrowers, field.value);
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup
      label="Earlier borrowers"
      options={suggestions.map((name) => ({ value: name, label: name, icon: 'person-outline' }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
